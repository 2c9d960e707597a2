import os

from app.providers.apple_identity.client import AppleIdentityClient, AppleSignInSettings
from app.providers.apple_identity.protocol import AppleIdentity


def create_apple_identity() -> AppleIdentity | None:
    """Return None without `APPLE_SIGN_IN_TEAM_ID`. With it, raise if another setting is missing."""
    return AppleIdentityClient(AppleSignInSettings()) if "APPLE_SIGN_IN_TEAM_ID" in os.environ else None
