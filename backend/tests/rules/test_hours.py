from datetime import date

import pytest

from app.engines.market.sessions import Session
from app.engines.rules.facts import MarketFacts
from tests.rules.builders import NEW_YORK, build_open_trade, build_trade, get_outcome, parse_time

IN_SESSION = MarketFacts(session=Session(parse_time("09:30"), parse_time("16:00")), exchange_zone=NEW_YORK)
BEFORE_EARNINGS = MarketFacts(exchange_zone=NEW_YORK, next_earnings_date=date(2026, 3, 6))


@pytest.mark.parametrize(
    ("opened", "expected"),
    [
        ("09:29:59", "broken"),
        ("09:30", "followed"),
        ("12:00", "followed"),
        ("16:00", "followed"),
        ("16:01", "broken"),
        # The day after daylight saving began.
        ("2026-03-09 09:30", "followed"),
    ],
)
def test_trading_window(opened, expected):
    assert get_outcome("tradingWindow", build_trade(opened)) == expected


@pytest.mark.parametrize(
    ("opened", "expected"), [("23:00", "followed"), ("01:00", "followed"), ("12:00", "broken")]
)
def test_trading_window_across_midnight(opened, expected):
    assert get_outcome("tradingWindow", build_trade(opened), start="22:00", end="02:00") == expected


@pytest.mark.parametrize(
    ("opened", "expected"), [("2026-03-04 03:30", "followed"), ("2026-03-11 03:30", "broken")]
)
def test_trading_window_follows_its_own_time_zone(opened, expected):
    params = {"start": "08:00", "end": "12:00", "timezone": "Europe/London"}

    assert get_outcome("tradingWindow", build_trade(opened), **params) == expected


@pytest.mark.parametrize(
    ("opened", "expected"),
    [("2026-03-06 23:59", "followed"), ("2026-03-07 00:00", "broken"), ("2026-03-09 00:00", "followed")],
)
def test_trading_days(opened, expected):
    assert get_outcome("tradingDays", build_trade(opened)) == expected


@pytest.mark.parametrize(
    ("opened", "market", "expected"),
    [
        ("09:44:59", IN_SESSION, "broken"),
        ("09:45", IN_SESSION, "followed"),
        ("15:45", IN_SESSION, "followed"),
        ("15:45:01", IN_SESSION, "broken"),
        ("08:00", MarketFacts(exchange_zone=NEW_YORK), "followed"),
        ("09:31", MarketFacts(), "noSession"),
        ("09:31", MarketFacts(is_applicable=False), None),
    ],
)
def test_session_boundary_buffer(opened, market, expected):
    assert get_outcome("sessionBoundaryBuffer", build_trade(opened), market=market) == expected


@pytest.mark.parametrize(
    ("trade", "expected"),
    [
        (build_trade("10:00", "15:00"), "followed"),
        (build_trade("10:00", "16:00"), "followed"),
        (build_trade("10:00", "16:00:01"), "broken"),
        (build_trade("10:00", "2026-03-05 10:00"), "broken"),
        (build_trade("2026-03-07 18:00", "2026-03-08 16:00"), "followed"),
        (build_trade("2026-03-07 18:00", "2026-03-08 16:30"), "broken"),
        (build_open_trade(), "notClosed"),
    ],
)
def test_exit_cutoff_time(trade, expected):
    assert get_outcome("exitCutoffTime", trade) == expected


@pytest.mark.parametrize(
    ("trade", "expected"),
    [
        (build_trade("2026-03-02 10:00", "2026-03-06 16:00"), "followed"),
        (build_trade("2026-03-06 10:00", "2026-03-08 00:00"), "followed"),
        (build_trade("2026-03-06 10:00", "2026-03-09 09:30"), "broken"),
        (build_trade("2026-03-08 18:00", "2026-03-10 10:00"), "followed"),
        (build_trade("2026-03-08 18:00", "2026-03-16 10:00"), "broken"),
        (build_open_trade(), "notClosed"),
    ],
)
def test_no_weekend_hold(trade, expected):
    assert get_outcome("noWeekendHold", trade) == expected


@pytest.mark.parametrize(
    ("trade", "market", "expected"),
    [
        (build_trade("2026-03-04 23:58"), BEFORE_EARNINGS, "followed"),
        (build_trade("2026-03-05 00:00"), BEFORE_EARNINGS, "broken"),
        (build_trade("2026-03-06 10:00"), BEFORE_EARNINGS, "broken"),
        (build_trade("2026-03-02 10:00", "2026-03-09 10:00"), BEFORE_EARNINGS, "broken"),
        (build_open_trade(), BEFORE_EARNINGS, "notClosed"),
        (build_trade(), MarketFacts(exchange_zone=NEW_YORK), "noEarningsDate"),
        (build_trade(), MarketFacts(is_applicable=False), None),
    ],
)
def test_earnings_blackout(trade, market, expected):
    assert get_outcome("earningsBlackout", trade, market=market) == expected


@pytest.mark.parametrize("key", ["tradingWindow", "sessionBoundaryBuffer", "exitCutoffTime"])
def test_trade_without_time_of_day_cannot_break_a_clock_rule(key):
    trade = build_trade("00:00", "2026-03-05 00:00", has_time_of_day=False)

    assert get_outcome(key, trade, market=IN_SESSION) == "noTimeOfDay"


@pytest.mark.parametrize("key", ["tradingDays", "noWeekendHold", "earningsBlackout"])
def test_trade_without_entry_date_cannot_break_a_calendar_rule(key):
    trade = build_trade("2026-03-07 10:00", has_time_of_day=False, has_entry_date=False)

    assert get_outcome(key, trade, market=BEFORE_EARNINGS) == "noEntryDate"
