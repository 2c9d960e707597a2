import dataclasses
import socket

import pytest
from kombu.exceptions import OperationalError
from redis import RedisError

from app.core.celery_queue import CeleryJobQueue
from app.core.circuit_breaker import CircuitBreaker, CircuitOpenError
from app.core.jobs import Job
from app.core.redis_client import create_redis_client
from dev.sample_requests import build_read_requests, build_write_requests
from tests.api.support import EXPECTED_REFUSALS


@pytest.fixture
def refusing_url():
    """The URL of a port that is bound but refuses connections, as after Redis has stopped."""
    with socket.socket() as server:
        server.bind(("127.0.0.1", 0))
        yield f"redis://127.0.0.1:{server.getsockname()[1]}"


@pytest.fixture
def unresponsive_url():
    """The URL of a port that accepts connections and never answers, as when Redis hangs."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        yield f"redis://127.0.0.1:{server.getsockname()[1]}"


def create_job_queue(settings, redis_url, circuit_breaker):
    return CeleryJobQueue(settings.model_copy(update={"redis_url": redis_url}), circuit_breaker)


@pytest.fixture
def stop_redis(runtime, shared_api_client, refusing_url):
    """A function that gives the API a runtime whose Redis is unavailable."""

    def stop_redis():
        circuit_breaker = CircuitBreaker(retry_interval_seconds=60)
        shared_api_client.app.state.runtime = dataclasses.replace(
            runtime,
            redis=create_redis_client(refusing_url, circuit_breaker),
            job_queue=create_job_queue(runtime.settings, refusing_url, circuit_breaker),
        )

    return stop_redis


def test_reads_give_the_same_responses_without_redis(owner, stop_redis):
    requests = build_read_requests(owner.account)
    # The scanner's status includes the last scan.
    requests["runScan"].send(owner.client)
    expected_bodies = {name: request.send(owner.client).content for name, request in requests.items()}

    stop_redis()

    assert {name: request.send(owner.client).content for name, request in requests.items()} == expected_bodies


def test_writes_succeed_without_redis(owner, stop_redis, clock):
    clock.advance(minutes=2)
    stop_redis()

    statuses = {
        name: request.send(owner.client).status_code
        for name, request in build_write_requests(owner.account).items()
    }

    # No job runs, so the import is still pending and cannot be undone.
    expected_refusals = EXPECTED_REFUSALS | {"undoImport": 409}
    assert {name: status for name, status in statuses.items() if status >= 300} == expected_refusals


def test_command_is_not_attempted_after_a_timeout(unresponsive_url):
    client = create_redis_client(unresponsive_url, CircuitBreaker(retry_interval_seconds=60))
    with pytest.raises(RedisError, match="Timeout"):
        client.ping()

    with pytest.raises(CircuitOpenError):
        client.ping()


def test_job_is_not_attempted_after_a_timeout(settings, unresponsive_url):
    job_queue = create_job_queue(settings, unresponsive_url, CircuitBreaker(retry_interval_seconds=60))
    with pytest.raises(OperationalError):
        job_queue.enqueue(Job("example"))

    with pytest.raises(CircuitOpenError):
        job_queue.enqueue(Job("example"))


def test_commands_resume_after_the_retry_interval(settings, refusing_url):
    circuit_breaker = CircuitBreaker(retry_interval_seconds=0)
    with pytest.raises(RedisError):
        create_redis_client(refusing_url, circuit_breaker).ping()

    assert create_redis_client(settings.redis_url, circuit_breaker).ping()
