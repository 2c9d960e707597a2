from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event

from app.core.body_limit import MEGABYTE
from app.core.jobs import Job


@pytest.fixture
def failing_commits(runtime, client):
    def fail_commit(_connection):
        raise RuntimeError("commit failed")

    event.listen(runtime.engine, "commit", fail_commit)
    yield
    event.remove(runtime.engine, "commit", fail_commit)
    # SQLAlchemy assumes that a failed commit ended the transaction, which this one did not.
    runtime.engine.dispose()


@pytest.mark.usefixtures("failing_commits")
def test_request_whose_commit_fails_answers_with_an_error(client):
    lenient_client = TestClient(client.app, headers=client.headers, raise_server_exceptions=False)

    response = lenient_client.post("/account/disclaimer")

    assert (response.status_code, response.json()["code"]) == (500, "internalError")


def test_200_simultaneous_signed_in_requests_succeed(client):
    with ThreadPoolExecutor(200) as pool:
        statuses = list(pool.map(lambda _: client.get("/account").status_code, range(200)))

    assert statuses == [200] * 200


@pytest.mark.usefixtures("failing_commits")
def test_job_is_not_enqueued_when_the_commit_fails(runtime):
    def enqueue_job():
        with runtime.open_context() as context:
            context.session.connection()
            context.enqueue_job(Job("example"))

    with pytest.raises(RuntimeError, match="commit failed"):
        enqueue_job()

    assert runtime.job_queue.pending == []


def test_oversized_body_is_refused_with_its_limit(client):
    response = client.patch("/account", content=b" " * (MEGABYTE + 1))

    assert (response.status_code, response.json()["code"]) == (413, "bodyTooLarge")
    assert "1 MB" in response.json()["message"]


def test_oversized_chunked_body_is_refused(client):
    response = client.patch("/account", content=iter([b" " * MEGABYTE, b" "]))

    assert (response.status_code, response.json()["code"]) == (413, "bodyTooLarge")


def test_unknown_path_answers_with_the_error_body(client):
    assert client.get("/unknown").json()["code"] == "notFound"


def test_response_forbids_http_caching(client):
    assert client.get("/account").headers["Cache-Control"] == "no-store"
