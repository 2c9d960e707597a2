"""Fixtures for tests on real PostgreSQL and Redis. Transactions commit; tables are emptied afterwards."""

import dataclasses
from functools import partial
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from app.core.database import Base
from app.core.security import PASSWORD_HASHER
from app.factories import create_api, create_runtime
from app.features.accounts import service as accounts
from app.features.accounts.tiers import Tier
from app.features.auth.service import issue_token
from dev.databases import delete_redis_keys, open_temporary_database
from dev.runtime import create_dev_providers
from tests.support.clock import ManualClock
from tests.support.jobs import InMemoryJobQueue

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    max_examples=50,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")
PASSWORD_HASHER.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
def settings():
    with open_temporary_database("test") as settings:
        yield settings


@pytest.fixture(scope="session")
def shared_runtime(settings):
    runtime = create_runtime(settings, create_dev_providers(simulate_market=False))
    yield runtime
    runtime.engine.dispose()


@pytest.fixture(scope="session")
def shared_api_client(shared_runtime):
    with TestClient(create_api(shared_runtime)) as client:
        yield client


@pytest.fixture
def clock():
    return ManualClock()


@pytest.fixture
def providers():
    """Override this in a directory's conftest.py, with `dataclasses.replace`, to hand in another provider."""
    return create_dev_providers(simulate_market=False)


@pytest.fixture
def runtime(shared_runtime, clock, providers):
    yield dataclasses.replace(shared_runtime, clock=clock, job_queue=InMemoryJobQueue(), providers=providers)
    statements = [f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)]
    with shared_runtime.engine.begin() as connection:
        connection.execute(text(";".join(statements)))
    delete_redis_keys(shared_runtime.settings)


@pytest.fixture
def run_jobs(runtime):
    """A function that runs the enqueued jobs, and those that they enqueue."""
    return partial(runtime.job_queue.run_pending, runtime)


@pytest.fixture
def create_client(shared_api_client, runtime):
    """A function that returns an HTTP client, signed in as `user` if one is given."""
    shared_api_client.app.state.runtime = runtime

    def create_client(user=None):
        client = TestClient(shared_api_client.app)
        # One event loop serves every client, as in a server process.
        client.portal = shared_api_client.portal
        if user is not None:
            with runtime.open_context() as context:
                client.headers["Authorization"] = f"Bearer {issue_token(context, user)}"
        return client

    return create_client


@pytest.fixture
def create_user(runtime):
    """A function that stores a user. Keyword arguments set `User` attributes."""

    def create_user(**attributes):
        with runtime.open_context() as context:
            user = accounts.create_user(context, f"{uuid4().hex}@example.com", None, "America/New_York")
            for name, value in attributes.items():
                setattr(user, name, value)
        return user

    return create_user


@pytest.fixture
def user(create_user):
    """A Free user in New York."""
    return create_user()


@pytest.fixture
def pro_user(create_user):
    return create_user(tier=Tier.PRO)


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def client(create_client, user):
    return create_client(user)


@pytest.fixture
def pro_client(create_client, pro_user):
    return create_client(pro_user)
