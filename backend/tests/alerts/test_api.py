import pytest

from app.features.accounts.tiers import Tier
from app.features.alerts import service
from tests.alerts.support import create_price_alert, get_alert, set_tier, update_alert

PRICE_ALERT = {"type": "price", "symbol": "AAPL", "threshold": 100, "direction": "above"}


def test_free_user_cannot_create_an_alert(client):
    response = client.post("/alerts", json=PRICE_ALERT)
    assert (response.status_code, response.json()["code"]) == (402, "proRequired")


def test_first_upgrade_turns_on_the_account_alerts(pro_client):
    items = pro_client.get("/alerts").json()["items"]
    assert {item["type"] for item in items if item["active"]} == {"rule", "briefing", "weeklyReview"}


def test_downgrade_keeps_alerts_and_drops_reminders(runtime, pro_user, pro_client):
    create_price_alert(pro_client)
    set_tier(runtime, pro_user, Tier.FREE)
    overview = pro_client.get("/alerts").json()
    assert (len(overview["items"]), overview["reminders"]) == (4, [])


@pytest.mark.parametrize(("active", "expected_status"), [(False, 204), (True, 402)])
def test_paused_alert_can_only_be_turned_off(runtime, pro_user, pro_client, active, expected_status):
    set_tier(runtime, pro_user, Tier.FREE)
    assert update_alert(pro_client, "briefing", active=active).status_code == expected_status


def test_repeated_request_creates_one_alert(pro_client):
    create_price_alert(pro_client)
    create_price_alert(pro_client)
    assert get_alert(pro_client, "price")["threshold"] == 110


@pytest.mark.parametrize(
    "body",
    [
        PRICE_ALERT | {"threshold": 0},
        PRICE_ALERT | {"threshold": "NaN"},
        PRICE_ALERT | {"direction": None},
        PRICE_ALERT | {"type": "earnings"},
        {"type": "earnings", "symbol": "EURUSD"},
        {"type": "briefing", "symbol": "AAPL"},
    ],
)
def test_invalid_alert_is_refused(pro_client, body):
    assert pro_client.post("/alerts", json=body).status_code == 422


@pytest.mark.parametrize(("alert_type", "local_time"), [("briefing", "24:00"), ("rule", "08:00")])
def test_invalid_time_is_refused(pro_client, alert_type, local_time):
    assert update_alert(pro_client, alert_type, localTime=local_time).status_code == 422


def test_alert_count_is_limited(pro_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_ASSET_ALERT_COUNT", 1)
    create_price_alert(pro_client)
    assert pro_client.post("/alerts", json=PRICE_ALERT).json()["code"] == "tooManyAlerts"


def test_only_the_owner_deletes_an_alert(client, pro_client):
    create_price_alert(pro_client)
    path = f"/alerts/{get_alert(pro_client, 'price')['id']}"
    assert [caller.delete(path).status_code for caller in (client, pro_client, pro_client)] == [404, 204, 404]
