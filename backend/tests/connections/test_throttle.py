import time
from datetime import timedelta

import pytest

from app.features.connections.throttle import RedisThrottle
from app.providers.brokers.errors import BrokerError, BrokerProblem
from app.providers.brokers.protocol import RateBudget
from tests.connections.venues.binance import Binance


def create_throttle(runtime, api_key, timeout=timedelta(0)):
    return RedisThrottle(runtime, "binance", api_key, timeout)


def test_address_budget_is_shared_by_all_keys(runtime):
    budget = RateBudget("spot", "30/minute")
    create_throttle(runtime, "first").acquire(budget, 20)

    with pytest.raises(BrokerError, match=BrokerProblem.VENUE_RATE_LIMITED):
        create_throttle(runtime, "second").acquire(budget, 20)


def test_key_budget_limits_only_its_own_key(runtime):
    budget = RateBudget("private", "1/minute", is_per_key=True)
    create_throttle(runtime, "first").acquire(budget, 1)

    create_throttle(runtime, "second").acquire(budget, 1)
    with pytest.raises(BrokerError, match=BrokerProblem.VENUE_RATE_LIMITED):
        create_throttle(runtime, "first").acquire(budget, 1)


def test_request_waits_for_room_within_the_timeout(runtime):
    throttle = create_throttle(runtime, "first", timedelta(seconds=5))
    budget = RateBudget("spot", "1/second")
    started_at = time.time()

    throttle.acquire(budget, 1)
    throttle.acquire(budget, 1)

    assert time.time() - started_at >= 1


@pytest.mark.parametrize("venue_class", [Binance])
def test_address_ban_warning_stops_every_users_requests(venue, client, pro_client):
    venue.overrides[venue.permission_path] = [venue.rate_limit_reply]

    responses = [
        each.post("/connections", json={"venue": venue.id, **venue.key}) for each in (client, pro_client)
    ]

    assert [response.json()["code"] for response in responses] == ["venueRateLimited"] * 2
    assert len(venue.requests) == 1
