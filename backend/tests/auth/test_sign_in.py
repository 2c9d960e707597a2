import pytest

from app.core.security import TOKEN_LIFETIME
from tests.auth.registration import REGISTRATION


def sign_in(client, **overrides):
    return client.post("/auth/login", json=REGISTRATION | overrides)


def test_registration_returns_a_token_for_the_new_account(anonymous_client):
    token = anonymous_client.post("/auth/register", json=REGISTRATION).json()["token"]

    account = anonymous_client.get("/account", headers={"Authorization": f"Bearer {token}"}).json()

    assert (account["email"], account["timezone"]) == ("trader@example.com", "Europe/London")


def test_registration_refuses_a_taken_email_in_another_case(new_client):
    response = new_client.post("/auth/register", json=REGISTRATION | {"email": "Trader@example.com"})

    assert (response.status_code, response.json()["code"]) == (409, "emailTaken")


@pytest.mark.parametrize(
    ("field", "value"), [("email", "trader"), ("password", "short"), ("timezone", "Mars/Olympus")]
)
def test_registration_names_the_invalid_field(anonymous_client, field, value):
    response = anonymous_client.post("/auth/register", json=REGISTRATION | {field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


def test_sign_in_ignores_the_case_of_the_email(new_client):
    assert sign_in(new_client, email="TRADER@example.com").status_code == 200


@pytest.mark.parametrize("overrides", [{"password": "wrong horse"}, {"email": "other@example.com"}])
def test_sign_in_refuses_wrong_credentials(new_client, overrides):
    assert sign_in(new_client, **overrides).json()["code"] == "invalidCredentials"


def test_every_byte_of_a_long_password_counts(anonymous_client):
    anonymous_client.post("/auth/register", json=REGISTRATION | {"password": "x" * 100 + "a"})

    assert sign_in(anonymous_client, password="x" * 100 + "b").status_code == 401


def test_sign_in_is_rate_limited_per_email(new_client):
    statuses = [sign_in(new_client, password="wrong horse").status_code for _ in range(21)]

    assert statuses == [401] * 20 + [429]


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_request_without_a_valid_token_is_unauthorized(anonymous_client, headers):
    response = anonymous_client.get("/account", headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


def test_token_expires(client, clock):
    clock.advance(days=TOKEN_LIFETIME.days)

    assert client.get("/account").status_code == 401
