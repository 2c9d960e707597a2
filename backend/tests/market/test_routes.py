from datetime import UTC, date, datetime, timedelta

import pytest

from app.engines.market.types import Tick
from app.features.market.quotes import store_ticks
from tests.support.market import store_closes, store_earnings_date, store_headline


def get_quote(client, symbol="AAPL"):
    [quote] = client.get("/quotes", params={"symbols": symbol}).json()["items"]
    return quote


def store_tick(runtime, price, is_simulated=False):
    with runtime.open_context() as context:
        store_ticks(context, [Tick("AAPL", price, context.now)], is_simulated=is_simulated)


@pytest.mark.parametrize(
    "path", ["/assets", "/assets/AAPL", "/quotes?symbols=AAPL", "/bars?symbol=AAPL", "/news"]
)
def test_market_routes_need_a_token(anonymous_client, path):
    assert anonymous_client.get(path).status_code == 401


@pytest.mark.parametrize("path", ["/assets/NOPE", "/quotes?symbols=AAPL,NOPE", "/bars?symbol=%00"])
def test_unknown_symbol_is_not_found(client, path):
    assert client.get(path).json()["code"] == "assetNotFound"


@pytest.mark.parametrize(
    ("query", "expected_symbol"),
    [
        ("aapl", "AAPL"),
        ("eur/usd", "EURUSD"),
        ("brk-b", "BRK.B"),
        ("gold", "XAUUSD"),
        ("S&P 500", "SPX"),
        ("btc", "BTCUSDT"),
        ("micros", "MSFT"),
        ("Estée", "EL"),
        ("sachs", "GS"),
        ("nvidai", "NVDA"),
    ],
)
def test_search_ranks_the_intended_asset_first(client, query, expected_symbol):
    assert client.get("/assets", params={"query": query}).json()["items"][0]["symbol"] == expected_symbol


def test_search_filters_by_class(client):
    items = client.get("/assets", params={"query": "gold", "assetClass": "etf"}).json()["items"]
    assert {item["symbol"] for item in items} == {"GLD", "GDX"}


def test_asset_has_a_display_symbol_and_a_precision(client):
    asset = client.get("/assets/eurusd").json()
    assert (asset["displaySymbol"], asset["pricePrecision"]) == ("EUR/USD", 5)


def test_next_earnings_date_uses_the_date_at_the_exchange(client, runtime, clock):
    for day in (3, 4, 30):
        store_earnings_date(runtime, "AAPL", date(2026, 3, day))
    clock.now = datetime(2026, 3, 5, 2, 0, tzinfo=UTC)
    assert client.get("/assets/AAPL").json()["nextEarningsDate"] == "2026-03-04"


def test_quote_compares_the_newest_bar_with_the_previous_daily_close(client, runtime):
    store_closes(runtime, "AAPL", "1d", [90, 100])
    store_closes(runtime, "AAPL", "5m", [101, 102])
    quote = get_quote(client)
    assert (quote["price"], quote["change"], quote["changePct"]) == (102, 2, pytest.approx(2))
    assert (quote["asOf"], quote["isStale"], quote["isMarketOpen"]) == ("2026-03-04T15:00:00Z", False, True)


def test_quote_after_the_close_shows_the_change_of_that_day(client, runtime, clock):
    clock.now = datetime(2026, 3, 7, 12, 0, tzinfo=UTC)
    store_closes(runtime, "AAPL", "1d", [100, 110])
    store_closes(runtime, "AAPL", "5m", [109.9])
    quote = get_quote(client)
    assert (quote["price"], quote["change"], quote["isStale"], quote["isMarketOpen"]) == (
        110,
        10,
        False,
        False,
    )


def test_quote_has_no_change_when_the_daily_bars_ended_long_before(client, runtime, clock):
    store_closes(runtime, "AAPL", "1d", [90, 100], end=clock.now - timedelta(days=30))
    store_closes(runtime, "AAPL", "5m", [150])
    assert get_quote(client)["changePct"] is None


def test_quote_uses_a_newer_tick(client, runtime, clock):
    store_closes(runtime, "AAPL", "5m", [100])
    clock.advance(seconds=5)
    store_tick(runtime, 100.5)
    quote = get_quote(client)
    assert (quote["price"], quote["isLive"]) == (100.5, True)


def test_dead_feed_leaves_the_last_price_with_its_time(client, runtime, clock):
    store_closes(runtime, "AAPL", "5m", [100])
    clock.advance(seconds=5)
    store_tick(runtime, 100.5)
    clock.advance(hours=1)
    quote = get_quote(client)
    assert (quote["price"], quote["asOf"]) == (100.5, "2026-03-04T15:00:05Z")
    assert (quote["isLive"], quote["isStale"]) == (False, True)


def test_simulated_tick_never_prices_real_bars(client, runtime, clock):
    store_closes(runtime, "AAPL", "5m", [100])
    clock.advance(seconds=5)
    store_tick(runtime, 555, is_simulated=True)
    assert get_quote(client)["price"] == 100


def test_asset_without_bars_has_no_quote(client):
    assert client.get("/quotes", params={"symbols": "AAPL"}).json()["items"] == []


def test_old_bars_are_dated_and_marked_stale(client, runtime):
    store_closes(runtime, "MSFT", "1d", [1, 2, 3], end=datetime(2018, 2, 8, tzinfo=UTC))
    body = client.get("/bars", params={"symbol": "MSFT", "limit": 2}).json()
    assert [item["close"] for item in body["items"]] == [2, 3]
    assert (body["asOf"], body["isStale"]) == ("2018-02-07T21:00:00Z", True)


def test_news_pages_list_each_published_headline_once(client, runtime, clock):
    for index in range(5):
        store_headline(runtime, "AAPL", f"Headline {index}", clock.now - timedelta(hours=index // 2))
    store_headline(runtime, "AAPL", "Unpublished", clock.now + timedelta(hours=1))
    store_headline(runtime, "MSFT", "Other asset")
    first = client.get("/news", params={"symbols": "AAPL", "limit": 3}).json()
    second = client.get("/news", params={"symbols": "AAPL", "limit": 3, "cursor": first["nextCursor"]}).json()
    titles = [item["title"] for item in first["items"] + second["items"]]
    assert sorted(titles) == [f"Headline {index}" for index in range(5)]
    assert second["nextCursor"] is None
