"""A loopback server with the OpenAI chat API that answers from a script."""

import json
import threading
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from app.providers.language_model.openai_compatible import OpenAiCompatibleModel
from app.providers.language_model.settings import LanguageModelSettings


@dataclass(frozen=True)
class ScriptedResponse:
    body: str
    status: int = 200
    seconds_per_byte: float = 0


def build_completion(content, **options):
    """Return a response whose message is `content`, which is encoded as JSON unless it is a string."""
    text = content if isinstance(content, str) else json.dumps(content)
    body = {"choices": [{"message": {"role": "assistant", "content": text}, "finish_reason": "stop"}]}
    return ScriptedResponse(json.dumps(body), **options)


class _Handler(BaseHTTPRequestHandler):
    def do_POST(self):
        request = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append(request | {"path": self.path})
        response = self.server.responses.pop(0)
        body = response.body.encode()
        self.send_response(response.status)
        self.send_header("Content-Type", "application/json")
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        with suppress(ConnectionError):
            for byte in body:
                self.wfile.write(bytes([byte]))
                self.server.stopped.wait(response.seconds_per_byte)

    def log_message(self, *_arguments):
        pass


class ModelServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), _Handler)
        self.responses = []
        self.requests = []
        self.stopped = threading.Event()
        self.url = f"http://127.0.0.1:{self.server_port}"

    def create_model(self, timeout_seconds=15):
        return OpenAiCompatibleModel(LanguageModelSettings(url=self.url, timeout_seconds=timeout_seconds))


@contextmanager
def run_model_server():
    with ModelServer() as server:
        threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        try:
            yield server
        finally:
            server.stopped.set()
            server.shutdown()
