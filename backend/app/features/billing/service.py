"""The three ways in which a purchase is reconciled: a receipt, a notification and a scheduled check."""

import logging
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select

from app.core.jobs import Job
from app.core.runtime import Context
from app.features.accounts.models import User
from app.features.billing.catalog import PRODUCTS_BY_ID
from app.features.billing.entitlements import update_tier
from app.features.billing.errors import BillingUnavailableError, ForeignPurchaseError, InvalidReceiptError
from app.features.billing.models import Purchase
from app.features.billing.payments import void_payment
from app.features.billing.reconciliation import (
    CHECK_PURCHASE_JOB,
    acknowledge_purchase,
    add_purchase,
    end_purchase,
    get_store_client,
    lock_purchase,
    reconcile_purchase,
    schedule_retry,
)
from app.features.billing.schemas import PurchaseOutcome, PurchaseResult, Receipt
from app.providers.receipts.protocol import (
    ProductKind,
    PurchaseKey,
    PurchaseStatus,
    ReceiptRejectionError,
    Store,
    StoreNotification,
    StoreOutageError,
)

logger = logging.getLogger(__name__)

START_DUE_CHECKS_JOB = Job("billing.start_due_checks", interval=timedelta(minutes=1))
REPLAY_NOTIFICATIONS_JOB = Job(
    "billing.replay_notifications", time_limit=timedelta(minutes=15), interval=timedelta(hours=6)
)

_MAX_CHECKS_PER_RUN = 500
_OUTCOMES_BY_STATUS = {
    PurchaseStatus.PENDING: PurchaseOutcome.PENDING,
    PurchaseStatus.REVOKED: PurchaseOutcome.REVOKED,
}


def submit_receipt(context: Context, user: User, receipt: Receipt) -> PurchaseResult:
    product = PRODUCTS_BY_ID.get(receipt.product_id)
    if product is None:
        raise InvalidReceiptError(f"productId {receipt.product_id!r} is not in the catalog")
    with _convert_store_errors():
        key = get_store_client(context.runtime, receipt.store).read_receipt(receipt.receipt, product.kind)
        outcome = _claim_purchase(context, user, key)
    return PurchaseResult(outcome=outcome, tier=user.tier)


def receive_notification(
    context: Context, store: Store, body: Mapping[str, Any], bearer_token: str | None
) -> None:
    """Raise `BillingUnavailableError` in an outage, which makes the store send the notification again."""
    with _convert_store_errors():
        client = get_store_client(context.runtime, store)
        apply_notification(context, store, client.read_notification(body, bearer_token, context.now))


def apply_notification(context: Context, store: Store, notification: StoreNotification) -> None:
    if notification.key is not None:
        try:
            reconcile_purchase(context, notification.key)
        except ReceiptRejectionError as error:
            # The notification is authentic, and sending it again would not help.
            logger.warning("a notification from %s names an unusable purchase: %s", store, error)
    if notification.voided_payment_id is not None:
        void_payment(context, store, notification.voided_payment_id)


def start_due_checks(context: Context) -> None:
    due_ids = context.session.scalars(
        select(Purchase.id)
        .where(Purchase.next_check_at <= context.now)
        .order_by(Purchase.next_check_at)
        .limit(_MAX_CHECKS_PER_RUN)
    )
    for row_id in due_ids:
        context.enqueue_job(CHECK_PURCHASE_JOB, row_id)


def check_purchase(context: Context, row_id: UUID) -> None:
    """Reconcile the `Purchase` with id `row_id` if its check is due."""
    purchase = context.session.get(Purchase, row_id)
    purchase = lock_purchase(context, purchase.key) if purchase else None
    if purchase is None or purchase.next_check_at is None or purchase.next_check_at > context.now:
        return

    is_grant_committed = purchase.needs_acknowledgement
    was_verified = purchase.status is not PurchaseStatus.UNVERIFIED
    try:
        reconcile_purchase(context, purchase.key)
        if is_grant_committed:
            acknowledge_purchase(context, purchase)
        return
    except StoreOutageError as error:
        logger.warning("the check of purchase %s is delayed: %s", purchase.id, error)
        schedule_retry(context, purchase)
    except ReceiptRejectionError as error:
        logger.warning("the store rejected purchase %s: %s", purchase.id, error)
        if was_verified:
            end_purchase(purchase, PurchaseStatus.EXPIRED)
        else:
            context.session.delete(purchase)
    if was_verified and purchase.kind is ProductKind.SUBSCRIPTION:
        update_tier(context, purchase.user_id)


def _claim_purchase(context: Context, user: User, key: PurchaseKey) -> PurchaseOutcome:
    try:
        purchase = reconcile_purchase(context, key, claimant_id=user.id)
    except StoreOutageError as error:
        logger.warning("the verification of a receipt is deferred: %s", error)
        purchase = lock_purchase(context, key) or add_purchase(context, key, user.id)
        if purchase.failure_count == 0:
            schedule_retry(context, purchase)
        return PurchaseOutcome.DEFERRED
    if purchase is None or purchase.user_id != user.id:
        raise ForeignPurchaseError("the purchase belongs to another account")
    return _OUTCOMES_BY_STATUS.get(purchase.status, PurchaseOutcome.VERIFIED)


@contextmanager
def _convert_store_errors() -> Iterator[None]:
    try:
        yield
    except ReceiptRejectionError as error:
        raise InvalidReceiptError(str(error)) from error
    except StoreOutageError as error:
        raise BillingUnavailableError(str(error)) from error
