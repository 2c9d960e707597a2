"""The fields of the App Store Server API that the client reads. Dates arrive as Unix milliseconds."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from app.engines.json_model import JsonModel


class Environment(StrEnum):
    """Omits `Xcode` and `LocalTesting`, whose transactions Apple does not sign."""

    PRODUCTION = "Production"
    SANDBOX = "Sandbox"


class Transaction(JsonModel):
    bundle_id: str
    environment: Environment
    transaction_id: str
    original_transaction_id: str
    product_id: str
    type: str
    quantity: int = 1
    app_account_token: UUID | None = None
    expires_date: datetime | None = None
    revocation_date: datetime | None = None
    # In thousandths of a percent. Absent on a full refund.
    revocation_percentage: int | None = None


class RenewalInfo(JsonModel):
    auto_renew_status: int
    grace_period_expires_date: datetime | None = None


class TransactionResponse(JsonModel):
    signed_transaction_info: str


class LastTransaction(TransactionResponse):
    original_transaction_id: str
    status: int
    signed_renewal_info: str


class SubscriptionGroup(JsonModel):
    last_transactions: list[LastTransaction]


class StatusResponse(JsonModel):
    data: list[SubscriptionGroup]


class HistoryResponse(JsonModel):
    signed_transactions: list[str]
    has_more: bool
    revision: str | None = None


class SignedNotification(JsonModel):
    signed_payload: str


class NotificationData(JsonModel):
    environment: Environment
    app_apple_id: int | None = None
    signed_transaction_info: str | None = None


class Notification(JsonModel):
    data: NotificationData | None = None


class NotificationHistoryResponse(JsonModel):
    notification_history: list[SignedNotification]
    has_more: bool
    pagination_token: str | None = None
