import pytest

from app.features.auth.email_codes import CODE_LIFETIME, MAX_ATTEMPT_COUNT
from tests.auth.registration import REGISTRATION
from tests.support.email import read_last_code

EMAIL = REGISTRATION["email"]


def verify_email(client, code):
    return client.post("/auth/verification", json={"code": code})


def reset_password(client, code, email=EMAIL):
    return client.post(
        "/auth/password-reset", json={"email": email, "code": code, "newPassword": "new password"}
    )


@pytest.fixture
def reset_code(new_client, runtime, run_jobs):
    run_jobs()
    new_client.post("/auth/password-reset-request", json={"email": EMAIL})
    return read_last_code(runtime)


def test_emailed_code_verifies_the_address(new_client, runtime):
    verify_email(new_client, read_last_code(runtime))

    assert new_client.get("/account").json()["isEmailVerified"] is True


def test_code_expires(new_client, runtime, clock):
    code = read_last_code(runtime)
    clock.now += CODE_LIFETIME

    assert verify_email(new_client, code).json()["code"] == "invalidCode"


@pytest.mark.parametrize(
    ("wrong_count", "status_code"), [(MAX_ATTEMPT_COUNT - 1, 204), (MAX_ATTEMPT_COUNT, 422)]
)
def test_code_allows_few_attempts(new_client, runtime, wrong_count, status_code):
    code = read_last_code(runtime)
    for _ in range(wrong_count):
        verify_email(new_client, "wrong")

    assert verify_email(new_client, code).status_code == status_code


def test_new_code_replaces_the_previous_one(new_client, runtime):
    previous_code = read_last_code(runtime)

    new_client.post("/auth/verification-request")

    assert verify_email(new_client, previous_code).status_code == 422


def test_verification_code_does_not_reset_the_password(new_client, runtime):
    assert reset_password(new_client, read_last_code(runtime)).status_code == 422


def test_reset_sets_the_password(anonymous_client, reset_code):
    reset_password(anonymous_client, reset_code)

    assert (
        anonymous_client.post("/auth/login", json={"email": EMAIL, "password": "new password"}).status_code
        == 200
    )


def test_reset_ends_older_tokens(new_client, anonymous_client, reset_code):
    reset_password(anonymous_client, reset_code)

    assert new_client.get("/account").status_code == 401


def test_reset_code_works_once(anonymous_client, reset_code):
    assert [reset_password(anonymous_client, reset_code).status_code for _ in range(2)] == [200, 422]


@pytest.mark.usefixtures("new_client")
def test_reset_does_not_reveal_who_has_an_account(anonymous_client):
    def list_replies(email):
        request = anonymous_client.post("/auth/password-reset-request", json={"email": email})
        reset = reset_password(anonymous_client, "wrong", email)
        return [(response.status_code, response.text) for response in (request, reset)]

    assert list_replies(EMAIL) == list_replies("nobody@example.com")


def test_password_change_replaces_the_session(new_client):
    change = {"currentPassword": REGISTRATION["password"], "newPassword": "new password"}

    token = new_client.post("/auth/password", json=change).json()["token"]

    assert new_client.get("/account").status_code == 401
    assert new_client.get("/account", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_wrong_current_password_is_not_a_401(new_client):
    response = new_client.post(
        "/auth/password", json={"currentPassword": "wrong", "newPassword": "new password"}
    )

    assert (response.status_code, response.json()["code"]) == (422, "wrongPassword")
