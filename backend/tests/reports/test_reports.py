import dataclasses
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.reports.conftest import RANGE_CLOSES
from tests.support.market import store_closes
from tests.support.model_server import ModelServer, build_completion

pytestmark = pytest.mark.usefixtures("nvda_bars")


@pytest.fixture
def failing_analysis(monkeypatch):
    def raise_error(*_arguments):
        raise RuntimeError("injected analysis failure")

    monkeypatch.setattr("app.features.reports.generation.draft_market_report", raise_error)
    return monkeypatch


def test_acceptance_1_question_gives_a_report_with_three_trends(client, finish_request, get_credit_count):
    response = client.post("/reports", data={"question": "How is NVDA trending?"})
    assert response.json()["status"] == "pending"

    report = finish_request(response)

    assert (report["status"], report["symbol"]) == ("done", "NVDA")
    assert [(trend["tf"], trend["dir"]) for trend in report["trends"]] == [
        ("15m", "down"),
        ("1h", "up"),
        ("1d", "sideways"),
    ]
    assert get_credit_count() == 0


def test_acceptance_2_send_without_a_credit_creates_no_report(client, request_report):
    request_report(symbol="NVDA")

    response = client.post("/reports", data={"symbol": "NVDA"})

    assert (response.status_code, response.json()["code"]) == (402, "noCredits")
    assert len(client.get("/reports").json()["items"]) == 1


def test_acceptance_3_failed_analysis_keeps_the_credit(failing_analysis, request_report, get_credit_count):
    report = request_report(symbol="NVDA")

    assert (report["status"], report["failure"]) == ("failed", "analysisError")
    assert get_credit_count() == 1


def test_acceptance_3_failed_report_can_be_retried(
    failing_analysis, client, request_report, finish_request, get_credit_count
):
    report_id = request_report(symbol="NVDA")["id"]
    failing_analysis.undo()

    report = finish_request(client.post(f"/reports/{report_id}/retry"))

    assert (report["status"], report["failure"]) == ("done", None)
    assert get_credit_count() == 0


def test_twenty_simultaneous_sends_with_one_credit_make_one_report(client):
    with ThreadPoolExecutor(20) as pool:
        responses = pool.map(lambda _: client.post("/reports", data={"symbol": "NVDA"}), range(20))

    assert sorted(response.status_code for response in responses) == [201] + [402] * 19
    assert len(client.get("/reports").json()["items"]) == 1


@pytest.mark.parametrize("fields", [{"symbol": "NVDIA"}, {"question": "Where is support on nvidea?"}])
def test_misspelt_asset_gets_suggestions_and_is_free(request_report, get_credit_count, fields):
    report = request_report(**fields)

    assert report["failure"] == "unknownAsset"
    assert "NVDA" in [asset["symbol"] for asset in report["suggestions"]]
    assert get_credit_count() == 1


def test_question_without_an_asset_suggests_assets_that_have_prices_first(request_report):
    assert request_report("Should I buy?")["suggestions"][0]["symbol"] == "NVDA"


def test_retry_with_a_suggestion_answers_the_original_question(client, request_report, finish_request):
    report_id = request_report("Where is support on nvidea?")["id"]

    report = finish_request(client.post(f"/reports/{report_id}/retry", json={"symbol": "NVDA"}))

    assert report["answer"].startswith("Nearest daily support is 90.00")


def test_asset_without_bars_suggests_assets_with_bars_and_is_free(request_report, get_credit_count):
    report = request_report(symbol="AAPL")

    assert (report["failure"], report["symbol"]) == ("noMarketData", "AAPL")
    assert [asset["symbol"] for asset in report["suggestions"]] == ["NVDA"]
    assert get_credit_count() == 1


def test_report_on_stale_data_is_dated_and_free(runtime, request_report, get_credit_count):
    store_closes(runtime, "MSFT", "1d", RANGE_CLOSES, end=runtime.clock.now - timedelta(days=14))

    report = request_report(symbol="MSFT")

    assert report["answer"].startswith("Prices are from 17 Feb 2026.")
    assert (report["quote"]["isStale"], report["isCharged"], get_credit_count()) == (True, False, 1)


def test_report_does_not_change_with_the_market_store(runtime, client, request_report):
    report = request_report(symbol="NVDA")

    store_closes(runtime, "NVDA", "1d", RANGE_CLOSES * 2)

    assert client.get(f"/reports/{report['id']}").json() == report


def test_done_report_cannot_be_retried(client, request_report):
    assert client.post(f"/reports/{request_report(symbol='NVDA')['id']}/retry").status_code == 409


@pytest.mark.parametrize("fields", [{}, {"question": "  "}, {"question": "a" * 2001}, {"question": "NVDA\0"}])
def test_invalid_request_is_refused_and_is_free(client, get_credit_count, fields):
    assert client.post("/reports", data=fields).status_code == 422
    assert get_credit_count() == 1


def test_deleting_a_pending_report_returns_its_credit(client, run_jobs, get_credit_count):
    report_id = client.post("/reports", data={"symbol": "NVDA"}).json()["id"]

    client.delete(f"/reports/{report_id}")
    run_jobs()

    assert (client.get("/reports").json()["items"], get_credit_count()) == ([], 1)


def test_deleting_a_done_report_does_not_return_its_credit(client, request_report, get_credit_count):
    client.delete(f"/reports/{request_report(symbol='NVDA')['id']}")

    assert (client.get("/reports").json()["items"], get_credit_count()) == ([], 0)


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("DELETE", ""), ("POST", "/retry")])
def test_another_users_report_is_not_found(request_report, pro_client, method, suffix):
    report_id = request_report(symbol="NVDA")["id"]

    assert pro_client.request(method, f"/reports/{report_id}{suffix}").status_code == 404


def test_list_pages_from_the_newest(client, request_report, grant_credits):
    grant_credits(2)
    report_ids = [request_report(symbol="NVDA")["id"] for _ in range(3)]

    first_page = client.get("/reports", params={"limit": 2}).json()
    second_page = client.get("/reports", params={"limit": 2, "cursor": first_page["nextCursor"]}).json()

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == report_ids[::-1]
    assert second_page["nextCursor"] is None


class TestWithLanguageModel:
    @pytest.fixture
    def server(self):
        with ModelServer() as server:
            yield server

    @pytest.fixture
    def providers(self, providers, server):
        return dataclasses.replace(providers, language_model=server.create_model())

    def test_model_words_the_answer_after_the_notice(self, server, request_report):
        server.responses = [build_completion({"answer": "Buyers held 90 three times."})]

        assert request_report("Should I buy NVDA?")["answer"] == (
            "Evenkeel gives no advice, signals or forecasts, so here are the facts. "
            "Buyers held 90 three times."
        )

    def test_advice_from_the_model_gives_the_facts_only_report(self, server, request_report):
        server.responses = [build_completion({"answer": "Buy at 90."})] * 2

        assert request_report("NVDA support")["answer"].startswith("Nearest daily support is 90.00")
