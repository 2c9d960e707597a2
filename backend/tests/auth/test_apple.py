from dataclasses import replace

import pytest
from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.asymmetric import rsa

from app.features.apple.tasks import revoke_grants
from app.providers.apple_identity.client import AppleIdentityClient, AppleSignInSettings
from tests.auth.apple_server import BUNDLE_ID, DEVELOPER_KEY, AppleServer
from tests.support.clock import START_TIME
from tests.support.keys import encode_private_key


@pytest.fixture
def apple():
    with AppleServer() as server:
        yield server


@pytest.fixture
def providers(providers, apple):
    settings = AppleSignInSettings(
        team_id="TEAM",
        bundle_id=BUNDLE_ID,
        services_id="app.evenkeel.web",
        key_id="KEY",
        private_key=encode_private_key(DEVELOPER_KEY),
        encryption_key=Fernet.generate_key().decode(),
    )
    return replace(
        providers, apple_identity=AppleIdentityClient(settings, f"http://127.0.0.1:{apple.server_port}")
    )


def sign_in(client, body):
    """Sign `client` in, and return its account."""
    token = client.post("/auth/apple", json=body).raise_for_status().json()["token"]
    client.headers["Authorization"] = f"Bearer {token}"
    return client.get("/account").json()


def get_error_code(client, body):
    return client.post("/auth/apple", json=body).json()["code"]


def test_first_sign_in_creates_a_verified_account(anonymous_client, apple):
    account = sign_in(anonymous_client, apple.authorize())

    assert (account["email"], account["isEmailVerified"]) == ("trader@example.com", True)


def test_later_sign_in_finds_the_account_by_subject(anonymous_client, apple):
    first = sign_in(anonymous_client, apple.authorize())

    assert sign_in(anonymous_client, apple.authorize(email=None))["id"] == first["id"]


def test_sign_in_links_a_verified_account(anonymous_client, apple, create_user):
    user = create_user(email="trader@example.com", email_verified_at=START_TIME)

    assert sign_in(anonymous_client, apple.authorize())["id"] == str(user.id)


def test_sign_in_does_not_link_an_unverified_account(new_client, apple):
    assert get_error_code(new_client, apple.authorize()) == "unverifiedAccountExists"


def test_address_that_apple_has_not_verified_is_not_used(anonymous_client, apple):
    assert get_error_code(anonymous_client, apple.authorize(email_verified="false")) == "appleEmailMissing"


def test_sign_in_with_an_invite_code_earns_the_referral(anonymous_client, apple, user):
    account = sign_in(anonymous_client, apple.authorize() | {"inviteCode": user.invite_code})

    assert account["credits"]["referral"] == 3


@pytest.mark.parametrize(
    "token_overrides",
    [
        {"key": rsa.generate_private_key(65537, 2048)},
        {"exp": START_TIME.timestamp()},
        {"aud": "another.app"},
        {"iss": "https://example.com"},
        {"nonce": "another"},
    ],
    ids=["forged", "expired", "audience", "issuer", "nonce"],
)
def test_invalid_token_is_refused(anonymous_client, apple, token_overrides):
    assert get_error_code(anonymous_client, apple.authorize(**token_overrides)) == "appleSignInRefused"


def test_replayed_authorization_is_refused(anonymous_client, apple):
    body = apple.authorize()
    sign_in(anonymous_client, body)

    assert get_error_code(anonymous_client, body) == "appleSignInRefused"


def test_code_of_another_apple_id_is_refused(anonymous_client, apple):
    other_code = apple.authorize(sub="002.apple")["authorizationCode"]

    assert (
        get_error_code(anonymous_client, apple.authorize() | {"authorizationCode": other_code})
        == "appleSignInRefused"
    )


def test_outage_is_reported_as_unavailable(anonymous_client, apple):
    apple.is_failing = True

    assert get_error_code(anonymous_client, apple.authorize()) == "appleSignInUnavailable"


def test_deletion_revokes_the_grant_once_apple_answers(anonymous_client, apple, runtime, run_jobs):
    sign_in(anonymous_client, apple.authorize())
    apple.is_failing = True
    anonymous_client.delete("/account").raise_for_status()
    run_jobs()
    apple.is_failing = False

    revoke_grants(runtime)
    revoke_grants(runtime)

    assert apple.revoked_tokens == ["refresh-token"]
