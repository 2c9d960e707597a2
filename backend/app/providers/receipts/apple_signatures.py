"""Verifies the JWS values that the App Store signs."""

from base64 import b64decode
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey

from app.providers.receipts.protocol import ReceiptRejectionError

RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_AUTHORITY_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

_VERIFICATION_ERRORS = (
    InvalidSignature,
    KeyError,
    TypeError,
    UnsupportedAlgorithm,
    ValueError,
    jwt.PyJWTError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


def verify_signed_payload(token: str, root: x509.Certificate) -> dict[str, Any]:
    """Return the claims of `token` if its certificates chain to `root`. The token's own root is ignored."""
    try:
        encoded_leaf, encoded_intermediate, _encoded_root = jwt.get_unverified_header(token)["x5c"]
        leaf = x509.load_der_x509_certificate(b64decode(encoded_leaf))
        intermediate = x509.load_der_x509_certificate(b64decode(encoded_intermediate))
        intermediate.verify_directly_issued_by(root)
        leaf.verify_directly_issued_by(intermediate)
        intermediate.extensions.get_extension_for_oid(INTERMEDIATE_AUTHORITY_OID)
        leaf.extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)

        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise ReceiptRejectionError("the leaf certificate has no elliptic curve key")
        claims = jwt.decode(token, jwt.Key.load(public_key, "ES256"), ["ES256"])
        signed_at = datetime.fromtimestamp(claims["signedDate"] / 1000, UTC)
    except _VERIFICATION_ERRORS as error:
        raise ReceiptRejectionError(f"the signed payload is invalid: {type(error).__name__}") from error

    for certificate in (leaf, intermediate, root):
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise ReceiptRejectionError("a certificate is not valid at signedDate")
    return claims
