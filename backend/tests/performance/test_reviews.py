import json
import random
from dataclasses import replace
from datetime import timedelta
from decimal import Decimal

import pytest

from app.engines.wording.advice_filter import contains_advice
from app.features.reviews.service import MIN_TRADE_COUNT
from tests.performance.journals import build_round_trip, store_round_trips
from tests.support.clock import START_TIME

# 09:00 in New York, with no daylight-saving change before `START_TIME`.
FIRST_MORNING = START_TIME - timedelta(days=60, hours=1)
BAD_HOUR_INDEX = 2


def generate_journal(seed, habit=None, day_count=50):
    """Return four trades a day with a small edge, plus the planted `habit`."""
    generator = random.Random(seed)
    trips = []

    def add_trade(opened_at, win_probability):
        r_multiple = generator.uniform(0.5, 2.5) if generator.random() < win_probability else -1
        if habit == "stopOverrun" and r_multiple < 0 and generator.random() < 0.35:
            r_multiple = -generator.uniform(1.6, 3)
        symbol = generator.choice(["AAPL", "MSFT", "NVDA"])
        pnl = Decimal(f"{r_multiple * 100:.2f}")
        trips.append(build_round_trip(len(trips), opened_at, opened_at + timedelta(minutes=10), pnl, symbol))

    for day in range(day_count):
        for hour in range(4):
            is_bad_hour = habit == "hour:11:00" and hour == BAD_HOUR_INDEX
            add_trade(FIRST_MORNING + timedelta(days=day, hours=hour), 0.1 if is_bad_hour else 0.5)
            if habit == "afterLoss" and trips[-1].pnl < 0 and generator.random() < 0.4:
                add_trade(trips[-1].closed_at + timedelta(minutes=3), 0.1)
    return trips


@pytest.fixture
def request_review(runtime, pro_user, pro_client):
    def request_review(trips):
        store_round_trips(runtime, pro_user, trips)
        return pro_client.post("/reviews", json={"range": "all"}).json()

    return request_review


@pytest.mark.parametrize("seed", range(5))
@pytest.mark.parametrize("habit", ["afterLoss", "stopOverrun", "hour:11:00"])
def test_planted_habit_ranks_first(request_review, habit, seed):
    assert request_review(generate_journal(seed, habit))["focusPoints"][0]["key"] == habit


@pytest.mark.parametrize("seed", range(5))
def test_journal_without_a_habit_gets_three_facts_and_no_pattern(request_review, seed):
    review = request_review(generate_journal(seed))

    assert [point["cost"] for point in review["focusPoints"]] == [None] * 3


def test_journal_of_identical_wins_gets_three_focus_points(request_review):
    trips = [replace(trip, pnl=Decimal(10)) for trip in generate_journal(0, day_count=5)]

    assert len(request_review(trips)["focusPoints"]) == 3


def test_focus_point_opens_the_trades_that_make_up_its_cost(request_review, pro_client):
    point = request_review(generate_journal(0, "afterLoss"))["focusPoints"][0]

    trades = pro_client.get("/trades", params={"ids": ",".join(point["tradeIds"]), "limit": 100}).json()[
        "items"
    ]

    assert (len(trades), -sum(Decimal(trade["pnl"]) for trade in trades)) == (
        point["tradeCount"],
        Decimal(point["cost"]),
    )


def test_review_gives_no_market_advice(request_review):
    review = request_review(generate_journal(0, "stopOverrun"))

    findings = review["focusPoints"] + review["strengths"]

    assert [finding for finding in findings if contains_advice(finding["evidence"])] == []


def test_too_few_trades_give_no_review(request_review):
    assert request_review(generate_journal(0)[: MIN_TRADE_COUNT - 1])["code"] == "tooFewTrades"


def test_past_review_is_kept_when_trades_change(request_review, runtime, pro_user, pro_client):
    trips = generate_journal(0)
    review = request_review(trips[:100])

    store_round_trips(runtime, pro_user, trips)

    assert pro_client.get(f"/reviews/{review['id']}").json() == review
    assert [item["id"] for item in pro_client.get("/reviews").json()["items"]] == [review["id"]]


def test_free_tier_has_no_review(client):
    assert client.post("/reviews", json={}).status_code == 402


class TestLanguageModel:
    class PrefixingModel:
        def complete_chat(self, messages, _json_schema):
            drafts = json.loads(messages[1].content)["drafts"]
            return json.dumps({key: f"In short: {text}" for key, text in drafts.items()})

    @pytest.fixture
    def providers(self, providers):
        return replace(providers, language_model=self.PrefixingModel())

    def test_model_rewords_the_evidence(self, request_review, pro_client, run_jobs):
        review = request_review(generate_journal(0, "afterLoss"))

        run_jobs()

        point = pro_client.get(f"/reviews/{review['id']}").json()["focusPoints"][0]
        assert point["evidence"] == f"In short: {review['focusPoints'][0]['evidence']}"
