from datetime import datetime, timedelta

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.engines.market.roll_up import roll_up_bars
from app.engines.market.sessions import get_bar_close_times, is_market_open, is_stale, list_bar_times
from app.engines.market.types import BarSeries, Timeframe
from tests.support.market import build_series


def parse_instant(text):
    return datetime.fromisoformat(text + "Z")


def parse_time(text):
    return int(parse_instant(text).timestamp())


@pytest.mark.parametrize(
    ("calendar", "timeframe", "open_time", "expected_close"),
    [
        ("XNYS", "1d", "2026-03-04T14:30", "2026-03-04T21:00"),
        ("XNYS", "1d", "2025-11-28T14:30", "2025-11-28T18:00"),
        ("XNYS", "1h", "2026-03-04T20:30", "2026-03-04T21:00"),
        ("XNYS", "1h", "2026-03-04T21:00", "2026-03-04T22:00"),
        ("FOREX", "1d", "2026-03-04T00:00", "2026-03-05T00:00"),
    ],
)
def test_bar_close_time(calendar, timeframe, open_time, expected_close):
    close_times = get_bar_close_times(calendar, Timeframe(timeframe), np.array([parse_time(open_time)]))
    assert close_times.tolist() == [parse_time(expected_close)]


@pytest.mark.parametrize(
    ("instant", "expected"),
    [
        ("2026-03-06T21:59", True),
        ("2026-03-06T22:00", False),
        ("2026-03-08T20:59", False),
        ("2026-03-08T21:00", True),
    ],
)
def test_forex_week_follows_new_york_time(instant, expected):
    assert is_market_open("FOREX", parse_instant(instant)) is expected


@pytest.mark.parametrize(
    ("calendar", "timeframe", "last_bar", "now", "expected"),
    [
        ("XNYS", "5m", "2026-01-16T20:55", "2026-01-20T14:39", False),
        ("XNYS", "5m", "2026-01-16T20:55", "2026-01-20T14:40", True),
        ("XNYS", "1d", "2026-03-02T14:30", "2026-03-04T20:59", False),
        ("XNYS", "1d", "2026-03-02T14:30", "2026-03-04T21:00", True),
        ("24/7", "1h", "2026-03-07T09:00", "2026-03-07T12:00", True),
        ("XTKS", "5m", "2026-03-04T02:25", "2026-03-04T03:30", False),
    ],
)
def test_series_is_stale_once_two_scheduled_bars_are_missing(calendar, timeframe, last_bar, now, expected):
    assert is_stale(calendar, Timeframe(timeframe), parse_time(last_bar), parse_instant(now)) is expected


def test_daily_roll_up_leaves_out_extended_hours():
    times = parse_time("2026-03-04T13:00") + 300 * np.arange(120)
    prices = np.arange(120.0) + 1
    source = BarSeries(times, prices, prices, prices, prices, np.ones(120))
    daily = roll_up_bars("XNYS", source, Timeframe.ONE_DAY)
    assert daily.to_matrix().T.tolist() == [[parse_time("2026-03-04T14:30"), 19, 96, 19, 96, 78]]


@given(
    symbol=st.sampled_from(["AAPL", "EURUSD", "BTCUSDT"]),
    timeframe=st.sampled_from(["15m", "1h", "1d"]).map(Timeframe),
    end_hours=st.integers(0, 24 * 365),
    missing_ratio=st.sampled_from([0, 0.1, 0.5]),
)
def test_roll_up_equals_a_loop_over_the_bars(symbol, timeframe, end_hours, missing_ratio):
    calendar = {"AAPL": "XNYS", "EURUSD": "FOREX", "BTCUSDT": "24/7"}[symbol]
    random = np.random.default_rng(end_hours)
    end = parse_instant("2025-01-01T00:00") + timedelta(hours=end_hours)
    source = build_series(symbol, "5m", random.uniform(1, 2, 600), end)[random.random(600) >= missing_ratio]
    times = list_bar_times(calendar, timeframe, source.time[0], source.time[-1] + 300)
    expected = []
    for time, close_time in zip(times, get_bar_close_times(calendar, timeframe, times), strict=True):
        bars = source[(source.time >= time) & (source.time < close_time)]
        if len(bars) * 600 >= close_time - time:
            expected.append(
                [time, bars.open[0], max(bars.high), min(bars.low), bars.close[-1], sum(bars.volume)]
            )
    assert roll_up_bars(calendar, source, timeframe).to_matrix().T.tolist() == expected
