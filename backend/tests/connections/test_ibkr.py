from dataclasses import replace
from datetime import timedelta

import pytest

from app.providers.brokers.errors import BrokerError, BrokerProblem
from app.providers.brokers.protocol import SyncCursor, SyncWarning
from tests.connections.support import build_round_trip, read_activity
from tests.connections.venues.ibkr import Ibkr, build_error
from tests.support.clock import START_TIME
from tests.support.loopback import Reply


@pytest.fixture
def venue_class():
    return Ibkr


@pytest.mark.parametrize(
    ("code", "problem"), [(1012, BrokerProblem.KEY_EXPIRED), (1013, BrokerProblem.KEY_IP_RESTRICTED)]
)
def test_expired_and_address_bound_tokens_are_told_apart(venue, broker, code, problem):
    venue.overrides[venue.permission_path] = build_error(code)

    with pytest.raises(BrokerError, match=problem):
        broker.verify_key()


def test_unknown_query_id_is_refused(create_broker):
    with pytest.raises(BrokerError, match=BrokerProblem.FLEX_QUERY_INVALID):
        create_broker(confirmation_query_id="1").verify_key()


def test_query_in_csv_format_is_reported(venue, broker):
    venue.overrides[venue.fills_path] = Reply('"ClientAccountID","Symbol"\n"U100","AAPL"')

    with pytest.raises(BrokerError, match=BrokerProblem.FLEX_QUERY_INVALID):
        read_activity(broker)


def test_range_ends_earlier_when_the_last_days_have_no_statement(venue, create_broker):
    venue.executions = build_round_trip(1, START_TIME - timedelta(days=5))
    venue.days_without_statement = {"20260303", "20260302"}

    assert len(read_activity(create_broker(confirmation_query_id="")).fills) == 2


def test_fill_in_a_confirmation_and_in_a_statement_has_one_key(venue, broker):
    venue.executions = build_round_trip(1, START_TIME - timedelta(days=2))

    assert len(read_activity(broker).fills) == 2


def test_timestamps_are_read_in_the_chosen_time_zone(venue, create_broker):
    time = START_TIME - timedelta(days=2)
    venue.executions = build_round_trip(1, time)

    fills = read_activity(create_broker(timezone="America/Chicago")).fills

    assert fills[0].executed_at == time + timedelta(hours=1)


def test_unreadable_row_is_reported_and_the_others_are_read(venue, broker):
    cursor = SyncCursor()
    buy, sell = build_round_trip(1, START_TIME - timedelta(days=2))
    venue.executions = [buy, replace(sell, price="n/a")]

    assert len(read_activity(broker, cursor).fills) == 1
    assert cursor.warnings == {SyncWarning.ROWS_UNREADABLE}
