"""An HTTP server on the loopback address, through which tests drive the real clients of external services."""

import json
import threading
from contextlib import suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit

_SHUTDOWN_POLL_SECONDS = 0.01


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

    @property
    def bearer_token(self):
        return self.headers.get("Authorization", "").removeprefix("Bearer ")


@dataclass(frozen=True)
class Reply:
    # Encoded as JSON unless it is a string.
    body: object
    status: int = 200
    headers: dict = field(default_factory=dict)
    seconds_per_byte: float = 0


class _Handler(BaseHTTPRequestHandler):
    protocol_version = "HTTP/1.1"
    disable_nagle_algorithm = True

    def do_GET(self):
        url = urlsplit(self.path)
        body = self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()
        request = Request(self.command, self.headers["Host"], url.path, url.query, body, self.headers)
        reply = self.server.answer_request(request)
        content = (reply.body if isinstance(reply.body, str) else json.dumps(reply.body)).encode()
        self.send_response(reply.status)
        for name, value in {**reply.headers, "Content-Length": str(len(content))}.items():
            self.send_header(name, value)
        self.end_headers()
        chunks = [bytes([byte]) for byte in content] if reply.seconds_per_byte else [content]
        with suppress(ConnectionError):
            for chunk in chunks:
                self.wfile.write(chunk)
                self.server.is_stopped.wait(reply.seconds_per_byte)

    def do_POST(self):
        self.do_GET()

    def log_message(self, *_arguments):
        pass


class LoopbackServer(ThreadingHTTPServer):
    """Serves inside a `with` block. A subclass implements `answer_request(request) -> Reply`."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), _Handler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.is_stopped = threading.Event()

    def __enter__(self):
        threading.Thread(target=self.serve_forever, args=(_SHUTDOWN_POLL_SECONDS,), daemon=True).start()
        return self

    def __exit__(self, *_exception_info):
        self.is_stopped.set()
        self.shutdown()
        self.server_close()
