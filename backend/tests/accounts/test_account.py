import pytest


def test_new_account_is_free_with_one_credit(client):
    account = client.get("/account").json()

    assert (account["tier"], account["reportCredits"]) == ("free", 1)


def test_disclaimer_stays_accepted(client):
    assert client.get("/account").json()["disclaimerAccepted"] is False

    client.post("/account/disclaimer")

    assert client.get("/account").json()["disclaimerAccepted"] is True


def test_update_changes_only_the_given_settings(client):
    client.patch("/account", json={"baseCurrency": "EUR", "accountSize": "12500.50"})

    account = client.get("/account").json()

    assert account["baseCurrency"] == "EUR"
    assert account["accountSize"] == "12500.50"
    assert account["timezone"] == "America/New_York"


@pytest.mark.parametrize("account_size", ["0", "-1", "NaN", "1e400"])
def test_update_refuses_an_impossible_account_size(client, account_size):
    assert client.patch("/account", json={"accountSize": account_size}).status_code == 422
