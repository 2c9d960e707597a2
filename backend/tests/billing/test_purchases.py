"""Receipts from the app, against both stores."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from app.features.billing.models import ClaimedPayment, Purchase
from tests.billing.stores.base import PACK, PRO

NO_GRANTS = ("free", 0, 0)


def test_subscription_grants_pro_and_100_credits(store, user, submit_purchase, get_grants):
    response = submit_purchase(store.sell(user, PRO))

    assert response.json() == {"outcome": "verified", "tier": "pro"}
    assert get_grants() == ("pro", 100, 0)


def test_entitlement_describes_the_subscription(store, client, buy_product):
    buy_product(PRO)

    assert client.get("/billing/entitlement").json()["subscription"] == {
        "store": store.name,
        "status": "active",
        "expiresAt": "2026-04-03T15:00:00Z",
        "willRenew": True,
    }


def test_packs_add_up(buy_product, get_grants):
    buy_product(PACK)
    buy_product(PACK)

    assert get_grants() == ("free", 0, 20)


def test_sandbox_purchase_is_granted_and_marked(runtime, buy_product, get_grants):
    buy_product(PRO, is_test=True)

    with runtime.open_context() as context:
        assert context.session.scalars(select(Purchase.is_test)).all() == [True]
    assert get_grants() == ("pro", 100, 0)


@pytest.mark.parametrize(("product_id", "expected"), [(PRO, ("pro", 100, 0)), (PACK, ("free", 0, 10))])
def test_concurrent_receipts_and_notifications_grant_once(
    store, user, submit_purchase, send_notification, get_grants, product_id, expected
):
    purchase = store.sell(user, product_id)

    with ThreadPoolExecutor(6) as executor:
        futures = [executor.submit(send, purchase) for send in (submit_purchase, send_notification) * 3]

    assert [future.result().status_code for future in futures] == [200] * 6
    assert get_grants() == expected


def test_notification_grants_without_a_receipt(store, user, send_notification, get_grants):
    send_notification(store.sell(user, PACK))

    assert get_grants() == ("free", 0, 10)


def test_receipt_of_another_user_grants_nothing(store, create_user, submit_purchase, get_grants):
    response = submit_purchase(store.sell(create_user(), PRO))

    assert (response.status_code, response.json()["code"]) == (409, "purchaseOfAnotherAccount")
    assert get_grants() == NO_GRANTS


def test_purchase_without_an_account_id_belongs_to_its_first_sender(
    store, submit_purchase, pro_client, get_grants
):
    purchase = store.sell(None, PACK)
    submit_purchase(purchase)

    assert submit_purchase(purchase, pro_client).status_code == 409
    assert get_grants() == ("free", 0, 10)


@pytest.mark.parametrize(
    "changes", [{"receipt": "forged"}, {"receipt": "a/../b?c"}, {"productId": "unknown"}, {"productId": PRO}]
)
def test_invalid_receipt_grants_nothing(store, user, submit_purchase, get_grants, changes):
    response = submit_purchase(store.sell(user, PACK), **changes)

    assert (response.status_code, response.json()["code"]) == (422, "invalidReceipt")
    assert get_grants() == NO_GRANTS


def test_receipt_of_a_product_outside_the_catalog_grants_nothing(store, user, submit_purchase):
    assert submit_purchase(store.sell(user, "stickers"), productId=PACK).status_code == 422


def test_receipt_of_an_unconfigured_store_can_be_sent_again(store, user, submit_purchase):
    other_store = "googlePlay" if store.name == "appStore" else "appStore"

    response = submit_purchase(store.sell(user, PACK), store=other_store)

    assert (response.status_code, response.json()["code"]) == (503, "billingUnavailable")


class TestStoreOutage:
    @pytest.fixture(autouse=True)
    def start_outage(self, store):
        store.is_failing = True

    def test_receipt_is_deferred(self, store, user, submit_purchase, get_grants):
        assert submit_purchase(store.sell(user, PRO)).json()["outcome"] == "deferred"
        assert get_grants() == NO_GRANTS

    def test_receipt_is_granted_after_the_outage(self, store, buy_product, run_due_checks, get_grants):
        buy_product(PRO)
        run_due_checks(hours=1)
        store.is_failing = False

        run_due_checks(hours=1)

        assert get_grants() == ("pro", 100, 0)

    def test_deferred_receipt_of_another_user_goes_to_its_buyer(
        self, store, create_user, create_client, submit_purchase, run_due_checks, get_grants
    ):
        buyer = create_user()
        submit_purchase(store.sell(buyer, PACK))
        store.is_failing = False

        run_due_checks(hours=1)

        assert (get_grants(), get_grants(create_client(buyer))) == (NO_GRANTS, ("free", 0, 10))

    def test_notification_is_refused_so_that_the_store_retries(self, store, user, post_notification):
        assert post_notification(store.build_notification(store.sell(user, PRO))).status_code == 503


class TestDeletedAccount:
    @pytest.fixture
    def purchases(self, client, buy_product):
        purchases = buy_product(PRO), buy_product(PACK)
        client.delete("/account").raise_for_status()
        return purchases

    @pytest.fixture
    def new_client(self, create_client, create_user):
        return create_client(create_user())

    def test_only_unlinked_payment_ids_remain(self, runtime, purchases, send_notification):
        send_notification(purchases[0])

        with runtime.open_context() as context:
            assert context.session.scalars(select(Purchase)).all() == []
            assert context.session.scalars(select(ClaimedPayment.user_id)).all() == [None, None]

    def test_new_account_restores_pro_but_no_credits(
        self, purchases, new_client, submit_purchase, get_grants
    ):
        for purchase in purchases:
            submit_purchase(purchase, new_client)

        assert get_grants(new_client) == ("pro", 0, 0)

    def test_new_account_receives_later_renewals(
        self, purchases, new_client, submit_purchase, send_notification, get_grants
    ):
        submit_purchase(purchases[0], new_client)

        purchases[0].renew()
        send_notification(purchases[0])

        assert get_grants(new_client) == ("pro", 100, 0)
