"""The Google Play Developer API. A purchase id is the purchase token."""

import re
from collections.abc import Container, Iterator, Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

import httpx
import jwt
from pydantic_settings import BaseSettings, SettingsConfigDict

from app.providers.receipts.google_play_payloads import (
    AccessToken,
    DeveloperNotification,
    ProductPurchase,
    PushRequest,
    ServiceAccountKey,
    SubscriptionPurchase,
    VoidedPurchasesResponse,
)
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
from app.providers.receipts.transport import TIMEOUT_SECONDS, parse_response, parse_untrusted, send_request

_SUBSCRIPTION_STATUSES = {
    "SUBSCRIPTION_STATE_ACTIVE": PurchaseStatus.ACTIVE,
    # A cancelled subscription runs to the end of its paid period.
    "SUBSCRIPTION_STATE_CANCELED": PurchaseStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": PurchaseStatus.GRACE,
    "SUBSCRIPTION_STATE_ON_HOLD": PurchaseStatus.ON_HOLD,
    "SUBSCRIPTION_STATE_PAUSED": PurchaseStatus.PAUSED,
    "SUBSCRIPTION_STATE_PENDING": PurchaseStatus.PENDING,
    "SUBSCRIPTION_STATE_EXPIRED": PurchaseStatus.EXPIRED,
    "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": PurchaseStatus.EXPIRED,
}
_PACK_STATUSES = {
    "PURCHASED": PurchaseStatus.COMPLETED,
    "CANCELLED": PurchaseStatus.REVOKED,
    "PENDING": PurchaseStatus.PENDING,
}
_UNKNOWN_TOKEN_CODES = (400, 404, 410)
# A token becomes a segment of a URL path.
_PURCHASE_TOKEN_PATTERN = re.compile(r"\w[\w.-]{0,1023}", re.ASCII)
_PUSH_ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
_ASSERTION_LIFETIME = timedelta(minutes=5)
_TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)


class GooglePlaySettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="google_play_", hide_input_in_errors=True)

    package_name: str
    # The text of the service account's JSON key file.
    service_account_key: ServiceAccountKey
    # The audience and the service account of the Pub/Sub push subscription.
    push_audience: str
    push_email: str


@dataclass(frozen=True)
class GoogleUrls:
    api: str = "https://androidpublisher.googleapis.com"
    token: str = "https://oauth2.googleapis.com/token"
    signing_keys: str = "https://www.googleapis.com/oauth2/v3/certs"


_PRODUCTION_URLS = GoogleUrls()


class GooglePlayClient:
    def __init__(self, settings: GooglePlaySettings, urls: GoogleUrls = _PRODUCTION_URLS) -> None:
        self._settings = settings
        self._urls = urls
        self._signing_key = jwt.Key.load(settings.service_account_key.private_key.get_secret_value(), "RS256")
        self._key_client = jwt.PyJWKClient(urls.signing_keys, timeout=TIMEOUT_SECONDS)
        self._http = httpx.Client(timeout=TIMEOUT_SECONDS)
        self._access_token = ""
        self._access_token_expires_at: datetime | None = None

    def read_receipt(self, receipt: str, kind: ProductKind) -> PurchaseKey:
        if not _PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise ReceiptRejectionError("the receipt is not a purchase token")
        return PurchaseKey(Store.GOOGLE_PLAY, kind, receipt)

    def read_notification(
        self, body: Mapping[str, Any], bearer_token: str | None, now: datetime
    ) -> StoreNotification:
        self._verify_push_token(bearer_token or "", now)
        data = parse_untrusted(PushRequest, body).message.data
        notification = parse_response(DeveloperNotification, data)
        if notification.package_name != self._settings.package_name:
            raise ReceiptRejectionError("the notification's packageName names another app")
        if event := notification.subscription_notification:
            return StoreNotification(self.read_receipt(event.purchase_token, ProductKind.SUBSCRIPTION))
        if event := notification.one_time_product_notification:
            return StoreNotification(self.read_receipt(event.purchase_token, ProductKind.PACK))
        if voided := notification.voided_purchase_notification:
            kind = ProductKind.SUBSCRIPTION if voided.product_type == 1 else ProductKind.PACK
            key = self.read_receipt(voided.purchase_token, kind)
            return StoreNotification(key, voided.order_id or voided.purchase_token)
        return StoreNotification()

    def list_missed_notifications(self, now: datetime) -> Iterator[StoreNotification]:
        # Without `type`, the list omits subscriptions.
        query = {"type": "1"}
        while True:
            page = parse_response(
                VoidedPurchasesResponse, self._call_api("GET", "voidedpurchases", now, query)
            )
            for voided in page.voided_purchases:
                yield StoreNotification(voided_payment_id=voided.order_id or voided.purchase_token)
            if page.token_pagination.next_page_token is None:
                return
            query["token"] = page.token_pagination.next_page_token

    def fetch_purchase(self, key: PurchaseKey, now: datetime) -> PurchaseState:
        is_pack = key.kind is ProductKind.PACK
        path = f"{'productsv2' if is_pack else 'subscriptionsv2'}/tokens/{key.purchase_id}"
        content = self._call_api("GET", path, now, rejection_codes=_UNKNOWN_TOKEN_CODES)
        if is_pack:
            return _convert_pack(parse_response(ProductPurchase, content), key.purchase_id)
        return _convert_subscription(parse_response(SubscriptionPurchase, content), now)

    def acknowledge_purchase(self, key: PurchaseKey, product_id: str, now: datetime) -> None:
        """Google refunds a purchase that is not acknowledged within three days."""
        if key.kind is ProductKind.PACK:
            self._call_api("POST", f"products/{product_id}/tokens/{key.purchase_id}:consume", now)
        else:
            self._call_api("POST", f"subscriptions/{product_id}/tokens/{key.purchase_id}:acknowledge", now)

    def _verify_push_token(self, token: str, now: datetime) -> None:
        try:
            claims = jwt.decode(
                token,
                self._key_client.get_signing_key_from_jwt(token),
                ["RS256"],
                audience=self._settings.push_audience,
                issuer=_PUSH_ISSUERS,
                # PyJWT compares times with the system clock; `now` is compared below.
                options={"require": ["exp", "email"], "verify_exp": False, "verify_iat": False},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise StoreOutageError("Google's signing keys could not be fetched") from error
        except jwt.PyJWTError as error:
            raise ReceiptRejectionError(f"the push token is invalid: {type(error).__name__}") from error
        if claims["exp"] <= now.timestamp():
            raise ReceiptRejectionError("the push token has expired")
        if claims["email"] != self._settings.push_email or not claims.get("email_verified"):
            raise ReceiptRejectionError("the push token's email is not GOOGLE_PLAY_PUSH_EMAIL")

    def _get_access_token(self, now: datetime) -> str:
        if self._access_token_expires_at is None or self._access_token_expires_at <= now:
            claims = {
                "iss": self._settings.service_account_key.client_email,
                "scope": "https://www.googleapis.com/auth/androidpublisher",
                "aud": self._urls.token,
                "iat": now,
                "exp": now + _ASSERTION_LIFETIME,
            }
            form = {
                "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
                "assertion": jwt.encode(claims, self._signing_key, "RS256"),
            }
            request = self._http.build_request("POST", self._urls.token, data=form)
            token = parse_response(AccessToken, send_request(self._http, request))
            self._access_token = token.access_token
            self._access_token_expires_at = now + timedelta(seconds=token.expires_in) - _TOKEN_EXPIRY_MARGIN
        return self._access_token

    def _call_api(
        self,
        method: str,
        path: str,
        now: datetime,
        query: Mapping[str, str] | None = None,
        rejection_codes: Container[int] = (),
    ) -> bytes:
        request = self._http.build_request(
            method,
            f"{self._urls.api}/androidpublisher/v3/applications/{self._settings.package_name}/purchases/{path}",
            params=query,
            headers={"Authorization": f"Bearer {self._get_access_token(now)}"},
        )
        return send_request(self._http, request, rejection_codes)


def _convert_status(statuses: Mapping[str, PurchaseStatus], state: str) -> PurchaseStatus:
    if state not in statuses:
        raise StoreOutageError(f"Google Play reported the unknown state {state!r}")
    return statuses[state]


def _parse_account_id(text: str | None) -> UUID | None:
    try:
        return None if text is None else UUID(text)
    except ValueError:
        raise ReceiptRejectionError("obfuscatedExternalAccountId is not a user id") from None


def _convert_pack(purchase: ProductPurchase, token: str) -> PurchaseState:
    item = purchase.product_line_item[0]
    status = _convert_status(_PACK_STATUSES, purchase.purchase_state_context.purchase_state)
    is_consumed = item.product_offer_details.consumption_state == "CONSUMPTION_STATE_CONSUMED"
    payment = Payment(
        id=purchase.order_id or token,
        quantity=item.product_offer_details.quantity,
        refunded_fraction=1 if status is PurchaseStatus.REVOKED else None,
    )
    return PurchaseState(
        product_id=item.product_id,
        status=status,
        account_id=_parse_account_id(purchase.obfuscated_external_account_id),
        payments=() if status is PurchaseStatus.PENDING else (payment,),
        is_test=purchase.test_purchase_context is not None,
        needs_acknowledgement=status is PurchaseStatus.COMPLETED and not is_consumed,
    )


def _convert_subscription(purchase: SubscriptionPurchase, now: datetime) -> PurchaseState:
    item = purchase.line_items[0]
    status = _convert_status(_SUBSCRIPTION_STATUSES, purchase.subscription_state)
    is_cancelled = purchase.subscription_state == "SUBSCRIPTION_STATE_CANCELED"
    if is_cancelled and item.expiry_time is not None and item.expiry_time <= now:
        status = PurchaseStatus.EXPIRED
    # A subscription that was restarted in the Play Store names its user only through the expired one.
    expired_identifiers = purchase.out_of_app_purchase_context.expired_external_account_identifiers
    account_id = (
        purchase.external_account_identifiers.obfuscated_external_account_id
        or expired_identifiers.obfuscated_external_account_id
    )
    order_id = item.latest_successful_order_id
    is_running = status in (PurchaseStatus.ACTIVE, PurchaseStatus.GRACE)
    return PurchaseState(
        product_id=item.product_id,
        status=status,
        account_id=_parse_account_id(account_id),
        payments=(Payment(order_id),) if order_id and status is not PurchaseStatus.PENDING else (),
        is_test=purchase.test_purchase is not None,
        expires_at=item.expiry_time,
        will_renew=item.auto_renewing_plan.auto_renew_enabled,
        needs_acknowledgement=is_running
        and purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
        replaced_purchase_id=purchase.linked_purchase_token if is_running else None,
    )
