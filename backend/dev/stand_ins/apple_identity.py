from datetime import datetime

import httpx

from app.providers.apple_identity.protocol import AppleAuthorization, AppleRejectionError, AppleUser


class FakeAppleIdentity:
    """Accepts an address at example.com as the identity token."""

    def verify_authorization(self, authorization: AppleAuthorization, now: datetime) -> AppleUser:
        email = authorization.identity_token
        if not email.endswith("@example.com"):
            raise AppleRejectionError("identity_token is not an address at example.com")
        return AppleUser(subject=email, email=email, grant=b"")

    def revoke_grant(self, grant: bytes, now: datetime) -> None:
        """There is no grant to revoke."""

    def build_authorization_url(self, redirect_uri: str, nonce: str) -> str:
        return str(httpx.URL(redirect_uri).join("/dev/apple"))
