"""Renewal, grace, expiry and refund, against both stores."""

import pytest

from app.features.billing.service import REPLAY_NOTIFICATIONS_JOB
from tests.billing.stores.base import PACK, PRO


@pytest.fixture
def subscription(buy_product):
    return buy_product(PRO)


def test_repeated_renewal_notification_grants_once(subscription, send_notification, get_grants):
    subscription.renew()

    send_notification(subscription)
    send_notification(subscription)

    assert get_grants() == ("pro", 200, 0)


def test_renewal_is_found_without_a_notification(subscription, run_due_checks, get_grants):
    subscription.renew()

    run_due_checks(days=30)

    assert get_grants() == ("pro", 200, 0)


def test_late_expiry_notification_does_not_undo_a_renewal(store, subscription, post_notification, get_grants):
    subscription.state = "expired"
    expiry = store.build_notification(subscription)
    subscription.renew()
    post_notification(store.build_notification(subscription))

    post_notification(expiry).raise_for_status()

    assert get_grants() == ("pro", 200, 0)


def test_late_purchase_notification_does_not_undo_a_refund(store, user, post_notification, get_grants):
    subscription = store.sell(user, PRO)
    purchase_notification = store.build_notification(subscription)
    subscription.refund()
    post_notification(store.build_notification(subscription))

    post_notification(purchase_notification).raise_for_status()

    assert get_grants() == ("free", 0, 0)


def test_grace_period_keeps_pro_and_adds_no_credits(client, subscription, run_due_checks, get_grants):
    subscription.fail_renewal()

    run_due_checks(days=40)

    assert get_grants() == ("pro", 100, 0)
    assert client.get("/billing/entitlement").json()["subscription"]["status"] == "grace"


@pytest.mark.parametrize("state", ["onHold", "expired"])
def test_end_of_access_keeps_the_credits(subscription, send_notification, get_grants, state):
    subscription.state = state

    send_notification(subscription)

    assert get_grants() == ("free", 100, 0)


def test_recovered_payment_restores_pro(subscription, run_due_checks, get_grants):
    subscription.state = "onHold"
    run_due_checks(days=31)

    subscription.renew()
    run_due_checks(days=1)

    assert get_grants() == ("pro", 200, 0)


def test_cancelled_subscription_runs_to_the_end_of_its_period(subscription, run_due_checks, get_grants):
    subscription.will_renew = False
    run_due_checks(days=29, hours=23)
    assert get_grants() == ("pro", 100, 0)

    run_due_checks(hours=1)

    assert get_grants() == ("free", 100, 0)


def test_store_outage_at_renewal_keeps_pro_for_three_days(store, subscription, run_due_checks, get_grants):
    store.is_failing = True
    run_due_checks(days=32, hours=23)
    assert get_grants() == ("pro", 100, 0)

    run_due_checks(hours=1)

    assert get_grants() == ("free", 100, 0)


def test_second_subscription_keeps_pro(subscription, buy_product, send_notification, get_grants):
    buy_product(PRO)

    subscription.state = "expired"
    send_notification(subscription)

    assert get_grants() == ("pro", 200, 0)


def test_refund_takes_back_one_period(subscription, send_notification, get_grants):
    subscription.renew()
    send_notification(subscription)

    subscription.refund()
    send_notification(subscription)
    send_notification(subscription)

    assert get_grants() == ("free", 100, 0)


def test_receipt_of_a_refunded_pack_grants_nothing(
    buy_product, send_notification, submit_purchase, get_grants
):
    pack = buy_product(PACK)
    pack.refund()
    send_notification(pack)

    response = submit_purchase(pack)

    assert (response.json()["outcome"], get_grants()) == ("revoked", ("free", 0, 0))


def test_refunds_are_found_after_lost_notifications(runtime, store, buy_product, run_jobs, get_grants):
    for purchase in (buy_product(PACK), buy_product(PRO)):
        purchase.refund()
        store.drop_notification(purchase)

    runtime.job_queue.enqueue(REPLAY_NOTIFICATIONS_JOB)
    run_jobs()

    assert get_grants()[1:] == (0, 0)


def test_unsigned_notification_is_refused(post_notification):
    assert (
        post_notification({"json": {"signedPayload": "forged", "message": {"data": ""}}}).status_code == 422
    )
