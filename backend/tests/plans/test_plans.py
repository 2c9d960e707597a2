from collections import Counter

import pytest

from app.features.plans import service

BREAKOUT = {"name": "Breakout long", "template": "breakout", "direction": "long"}
RSI_CONDITION = {
    "timeframe": "15m",
    "left": {"kind": "indicator", "indicator": "rsi"},
    "comparison": "above",
    "right": {"kind": "number", "value": 50},
}


def create_plan(client, **fields):
    response = client.post("/plans", json=BREAKOUT | fields)
    assert response.status_code == 201, response.text
    return response.json()


def list_flagged_names(client, flag):
    return [plan["name"] for plan in client.get("/plans").json()["items"] if plan[flag]]


def test_catalog_lists_every_rule_indicator_and_template(client):
    catalog = client.get("/rules/catalog").json()

    assert Counter(rule["topic"] for rule in catalog["rules"]) == dict.fromkeys(
        ["risk", "stopTarget", "discipline", "hours"], 6
    )
    assert (len(catalog["indicators"]), len(catalog["templates"])) == (19, 6)


def test_catalog_bounds_are_those_that_the_server_enforces(client):
    def get_status(rule, parameter, value):
        draft = {"key": rule["key"], "params": {parameter["key"]: value}}
        return client.post("/rules/sentence", json={"rule": draft}).status_code

    statuses = {
        get_status(rule, parameter, value)
        for rule in client.get("/rules/catalog").json()["rules"]
        for parameter in rule["parameters"]
        if parameter["minimum"] is not None
        for value in (parameter["minimum"] - 1, parameter["maximum"] + 1)
    }

    assert statuses == {422}


def test_template_switches_on_five_rules(client):
    rules = create_plan(client)["rules"]

    assert [rule["key"] for rule in rules if rule["enabled"] and rule["topic"] != "entry"] == [
        "maxRiskPerTrade",
        "dailyLossLimit",
        "stopRequired",
        "maxLossRMultiple",
        "maxTradesPerDay",
    ]


def test_short_template_mirrors_the_long_one(client):
    rules = create_plan(client, direction="short")["rules"]

    assert [rule["sentence"] for rule in rules if rule["topic"] == "entry"] == [
        "Daily close below EMA 50",
        "1h close below Donchian 20 low",
        "1h ADX 14 above 20",
    ]


def test_rule_that_is_not_listed_is_off(client):
    rules = create_plan(client, rules=[{"key": "noWeekendHold"}])["rules"]

    assert (len(rules), [rule["key"] for rule in rules if rule["enabled"]]) == (24, ["noWeekendHold"])


def test_changed_rules_make_a_version(client):
    plan = create_plan(client)

    rules = [{"key": "entryCondition", "params": RSI_CONDITION}]
    updated = client.patch(f"/plans/{plan['id']}", json={"rules": rules}).json()

    assert (updated["version"], updated["rules"][0]["sentence"]) == (2, "15m RSI 14 above 50")


def test_saving_the_same_rules_makes_no_version(client):
    plan = create_plan(client)

    updated = client.patch(f"/plans/{plan['id']}", json={"name": "Renamed", "rules": plan["rules"]}).json()

    assert (updated["version"], updated["name"]) == (1, "Renamed")


@pytest.mark.parametrize(
    "rules",
    [
        [{"key": "unknownRule"}],
        [{"key": "stopRequired"}, {"key": "stopRequired"}],
        [{"key": "stopRequired", "params": {"value": 1}}],
        [{"key": "maxRiskPerTrade", "params": {"value": 101}}],
        [{"key": "maxRiskPerTrade", "params": {"value": "NaN"}}],
        [{"key": "maxTradesPerDay", "params": {"count": 2.5}}],
        [{"key": "stopDistanceAtr", "params": {"minAtr": 4}}],
        [{"key": "tradingWindow", "params": {"start": "16:00"}}],
        [{"key": "tradingWindow", "params": {"start": "25:00"}}],
        [{"key": "tradingWindow", "params": {"timezone": "Mars/Olympus"}}],
        [{"key": "tradingWindow", "params": {"timezone": "America"}}],
        [{"key": "tradingWindow", "params": {"timezone": 5}}],
        [{"key": "tradingDays", "params": {"days": []}}],
        [{"key": "entryCondition", "params": RSI_CONDITION | {"right": {"kind": "number", "value": 101}}}],
        [{"key": "entryCondition", "params": RSI_CONDITION}] * 11,
    ],
)
def test_impossible_rules_are_refused(client, rules):
    assert client.post("/plans", json=BREAKOUT | {"rules": rules}).status_code == 422


def test_blank_name_is_refused(client):
    assert client.post("/plans", json=BREAKOUT | {"name": "  "}).json()["fields"].keys() == {"name"}


def test_first_plan_is_the_default(client):
    create_plan(client, name="First")
    create_plan(client, name="Second")

    assert list_flagged_names(client, "isDefault") == ["First"]


@pytest.mark.parametrize("name", ["First", "Second"])
def test_one_plan_is_the_default(client, name):
    plans = {name: create_plan(client, name=name) for name in ("First", "Second")}

    client.patch(f"/plans/{plans[name]['id']}", json={"isDefault": True})

    assert list_flagged_names(client, "isDefault") == [name]


def test_deleting_the_default_promotes_another_plan(client):
    first = create_plan(client, name="First")
    create_plan(client, name="Second")

    client.delete(f"/plans/{first['id']}")

    assert list_flagged_names(client, "isDefault") == ["Second"]


def test_scanner_uses_one_plan_for_each_direction(client):
    create_plan(client, name="Old long", isScannerPlan=True)
    create_plan(client, name="Short", direction="short", isScannerPlan=True)
    create_plan(client, name="New long", isScannerPlan=True)

    assert sorted(list_flagged_names(client, "isScannerPlan")) == ["New long", "Short"]


def test_saving_a_scanner_plan_keeps_it_one(client):
    plan = create_plan(client, isScannerPlan=True)

    client.patch(f"/plans/{plan['id']}", json={"isScannerPlan": True})

    assert list_flagged_names(client, "isScannerPlan") == [plan["name"]]


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_another_users_plan_is_not_found(client, pro_client, method):
    plan = create_plan(client)

    assert pro_client.request(method, f"/plans/{plan['id']}", json={}).status_code == 404


def test_plan_beyond_the_limit_is_refused(client, monkeypatch):
    monkeypatch.setattr(service, "MAX_PLAN_COUNT", 1)
    create_plan(client)

    assert client.post("/plans", json=BREAKOUT).json()["code"] == "tooManyPlans"
