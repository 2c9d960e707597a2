"""The App Store Server API. A purchase id is `<environment>:<original transaction id>`."""

from collections.abc import Iterator, Mapping
from datetime import datetime, timedelta
from typing import Any

import httpx
import jwt
from cryptography import x509
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from app.providers.receipts.app_store_payloads import (
    Environment,
    HistoryResponse,
    Notification,
    NotificationHistoryResponse,
    RenewalInfo,
    SignedNotification,
    StatusResponse,
    Transaction,
    TransactionResponse,
)
from app.providers.receipts.apple_signatures import verify_signed_payload
from app.providers.receipts.protocol import (
    Payment,
    ProductKind,
    PurchaseKey,
    PurchaseState,
    PurchaseStatus,
    ReceiptRejectionError,
    Store,
    StoreNotification,
    StoreOutageError,
)
from app.providers.receipts.transport import (
    TIMEOUT_SECONDS,
    ModelT,
    parse_response,
    parse_untrusted,
    send_request,
)

_BASE_URLS = {
    Environment.PRODUCTION: "https://api.storekit.apple.com",
    Environment.SANDBOX: "https://api.storekit-sandbox.apple.com",
}
_STATUSES = {
    1: PurchaseStatus.ACTIVE,
    2: PurchaseStatus.EXPIRED,
    3: PurchaseStatus.ON_HOLD,
    4: PurchaseStatus.GRACE,
    5: PurchaseStatus.REVOKED,
}
_TOKEN_LIFETIME = timedelta(minutes=5)
_MISSED_NOTIFICATION_WINDOW = timedelta(days=30)
_FULL_REVOCATION_PERCENTAGE = 100_000


class AppStoreSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="app_store_", hide_input_in_errors=True)

    bundle_id: str
    app_apple_id: int
    issuer_id: str
    key_id: str
    # The text of the In-App Purchase key's .p8 file.
    private_key: SecretStr
    # Apple Root CA - G3, as PEM text.
    root_certificate: str


class AppStoreClient:
    def __init__(self, settings: AppStoreSettings, base_urls: Mapping[Environment, str] = _BASE_URLS) -> None:
        self._settings = settings
        self._base_urls = base_urls
        self._signing_key = jwt.Key.load(settings.private_key.get_secret_value(), "ES256")
        self._root = x509.load_pem_x509_certificate(settings.root_certificate.encode())
        self._http = httpx.Client(timeout=TIMEOUT_SECONDS)

    def read_receipt(self, receipt: str, kind: ProductKind) -> PurchaseKey:
        key = _build_key(self._verify_transaction(receipt))
        if key.kind is not kind:
            raise ReceiptRejectionError(f"the transaction is not a {kind}")
        return key

    def read_notification(
        self, body: Mapping[str, Any], bearer_token: str | None, now: datetime
    ) -> StoreNotification:
        return self._verify_notification(parse_untrusted(SignedNotification, body))

    def list_missed_notifications(self, now: datetime) -> Iterator[StoreNotification]:
        body = {
            "startDate": round((now - _MISSED_NOTIFICATION_WINDOW).timestamp() * 1000),
            "endDate": round(now.timestamp() * 1000),
            "onlyFailures": True,
        }
        query: dict[str, str] = {}
        while True:
            content = self._call_api(Environment.PRODUCTION, "v1/notifications/history", now, query, body)
            page = parse_response(NotificationHistoryResponse, content)
            yield from map(self._verify_notification, page.notification_history)
            if not (page.has_more and page.pagination_token):
                return
            query = {"paginationToken": page.pagination_token}

    def fetch_purchase(self, key: PurchaseKey, now: datetime) -> PurchaseState:
        environment, transaction_id = key.purchase_id.split(":")
        fetch = self._fetch_pack if key.kind is ProductKind.PACK else self._fetch_subscription
        try:
            return fetch(Environment(environment), transaction_id, now)
        except ReceiptRejectionError as error:
            # Apple signed the receipt behind `key`, so the purchase exists and must not be discarded.
            raise StoreOutageError(f"the App Store's response failed verification: {error}") from error

    def acknowledge_purchase(self, key: PurchaseKey, product_id: str, now: datetime) -> None:
        """The app finishes App Store transactions."""

    def _fetch_pack(self, environment: Environment, transaction_id: str, now: datetime) -> PurchaseState:
        content = self._call_api(environment, f"v1/transactions/{transaction_id}", now)
        signed_transaction = parse_response(TransactionResponse, content).signed_transaction_info
        transaction = self._verify_transaction(signed_transaction)
        return PurchaseState(
            product_id=transaction.product_id,
            status=PurchaseStatus.REVOKED if transaction.revocation_date else PurchaseStatus.COMPLETED,
            account_id=transaction.app_account_token,
            payments=(_build_payment(transaction),),
            is_test=environment is Environment.SANDBOX,
        )

    def _fetch_subscription(self, environment: Environment, original_id: str, now: datetime) -> PurchaseState:
        content = self._call_api(environment, f"v1/subscriptions/{original_id}", now)
        items_by_id = {
            item.original_transaction_id: item
            for group in parse_response(StatusResponse, content).data
            for item in group.last_transactions
        }
        item = items_by_id.get(original_id)
        if item is None or item.status not in _STATUSES:
            raise StoreOutageError("the App Store reported no known status for the subscription")
        latest = self._verify_transaction(item.signed_transaction_info)
        renewal = self._verify_payload(RenewalInfo, item.signed_renewal_info)
        status = _STATUSES[item.status]
        payments_by_id = {
            transaction.transaction_id: _build_payment(transaction)
            for transaction in (*self._list_renewals(environment, original_id, now), latest)
        }
        is_in_grace = status is PurchaseStatus.GRACE
        return PurchaseState(
            product_id=latest.product_id,
            status=status,
            account_id=latest.app_account_token,
            payments=tuple(payments_by_id.values()),
            is_test=environment is Environment.SANDBOX,
            expires_at=renewal.grace_period_expires_date if is_in_grace else latest.expires_date,
            will_renew=renewal.auto_renew_status == 1,
        )

    def _list_renewals(
        self, environment: Environment, original_id: str, now: datetime
    ) -> Iterator[Transaction]:
        query = {"productType": "AUTO_RENEWABLE"}
        while True:
            content = self._call_api(environment, f"v2/history/{original_id}", now, query)
            page = parse_response(HistoryResponse, content)
            # The history covers all of the customer's subscriptions in this app.
            for transaction in map(self._verify_transaction, page.signed_transactions):
                if transaction.original_transaction_id == original_id:
                    yield transaction
            if not (page.has_more and page.revision):
                return
            query["revision"] = page.revision

    def _verify_payload(self, model: type[ModelT], token: str) -> ModelT:
        return parse_untrusted(model, verify_signed_payload(token, self._root))

    def _verify_transaction(self, token: str) -> Transaction:
        transaction = self._verify_payload(Transaction, token)
        if transaction.bundle_id != self._settings.bundle_id:
            raise ReceiptRejectionError("the transaction's bundleId names another app")
        return transaction

    def _verify_notification(self, notification: SignedNotification) -> StoreNotification:
        data = self._verify_payload(Notification, notification.signed_payload).data
        if data is None or data.signed_transaction_info is None:
            return StoreNotification()
        if data.environment is Environment.PRODUCTION and data.app_apple_id != self._settings.app_apple_id:
            raise ReceiptRejectionError("the notification's appAppleId names another app")
        return StoreNotification(_build_key(self._verify_transaction(data.signed_transaction_info)))

    def _call_api(
        self,
        environment: Environment,
        path: str,
        now: datetime,
        query: Mapping[str, str] | None = None,
        body: Mapping[str, object] | None = None,
    ) -> bytes:
        claims = {
            "iss": self._settings.issuer_id,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.bundle_id,
            "iat": now,
            "exp": now + _TOKEN_LIFETIME,
        }
        token = jwt.encode(claims, self._signing_key, "ES256", headers={"kid": self._settings.key_id})
        request = self._http.build_request(
            "GET" if body is None else "POST",
            f"{self._base_urls[environment]}/inApps/{path}",
            params=query,
            json=body,
            headers={"Authorization": f"Bearer {token}"},
        )
        return send_request(self._http, request)


def _build_key(transaction: Transaction) -> PurchaseKey:
    if transaction.type == "Auto-Renewable Subscription":
        kind, transaction_id = ProductKind.SUBSCRIPTION, transaction.original_transaction_id
    else:
        kind, transaction_id = ProductKind.PACK, transaction.transaction_id
    return PurchaseKey(Store.APP_STORE, kind, f"{transaction.environment}:{transaction_id}")


def _build_payment(transaction: Transaction) -> Payment:
    refunded_fraction = 0.0
    if transaction.revocation_date:
        percentage = transaction.revocation_percentage
        refunded_fraction = 1.0 if percentage is None else percentage / _FULL_REVOCATION_PERCENTAGE
    return Payment(
        f"{transaction.environment}:{transaction.transaction_id}", transaction.quantity, refunded_fraction
    )
