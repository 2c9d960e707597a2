"""Runs ccxt's Binance client with its HTTP call replaced by replies in the documented format."""

import dataclasses
from datetime import timedelta
from urllib.parse import parse_qsl, urlsplit

import ccxt
import pytest

from app.engines.market.types import BarBatch, Timeframe
from app.features.market.bar_store import store_bars
from app.features.market.service import get_asset
from app.features.market.tasks import poll_bars, poll_ticks
from app.providers.market_feed.exchange import ExchangeMarketFeed, create_exchange_client
from app.providers.market_feed.factory import create_market_feed
from tests.support.market import build_series

INTERVALS_MS = {"5m": 300_000, "15m": 900_000, "1h": 3_600_000, "1d": 86_400_000}
MARKET = {
    "symbol": "BTCUSDT",
    "status": "TRADING",
    "baseAsset": "BTC",
    "quoteAsset": "USDT",
    "isSpotTradingAllowed": True,
    "filters": [],
}


class FakeBinance:
    def __init__(self, clock):
        self.clock = clock
        self.is_down = False
        self.candle_request_count = 0

    def fetch(self, url, *_):
        address = urlsplit(url)
        query = dict(parse_qsl(address.query))
        if self.is_down:
            raise ccxt.ExchangeNotAvailable("503")
        if address.path.endswith("/exchangeInfo"):
            return {"symbols": [MARKET]}
        if address.path.endswith("/ticker/24hr"):
            return [{"symbol": "BTCUSDT", "lastPrice": "123.5", "bidPrice": "123.4"}]
        self.candle_request_count += 1
        step = INTERVALS_MS[query["interval"]]
        times = range(int(query["startTime"]), int(self.clock.now.timestamp() * 1000), step)
        return [
            [time, "100", "110", "90", "105", "7", time + step - 1] for time in times[: int(query["limit"])]
        ]


@pytest.fixture
def exchange(clock):
    clock.advance(seconds=30)
    return FakeBinance(clock)


@pytest.fixture
def providers(providers, exchange):
    client = create_exchange_client("binance")
    client.enableRateLimit = False
    client.fetch = exchange.fetch
    return dataclasses.replace(providers, market_feed=ExchangeMarketFeed(client))


def get_bars(client):
    return client.get("/bars", params={"symbol": "BTCUSDT", "timeframe": "1h", "limit": 1000}).json()


def test_feed_is_off_until_an_exchange_is_named(monkeypatch):
    monkeypatch.delenv("MARKET_DATA_EXCHANGE", raising=False)
    assert create_market_feed() is None


def test_first_poll_stores_a_full_window_without_the_forming_bar(runtime, client):
    poll_bars(runtime)
    bars = get_bars(client)
    assert len(bars["items"]) == 1000
    assert (bars["asOf"], bars["isSimulated"]) == ("2026-03-04T15:00:00Z", False)


def test_first_poll_replaces_simulated_bars_with_a_full_window(runtime, client):
    with runtime.open_context() as context:
        series = build_series("BTCUSDT", "5m", [1] * 10, context.now - timedelta(hours=1))
        store_bars(
            context, [BarBatch(get_asset("BTCUSDT"), Timeframe.FIVE_MINUTES, series)], is_simulated=True
        )
    poll_bars(runtime)
    response = client.get("/bars", params={"symbol": "BTCUSDT", "timeframe": "5m", "limit": 1000})
    assert len(response.json()["items"]) > 900


def test_poll_requests_only_series_with_a_newly_closed_bar(runtime, clock, exchange):
    poll_bars(runtime)
    exchange.candle_request_count = 0
    clock.advance(minutes=5)
    poll_bars(runtime)
    assert exchange.candle_request_count == 1


def test_ticker_price_becomes_the_quote(runtime, client):
    poll_bars(runtime)
    poll_ticks(runtime)
    [quote] = client.get("/quotes", params={"symbols": "BTCUSDT"}).json()["items"]
    assert (quote["price"], quote["change"], quote["isLive"]) == (123.5, 18.5, True)


def test_dead_exchange_leaves_the_last_bars_marked_stale(runtime, client, clock, exchange):
    poll_bars(runtime)
    exchange.is_down = True
    clock.advance(hours=3)
    poll_bars(runtime)
    poll_ticks(runtime)
    bars = get_bars(client)
    assert (len(bars["items"]), bars["asOf"], bars["isStale"]) == (1000, "2026-03-04T15:00:00Z", True)
