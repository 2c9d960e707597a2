"""Plans and trades through the API. The clock starts on Wednesday 4 March 2026, 10:00 in New York."""

from datetime import timedelta

from tests.rules.builders import parse_time

CLOSE_ABOVE_SMA = {
    "key": "entryCondition",
    "params": {
        "timeframe": "1h",
        "left": {"kind": "price"},
        "comparison": "above",
        "right": {"kind": "indicator", "indicator": "sma", "params": {"period": 5}},
    },
}


def build_amount_rule(key, amount):
    return {"key": key, "params": {"unit": "amount", "value": amount}}


def send_request(client, method, path, body):
    response = client.request(method, path, json=body)
    assert response.is_success, response.text
    return response.json()


def create_plan(client, *rules):
    body = {"name": "Plan", "template": "breakout", "direction": "long", "rules": rules}
    return send_request(client, "POST", "/plans", body)["id"]


def create_trade(client, opened="09:40", pnl=10, minutes=1, **fields):
    """Add a long of 10 shares at 100 and return its id. It stays open if `pnl` is None."""
    opened_at = parse_time(opened)
    body = {"symbol": "AAPL", "side": "long", "qty": "10", "entry": "100", "openedAt": opened_at.isoformat()}
    if pnl is not None:
        body |= {
            "exit": str(100 + pnl / 10),
            "closedAt": (opened_at + timedelta(minutes=minutes)).isoformat(),
        }
    return send_request(client, "POST", "/trades", body | fields)["id"]


def get_results(client, trade_id):
    return {result["ruleId"]: result for result in client.get(f"/trades/{trade_id}").json()["ruleResults"]}


def get_states(client, trade_id):
    return {rule_id: result["state"] for rule_id, result in get_results(client, trade_id).items()}
