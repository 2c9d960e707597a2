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
