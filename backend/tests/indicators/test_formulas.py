from datetime import datetime
from zoneinfo import ZoneInfo

import numpy as np
import pandas as pd
import pytest

from app.engines.indicators.catalog import list_indicators
from app.engines.indicators.condition import IndicatorOperand
from app.engines.indicators.definitions import INDICATORS, IndicatorScale
from app.engines.indicators.formulas import compute_vwap
from app.engines.indicators.history import BarHistory
from app.engines.market.types import Timeframe
from tests.indicators.builders import build_bars, compute_named_lines, generate_bars

BARS = generate_bars(seed=1, bar_count=600)
HIGH, LOW, CLOSE, VOLUME = (pd.Series(values) for values in (BARS.high, BARS.low, BARS.close, BARS.volume))
TYPICAL_PRICE = (HIGH + LOW + CLOSE) / 3
TRUE_RANGE = np.maximum(HIGH, CLOSE.shift()) - np.minimum(LOW, CLOSE.shift())


def compute_ema(values, period):
    return values.ewm(span=period, adjust=False).mean()


def compute_wilder_average(values, period=14):
    return values.ewm(alpha=1 / period, adjust=False).mean()


def compute_midpoint(period):
    return (HIGH.rolling(period).max() + LOW.rolling(period).min()) / 2


def compute_stochastic(high, low, close):
    lowest = low.rolling(14).min()
    return (100 * (close - lowest) / (high.rolling(14).max() - lowest)).rolling(3).mean()


def compute_directional_index(move, opposite_move):
    movement = move.where((move > opposite_move) & (move > 0), 0)
    return 100 * compute_wilder_average(movement) / compute_wilder_average(TRUE_RANGE)


RSI = 100 * compute_wilder_average(CLOSE.diff().clip(lower=0)) / compute_wilder_average(CLOSE.diff().abs())
MACD = compute_ema(CLOSE, 12) - compute_ema(CLOSE, 26)
PLUS_DI = compute_directional_index(HIGH.diff(), -LOW.diff())
MINUS_DI = compute_directional_index(-LOW.diff(), HIGH.diff())
MONEY_FLOW = TYPICAL_PRICE * VOLUME
MEAN_DEVIATION = TYPICAL_PRICE.rolling(20).apply(
    lambda window: np.abs(window - window.mean()).mean(), raw=True
)
UTC_DAYS = BARS.time // 86400

TEXTBOOK_VALUES = {
    ("sma", "value"): CLOSE.rolling(50).mean(),
    ("ema", "value"): compute_ema(CLOSE, 20),
    ("vwap", "value"): MONEY_FLOW.groupby(UTC_DAYS).cumsum() / VOLUME.groupby(UTC_DAYS).cumsum(),
    ("macd", "macd"): MACD,
    ("macd", "histogram"): MACD - compute_ema(MACD, 9),
    ("adx", "plusDi"): PLUS_DI,
    ("adx", "minusDi"): MINUS_DI,
    ("adx", "adx"): compute_wilder_average(100 * (PLUS_DI - MINUS_DI).abs() / (PLUS_DI + MINUS_DI)),
    ("ichimoku", "conversion"): compute_midpoint(9),
    ("ichimoku", "spanA"): ((compute_midpoint(9) + compute_midpoint(26)) / 2).shift(26),
    ("ichimoku", "spanB"): compute_midpoint(52).shift(26),
    ("rsi", "value"): RSI,
    ("stochastic", "k"): compute_stochastic(HIGH, LOW, CLOSE),
    ("stochasticRsi", "d"): compute_stochastic(RSI, RSI, RSI).rolling(3).mean(),
    ("cci", "value"): (TYPICAL_PRICE - TYPICAL_PRICE.rolling(20).mean()) / (0.015 * MEAN_DEVIATION),
    ("rateOfChange", "value"): 100 * CLOSE.pct_change(9),
    ("atrPercent", "value"): 100 * compute_wilder_average(TRUE_RANGE) / CLOSE,
    ("bollingerBands", "lower"): CLOSE.rolling(20).mean() - 2 * CLOSE.rolling(20).std(ddof=0),
    ("keltnerChannels", "upper"): compute_ema(CLOSE, 20) + 2 * compute_ema(TRUE_RANGE, 20),
    ("donchianChannels", "upper"): HIGH.rolling(20).max().shift(),
    ("relativeVolume", "value"): VOLUME / VOLUME.rolling(20).mean().shift(),
    ("mfi", "value"): 100
    * MONEY_FLOW.where(TYPICAL_PRICE.diff() > 0, 0).rolling(14).sum()
    / MONEY_FLOW.rolling(14).sum(),
}
# These parameters share their bounds with another that they must differ from.
ORDERED_PARAMS = {
    ("macd", "minimum"): {"slowPeriod": 3},
    ("macd", "maximum"): {"fastPeriod": 249},
    ("ichimoku", "minimum"): {"basePeriod": 3},
    ("ichimoku", "maximum"): {"conversionPeriod": 399},
}


def test_catalog_lists_19_indicators():
    assert len(list_indicators()) == 19


@pytest.mark.parametrize(("indicator", "line"), TEXTBOOK_VALUES)
def test_line_equals_its_textbook_formula_after_warm_up(indicator, line):
    actual = compute_named_lines(indicator, BARS)[line]

    assert actual[400:] == pytest.approx(
        TEXTBOOK_VALUES[indicator, line].to_numpy()[400:], rel=1e-6, abs=1e-6
    )


def test_forex_vwap_resets_at_17_00_in_new_york():
    first_time = int(datetime(2026, 3, 4, 15, tzinfo=ZoneInfo("America/New_York")).timestamp())
    bars = build_bars([10, 20, 60, 80], first_time=first_time)

    (vwap,) = compute_vwap(BarHistory(bars, "FOREX", Timeframe.ONE_HOUR))

    assert vwap.tolist() == [10, 15, 60, 70]


def test_supertrend_trails_a_rise_by_a_multiple_of_atr():
    bars = build_bars(np.arange(100, 160))

    assert compute_named_lines("supertrend", bars)["value"][-1] == pytest.approx(159 - 3 * 2)


def test_parabolic_sar_accelerates_towards_each_new_high():
    values = compute_named_lines("parabolicSar", build_bars([100, 102, 104, 106]))["value"]

    assert values[1:] == pytest.approx([99, 99 + 0.02 * (103 - 99), 99.08 + 0.04 * (105 - 99.08)])


@pytest.mark.parametrize("indicator", INDICATORS)
def test_required_bar_count_is_the_first_with_every_line_defined(indicator):
    is_defined = np.isfinite(list(compute_named_lines(indicator, BARS).values())).all(axis=0)
    arguments = IndicatorOperand(indicator=indicator).arguments

    assert INDICATORS[indicator].count_required_bars(*arguments) == np.argmax(is_defined) + 1


@pytest.mark.parametrize("indicator", INDICATORS)
@pytest.mark.parametrize("bound", ["minimum", "maximum"])
def test_parameters_at_their_bounds_give_a_value_on_1000_bars(indicator, bound):
    definition = INDICATORS[indicator]
    params = {parameter.key: getattr(parameter, bound) for parameter in definition.parameters}
    params |= ORDERED_PARAMS.get((indicator, bound), {})

    lines = compute_named_lines(indicator, generate_bars(seed=2, bar_count=1000), **params)

    assert all(np.isfinite(values[-1]) for values in lines.values())


@pytest.mark.parametrize("indicator", INDICATORS)
def test_tiny_prices_scale_the_lines_and_change_nothing_else(indicator):
    factor = 5e-7
    tiny_bars = build_bars(BARS.close * factor, BARS.volume, (BARS.high - BARS.close) * factor)
    is_in_price_units = INDICATORS[indicator].scale in (IndicatorScale.PRICE, IndicatorScale.PRICE_DIFFERENCE)

    for line, values in compute_named_lines(indicator, tiny_bars).items():
        expected = compute_named_lines(indicator, BARS)[line][100:] * (factor if is_in_price_units else 1)
        assert values[100:] == pytest.approx(expected, rel=1e-6)
