from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class AppleAuthorization:
    identity_token: str
    authorization_code: str
    # The token's `nonce` claim is the SHA-256 hex digest of this.
    nonce: str
    # Set for a sign-in on the website.
    redirect_uri: str | None = None


@dataclass(frozen=True)
class AppleUser:
    subject: str
    # None unless Apple has verified the address.
    email: str | None
    # An encrypted value that `revoke_grant` takes.
    grant: bytes


class AppleRejectionError(Exception):
    """The token or the code is forged, expired or already used."""


class AppleUnavailableError(Exception):
    """Apple did not answer, or refused the operator's credentials."""


class AppleIdentity(Protocol):
    def verify_authorization(self, authorization: AppleAuthorization, now: datetime) -> AppleUser: ...

    def revoke_grant(self, grant: bytes, now: datetime) -> None: ...

    def build_authorization_url(self, redirect_uri: str, nonce: str) -> str:
        """Return the page that signs a website visitor in and posts the result to `redirect_uri`."""
