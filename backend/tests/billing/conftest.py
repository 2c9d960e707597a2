import dataclasses

import pytest

from app.features.billing.service import START_DUE_CHECKS_JOB
from app.providers.receipts.factory import StoreReceiptVerifier
from app.providers.receipts.protocol import Store
from tests.billing.stores.app_store import AppStore
from tests.billing.stores.base import StoreServer
from tests.billing.stores.google_play import GooglePlay


@pytest.fixture(scope="session")
def store_server():
    with StoreServer() as server:
        yield server


@pytest.fixture(params=[AppStore, GooglePlay])
def store(request, clock):
    """Each simulated store in turn. A module about one store overrides this."""
    return request.param(clock)


@pytest.fixture
def providers(providers, store, store_server):
    """The production client of `store`, with its requests sent to the loopback server."""
    store_server.stores_by_name[store.name] = store
    client = store.create_client(f"{store_server.url}/{store.name}")
    return dataclasses.replace(providers, receipt_verifier=StoreReceiptVerifier({Store(store.name): client}))


@pytest.fixture
def submit_purchase(store, client):
    """A function that posts a purchase's receipt, by default as `user`. Keywords replace body fields."""

    def submit_purchase(purchase, client=client, **changes):
        return client.post("/billing/purchases", json=store.build_submission(purchase) | changes)

    return submit_purchase


@pytest.fixture
def buy_product(store, user, submit_purchase, run_jobs):
    def buy_product(product_id, **fields):
        purchase = store.sell(user, product_id, **fields)
        submit_purchase(purchase).raise_for_status()
        run_jobs()
        return purchase

    return buy_product


@pytest.fixture
def post_notification(store, anonymous_client):
    return lambda notification: anonymous_client.post(f"/billing/notifications/{store.name}", **notification)


@pytest.fixture
def send_notification(store, post_notification):
    return lambda purchase: post_notification(store.build_notification(purchase)).raise_for_status()


@pytest.fixture
def run_due_checks(runtime, clock, run_jobs):
    """A function that advances the clock and runs the checks that are then due."""

    def run_due_checks(**duration):
        clock.advance(**duration)
        runtime.job_queue.enqueue(START_DUE_CHECKS_JOB)
        run_jobs()

    return run_due_checks


@pytest.fixture
def get_grants(client):
    """A function that returns the tier, the monthly credits and the pack credits, by default of `user`."""

    def get_grants(client=client):
        account = client.get("/account").json()
        return account["tier"], account["credits"]["monthly"], account["credits"]["pack"]

    return get_grants
