"""Turns the stores' payments and refunds into ledger entries."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from app.core.runtime import Context
from app.features.billing.models import ClaimedPayment
from app.features.billing.schemas import Product
from app.features.credits.models import CreditKind
from app.features.credits.service import add_credits, set_refund
from app.providers.receipts.protocol import Payment, ProductKind, Store

_CREDIT_KINDS = {ProductKind.SUBSCRIPTION: CreditKind.MONTHLY, ProductKind.PACK: CreditKind.PACK}


def record_payment(context: Context, user_id: UUID, store: Store, product: Product, payment: Payment) -> None:
    if _claim_payment(context, store, payment.id, user_id):
        amount = product.report_count * payment.quantity
        add_credits(
            context, user_id, _CREDIT_KINDS[product.kind], amount, _build_reference(store, payment.id)
        )
    if payment.refunded_fraction is not None:
        _refund_payment(context, store, payment.id, payment.refunded_fraction)


def void_payment(context: Context, store: Store, payment_id: str) -> None:
    """Take back the payment's credits, or prevent the grant if the refund arrives first."""
    _claim_payment(context, store, payment_id, user_id=None)
    _refund_payment(context, store, payment_id, refunded_fraction=1)


def _claim_payment(context: Context, store: Store, payment_id: str, user_id: UUID | None) -> bool:
    """Return whether this is the first claim of `payment_id`."""
    claimed_id = context.session.scalar(
        insert(ClaimedPayment)
        .values(store=store, payment_id=payment_id, user_id=user_id)
        .on_conflict_do_nothing()
        .returning(ClaimedPayment.payment_id)
    )
    return claimed_id is not None


def _refund_payment(context: Context, store: Store, payment_id: str, refunded_fraction: float) -> None:
    recipient_id = context.session.get_one(ClaimedPayment, (store, payment_id)).user_id
    if recipient_id is not None:
        set_refund(context, recipient_id, _build_reference(store, payment_id), refunded_fraction)


def _build_reference(store: Store, payment_id: str) -> str:
    return f"payment:{store}:{payment_id}"
