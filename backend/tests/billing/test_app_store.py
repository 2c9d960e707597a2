from datetime import timedelta

import pytest

from tests.billing.stores.app_store import (
    INTERMEDIATE,
    INTERMEDIATE_OID,
    LEAF_OID,
    ROOT,
    AppStore,
    Certificate,
)
from tests.billing.stores.base import PACK, PRO


def build_leaf_with_another_key():
    leaf = Certificate("Leaf", INTERMEDIATE, LEAF_OID)
    leaf.key = Certificate("Other").key
    return leaf


INVALID_LEAVES = {
    "another root": Certificate(
        "Leaf", Certificate("Intermediate", Certificate("Root"), INTERMEDIATE_OID), LEAF_OID
    ),
    "no leaf extension": Certificate("Leaf", INTERMEDIATE),
    "no intermediate extension": Certificate("Leaf", Certificate("Intermediate", ROOT), LEAF_OID),
    "two certificates": Certificate("Leaf", ROOT, LEAF_OID),
    "expired": Certificate("Leaf", INTERMEDIATE, LEAF_OID, lifetime=timedelta(days=1)),
    "another key": build_leaf_with_another_key(),
}


@pytest.fixture
def store(clock):
    return AppStore(clock)


@pytest.mark.parametrize("leaf", INVALID_LEAVES.values(), ids=INVALID_LEAVES)
def test_receipt_with_an_invalid_signature_is_refused(store, user, submit_purchase, leaf):
    pack = store.sell(user, PACK)

    assert submit_purchase(pack, receipt=store.sign(store.build_transaction(pack), leaf)).status_code == 422


@pytest.mark.parametrize("claims", [{"bundleId": "com.example.other"}, {"environment": "Xcode"}])
def test_receipt_of_another_app_or_environment_is_refused(store, user, submit_purchase, claims):
    pack = store.sell(user, PACK)

    assert (
        submit_purchase(pack, receipt=store.sign(store.build_transaction(pack) | claims)).status_code == 422
    )


def test_notification_of_another_app_is_refused(store, user, post_notification):
    assert (
        post_notification(store.build_notification(store.sell(user, PACK), app_apple_id=1)).status_code == 422
    )


def test_notification_without_a_transaction_is_accepted(store, post_notification):
    payload = store.sign({"notificationType": "TEST", "data": {"environment": "Sandbox"}})

    assert post_notification({"json": {"signedPayload": payload}}).status_code == 200


def test_every_missed_renewal_is_granted(buy_product, send_notification, get_grants):
    subscription = buy_product(PRO)
    for _ in range(3):
        subscription.renew()

    send_notification(subscription)

    assert get_grants() == ("pro", 400, 0)


def test_prorated_refund_takes_back_its_share(buy_product, send_notification, get_grants):
    subscription = buy_product(PRO)

    subscription.refund(0.4)
    send_notification(subscription)

    assert get_grants() == ("free", 60, 0)


def test_reversed_refund_restores_the_credits(buy_product, send_notification, get_grants):
    pack = buy_product(PACK)
    pack.refund()
    send_notification(pack)

    pack.refunded_fractions.clear()
    send_notification(pack)

    assert get_grants() == ("free", 0, 10)


def test_resubscription_under_another_account_moves_pro(
    buy_product, create_user, create_client, send_notification, get_grants
):
    subscription, second_user = buy_product(PRO), create_user()

    subscription.account_id = second_user.id
    subscription.renew()
    send_notification(subscription)

    assert (get_grants(), get_grants(create_client(second_user))) == (("free", 100, 0), ("pro", 100, 0))
