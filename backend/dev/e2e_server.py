"""Serves the dev API, worker and scheduler on a seeded temporary database. The argument is the port."""

import signal
import sys
from contextlib import suppress

from app.factories import create_runtime
from dev.databases import open_temporary_database
from dev.processes import run_api, run_scheduler, run_worker
from dev.runtime import create_dev_providers
from dev.seed import seed_database


def serve_until_interrupted(port: int) -> None:
    with open_temporary_database("e2e") as database_settings:
        settings = database_settings.model_copy(
            update={"simulate_market": True, "public_url": f"http://127.0.0.1:{port}"}
        )
        seed_database(create_runtime(settings, create_dev_providers(simulate_market=True)))
        with run_worker(settings), run_scheduler(settings), run_api(settings, port=port):
            signal.pause()


if __name__ == "__main__":
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        serve_until_interrupted(int(sys.argv[1]))
