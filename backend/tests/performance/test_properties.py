from collections import defaultdict
from datetime import timedelta
from decimal import Decimal
from itertools import accumulate

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.engines.performance.closed_trades import Amounts
from app.engines.positions.types import TradeTag
from app.features.accounts.tiers import Tier
from tests.judging.builders import create_trade
from tests.performance.journals import build_round_trip, store_round_trips
from tests.support.clock import START_TIME

trade_rows = st.lists(
    st.tuples(
        st.integers(1, 400_000),
        st.decimals(-50_000, 50_000, places=6),
        st.sampled_from([f"S{index}" for index in range(30)]),
        st.none() | st.sampled_from(TradeTag),
        st.booleans(),
    ),
    min_size=1,
    max_size=60,
    unique_by=lambda row: row[0],
)
timezones = st.sampled_from(
    ["America/New_York", "Asia/Kathmandu", "Pacific/Kiritimati", "Australia/Lord_Howe"]
)


@pytest.fixture
def load_journal(runtime, create_user, create_client):
    """A function that stores `rows` for a new user, and returns the user, the trades and the reply."""

    def load_journal(rows, timezone):
        user = create_user(tier=Tier.PRO, timezone=timezone)
        trips = []
        for minutes, pnl, symbol, tag, has_entry in sorted(rows, key=lambda row: -row[0]):
            closed_at = START_TIME - timedelta(minutes=minutes)
            opened_at = closed_at - timedelta(hours=3) if has_entry else None
            trips.append(build_round_trip(minutes, opened_at, closed_at, pnl, symbol, tag=tag))
        store_round_trips(runtime, user, trips)
        return user, trips, create_client(user).get("/performance?range=all").json()

    return load_journal


def total_by(trips, get_key):
    totals = defaultdict(Decimal)
    for trip in trips:
        totals[get_key(trip)] += trip.pnl
    return totals


def read_totals(rows, key_name="key"):
    return {row[key_name]: Decimal(row["netPnl"]) for row in rows}


@settings(max_examples=20)
@given(trade_rows, timezones)
def test_calendar_tables_and_curve_sum_to_the_headline(load_journal, rows, timezone):
    _, trips, performance = load_journal(rows, timezone)

    tables = ("calendar", "bySetup", "byTag", "bySymbol", "byWeekday", "byHour")
    totals = {sum(Decimal(row["netPnl"]) for row in performance[name]) for name in tables}
    totals |= {Decimal(performance["netPnl"]), Decimal(performance["curve"][-1]["netPnl"])}

    assert totals == {sum(trip.pnl for trip in trips)}


@settings(max_examples=20)
@given(trade_rows, timezones)
def test_figures_agree_with_a_naive_calculation(load_journal, rows, timezone):
    user, trips, performance = load_journal(rows, timezone)

    def format_entry(pattern):
        return lambda trip: trip.opened_at.astimezone(user.zone).strftime(pattern) if trip.opened_at else ""

    equity = [0, *accumulate(trip.pnl for trip in trips)]
    drawdown = max(max(equity[: index + 1]) - value for index, value in enumerate(equity))
    assert Decimal(performance["maxDrawdown"]) == drawdown
    assert performance["winRate"] == sum(trip.pnl > 0 for trip in trips) / len(trips)
    assert read_totals(performance["byTag"]) == total_by(trips, lambda trip: trip.tag or "")
    assert read_totals(performance["byWeekday"]) == total_by(trips, format_entry("%A"))
    assert read_totals(performance["byHour"]) == total_by(trips, format_entry("%H:00"))
    assert read_totals(performance["calendar"], "day") == total_by(
        trips, lambda trip: str(trip.closed_at.astimezone(user.zone).date())
    )


def test_long_curve_keeps_its_end(load_journal):
    _, _, performance = load_journal(
        [(index + 1, Decimal(1), "AAPL", None, True) for index in range(500)], "UTC"
    )

    assert (len(performance["curve"]), performance["curve"][-1]["netPnl"]) == (240, "500")


def test_filter_selects_one_broker_or_the_manual_trades(runtime, user, client):
    connection_id = store_round_trips(
        runtime, user, [build_round_trip(1, START_TIME, START_TIME, Decimal(300))]
    )
    create_trade(client, pnl=7)

    filters = ({"connectionId": str(connection_id)}, {"isManual": True})

    assert [client.get("/performance", params=params).json()["netPnl"] for params in filters] == ["300", "7"]


def test_amounts_of_a_trillion_keep_their_cents():
    amounts = Amounts.from_floats(np.full(1000, 1_000_000_000_000.01))

    assert amounts.compute_total() == Decimal("1000000000000010")
