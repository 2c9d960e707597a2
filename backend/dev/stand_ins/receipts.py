"""Stands in for both stores. It accepts the receipts of the app's fake store, and renews every 30 days.

A receipt is `fake:<product id>:<user id>:<purchase time in Unix milliseconds>`.
"""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from app.providers.receipts.protocol import (
    Payment,
    ProductKind,
    PurchaseKey,
    PurchaseState,
    PurchaseStatus,
    ReceiptRejectionError,
    Store,
    StoreNotification,
)

_PERIOD = timedelta(days=30)


def build_fake_receipt(product_id: str, user_id: UUID, purchased_at: datetime) -> str:
    return f"fake:{product_id}:{user_id}:{round(purchased_at.timestamp() * 1000)}"


def _parse_receipt(receipt: str) -> tuple[str, UUID, datetime]:
    try:
        _prefix, product_id, user_id, milliseconds = receipt.split(":")
        return product_id, UUID(user_id), datetime.fromtimestamp(int(milliseconds) / 1000, UTC)
    except ValueError as error:
        raise ReceiptRejectionError("the receipt is not from the fake store") from error


@dataclass(frozen=True)
class FakeStoreClient:
    store: Store

    def read_receipt(self, receipt: str, kind: ProductKind) -> PurchaseKey:
        _parse_receipt(receipt)
        return PurchaseKey(self.store, kind, receipt)

    def read_notification(
        self, body: Mapping[str, Any], bearer_token: str | None, now: datetime
    ) -> StoreNotification:
        raise ReceiptRejectionError("the fake store sends no notifications")

    def list_missed_notifications(self, now: datetime) -> Iterator[StoreNotification]:
        return iter(())

    def fetch_purchase(self, key: PurchaseKey, now: datetime) -> PurchaseState:
        product_id, user_id, purchased_at = _parse_receipt(key.purchase_id)
        is_pack = key.kind is ProductKind.PACK
        period_count = 1 if is_pack else max(0, (now - purchased_at) // _PERIOD) + 1
        return PurchaseState(
            product_id=product_id,
            status=PurchaseStatus.COMPLETED if is_pack else PurchaseStatus.ACTIVE,
            account_id=user_id,
            payments=(Payment(f"{key.purchase_id}:{period_count}"),),
            is_test=True,
            expires_at=None if is_pack else purchased_at + period_count * _PERIOD,
            will_renew=not is_pack,
        )

    def acknowledge_purchase(self, key: PurchaseKey, product_id: str, now: datetime) -> None:
        """No fake purchase needs an acknowledgement."""


class FakeReceiptVerifier:
    def __init__(self) -> None:
        self.clients = {store: FakeStoreClient(store) for store in Store}
