import pytest

from app.features.credits.models import CreditKind
from app.features.credits.service import add_credits
from tests.reports.series import build_path
from tests.support.market import store_closes

# Ranges between 90 and 110, and ends at 100.
RANGE_CLOSES = build_path(100, 110, 90, 110, 90, 110, 90, 100)


@pytest.fixture
def nvda_bars(runtime):
    """Current NVDA bars: a daily range, a rising hour and a falling 15 minutes, all ending at 100."""
    store_closes(runtime, "NVDA", "1h", build_path(80, 100, leg_bar_count=80))
    store_closes(runtime, "NVDA", "15m", build_path(120, 100, leg_bar_count=80))
    return store_closes(runtime, "NVDA", "1d", RANGE_CLOSES, wick_ratio=0)


@pytest.fixture
def grant_credits(runtime, user):
    def grant_credits(amount):
        with runtime.open_context() as context:
            add_credits(context, user.id, CreditKind.PACK, amount, "test")

    return grant_credits


@pytest.fixture
def get_credit_count(client):
    return lambda: client.get("/account").json()["reportCredits"]


@pytest.fixture
def finish_request(client, run_jobs, clock):
    """A function that takes the response that made a report pending, runs its job and returns the report."""

    def finish_request(response):
        assert response.is_success, response.text
        run_jobs()
        clock.advance(seconds=1)
        return client.get(f"/reports/{response.json()['id']}").json()

    return finish_request


@pytest.fixture
def request_report(client, finish_request):
    def request_report(question="", symbol="", image=None):
        files = None if image is None else {"image": ("chart", image)}
        return finish_request(
            client.post("/reports", data={"question": question, "symbol": symbol}, files=files)
        )

    return request_report
