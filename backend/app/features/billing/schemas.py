from datetime import datetime
from enum import StrEnum

from pydantic import Field

from app.core.schemas import ApiModel
from app.features.accounts.tiers import Tier, TierLimits
from app.providers.receipts.protocol import ProductKind, PurchaseStatus, Store


class Product(ApiModel):
    id: str
    kind: ProductKind
    report_count: int = Field(description="The credits that each payment adds.")


class Catalog(ApiModel):
    products: list[Product]
    pro_limits: TierLimits


class Receipt(ApiModel):
    store: Store
    product_id: str = Field(max_length=200)
    receipt: str = Field(
        min_length=1, max_length=16_384, description="The App Store's signed transaction, or a Play token."
    )


class Subscription(ApiModel):
    store: Store
    status: PurchaseStatus
    expires_at: datetime | None
    will_renew: bool


class Entitlement(ApiModel):
    tier: Tier
    subscription: Subscription | None = Field(description="The running subscription, or else the latest.")


class PurchaseOutcome(StrEnum):
    # After either of these the app finishes the transaction.
    VERIFIED = "verified"
    REVOKED = "revoked"
    # The store waits for the payment.
    PENDING = "pending"
    # The store did not answer. The server keeps the receipt and retries.
    DEFERRED = "deferred"


class PurchaseResult(ApiModel):
    outcome: PurchaseOutcome
    tier: Tier
