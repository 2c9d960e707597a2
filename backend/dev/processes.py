"""Runs the dev API and worker as child processes, for tests and benchmarks that need real ones."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

from app.core.celery_queue import create_celery_client
from app.core.jobs import Queue
from dev.runtime import DevSettings

_BACKEND_DIRECTORY = Path(__file__).parents[1]
_START_TIMEOUT_SECONDS = 120


def wait_until(condition: Callable[[], object], timeout_seconds: float = 30) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition not met within {timeout_seconds} s")
        time.sleep(0.02)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def kill_process_group(process: subprocess.Popen[bytes]) -> None:
    with suppress(ProcessLookupError):
        os.killpg(process.pid, signal.SIGKILL)
    process.wait()


@contextmanager
def _run_module(settings: DevSettings, *arguments: str) -> Iterator[subprocess.Popen[bytes]]:
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "PUBLIC_URL": settings.public_url,
        "REDIS_URL": settings.redis_url,
        "SIMULATE_MARKET": str(settings.simulate_market),
    }
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments], cwd=_BACKEND_DIRECTORY, env=environment, start_new_session=True
    )
    try:
        yield process
    finally:
        kill_process_group(process)


@contextmanager
def run_api(settings: DevSettings, process_count: int = 1, port: int | None = None) -> Iterator[str]:
    """Yield the base URL of a running API."""
    port = port or find_free_port()
    options = [f"--port={port}", f"--workers={process_count}", "--log-level=warning"]
    with _run_module(settings, "uvicorn", "dev.main:api", *options):
        wait_until(lambda: is_port_open(port), _START_TIMEOUT_SECONDS)
        yield f"http://127.0.0.1:{port}"


@contextmanager
def run_worker(settings: DevSettings, process_count: int = 2) -> Iterator[subprocess.Popen[bytes]]:
    """Yield a running worker that consumes every queue. It has no scheduler."""
    options = [f"--queues={','.join(Queue)}", f"--concurrency={process_count}", "--without-mingle"]
    with (
        _run_module(settings, "celery", "--quiet", "--app=dev.worker", "worker", *options) as process,
        create_celery_client(settings) as celery,
        # A pooled connection could date from before a restart of Redis.
        celery.connection_for_write() as connection,
    ):
        wait_until(lambda: celery.control.ping(timeout=0.2, connection=connection), _START_TIMEOUT_SECONDS)
        yield process


@contextmanager
def run_scheduler(settings: DevSettings) -> Iterator[None]:
    with (
        TemporaryDirectory() as directory,
        _run_module(
            settings, "celery", "--quiet", "--app=dev.worker", "beat", f"--schedule={directory}/state"
        ),
    ):
        yield
