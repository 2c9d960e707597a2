from datetime import timedelta

from tests.support.market import store_headline


def test_checklist_ticks_the_steps_of_its_user(client, pro_client):
    client.post("/plans", json={"name": "Breakout", "template": "breakout", "direction": "long"})
    assert client.get("/home").json()["checklist"] == {"hasReport": False, "hasPlan": True, "hasTrade": False}
    assert pro_client.get("/home").json()["checklist"]["hasPlan"] is False


def test_checklist_ends_30_days_after_sign_up(client, clock):
    clock.advance(days=31)
    assert client.get("/home").json()["checklist"] is None


def test_new_york_closes_at_16_local_time(client, clock):
    assert client.get("/home").json()["isNewYorkOpen"] is True
    clock.advance(hours=6)
    assert client.get("/home").json()["isNewYorkOpen"] is False


def test_news_prefers_recent_headlines_about_watched_assets(runtime, clock, client):
    client.post("/watchlist", json={"symbol": "AAPL"})
    store_headline(runtime, "AAPL", "Recent", clock.now - timedelta(days=1))
    store_headline(runtime, "AAPL", "Old", clock.now - timedelta(days=9))
    for index in range(4):
        store_headline(runtime, "MSFT", f"Other {index}", clock.now - timedelta(minutes=index))
    titles = [item["title"] for item in client.get("/home/news").json()["items"]]
    assert titles == ["Other 0", "Other 1", "Other 2", "Recent"]
