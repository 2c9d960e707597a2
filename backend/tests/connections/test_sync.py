import contextlib
from datetime import datetime, timedelta
from decimal import Decimal

import pytest

from app.features.connections import sync
from app.features.connections.scheduling import SYNC_CONNECTION
from app.providers.brokers import bybit
from tests.connections.support import VENUES, build_history, build_round_trip, list_journal
from tests.connections.venues.okx import Okx
from tests.support.clock import START_TIME
from tests.support.loopback import Reply


class WorkerKilled(BaseException):
    """No handler of the sync catches it, so nothing is recorded, as after a SIGKILL."""


@pytest.fixture(autouse=True)
def shorten_bybit_history(monkeypatch):
    monkeypatch.setattr(bybit, "BYBIT_DEPTH", timedelta(days=90))


def add_trade(venue, clock):
    venue.executions += build_round_trip(9000 + len(venue.executions), clock.now - timedelta(minutes=2))


def intercept_pages(monkeypatch, callback):
    """Call `callback` with each stored page's activity, before its transaction commits."""
    store_activity = sync.store_activity

    def store_and_call(context, user, connection_id, activity, source):
        outcome = store_activity(context, user, connection_id, activity, source)
        callback(activity)
        return outcome

    monkeypatch.setattr(sync, "store_activity", store_and_call)


def test_first_sync_fills_the_journal(runtime, venue, client, user, connect_venue):
    venue.executions = build_round_trip(1, START_TIME - timedelta(days=3))

    connection = client.get(connect_venue(client)).json()

    assert (connection["status"], connection["tradeCount"]) == ("ok", 1)
    assert [trade.pnl for trade in list_journal(runtime, user)] == [Decimal("4.9")]


@pytest.mark.parametrize("venue_class", VENUES)
def test_sync_killed_at_every_page_gives_the_same_journal(
    runtime, venue, create_user, create_client, connect_venue, submit_key, run_scheduler, monkeypatch
):
    venue.executions = build_history(venue.page_size)
    unbroken_user, killed_user = create_user(), create_user()
    connect_venue(create_client(unbroken_user))
    killed_pages = set()

    def kill_once(activity):
        page = frozenset(fill.key for fill in activity.fills)
        if page not in killed_pages:
            killed_pages.add(page)
            raise WorkerKilled

    intercept_pages(monkeypatch, kill_once)
    path = f"/connections/{submit_key(create_client(killed_user)).json()['id']}"
    while create_client(killed_user).get(path).json()["status"] == "syncing":
        with contextlib.suppress(WorkerKilled):
            run_scheduler(minutes=5)

    assert len(killed_pages) > 1
    assert len(list_journal(runtime, unbroken_user)) == 3
    assert list_journal(runtime, killed_user) == list_journal(runtime, unbroken_user)


def test_long_sync_continues_in_a_new_job(runtime, venue, clock, client, user, connect_venue, monkeypatch):
    venue.executions = build_history(venue.page_size)
    intercept_pages(monkeypatch, lambda _: clock.advance(minutes=5))

    connect_venue(client)

    key_checks = [request for request in venue.requests if request.path == venue.permission_path]
    assert len(key_checks) > 2
    assert len(list_journal(runtime, user)) == 3


def test_second_job_does_not_sync_a_connection_that_is_syncing(
    runtime, venue, clock, client, submit_key, run_jobs, monkeypatch
):
    add_trade(venue, clock)
    connection_id = submit_key(client).json()["id"]
    intercept_pages(monkeypatch, lambda _: sync.sync_connection(runtime, connection_id))

    run_jobs()

    assert [request.path for request in venue.requests].count(venue.fills_path) == 1


def test_request_during_a_sync_enqueues_no_second_job(runtime, client, submit_key):
    client.post(f"/connections/{submit_key(client).json()['id']}/sync")

    assert [job for job, _ in runtime.job_queue.pending] == [SYNC_CONNECTION]


def test_pro_syncs_every_15_minutes(
    runtime, venue, clock, pro_client, pro_user, connect_venue, run_scheduler
):
    connect_venue(pro_client)
    add_trade(venue, clock)

    run_scheduler(minutes=14)
    assert list_journal(runtime, pro_user) == []

    run_scheduler(minutes=1)
    assert len(list_journal(runtime, pro_user)) == 1


def test_free_syncs_only_on_demand(
    runtime, venue, clock, client, user, connect_venue, run_scheduler, run_jobs
):
    path = connect_venue(client)
    add_trade(venue, clock)

    run_scheduler(days=1)
    assert list_journal(runtime, user) == []

    client.post(f"{path}/sync")
    run_jobs()
    assert len(list_journal(runtime, user)) == 1


def test_new_key_adds_no_duplicates(runtime, venue, clock, client, user, connect_venue):
    add_trade(venue, clock)

    assert connect_venue(client) == connect_venue(client)
    assert len(list_journal(runtime, user)) == 1


def test_key_that_gains_trade_rights_is_erased_before_any_fill_is_read(
    venue, pro_client, connect_venue, run_scheduler
):
    path = connect_venue(pro_client)
    venue.has_trade_rights = True
    venue.requests.clear()

    run_scheduler(minutes=15)

    connection = pro_client.get(path).json()
    assert (connection["status"], connection["problem"], connection["hasKey"]) == (
        "revoked",
        "keyNotReadOnly",
        False,
    )
    assert [request.path for request in venue.requests] == [venue.permission_path]


def test_key_that_the_venue_calls_invalid_stops_syncing(venue, pro_client, connect_venue, run_scheduler):
    path = connect_venue(pro_client)
    venue.overrides[venue.permission_path] = venue.invalid_key_reply

    run_scheduler(minutes=15)

    connection = pro_client.get(path).json()
    assert (connection["status"], connection["problem"], connection["nextSyncAt"]) == (
        "revoked",
        "keyInvalid",
        None,
    )


@pytest.mark.parametrize("status", [401, 429, 503])
def test_venue_failure_keeps_the_key_and_loses_no_fill(
    runtime, venue, clock, pro_client, pro_user, connect_venue, run_scheduler, status
):
    path = connect_venue(pro_client)
    add_trade(venue, clock)
    venue.overrides[venue.fills_path] = [Reply("Failed", status)]

    run_scheduler(minutes=15)
    assert pro_client.get(path).json()["status"] == "error"

    run_scheduler(minutes=1)
    assert pro_client.get(path).json()["status"] == "ok"
    assert len(list_journal(runtime, pro_user)) == 1


def test_retry_delay_doubles_up_to_an_hour(venue, clock, pro_client, connect_venue, run_scheduler):
    venue.overrides[venue.fills_path] = venue.embedded_error_reply
    path = connect_venue(pro_client)

    delays = []
    for _ in range(8):
        delay = datetime.fromisoformat(pro_client.get(path).json()["nextSyncAt"]) - clock.now
        delays.append(delay // timedelta(minutes=1))
        run_scheduler(minutes=delays[-1])

    assert delays == [1, 2, 4, 8, 16, 32, 60, 60]


def test_retry_waits_as_long_as_the_venue_asks(venue, clock, client, connect_venue):
    venue.overrides[venue.fills_path] = Reply("Slow down", 429, {"Retry-After": "600"})

    connection = client.get(connect_venue(client)).json()

    assert datetime.fromisoformat(connection["nextSyncAt"]) == clock.now + timedelta(minutes=10)


def test_free_gives_up_after_five_attempts(venue, client, connect_venue, run_scheduler):
    venue.overrides[venue.fills_path] = venue.embedded_error_reply
    connect_venue(client)

    for _ in range(7):
        run_scheduler(hours=1)

    assert [request.path for request in venue.requests].count(venue.fills_path) == 5


def test_unexpected_reply_is_recorded_as_a_failure(venue, client, submit_key, run_jobs):
    venue.overrides[venue.fills_path] = Reply({"error": [], "result": {}})
    path = f"/connections/{submit_key(client).json()['id']}"

    with pytest.raises(KeyError):
        run_jobs()

    assert client.get(path).json()["status"] == "error"


def test_removal_during_a_sync_stores_no_further_page(
    runtime, venue, client, user, submit_key, run_jobs, monkeypatch
):
    venue.executions = build_history(venue.page_size)
    path = f"/connections/{submit_key(client).json()['id']}"
    list_trades = venue.list_trades

    def remove_and_list(parameters):
        client.delete(path)
        return list_trades(parameters)

    monkeypatch.setattr(venue, "list_trades", remove_and_list)

    run_jobs()

    assert list_journal(runtime, user) == []


@pytest.mark.parametrize("venue_class", [Okx])
class TestHistoryReach:
    def test_first_sync_states_how_far_back_it_reached(self, client, connect_venue):
        connection = client.get(connect_venue(client)).json()

        assert datetime.fromisoformat(connection["historyStartAt"]) == START_TIME - timedelta(days=89)
        assert connection["historyGaps"] == []

    @pytest.fixture
    def late_sync_path(self, clock, client, connect_venue, run_jobs):
        path = connect_venue(client)
        clock.advance(days=89, hours=12)
        client.post(f"{path}/sync")
        run_jobs()
        return path

    def test_period_that_the_venue_dropped_between_syncs_is_a_gap(self, client, late_sync_path):
        gaps = client.get(late_sync_path).json()["historyGaps"]

        assert gaps == [{"startAt": "2026-03-04T15:00:00Z", "endAt": "2026-03-05T03:00:00Z"}]

    def test_gap_can_be_dismissed(self, client, late_sync_path):
        assert client.delete(f"{late_sync_path}/gaps").json()["historyGaps"] == []
