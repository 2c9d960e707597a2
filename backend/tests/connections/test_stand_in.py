import pytest

from dev.runtime import create_dev_providers


@pytest.fixture
def providers():
    return create_dev_providers(simulate_market=False)


def submit_key(client, api_key):
    return client.post("/connections", json={"venue": "ibkr", "apiKey": api_key, "queryId": "1"})


def test_read_only_key_syncs_a_month_of_trades(client, run_jobs):
    submit_key(client, "read-only")
    run_jobs()

    [connection] = client.get("/connections").json()["items"]

    assert 10 < connection["tradeCount"] < 24


@pytest.mark.parametrize(("api_key", "code"), [("trade-rights", "keyNotReadOnly"), ("wrong", "keyInvalid")])
def test_other_documented_keys_are_refused(client, api_key, code):
    assert submit_key(client, api_key).json()["code"] == code
