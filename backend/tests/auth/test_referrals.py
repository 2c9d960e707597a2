import pytest

from tests.auth.registration import REGISTRATION, register_client
from tests.support.email import read_last_code


@pytest.fixture
def join(create_client, runtime, user):
    """A function that registers with the invite code of `user` and verifies the address."""

    def join(email="friend@example.com"):
        invitee = register_client(create_client, email=email, inviteCode=user.invite_code.lower())
        invitee.post("/auth/verification", json={"code": read_last_code(runtime)}).raise_for_status()
        return invitee

    return join


def get_referral_credits(client):
    return client.get("/account").json()["credits"]["referral"]


def list_unseen_grants(client):
    return client.get("/account").json()["unseenCreditGrants"]


def test_verified_invitee_earns_both_users_three_credits(client, join):
    invitee = join()

    assert (get_referral_credits(client), get_referral_credits(invitee)) == (3, 3)


def test_unverified_invitee_is_pending_and_earns_nothing(client, create_client, user):
    register_client(create_client, inviteCode=user.invite_code)

    assert (client.get("/referrals").json()["pendingCount"], get_referral_credits(client)) == (1, 0)


def test_unknown_invite_code_creates_no_account(anonymous_client):
    response = anonymous_client.post("/auth/register", json=REGISTRATION | {"inviteCode": "NOPE"})

    assert response.json()["code"] == "invalidInviteCode"
    assert anonymous_client.post("/auth/register", json=REGISTRATION).status_code == 201


@pytest.mark.parametrize("alias", ["a.trader+2@gmail.com", "atrader@googlemail.com"])
def test_self_invite_through_an_alias_is_refused(anonymous_client, create_user, alias):
    inviter = create_user(email="a.trader@gmail.com")

    response = anonymous_client.post(
        "/auth/register", json=REGISTRATION | {"email": alias, "inviteCode": inviter.invite_code}
    )

    assert response.json()["code"] == "selfInvite"


def test_recreated_account_earns_no_second_referral(client, join):
    join().delete("/account").raise_for_status()

    invitee = join()

    assert (get_referral_credits(client), get_referral_credits(invitee)) == (3, 0)


def test_free_grants_are_announced(client, join):
    join()

    assert {(grant["kind"], grant["amount"]) for grant in list_unseen_grants(client)} == {
        ("referral", 3),
        ("weekly", 1),
    }


def test_seen_grant_is_not_announced_again(client):
    client.post("/account/seen-grants", json={"ids": [grant["id"] for grant in list_unseen_grants(client)]})

    assert list_unseen_grants(client) == []
