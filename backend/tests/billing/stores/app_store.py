"""Speaks the documented App Store Server API, and signs with a generated certificate chain."""

from base64 import b64encode
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from app.providers.receipts.app_store import AppStoreClient, AppStoreSettings
from app.providers.receipts.app_store_payloads import Environment
from tests.billing.stores.base import APP_ID, GRACE_PERIOD, PRO, SimulatedStore
from tests.support.clock import START_TIME
from tests.support.keys import encode_private_key

APP_APPLE_ID = 6_000_000_001
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"

_STATUS_CODES = {"active": 1, "expired": 2, "onHold": 3, "grace": 4, "revoked": 5}
_API_KEY = ec.generate_private_key(ec.SECP256R1())


def convert_to_milliseconds(instant):
    return round(instant.timestamp() * 1000)


class Certificate:
    def __init__(self, name, issuer=None, oid=None, lifetime=timedelta(days=3650)):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={name}")
        issuer = issuer or self
        valid_from = START_TIME - timedelta(days=365)
        builder = x509.CertificateBuilder(
            issuer.name, self.name, self.key.public_key(), 1, valid_from, valid_from + lifetime
        )
        if oid:
            builder = builder.add_extension(
                x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\5\0"), False
            )
        self.value = builder.sign(issuer.key, hashes.SHA256())
        self.chain = [self.value] + ([] if issuer is self else issuer.chain)


ROOT = Certificate("Root")
INTERMEDIATE = Certificate("Intermediate", ROOT, INTERMEDIATE_OID)
LEAF = Certificate("Leaf", INTERMEDIATE, LEAF_OID)


class AppStore(SimulatedStore):
    name = "appStore"

    def __init__(self, clock):
        super().__init__(clock)
        self.undelivered_notifications = []

    def create_client(self, url):
        settings = AppStoreSettings(
            bundle_id=APP_ID,
            app_apple_id=APP_APPLE_ID,
            issuer_id="issuer",
            key_id="key",
            private_key=encode_private_key(_API_KEY),
            root_certificate=ROOT.value.public_bytes(Encoding.PEM).decode(),
        )
        return AppStoreClient(settings, {environment: f"{url}/{environment}" for environment in Environment})

    def sign(self, claims, leaf=LEAF):
        chain = [b64encode(certificate.public_bytes(Encoding.DER)).decode() for certificate in leaf.chain]
        claims = claims | {"signedDate": convert_to_milliseconds(self.clock.now)}
        return jwt.encode(claims, jwt.Key.load(leaf.key, "ES256"), "ES256", headers={"x5c": chain})

    def build_transaction(self, purchase, payment_id=None):
        payment_id = payment_id or purchase.payment_ids[-1]
        claims = {
            "bundleId": APP_ID,
            "environment": get_environment(purchase),
            "transactionId": payment_id,
            "originalTransactionId": purchase.id,
            "productId": purchase.product_id,
            "type": "Consumable",
            "quantity": 1,
        }
        if purchase.account_id:
            claims["appAccountToken"] = str(purchase.account_id).upper()
        if purchase.product_id == PRO:
            claims["type"] = "Auto-Renewable Subscription"
            claims["expiresDate"] = convert_to_milliseconds(purchase.expires_at)
        if fraction := purchase.refunded_fractions.get(payment_id):
            claims["revocationDate"] = convert_to_milliseconds(self.clock.now)
            claims["revocationPercentage"] = round(fraction * 100_000)
        return claims

    def build_receipt(self, purchase):
        return self.sign(self.build_transaction(purchase))

    def build_notification(self, purchase, app_apple_id=APP_APPLE_ID):
        data = {
            "bundleId": APP_ID,
            "appAppleId": app_apple_id,
            "environment": get_environment(purchase),
            "signedTransactionInfo": self.build_receipt(purchase),
        }
        return {"json": {"signedPayload": self.sign({"data": data})}}

    def drop_notification(self, purchase):
        self.undelivered_notifications.append(self.build_notification(purchase)["json"])

    def handle_request(self, request):
        claims = jwt.decode(
            request.bearer_token,
            jwt.Key.load(_API_KEY.public_key(), "ES256"),
            ["ES256"],
            audience="appstoreconnect-v1",
            issuer="issuer",
            options={"verify_exp": False, "verify_iat": False},
        )
        assert claims["bid"] == APP_ID
        environment, *route, transaction_id = request.path.split("/")
        if request.method == "POST" and request.path == "Production/inApps/v1/notifications/history":
            page, has_more, cursor = get_page(
                self.undelivered_notifications, request.parameters.get("paginationToken")
            )
            return 200, {"notificationHistory": page, "hasMore": has_more, "paginationToken": cursor}

        purchase = self.purchases.get(transaction_id)
        if purchase is None or get_environment(purchase) != environment:
            return 404, {"errorCode": 4040010}
        match route:
            case ["inApps", "v1", "transactions"]:
                return 200, {"signedTransactionInfo": self.build_receipt(purchase)}
            case ["inApps", "v1", "subscriptions"]:
                return 200, {"data": [{"lastTransactions": [self.build_status(purchase)]}]}
            case ["inApps", "v2", "history"]:
                page, has_more, cursor = get_page(purchase.payment_ids, request.parameters.get("revision"))
                signed = [self.sign(self.build_transaction(purchase, payment_id)) for payment_id in page]
                return 200, {"signedTransactions": signed, "hasMore": has_more, "revision": cursor}
        return 404, {}

    def build_status(self, purchase):
        renewal = {"autoRenewStatus": int(purchase.will_renew)}
        if purchase.state == "grace":
            renewal["gracePeriodExpiresDate"] = convert_to_milliseconds(purchase.expires_at + GRACE_PERIOD)
        return {
            "originalTransactionId": purchase.id,
            "status": _STATUS_CODES[purchase.state],
            "signedTransactionInfo": self.build_receipt(purchase),
            "signedRenewalInfo": self.sign(renewal),
        }


def get_environment(purchase):
    return "Sandbox" if purchase.is_test else "Production"


def get_page(items, cursor):
    """Return a page of one item, whether more follow, and the next cursor."""
    index = int(cursor or 0)
    return items[index : index + 1], index + 1 < len(items), str(index + 1)
