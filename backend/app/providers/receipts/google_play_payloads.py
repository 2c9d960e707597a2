"""The fields of the Google Play Developer API and its notifications that the client reads."""

from datetime import datetime

from pydantic import Base64Bytes, BaseModel, Field, SecretStr

from app.engines.json_model import JsonModel


class ServiceAccountKey(BaseModel):
    client_email: str
    private_key: SecretStr


class AccessToken(BaseModel):
    access_token: str
    expires_in: int


class AccountIdentifiers(JsonModel):
    obfuscated_external_account_id: str | None = None


class OutOfAppPurchaseContext(JsonModel):
    expired_external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class AutoRenewingPlan(JsonModel):
    auto_renew_enabled: bool = False


class SubscriptionLineItem(JsonModel):
    product_id: str
    expiry_time: datetime | None = None
    latest_successful_order_id: str | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class SubscriptionPurchase(JsonModel):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[SubscriptionLineItem] = Field(min_length=1)
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()
    test_purchase: object | None = None


class OfferDetails(JsonModel):
    quantity: int = 1
    consumption_state: str | None = None


class ProductLineItem(JsonModel):
    product_id: str
    product_offer_details: OfferDetails = OfferDetails()


class PurchaseStateContext(JsonModel):
    purchase_state: str


class ProductPurchase(AccountIdentifiers):
    purchase_state_context: PurchaseStateContext
    product_line_item: list[ProductLineItem] = Field(min_length=1)
    order_id: str | None = None
    test_purchase_context: object | None = None


class PurchaseEvent(JsonModel):
    purchase_token: str


class VoidedPurchase(PurchaseEvent):
    order_id: str | None = None


class VoidedPurchaseEvent(VoidedPurchase):
    # 1 is a subscription and 2 a one-time product.
    product_type: int


class Pagination(JsonModel):
    next_page_token: str | None = None


class VoidedPurchasesResponse(JsonModel):
    voided_purchases: list[VoidedPurchase] = Field(default_factory=list)
    token_pagination: Pagination = Pagination()


class DeveloperNotification(JsonModel):
    package_name: str
    subscription_notification: PurchaseEvent | None = None
    one_time_product_notification: PurchaseEvent | None = None
    voided_purchase_notification: VoidedPurchaseEvent | None = None


class PushMessage(JsonModel):
    data: Base64Bytes


class PushRequest(JsonModel):
    message: PushMessage
