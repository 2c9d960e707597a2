from datetime import timedelta

import pytest

from app.features.accounts.models import User
from app.features.accounts.service import change_tier
from app.features.accounts.tiers import Tier
from app.features.connections.errors import convert_broker_error
from app.features.connections.service import find_or_create_connection
from app.features.connections.venues import Venue
from app.providers.brokers.errors import BrokerError, BrokerProblem
from tests.connections.support import EXCHANGES, VENUES, build_round_trip, list_journal
from tests.connections.venues.binance import Binance
from tests.connections.venues.coinbase import Coinbase
from tests.connections.venues.okx import Okx
from tests.support.clock import START_TIME
from tests.support.loopback import Reply

FILE_VENUES = [venue for venue in Venue if venue not in {simulated.id for simulated in VENUES}]


@pytest.fixture
def add_file_connections(runtime, clock):
    def add_file_connections(user, venues):
        with runtime.open_context() as context:
            connections = [find_or_create_connection(context, user, venue) for venue in venues]
        clock.advance(seconds=1)
        return [f"/connections/{connection.id}" for connection in connections]

    return add_file_connections


@pytest.fixture
def set_tier(runtime):
    def set_tier(user, tier):
        with runtime.open_context() as context:
            change_tier(context, context.session.get(User, user.id), tier)

    return set_tier


def test_six_venues_connect_directly(client):
    venues = client.get("/connections/venues").json()["items"]

    assert [venue["id"] for venue in venues] == ["binance", "bybit", "okx", "kraken", "coinbase", "ibkr"]


@pytest.mark.parametrize("venue_class", EXCHANGES)
def test_key_with_trade_rights_is_refused_and_not_stored(venue, client, submit_key):
    venue.has_trade_rights = True

    response = submit_key(client)

    assert (response.status_code, response.json()["code"]) == (422, "keyNotReadOnly")
    assert client.get("/connections").json()["items"] == []


@pytest.mark.parametrize(
    ("status", "code"), [(401, "keyRejected"), (429, "venueRateLimited"), (503, "venueUnavailable")]
)
def test_key_that_cannot_be_checked_is_refused_with_422(venue, client, submit_key, status, code):
    venue.overrides[venue.permission_path] = Reply("Failed", status)

    response = submit_key(client)

    assert (response.status_code, response.json()["code"]) == (422, code)


@pytest.mark.parametrize("problem", BrokerProblem)
def test_every_problem_has_an_api_error(problem):
    assert convert_broker_error(BrokerError(problem, "refused")).code == problem


def test_refused_key_leaves_the_working_one_in_place(client, connect_venue, submit_key, run_jobs):
    path = connect_venue(client)
    submit_key(client, apiSecret="d3Jvbmc=")

    client.post(f"{path}/sync")
    run_jobs()

    assert client.get(path).json()["status"] == "ok"


@pytest.mark.parametrize("venue_class", [Okx])
@pytest.mark.parametrize(
    "changes", [{"passphrase": " "}, {"region": "example.invalid"}, {"apiKey": "a\r\nb"}, {"apiKey": "clé"}]
)
def test_bad_field_is_named_and_nothing_is_sent(venue, client, submit_key, changes):
    response = submit_key(client, **changes)

    assert (response.status_code, response.json()["fields"].keys()) == (422, changes.keys())
    assert venue.requests == []


@pytest.mark.parametrize("venue_class", [Coinbase])
def test_private_key_pasted_with_escaped_line_breaks_is_accepted(venue, client, submit_key):
    assert submit_key(client, apiSecret=venue.key["apiSecret"].replace("\n", "\\n")).status_code == 201


def test_file_only_broker_takes_no_key(client):
    assert client.post("/connections", json={"venue": "schwab", "apiKey": "key"}).status_code == 422


def test_file_connection_cannot_sync(client, user, add_file_connections):
    [path] = add_file_connections(user, [Venue.SCHWAB])

    assert client.post(f"{path}/sync").json()["code"] == "noKey"


def test_key_joins_the_connection_of_the_same_brokers_files(
    client, user, add_file_connections, connect_venue
):
    assert add_file_connections(user, [Venue.KRAKEN]) == [connect_venue(client)]


@pytest.mark.parametrize("venue_class", [Binance])
def test_named_symbols_are_used_by_the_next_sync(client, connect_venue, run_jobs):
    path = connect_venue(client)

    client.patch(path, json={"extraSymbols": ["PEPEUSDT", "TYPOUSDT"]})
    client.post(f"{path}/sync")
    run_jobs()

    assert client.get(path).json()["unreadSymbols"] == ["TYPOUSDT"]


@pytest.mark.parametrize(("tier", "limit"), [(Tier.FREE, 1), (Tier.PRO, 10)])
def test_connection_beyond_the_tier_limit_is_refused(
    create_user, create_client, add_file_connections, submit_key, tier, limit
):
    user = create_user(tier=tier)
    add_file_connections(user, FILE_VENUES[:limit])

    response = submit_key(create_client(user))

    assert (response.status_code, response.json()["code"]) == (402, "connectionLimit")


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("DELETE", ""), ("POST", "/sync"), ("DELETE", "/gaps")]
)
def test_another_users_connection_is_not_found(client, pro_client, connect_venue, method, suffix):
    assert client.request(method, connect_venue(pro_client) + suffix).status_code == 404


class TestDowngrade:
    @pytest.fixture
    def paths(self, pro_user, pro_client, add_file_connections, connect_venue, set_tier):
        """An older file connection and a newer API connection of a user who has left Pro."""
        paths = [*add_file_connections(pro_user, [Venue.SCHWAB]), connect_venue(pro_client)]
        set_tier(pro_user, Tier.FREE)
        return paths

    def test_all_but_the_oldest_connection_are_paused(self, pro_client, paths):
        assert [pro_client.get(path).json()["isPaused"] for path in paths] == [False, True]

    def test_paused_connection_does_not_sync(self, venue, pro_client, paths, run_scheduler):
        venue.requests.clear()

        run_scheduler(hours=1)

        assert pro_client.post(f"{paths[1]}/sync").status_code == 402
        assert venue.requests == []

    def test_upgrade_resumes_the_sync(self, runtime, venue, pro_user, paths, set_tier, run_scheduler):
        venue.executions = build_round_trip(1, START_TIME + timedelta(days=1))

        set_tier(pro_user, Tier.PRO)
        run_scheduler(days=2)

        assert len(list_journal(runtime, pro_user)) == 1

    def test_removing_the_active_connection_resumes_the_next(self, pro_client, paths):
        pro_client.delete(paths[0])

        assert pro_client.get(paths[1]).json()["isPaused"] is False


class TestRemoval:
    @pytest.fixture
    def path(self, venue, client, connect_venue):
        venue.executions = build_round_trip(1, START_TIME - timedelta(days=3))
        return connect_venue(client)

    def test_trades_are_kept_by_default(self, runtime, client, user, path):
        client.delete(path)

        assert client.get("/connections").json()["items"] == []
        assert len(list_journal(runtime, user)) == 1

    def test_trades_can_be_deleted_too(self, runtime, client, user, path):
        client.delete(path, params={"keepTrades": False})

        assert list_journal(runtime, user) == []

    def test_connecting_again_does_not_duplicate_kept_trades(
        self, runtime, client, user, path, connect_venue
    ):
        client.delete(path)

        connect_venue(client)

        assert len(list_journal(runtime, user)) == 1

    def test_removal_frees_the_slot(self, client, user, path, add_file_connections):
        client.delete(path)

        add_file_connections(user, [Venue.SCHWAB])

        assert [item["venue"] for item in client.get("/connections").json()["items"]] == ["schwab"]
