from datetime import UTC, datetime

import pytest

from app.core.celery_queue import CeleryJobQueue
from app.core.circuit_breaker import CircuitBreaker
from app.features.reports import generation
from app.features.reports.lifecycle import GENERATE_REPORT, MAX_RECOVERY_COUNT, STALL_TIMEOUT
from app.features.reports.tasks import run_report_recovery
from dev.processes import kill_process_group, run_worker, wait_until
from tests.reports.conftest import RANGE_CLOSES
from tests.support.market import store_closes
from tests.support.model_server import ModelServer, build_completion


@pytest.fixture
def send_report(client):
    """A function that sends a report, and returns a function that reads it."""

    def send_report():
        report_id = client.post("/reports", data={"symbol": "NVDA"}).json()["id"]
        return lambda: client.get(f"/reports/{report_id}").json()

    return send_report


def run_recovery_after_timeout(runtime):
    runtime.clock.advance(seconds=STALL_TIMEOUT.total_seconds() + 1)
    run_report_recovery(runtime)


def test_report_of_a_killed_worker_is_finished_on_its_one_credit(
    runtime, settings, clock, request, run_jobs, monkeypatch
):
    # The worker process runs on the system clock, and the session token is issued after this.
    clock.now = datetime.now(UTC)
    store_closes(runtime, "NVDA", "1d", RANGE_CLOSES)
    get_report = request.getfixturevalue("send_report")()
    job, arguments = runtime.job_queue.pending.pop()
    with ModelServer() as server:
        # The stalled model holds the job in its last stage.
        server.responses = [build_completion("", seconds_per_byte=60)]
        monkeypatch.setenv("LANGUAGE_MODEL_URL", server.url)
        with run_worker(settings, process_count=1) as worker:
            CeleryJobQueue(settings, CircuitBreaker(retry_interval_seconds=1)).enqueue(job, *arguments)
            wait_until(lambda: server.requests, timeout_seconds=60)
            kill_process_group(worker)
    assert (get_report()["status"], get_report()["stage"]) == ("pending", "writing")

    clock.now = datetime.now(UTC)
    run_recovery_after_timeout(runtime)
    run_jobs()

    assert (get_report()["status"], get_report()["isCharged"]) == ("done", True)


@pytest.mark.usefixtures("nvda_bars")
class TestRecoveryJob:
    def test_report_in_progress_is_left_alone(self, runtime, send_report):
        send_report()
        runtime.job_queue.pending.clear()

        run_report_recovery(runtime)

        assert runtime.job_queue.pending == []

    def test_report_whose_job_is_always_lost_fails_and_returns_its_credit(
        self, runtime, send_report, get_credit_count
    ):
        get_report = send_report()

        for _ in range(MAX_RECOVERY_COUNT + 1):
            run_recovery_after_timeout(runtime)

        assert (get_report()["status"], get_credit_count()) == ("failed", 1)

    def test_second_delivery_does_not_change_the_report(self, runtime, send_report, run_jobs):
        get_report = send_report()
        run_jobs()
        report = get_report()
        store_closes(runtime, "NVDA", "1d", RANGE_CLOSES * 2)

        runtime.job_queue.enqueue(GENERATE_REPORT, report["id"])
        run_jobs()

        assert get_report() == report

    def test_late_run_cannot_finish_a_report_that_recovery_failed(
        self, runtime, send_report, run_jobs, monkeypatch
    ):
        def word_facts_too_slowly(_model, _task, _facts, drafts, _question):
            for _ in range(MAX_RECOVERY_COUNT + 1):
                run_recovery_after_timeout(runtime)
            return drafts

        monkeypatch.setattr(generation, "word_facts", word_facts_too_slowly)
        get_report = send_report()

        run_jobs()

        assert (get_report()["status"], get_report()["answer"]) == ("failed", None)
