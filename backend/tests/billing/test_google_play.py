import json

import pytest
from sqlalchemy import select

from app.features.billing.models import Purchase
from app.providers.receipts.factory import create_receipt_verifier
from tests.billing.stores.base import PACK, PRO
from tests.billing.stores.google_play import SERVICE_ACCOUNT_KEY, GooglePlay
from tests.support.keys import encode_private_key


@pytest.fixture
def store(clock):
    return GooglePlay(clock)


@pytest.mark.parametrize("product_id", [PRO, PACK])
def test_purchase_is_acknowledged_after_the_grant(store, user, submit_purchase, run_jobs, product_id):
    purchase = store.sell(user, product_id)
    submit_purchase(purchase)
    assert not purchase.is_acknowledged

    run_jobs()

    assert purchase.is_acknowledged


def test_failed_acknowledgement_is_retried(store, buy_product, run_due_checks, get_grants):
    store.is_acknowledgement_failing = True
    pack = buy_product(PACK)
    store.is_acknowledgement_failing = False

    run_due_checks(minutes=5)

    assert (pack.is_acknowledged, get_grants()) == (True, ("free", 0, 10))


@pytest.mark.parametrize("product_id", [PRO, PACK])
def test_pending_purchase_grants_nothing(store, user, submit_purchase, get_grants, product_id):
    response = submit_purchase(store.sell(user, product_id, state="pending"))

    assert (response.json()["outcome"], get_grants()) == ("pending", ("free", 0, 0))


def test_pending_purchase_is_granted_once_paid(buy_product, run_due_checks, get_grants):
    pack = buy_product(PACK, state="pending")

    pack.state = "active"
    run_due_checks(hours=1)

    assert (pack.is_acknowledged, get_grants()) == (True, ("free", 0, 10))


def test_replaced_subscription_no_longer_gives_pro(
    store, buy_product, create_user, submit_purchase, send_notification, get_grants
):
    replaced = buy_product(PRO)
    send_notification(store.sell(create_user(), PRO, replaced_id=replaced.id))

    submit_purchase(replaced)

    assert get_grants() == ("free", 100, 0)


def test_replacement_without_an_account_id_keeps_the_owner(store, buy_product, send_notification, get_grants):
    send_notification(store.sell(None, PRO, replaced_id=buy_product(PRO).id))

    assert get_grants() == ("pro", 200, 0)


def test_token_that_the_store_forgot_ends_pro(store, buy_product, run_due_checks, get_grants):
    del store.purchases[buy_product(PRO).id]

    run_due_checks(days=30)

    assert get_grants() == ("free", 100, 0)


def test_forged_token_from_an_outage_is_discarded(runtime, store, user, submit_purchase, run_due_checks):
    store.is_failing = True
    submit_purchase(store.sell(user, PRO), receipt="forged").raise_for_status()
    store.is_failing = False

    run_due_checks(minutes=5)

    with runtime.open_context() as context:
        assert context.session.scalars(select(Purchase)).all() == []


@pytest.mark.parametrize(
    "changes",
    [
        {"key": SERVICE_ACCOUNT_KEY},
        {"aud": "https://other.example.com"},
        {"iss": "https://other.example.com"},
        {"email": "other@example.com"},
        {"email_verified": False},
        {"exp": 1},
    ],
)
def test_push_with_an_invalid_token_is_refused(store, user, post_notification, changes):
    assert post_notification(store.build_notification(store.sell(user, PACK), **changes)).status_code == 422


def test_environment_variables_enable_one_store(monkeypatch):
    key = {"client_email": "billing@example.com", "private_key": encode_private_key(SERVICE_ACCOUNT_KEY)}
    monkeypatch.setenv("GOOGLE_PLAY_PACKAGE_NAME", "app.evenkeel")
    monkeypatch.setenv("GOOGLE_PLAY_SERVICE_ACCOUNT_KEY", json.dumps(key | {"type": "service_account"}))
    monkeypatch.setenv("GOOGLE_PLAY_PUSH_AUDIENCE", "https://api.example.com")
    monkeypatch.setenv("GOOGLE_PLAY_PUSH_EMAIL", "push@example.com")

    assert list(create_receipt_verifier().clients) == ["googlePlay"]
