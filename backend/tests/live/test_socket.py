from contextlib import ExitStack

import pytest
from starlette.websockets import WebSocketDisconnect

from app.engines.market.types import Tick
from app.features.accounts.models import User
from app.features.auth.service import issue_token
from app.features.live import router
from app.features.live.service import push_to_user
from app.features.market.quotes import store_ticks
from app.features.watchlist.schemas import WatchlistAddition
from tests.support.market import store_closes

POLICY_VIOLATION = 1008


@pytest.fixture
def open_socket(runtime, anonymous_client):
    """A function that returns a socket, authenticated and subscribed if `user` is given."""
    with ExitStack() as stack:

        def open_socket(user=None, symbols=()):
            socket = stack.enter_context(anonymous_client.websocket_connect("/live"))
            if user is not None:
                with runtime.open_context() as context:
                    socket.send_json({"type": "authenticate", "token": issue_token(context, user)})
                socket.send_json({"type": "subscribe", "symbols": list(symbols)})
                assert [socket.receive_json()["type"] for _ in range(2)] == ["ready", "subscribed"]
            return socket

        yield open_socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def push_symbol(context, user, symbol):
    push_to_user(context, user.id, "example", WatchlistAddition(symbol=symbol))


def test_socket_receives_the_quotes_of_its_symbols_only(runtime, clock, open_socket, user):
    for symbol in ("AAPL", "MSFT"):
        store_closes(runtime, symbol, "1d", [100])
    socket = open_socket(user, ["AAPL"])
    with runtime.open_context() as context:
        store_ticks(context, [Tick("AAPL", 101, clock.now), Tick("MSFT", 102, clock.now)], is_simulated=False)
    message = socket.receive_json()
    assert [(quote["symbol"], quote["price"], quote["change"]) for quote in message["payload"]] == [
        ("AAPL", 101, 1)
    ]


def test_stored_bar_is_sent_as_a_quote(runtime, open_socket, user):
    socket = open_socket(user, ["AAPL"])
    store_closes(runtime, "AAPL", "5m", [77])
    assert socket.receive_json()["payload"][0]["price"] == 77


def test_pushed_message_reaches_every_socket_of_its_user_only(runtime, open_socket, user, pro_user):
    sockets = [open_socket(user), open_socket(user), open_socket(pro_user)]
    with runtime.open_context() as context:
        push_symbol(context, user, "FIRST")
        push_symbol(context, pro_user, "SECOND")
    assert [socket.receive_json()["payload"]["symbol"] for socket in sockets] == ["FIRST", "FIRST", "SECOND"]


@pytest.mark.parametrize(
    "frame",
    ['{"type":"authenticate","token":"wrong"}', '{"type":"subscribe","symbols":["AAPL"]}', "not json"],
)
def test_socket_without_a_valid_token_is_closed(open_socket, frame):
    socket = open_socket()
    socket.send_text(frame)
    assert receive_close_code(socket) == POLICY_VIOLATION


def test_silent_socket_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(router, "HANDSHAKE_TIMEOUT_SECONDS", 0.05)
    assert receive_close_code(open_socket()) == POLICY_VIOLATION


def test_socket_is_closed_once_its_token_is_revoked(runtime, open_socket, user, monkeypatch):
    monkeypatch.setattr(router, "TOKEN_CHECK_INTERVAL_SECONDS", 0.05)
    socket = open_socket(user)
    with runtime.open_context() as context:
        context.session.get(User, user.id).token_version += 1
    assert receive_close_code(socket) == POLICY_VIOLATION
