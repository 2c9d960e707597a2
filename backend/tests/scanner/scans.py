from tests.indicators.builders import PRICE, build_condition, build_line

ABOVE_AVERAGE = build_condition(PRICE, "above", build_line("sma", period=3))
RISING = [10, 11, 12, 13, 17]
FALLING = [17, 13, 12, 11, 10]


def build_rules(conditions, optional_keys=()):
    rules = [
        {"key": "entryCondition", "params": condition.model_dump(mode="json")} for condition in conditions
    ]
    return rules + [{"key": key} for key in optional_keys]


def save_conditions(client, conditions=(ABOVE_AVERAGE,), optional_keys=()):
    body = {"template": "breakout", "rules": build_rules(conditions, optional_keys)}
    client.put("/scan/setup", json=body).raise_for_status()


def run_scan(client):
    return client.post("/scan").raise_for_status().json()


def list_matches(result):
    return [(match["symbol"], match["direction"]) for match in result["matches"]]
