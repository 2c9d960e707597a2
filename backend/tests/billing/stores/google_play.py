"""Speaks the documented Google Play Developer API, its OAuth exchange and its Pub/Sub push."""

import json
from base64 import b64encode

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa

from app.providers.receipts.google_play import GooglePlayClient, GooglePlaySettings, GoogleUrls
from tests.billing.stores.base import APP_ID, GRACE_PERIOD, PRO, SimulatedStore
from tests.support.keys import encode_private_key

GOOGLE_KEY = rsa.generate_private_key(65537, 2048)
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(65537, 2048)

_PURCHASES_PATH = f"androidpublisher/v3/applications/{APP_ID}/purchases/"
_PUSH_AUDIENCE = "https://api.example.com/billing/notifications/googlePlay"
_PUSH_EMAIL = "push@example.com"
_SUBSCRIPTION_STATES = {
    "active": "ACTIVE",
    "pending": "PENDING",
    "grace": "IN_GRACE_PERIOD",
    "onHold": "ON_HOLD",
    "expired": "EXPIRED",
    "revoked": "EXPIRED",
}
_PRODUCT_STATES = {"active": "PURCHASED", "pending": "PENDING", "revoked": "CANCELLED"}


class GooglePlay(SimulatedStore):
    name = "googlePlay"

    def __init__(self, clock):
        super().__init__(clock)
        self.is_acknowledgement_failing = False

    def create_client(self, url):
        self.token_url = f"{url}/token"
        settings = GooglePlaySettings(
            package_name=APP_ID,
            service_account_key={
                "client_email": "billing@example.com",
                "private_key": encode_private_key(SERVICE_ACCOUNT_KEY),
            },
            push_audience=_PUSH_AUDIENCE,
            push_email=_PUSH_EMAIL,
        )
        return GooglePlayClient(settings, GoogleUrls(url, self.token_url, f"{url}/certs"))

    def build_receipt(self, purchase):
        return purchase.id

    def build_notification(self, purchase, key=GOOGLE_KEY, **claim_overrides):
        event = {"purchaseToken": purchase.id}
        name = "subscriptionNotification" if purchase.product_id == PRO else "oneTimeProductNotification"
        if purchase.payment_ids[-1] in purchase.refunded_fractions:
            name = "voidedPurchaseNotification"
            event["orderId"] = f"GPA.{purchase.payment_ids[-1]}"
            event["productType"] = 1 if purchase.product_id == PRO else 2
        data = b64encode(json.dumps({"packageName": APP_ID, name: event}).encode()).decode()
        claims = {
            "iss": "https://accounts.google.com",
            "aud": _PUSH_AUDIENCE,
            "email": _PUSH_EMAIL,
            "email_verified": True,
            "exp": self.clock.now.timestamp() + 3600,
        }
        token = jwt.encode(claims | claim_overrides, jwt.Key.load(key, "RS256"), "RS256", {"kid": "google"})
        return {"json": {"message": {"data": data}}, "headers": {"Authorization": f"Bearer {token}"}}

    def drop_notification(self, purchase):
        """Google keeps no notifications, but lists every voided purchase."""

    def handle_request(self, request):
        if request.path == "certs":
            key = jwt.algorithms.RSAAlgorithm.to_jwk(GOOGLE_KEY.public_key(), as_dict=True)
            return 200, {"keys": [key | {"kid": "google", "alg": "RS256", "use": "sig"}]}
        if request.path == "token":
            return self.exchange_assertion(request.parameters["assertion"])
        if float(request.bearer_token) <= self.clock.now.timestamp():
            return 401, {}
        if request.path == f"{_PURCHASES_PATH}voidedpurchases":
            return 200, self.list_voided_purchases(request.parameters)

        *route, last_segment = request.path.removeprefix(_PURCHASES_PATH).split("/")
        token, _, action = last_segment.partition(":")
        purchase = self.purchases.get(token)
        if purchase is None:
            return 400, {}
        is_subscription = purchase.product_id == PRO
        match request.method, route, action, is_subscription:
            case "GET", ["subscriptionsv2", "tokens"], "", True:
                return 200, describe_subscription(purchase)
            case "GET", ["productsv2", "tokens"], "", False:
                return 200, describe_product(purchase)
            case ("POST", ["subscriptions", purchase.product_id, "tokens"], "acknowledge", True) | (
                "POST",
                ["products", purchase.product_id, "tokens"],
                "consume",
                False,
            ):
                if self.is_acknowledgement_failing:
                    return 503, {}
                purchase.is_acknowledged = True
                return 200, {}
        return 400, {}

    def exchange_assertion(self, assertion):
        """The access token is its own expiry time."""
        claims = jwt.decode(
            assertion,
            jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256"),
            ["RS256"],
            audience=self.token_url,
            issuer="billing@example.com",
            options={"verify_exp": False, "verify_iat": False},
        )
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        return 200, {"access_token": str(self.clock.now.timestamp() + 3600), "expires_in": 3600}

    def list_voided_purchases(self, query):
        """Return a page of one item."""
        items = [
            {"purchaseToken": purchase.id, "orderId": f"GPA.{payment_id}"}
            for purchase in self.purchases.values()
            for payment_id in purchase.refunded_fractions
            if purchase.product_id != PRO or query.get("type") == "1"
        ]
        end_index = int(query.get("token", 0)) + 1
        pagination = {"tokenPagination": {"nextPageToken": str(end_index)}} if end_index < len(items) else {}
        return {"voidedPurchases": items[end_index - 1 : end_index]} | pagination


def describe_account(purchase):
    return {"obfuscatedExternalAccountId": str(purchase.account_id)} if purchase.account_id else {}


def describe_subscription(purchase):
    is_cancelled = purchase.state == "active" and not purchase.will_renew
    state = "CANCELED" if is_cancelled else _SUBSCRIPTION_STATES[purchase.state]
    item = {"productId": PRO, "autoRenewingPlan": {"autoRenewEnabled": True} if purchase.will_renew else {}}
    if purchase.state != "pending":
        expires_at = purchase.expires_at + GRACE_PERIOD if purchase.state == "grace" else purchase.expires_at
        item["expiryTime"] = expires_at.isoformat()
        item["latestSuccessfulOrderId"] = f"GPA.{purchase.payment_ids[-1]}"
    acknowledgement = "ACKNOWLEDGED" if purchase.is_acknowledged else "PENDING"
    return {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
        "lineItems": [item],
        "externalAccountIdentifiers": describe_account(purchase),
        "linkedPurchaseToken": purchase.replaced_id,
        "testPurchase": {} if purchase.is_test else None,
    }


def describe_product(purchase):
    consumption = "CONSUMED" if purchase.is_acknowledged else "YET_TO_BE_CONSUMED"
    details = {"quantity": 1, "consumptionState": f"CONSUMPTION_STATE_{consumption}"}
    return describe_account(purchase) | {
        "purchaseStateContext": {"purchaseState": _PRODUCT_STATES[purchase.state]},
        "productLineItem": [{"productId": purchase.product_id, "productOfferDetails": details}],
        "orderId": f"GPA.{purchase.id}",
        "testPurchaseContext": {"fopType": "TEST"} if purchase.is_test else None,
    }
