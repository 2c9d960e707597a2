from concurrent.futures import ThreadPoolExecutor

from app.features.accounts.models import User
from app.features.accounts.tiers import Tier
from tests.support.market import store_closes

SYMBOLS = ["AAPL", "BTCUSDT", "EURUSD", "MSFT", "SPY"]


def watch_symbols(client, symbols):
    return [client.post("/watchlist", json={"symbol": symbol}) for symbol in symbols]


def list_symbols(client):
    return [item["asset"]["symbol"] for item in client.get("/watchlist").json()["items"]]


def test_item_has_its_quote_and_sparkline(runtime, client):
    store_closes(runtime, "AAPL", "1d", [90, 100, 110])
    [item] = client.post("/watchlist", json={"symbol": "aapl"}).json()["items"]
    assert (item["quote"]["price"], item["sparkline"]) == (110, [90, 100])


def test_intraday_sparkline_starts_at_the_previous_close(runtime, client):
    store_closes(runtime, "AAPL", "1d", [90, 100])
    store_closes(runtime, "AAPL", "5m", [98, 99, 101, 102, 103, 104, 105, 106])
    [item] = client.post("/watchlist", json={"symbol": "AAPL"}).json()["items"]
    assert item["sparkline"] == [100, 101, 102, 103, 104, 105, 106]


def test_asset_without_data_can_be_watched(client):
    [item] = client.post("/watchlist", json={"symbol": "EUR/USD"}).json()["items"]
    assert (item["asset"]["symbol"], item["quote"], item["sparkline"]) == ("EURUSD", None, [])


def test_fourth_asset_of_a_free_user_is_refused(client):
    response = watch_symbols(client, SYMBOLS[:4])[-1]
    assert (response.status_code, response.json()["code"]) == (402, "watchlistFull")


def test_simultaneous_additions_stay_within_the_limit(client):
    with ThreadPoolExecutor(len(SYMBOLS)) as executor:
        responses = executor.map(lambda symbol: client.post("/watchlist", json={"symbol": symbol}), SYMBOLS)
    assert sorted(response.status_code for response in responses) == [200, 200, 200, 402, 402]


def test_watching_a_watched_asset_changes_nothing(client):
    assert watch_symbols(client, [*SYMBOLS[:3], "AAPL"])[-1].status_code == 200
    assert list_symbols(client) == SYMBOLS[:3]


def test_reorder_keeps_items_that_it_does_not_name(pro_client):
    watch_symbols(pro_client, SYMBOLS[:4])
    pro_client.patch("/watchlist", json={"symbols": ["EURUSD", "TSLA", "AAPL"]})
    assert list_symbols(pro_client) == ["EURUSD", "AAPL", "BTCUSDT", "MSFT"]


def test_removal_affects_one_user(client, pro_client):
    for each_client in (client, pro_client):
        watch_symbols(each_client, ["AAPL"])
    client.delete("/watchlist/AAPL")
    assert (list_symbols(client), list_symbols(pro_client)) == ([], ["AAPL"])


def test_downgrade_hides_items_beyond_the_limit(runtime, pro_client, pro_user):
    watch_symbols(pro_client, SYMBOLS)
    with runtime.open_context() as context:
        context.session.get(User, pro_user.id).tier = Tier.FREE
    assert list_symbols(pro_client) == SYMBOLS[:3]
    assert pro_client.get("/watchlist").json()["hiddenItemCount"] == 2
