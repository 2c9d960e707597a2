import dataclasses

import httpx
import pytest
from cryptography.fernet import Fernet
from pydantic.alias_generators import to_snake

from app.features.connections.scheduling import START_DUE_SYNCS
from app.features.connections.throttle import RedisThrottle
from app.providers.brokers.credentials import CredentialCipher, Credentials
from app.providers.brokers.factory import VenueRegistry
from tests.connections.venues.base import LoopbackTransport, VenueServer
from tests.connections.venues.kraken import Kraken


class UnlimitedThrottle:
    def acquire(self, budget, weight):
        pass

    def block_venue(self, duration):
        pass


@pytest.fixture(scope="session")
def loopback_server():
    with VenueServer() as server:
        yield server


@pytest.fixture(scope="session")
def loopback_client(loopback_server):
    with httpx.Client(transport=LoopbackTransport(loopback_server.server_port), trust_env=False) as client:
        yield client


@pytest.fixture
def venue_class():
    """Parametrize or override this to choose the simulated venue."""
    return Kraken


@pytest.fixture
def venue(venue_class, loopback_server):
    loopback_server.venue = venue_class()
    return loopback_server.venue


@pytest.fixture
def encryption_key():
    return Fernet.generate_key().decode()


@pytest.fixture
def registry(loopback_client, encryption_key):
    """The production adapters, with their requests sent to the loopback server."""
    return VenueRegistry(CredentialCipher([encryption_key]), [], loopback_client)


@pytest.fixture
def providers(providers, registry):
    return dataclasses.replace(providers, brokers=registry)


@pytest.fixture
def create_broker(registry, venue):
    """A function that returns the venue's adapter. Keyword arguments replace `Credentials` fields."""

    def create_broker(**changes):
        fields = {to_snake(name): value for name, value in venue.key.items()}
        return registry.create_broker(venue.id, Credentials(**fields | changes), UnlimitedThrottle())

    return create_broker


@pytest.fixture
def broker(create_broker):
    return create_broker()


@pytest.fixture
def submit_key(venue, monkeypatch):
    """A function that posts the venue's key. Requests are not delayed by the venue's rate limits."""
    monkeypatch.setattr(RedisThrottle, "acquire", UnlimitedThrottle.acquire)
    return lambda client, **changes: client.post(
        "/connections", json={"venue": venue.id, **venue.key, **changes}
    )


@pytest.fixture
def connect_venue(submit_key, run_jobs):
    """A function that connects the venue, runs the first sync and returns the connection's path."""

    def connect_venue(client):
        path = f"/connections/{submit_key(client).raise_for_status().json()['id']}"
        run_jobs()
        return path

    return connect_venue


@pytest.fixture
def run_scheduler(runtime, clock, run_jobs):
    """A function that advances the clock and runs the syncs that are then due."""

    def run_scheduler(**duration):
        clock.advance(**duration)
        runtime.job_queue.enqueue(START_DUE_SYNCS)
        run_jobs()

    return run_scheduler
