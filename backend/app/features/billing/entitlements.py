"""Derives a user's tier from their subscriptions."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from app.core.locks import acquire_lock
from app.core.runtime import Context
from app.features.accounts.models import User
from app.features.accounts.service import change_tier
from app.features.accounts.tiers import Tier
from app.features.billing.models import Purchase
from app.features.billing.schemas import Entitlement, Subscription
from app.providers.receipts.protocol import ProductKind, PurchaseStatus

RUNNING_STATUSES = (PurchaseStatus.ACTIVE, PurchaseStatus.GRACE)
# How long a subscription that was due to renew keeps Pro while its store does not answer.
_OUTAGE_TOLERANCE = timedelta(days=3)


def describe_entitlement(context: Context, user: User) -> Entitlement:
    subscription = _find_current_subscription(context, user.id)
    return Entitlement(
        tier=user.tier, subscription=Subscription.model_validate(subscription) if subscription else None
    )


def update_tier(context: Context, user_id: UUID) -> None:
    # Two subscriptions of one user can change at once; the later transaction must see both.
    acquire_lock(context, "tier", user_id)
    user = context.session.get_one(User, user_id, populate_existing=True)
    subscription = _find_current_subscription(context, user_id)
    is_entitled = subscription is not None and _is_entitling(subscription, context.now)
    change_tier(context, user, Tier.PRO if is_entitled else Tier.FREE)


def _find_current_subscription(context: Context, user_id: UUID) -> Purchase | None:
    subscriptions = context.session.scalars(
        select(Purchase).where(
            Purchase.user_id == user_id,
            Purchase.kind == ProductKind.SUBSCRIPTION,
            Purchase.status != PurchaseStatus.REPLACED,
        )
    )
    return max(
        subscriptions,
        key=lambda purchase: (
            _is_entitling(purchase, context.now),
            purchase.expires_at or purchase.created_at,
        ),
        default=None,
    )


def _is_entitling(subscription: Purchase, now: datetime) -> bool:
    if subscription.status not in RUNNING_STATUSES or subscription.expires_at is None:
        return False
    tolerance = _OUTAGE_TOLERANCE if subscription.will_renew else timedelta()
    return now < subscription.expires_at + tolerance
