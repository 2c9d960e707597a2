from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Any, Protocol
from uuid import UUID


class Store(StrEnum):
    APP_STORE = "appStore"
    GOOGLE_PLAY = "googlePlay"


class ProductKind(StrEnum):
    SUBSCRIPTION = "subscription"
    PACK = "pack"


class PurchaseStatus(StrEnum):
    # The store has not answered yet.
    UNVERIFIED = "unverified"
    # The store waits for the first payment.
    PENDING = "pending"
    # A paid pack.
    COMPLETED = "completed"
    ACTIVE = "active"
    # A renewal failed, and access continues while the store retries.
    GRACE = "grace"
    # A renewal failed, and access stops while the store retries.
    ON_HOLD = "onHold"
    PAUSED = "paused"
    EXPIRED = "expired"
    REVOKED = "revoked"
    # A newer subscription took over.
    REPLACED = "replaced"


@dataclass(frozen=True)
class PurchaseKey:
    store: Store
    kind: ProductKind
    # Constant across the renewals of a subscription.
    purchase_id: str


@dataclass(frozen=True)
class Payment:
    """One charge: a pack, or one period of a subscription."""

    id: str
    quantity: int = 1
    # From 0 to 1. None when the store reports this payment's refund only in a `StoreNotification`.
    refunded_fraction: float | None = None


@dataclass(frozen=True)
class PurchaseState:
    product_id: str
    status: PurchaseStatus
    # The user id that the app attached to the purchase.
    account_id: UUID | None
    payments: tuple[Payment, ...]
    is_test: bool
    # The end of the paid period or of the grace period.
    expires_at: datetime | None = None
    will_renew: bool = False
    needs_acknowledgement: bool = False
    replaced_purchase_id: str | None = None


@dataclass(frozen=True)
class StoreNotification:
    # The purchase to read again. A notification's own account of it may be out of date.
    key: PurchaseKey | None = None
    voided_payment_id: str | None = None


class ReceiptRejectionError(Exception):
    """The receipt or notification is forged, belongs to another app, or is unknown to the store."""


class StoreOutageError(Exception):
    """The store did not answer, refused the operator's credentials, or is not configured."""


class StoreClient(Protocol):
    def read_receipt(self, receipt: str, kind: ProductKind) -> PurchaseKey: ...

    def read_notification(
        self, body: Mapping[str, Any], bearer_token: str | None, now: datetime
    ) -> StoreNotification: ...

    def list_missed_notifications(self, now: datetime) -> Iterator[StoreNotification]:
        """Yield recent notifications that may not have arrived. Processing one again changes nothing."""

    def fetch_purchase(self, key: PurchaseKey, now: datetime) -> PurchaseState: ...

    def acknowledge_purchase(self, key: PurchaseKey, product_id: str, now: datetime) -> None: ...


class ReceiptVerifier(Protocol):
    @property
    def clients(self) -> Mapping[Store, StoreClient]:
        """The stores that the operator configured."""
