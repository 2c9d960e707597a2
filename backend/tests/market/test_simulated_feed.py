import dataclasses
from datetime import timedelta

import numpy as np
import pytest

from app.data.assets import list_assets
from app.engines.market.roll_up import roll_up_bars
from app.engines.market.types import Timeframe
from app.features.market.bar_store import read_bars
from app.features.market.service import get_asset
from app.features.market.tasks import poll_bars
from dev.seeds.market import seed_market
from dev.stand_ins.market_feed import SimulatedMarketFeed
from dev.stand_ins.price_model import generate_bars, get_price


class SmallSimulatedFeed(SimulatedMarketFeed):
    def select_assets(self, assets):
        return [get_asset("KO"), get_asset("ADAUSDT")]


@pytest.fixture
def providers(providers):
    return dataclasses.replace(providers, market_feed=SmallSimulatedFeed())


def test_every_asset_has_valid_bars(clock):
    for asset in list_assets():
        bars = generate_bars(asset, Timeframe.ONE_HOUR, clock.now - timedelta(days=2), clock.now)
        assert len(bars) > 0
        assert (bars.low > 0).all()
        assert (bars.low <= np.minimum(bars.open, bars.close)).all()
        assert (bars.high >= np.maximum(bars.open, bars.close)).all()


@pytest.mark.parametrize("symbol", ["AAPL", "EURUSD", "BTCUSDT", "N225"])
def test_timeframes_agree_whatever_range_is_generated(clock, symbol):
    asset = get_asset(symbol)
    daily = generate_bars(asset, Timeframe.ONE_DAY, clock.now - timedelta(days=60), clock.now)
    steps = generate_bars(asset, Timeframe.FIVE_MINUTES, clock.now - timedelta(days=9), clock.now)
    rolled_up = roll_up_bars(asset.calendar, steps, Timeframe.ONE_DAY)
    np.testing.assert_array_equal(rolled_up[-4:].to_matrix(), daily[-4:].to_matrix())


def test_prices_lie_within_their_bar(clock):
    asset = get_asset("BTCUSDT")
    bar = generate_bars(asset, Timeframe.FIVE_MINUTES, clock.now, clock.now + timedelta(minutes=5))
    prices = {get_price(asset, clock.now + timedelta(seconds=seconds)) for seconds in range(300)}
    assert bar.low[0] <= min(prices) < max(prices) <= bar.high[0]


def test_seeded_market_is_live_and_labelled(runtime, client):
    seed_market(runtime)
    [quote] = client.get("/quotes", params={"symbols": "KO"}).json()["items"]
    news = client.get("/news", params={"symbols": "KO"}).json()["items"]
    assert (quote["isSimulated"], quote["isStale"]) == (True, False)
    assert {item["isSimulated"] for item in news} == {True}
    assert client.get("/assets/KO").json()["nextEarningsDate"] > "2026-03-04"


def test_poll_appends_the_bars_that_closed_since_the_last_one(runtime, clock):
    seed_market(runtime)
    clock.advance(minutes=11)
    poll_bars(runtime)
    with runtime.open_context() as context:
        times = read_bars(context, "ADAUSDT", Timeframe.FIVE_MINUTES).time
    assert set(np.diff(times)) == {300}
    assert times[-1] == (clock.now - timedelta(minutes=6)).timestamp()


def test_start_without_simulation_deletes_simulated_data(runtime, client):
    seed_market(runtime)
    seed_market(
        dataclasses.replace(runtime, providers=dataclasses.replace(runtime.providers, market_feed=None))
    )
    assert client.get("/quotes", params={"symbols": "KO,ADAUSDT"}).json()["items"] == []
    assert client.get("/bars", params={"symbol": "KO"}).json()["items"] == []
    assert client.get("/news").json()["items"] == []
    assert client.get("/assets/KO").json()["nextEarningsDate"] is None
