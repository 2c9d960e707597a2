"""The behaviour that every adapter shares, through real signing and HTTP against a simulated venue."""

from datetime import timedelta

import pytest

from app.providers.brokers.errors import BrokerError, BrokerProblem
from app.providers.brokers.protocol import SyncCursor
from tests.connections.support import EXCHANGES, VENUES, build_history, build_round_trip, read_activity
from tests.connections.venues.coinbase import Coinbase, build_private_key, format_private_key
from tests.support.clock import START_TIME
from tests.support.loopback import Reply

each_venue = pytest.mark.parametrize("venue_class", VENUES)
each_exchange = pytest.mark.parametrize("venue_class", EXCHANGES)


def capture_problem(action):
    with pytest.raises(BrokerError) as caught:
        action()
    return caught.value.problem


def list_fill_values(fills):
    return sorted((fill.executed_at, fill.signed_qty, fill.price, fill.fee) for fill in fills)


def list_execution_values(executions):
    return sorted(
        (each.time, each.qty if each.is_buy else -each.qty, each.price, each.fee) for each in executions
    )


@each_venue
def test_read_only_key_is_accepted(venue, broker):
    broker.verify_key()

    assert {request.path for request in venue.requests} == {venue.permission_path}


@each_exchange
def test_key_that_gains_trade_rights_is_refused(venue, broker):
    broker.verify_key()
    venue.has_trade_rights = True

    assert capture_problem(broker.verify_key) == BrokerProblem.KEY_NOT_READ_ONLY


@each_exchange
def test_key_whose_rights_are_not_stated_is_refused(venue, broker):
    venue.overrides[venue.permission_path] = venue.empty_permission_reply

    assert capture_problem(broker.verify_key) == BrokerProblem.KEY_RIGHTS_UNKNOWN


@pytest.mark.parametrize("venue_class", [venue for venue in VENUES if venue is not Coinbase])
def test_wrong_key_is_reported_as_invalid(create_broker):
    broker = create_broker(api_key="1234", api_secret="d3Jvbmc=")

    assert capture_problem(broker.verify_key) == BrokerProblem.KEY_INVALID


@pytest.mark.parametrize("venue_class", [Coinbase])
def test_bare_401_is_reported_as_rejected(create_broker):
    broker = create_broker(api_secret=format_private_key(build_private_key(2**200 + 7)))

    assert capture_problem(broker.verify_key) == BrokerProblem.KEY_REJECTED


@each_venue
def test_every_fill_is_read_across_pages_shared_milliseconds_and_empty_windows(venue, broker):
    venue.executions = build_history(venue.page_size)

    fills = read_activity(broker).fills

    assert list_fill_values(fills) == list_execution_values(venue.executions)
    assert {fill.instrument.symbol for fill in fills} == {venue.symbol}


@each_venue
def test_account_without_fills_gives_no_activity(broker):
    assert read_activity(broker).fills == []


@each_venue
def test_next_sync_reads_new_fills_without_the_old_history(venue, broker):
    cursor = SyncCursor()
    venue.executions = build_round_trip(1, START_TIME - timedelta(days=30))
    venue.executions += build_round_trip(3, START_TIME - timedelta(days=20), 4)
    read_activity(broker, cursor)
    new_executions = build_round_trip(10, START_TIME + timedelta(minutes=5), 4)
    venue.executions += new_executions

    fills = read_activity(broker, cursor, START_TIME + timedelta(minutes=15)).fills

    assert list_fill_values(fills) == list_execution_values(new_executions)


@each_venue
def test_fill_published_after_its_time_was_synced_is_read(venue, broker):
    cursor = SyncCursor()
    read_activity(broker, cursor)
    venue.executions = build_round_trip(1, START_TIME - timedelta(minutes=2))

    assert len(read_activity(broker, cursor, START_TIME + timedelta(minutes=15)).fills) == 2


@each_venue
def test_rate_limit_is_reported(venue, broker):
    venue.overrides[venue.fills_path] = venue.rate_limit_reply

    assert capture_problem(lambda: read_activity(broker)) == BrokerProblem.VENUE_RATE_LIMITED


@each_venue
def test_error_inside_http_200_is_not_an_empty_page(venue, broker):
    venue.overrides[venue.fills_path] = venue.embedded_error_reply

    assert capture_problem(lambda: read_activity(broker)) == BrokerProblem.VENUE_UNAVAILABLE


@each_venue
@pytest.mark.parametrize("status", [200, 502])
def test_maintenance_page_is_an_outage(venue, broker, status):
    venue.overrides[venue.permission_path] = Reply("<html><body>Back soon</body></html>", status)

    assert capture_problem(broker.verify_key) == BrokerProblem.VENUE_UNAVAILABLE
