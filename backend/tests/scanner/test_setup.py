from tests.indicators.builders import build_condition, build_line
from tests.scanner.scans import (
    ABOVE_AVERAGE,
    FALLING,
    RISING,
    build_rules,
    list_matches,
    run_scan,
    save_conditions,
)


def list_plans(client):
    return client.get("/plans").json()["items"]


def test_new_user_is_not_set_up(client):
    assert client.get("/scan").json()["isSetUp"] is False


def test_scan_before_setup_is_refused(client):
    response = client.post("/scan")

    assert (response.status_code, response.json()["code"]) == (409, "scannerNotSetUp")


def test_setup_saves_a_long_plan_and_its_mirror(client):
    client.put("/scan/setup", json={"template": "breakout"})

    assert [
        (plan["name"], plan["isScannerPlan"], plan["rules"][1]["sentence"]) for plan in list_plans(client)
    ] == [
        ("Breakout long", True, "1h close above Donchian 20 high"),
        ("Breakout short", True, "1h close below Donchian 20 low"),
    ]


def test_rules_written_for_short_are_mirrored_to_long(client):
    rules = build_rules([build_condition(build_line("rsi"), "below", 40)])

    client.put("/scan/setup", json={"template": "breakout", "direction": "short", "rules": rules})

    assert [plan["rules"][0]["sentence"] for plan in list_plans(client)] == [
        "1h RSI 14 above 60",
        "1h RSI 14 below 40",
    ]


def test_saving_the_same_template_versions_its_plans(free_scanner):
    free_scanner.put("/scan/setup", json={"template": "breakout"})

    assert [plan["version"] for plan in list_plans(free_scanner)] == [2, 2]


def test_another_template_keeps_the_earlier_plans_outside_the_scanner(free_scanner):
    free_scanner.put("/scan/setup", json={"template": "trendReversal"})

    assert {(plan["template"], plan["isScannerPlan"]) for plan in list_plans(free_scanner)} == {
        ("breakout", False),
        ("trendReversal", True),
    }


def test_setup_without_an_entry_condition_is_refused(client):
    response = client.put("/scan/setup", json={"template": "breakout", "rules": [{"key": "stopRequired"}]})

    assert (response.status_code, list_plans(client)) == (422, [])


def test_single_plan_flagged_for_the_scanner_is_scanned_in_its_direction_only(client, store_hourly):
    plan = {"name": "Mine", "template": "breakout", "direction": "long", "isScannerPlan": True}
    client.post("/plans", json=plan | {"rules": build_rules([ABOVE_AVERAGE])}).raise_for_status()
    store_hourly("AAPL", RISING)
    store_hourly("MSFT", FALLING)

    result = run_scan(client)

    assert (result["title"], list_matches(result)) == ("Mine", [("AAPL", "long")])


def test_status_says_when_the_rules_changed_after_the_last_scan(free_scanner, store_hourly):
    store_hourly("AAPL", RISING)
    run_scan(free_scanner)
    assert free_scanner.get("/scan").json()["hasPlanChanged"] is False

    save_conditions(free_scanner, optional_keys=["stopRequired"])

    assert free_scanner.get("/scan").json()["hasPlanChanged"] is True
