from app.providers.apple_identity.protocol import AppleIdentity


def create_apple_identity() -> AppleIdentity | None:
    return None
