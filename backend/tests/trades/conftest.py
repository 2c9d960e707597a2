import pytest

from app.engines.positions.types import Activity
from app.features.connections.service import find_or_create_connection
from app.features.connections.venues import Venue
from app.features.trades.activity_service import remove_batch, store_activity

CLOSED_TRADE = {
    "symbol": "AAPL",
    "side": "long",
    "qty": "10",
    "entry": "100",
    "exit": "110",
    "openedAt": "2026-03-02T14:30:00Z",
    "closedAt": "2026-03-02T15:30:00Z",
}


@pytest.fixture
def add_trade(pro_client):
    """A function that stores a closed manual trade. Keyword arguments override its fields."""

    def add_trade(client=pro_client, **fields):
        response = client.post("/trades", json=CLOSED_TRADE | fields)
        assert response.status_code == 201, response.text
        return response.json()

    return add_trade


@pytest.fixture
def list_trades(pro_client):
    return lambda **params: pro_client.get("/trades", params=params).json()["items"]


@pytest.fixture
def connection(runtime, pro_user):
    with runtime.open_context() as context:
        return find_or_create_connection(context, pro_user, Venue.IBKR)


@pytest.fixture
def store_fills(runtime, pro_user, connection):
    def store_fills(*fills, source="file", batch_id=None, **activity):
        with runtime.open_context() as context:
            return store_activity(
                context, pro_user, connection.id, Activity(list(fills), **activity), source, batch_id
            )

    return store_fills


@pytest.fixture
def undo_batch(runtime, pro_user, connection):
    def undo_batch(batch_id):
        with runtime.open_context() as context:
            return remove_batch(context, pro_user, connection.id, batch_id)

    return undo_batch
