from dataclasses import replace

import pytest

from app.data.assets import list_assets
from app.engines.chart_image.reader import read_chart
from app.engines.chart_image.types import PriceTrace
from app.engines.chart_image.verification import Agreement, check_reading
from app.engines.market.types import EMPTY_SERIES, Timeframe
from benchmarks.chart_samples.rendering import render_chart_png
from benchmarks.chart_samples.samples import generate_bars

HISTORY = generate_bars(seed=8, bar_count=500)


@pytest.fixture(scope="module")
def reading():
    return read_chart(render_chart_png(HISTORY[300:380], "AAPL"), list_assets())


@pytest.fixture(scope="module")
def reading_without_prices(reading):
    high, low = (
        (rows - reading.price_min) / (reading.price_max - reading.price_min)
        for rows in (reading.trace.high, reading.trace.low)
    )
    return replace(reading, price_min=None, price_max=None, trace=PriceTrace(high, low))


def check_daily_bars(reading, bars):
    return check_reading(reading, {Timeframe.ONE_DAY: bars})


def test_pictured_window_is_found_in_the_history(reading):
    assert check_daily_bars(reading, HISTORY) is Agreement.MATCHED


def test_picture_newer_than_the_history_is_plausible(reading):
    assert check_daily_bars(reading, HISTORY[290:300]) is Agreement.PLAUSIBLE


@pytest.mark.parametrize("start_price", [0.18, 180_000])
def test_prices_that_the_asset_never_had_are_contradicted(reading, start_price):
    assert check_daily_bars(reading, generate_bars(8, 500, start_price)) is Agreement.CONTRADICTED


def test_asset_without_bars_is_unknown(reading):
    assert check_daily_bars(reading, EMPTY_SERIES) is Agreement.UNKNOWN


def test_shape_alone_is_found_in_the_history(reading_without_prices):
    assert check_daily_bars(reading_without_prices, HISTORY) is Agreement.MATCHED


def test_shape_alone_does_not_match_another_asset(reading_without_prices):
    assert check_daily_bars(reading_without_prices, generate_bars(9, 500)) is Agreement.UNKNOWN
