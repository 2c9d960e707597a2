"""The base of the simulated venues, and the server that serves one of them."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

import httpx

from tests.support.loopback import LoopbackServer, Reply


@dataclass(frozen=True)
class Execution:
    """A fill that every venue can express, with its fee in the quote currency."""

    id: int
    time: datetime
    is_buy: bool
    qty: Decimal
    price: Decimal
    fee: Decimal

    @property
    def milliseconds(self):
        return round(self.time.timestamp() * 1000)


class SimulatedVenue:
    """Subclasses give the venue's routes, its signature check and its documented error replies."""

    def __init__(self):
        self.executions = []
        self.has_trade_rights = False
        self.requests = []
        # Replies that replace the normal one, by path. A list is used up one request at a time.
        self.overrides = {}

    def answer_request(self, request):
        self.requests.append(request)
        override = self.overrides.get(request.path)
        if isinstance(override, list):
            override = override.pop(0) if override else None
        if override is not None:
            return override
        if request.path in self.public_bodies:
            return Reply(self.public_bodies[request.path](request.parameters))
        if not self.is_signed(request):
            return self.invalid_key_reply
        body = self.build_routes()[request.path](request.parameters)
        return body if isinstance(body, Reply) else Reply(body)


def slice_page(rows, token, page_size):
    """Return the page at an offset `token`, and the next token or "" after the last page."""
    end = int(token or 0) + page_size
    return rows[end - page_size : end], str(end) if end < len(rows) else ""


class VenueServer(LoopbackServer):
    venue = None

    def answer_request(self, request):
        return self.venue.answer_request(request)


class LoopbackTransport(httpx.HTTPTransport):
    """Sends every request to the loopback server, so that no test can reach a real venue."""

    def __init__(self, port):
        super().__init__()
        self._port = port

    def handle_request(self, request):
        request.url = request.url.copy_with(scheme="http", host="127.0.0.1", port=self._port)
        return super().handle_request(request)
