"""A loopback HTTP server, and the base of the simulated venues that it serves."""

import json
import threading
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit

import httpx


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


@dataclass(frozen=True)
class Request:
    method: str
    host: str
    path: str
    query: str
    body: str
    headers: object

    @property
    def parameters(self):
        return dict(parse_qsl(self.query or self.body))


@dataclass(frozen=True)
class Reply:
    body: object
    status: int = 200
    headers: dict = field(default_factory=dict)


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


class _Handler(BaseHTTPRequestHandler):
    protocol_version = "HTTP/1.1"
    disable_nagle_algorithm = True

    def do_GET(self):
        url = urlsplit(self.path)
        body = self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()
        request = Request(self.command, self.headers["Host"], url.path, url.query, body, self.headers)
        reply = self.server.venue.answer_request(request)
        content = (reply.body if isinstance(reply.body, str) else json.dumps(reply.body)).encode()
        self.send_response(reply.status)
        for name, value in {**reply.headers, "Content-Length": str(len(content))}.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(content)

    def do_POST(self):
        self.do_GET()

    def log_message(self, *_arguments):
        pass


class LoopbackServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), _Handler)
        self.venue = None
        threading.Thread(target=self.serve_forever, args=(0.01,), daemon=True).start()


class LoopbackTransport(httpx.HTTPTransport):
    """Sends every request to the loopback server, so that no test can reach a real venue."""

    def __init__(self, port):
        super().__init__()
        self._port = port

    def handle_request(self, request):
        request.url = request.url.copy_with(scheme="http", host="127.0.0.1", port=self._port)
        return super().handle_request(request)
