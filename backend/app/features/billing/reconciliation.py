"""Makes the stored purchase, the credits and the tier agree with the store.

A receipt, a notification and a scheduled check each only name a purchase. Its state is then read from the
store under the purchase's lock, so their order and number do not matter.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from app.core.jobs import Job
from app.core.locks import acquire_lock
from app.core.runtime import Context, Runtime
from app.features.accounts.service import find_user
from app.features.billing.catalog import PRODUCTS_BY_ID
from app.features.billing.entitlements import RUNNING_STATUSES, update_tier
from app.features.billing.models import Purchase
from app.features.billing.payments import record_payment
from app.providers.receipts.protocol import (
    ProductKind,
    PurchaseKey,
    PurchaseState,
    PurchaseStatus,
    ReceiptRejectionError,
    Store,
    StoreClient,
    StoreOutageError,
)

CHECK_PURCHASE_JOB = Job("billing.check_purchase")

_MIN_CHECK_DELAY = timedelta(minutes=5)
_CHECK_DELAYS = {
    PurchaseStatus.PENDING: timedelta(hours=1),
    PurchaseStatus.ACTIVE: timedelta(days=1),
    PurchaseStatus.GRACE: timedelta(days=1),
    PurchaseStatus.ON_HOLD: timedelta(days=1),
    PurchaseStatus.PAUSED: timedelta(days=1),
}
_MAX_RETRY_DOUBLINGS = 5


def get_store_client(runtime: Runtime, store: Store) -> StoreClient:
    client = runtime.providers.receipt_verifier.clients.get(store)
    if client is None:
        raise StoreOutageError(f"store {store} is not configured")
    return client


def lock_purchase(context: Context, key: PurchaseKey) -> Purchase | None:
    """Lock `key` until the transaction ends, and return its current row."""
    acquire_lock(context, "purchase", f"{key.store}:{key.purchase_id}")
    return context.session.scalar(
        select(Purchase)
        .where(Purchase.store == key.store, Purchase.purchase_id == key.purchase_id)
        .execution_options(populate_existing=True)
    )


def add_purchase(context: Context, key: PurchaseKey, user_id: UUID) -> Purchase:
    purchase = Purchase(
        user_id=user_id, store=key.store, kind=key.kind, purchase_id=key.purchase_id, created_at=context.now
    )
    context.session.add(purchase)
    context.session.flush()
    return purchase


def reconcile_purchase(
    context: Context, key: PurchaseKey, claimant_id: UUID | None = None
) -> Purchase | None:
    """Apply the store's current state of `key`. Return None if the purchase has no owner.

    The owner is the first that exists of: the user whom the store names, the present owner, the owner of the
    subscription that this one replaces, and `claimant_id`. A store error is raised before any write.
    """
    purchase = lock_purchase(context, key)
    if purchase is not None and purchase.status is PurchaseStatus.REPLACED:
        return purchase
    state = get_store_client(context.runtime, key.store).fetch_purchase(key, context.now)
    product = PRODUCTS_BY_ID.get(state.product_id)
    if product is None or product.kind is not key.kind:
        raise ReceiptRejectionError(f"product {state.product_id!r} is not a {key.kind} in the catalog")

    replaced = None
    if state.replaced_purchase_id is not None:
        replaced = lock_purchase(context, PurchaseKey(key.store, key.kind, state.replaced_purchase_id))
    previous_owner_ids = [row.user_id for row in (purchase, replaced) if row is not None]
    owner_id = _find_existing_user_id(context, [state.account_id, *previous_owner_ids, claimant_id])
    if owner_id is None:
        return None

    purchase = purchase or add_purchase(context, key, owner_id)
    purchase.user_id = owner_id
    _copy_state(context, purchase, state)
    if replaced is not None:
        end_purchase(replaced, PurchaseStatus.REPLACED)
    for payment in state.payments:
        record_payment(context, owner_id, key.store, product, payment)
    if key.kind is ProductKind.SUBSCRIPTION:
        for user_id in sorted({owner_id, *previous_owner_ids}):
            update_tier(context, user_id)
    return purchase


def acknowledge_purchase(context: Context, purchase: Purchase) -> None:
    if purchase.needs_acknowledgement and purchase.product_id is not None:
        client = get_store_client(context.runtime, purchase.store)
        client.acknowledge_purchase(purchase.key, purchase.product_id, context.now)
        purchase.needs_acknowledgement = False
        purchase.next_check_at = _get_next_check_time(purchase, context.now)


def end_purchase(purchase: Purchase, status: PurchaseStatus) -> None:
    purchase.status = status
    purchase.will_renew = False
    purchase.needs_acknowledgement = False
    purchase.next_check_at = None


def schedule_retry(context: Context, purchase: Purchase) -> None:
    delay = _MIN_CHECK_DELAY * (1 << min(purchase.failure_count, _MAX_RETRY_DOUBLINGS))
    purchase.next_check_at = context.now + delay
    purchase.failure_count += 1


def _find_existing_user_id(context: Context, user_ids: list[UUID | None]) -> UUID | None:
    return next((user_id for user_id in user_ids if user_id and find_user(context, user_id)), None)


def _copy_state(context: Context, purchase: Purchase, state: PurchaseState) -> None:
    if state.needs_acknowledgement and not purchase.needs_acknowledgement:
        # The job acknowledges in its own transaction, so the grant is committed first.
        context.enqueue_job(CHECK_PURCHASE_JOB, purchase.id)
    purchase.product_id = state.product_id
    purchase.status = state.status
    purchase.expires_at = state.expires_at
    purchase.will_renew = state.will_renew
    purchase.is_test = state.is_test
    purchase.needs_acknowledgement = state.needs_acknowledgement
    purchase.failure_count = 0
    purchase.next_check_at = _get_next_check_time(purchase, context.now)


def _get_next_check_time(purchase: Purchase, now: datetime) -> datetime | None:
    if purchase.needs_acknowledgement:
        return now
    if purchase.status not in _CHECK_DELAYS:
        return None
    check_time = now + _CHECK_DELAYS[purchase.status]
    if purchase.status in RUNNING_STATUSES and purchase.expires_at is not None:
        return max(min(check_time, purchase.expires_at), now + _MIN_CHECK_DELAY)
    return check_time
