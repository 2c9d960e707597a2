"""Password hashes and session tokens."""

import hmac
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from passlib.context import CryptContext
from pydantic import SecretStr

from app.core.errors import UnauthorizedError

TOKEN_LIFETIME = timedelta(days=90)

_ALGORITHM = "HS256"
# Plain bcrypt rejects passwords longer than 72 bytes.
PASSWORD_HASHER = CryptContext(schemes=["bcrypt_sha256"])


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    # A token is valid only while this equals the user's `token_version`.
    token_version: int


def hash_password(password: str) -> str:
    return str(PASSWORD_HASHER.hash(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether `password` matches. Without a hash it returns False after the same delay."""
    return bool(PASSWORD_HASHER.verify(password, password_hash))


def compute_keyed_hash(text: str, secret: SecretStr) -> str:
    """Return a digest that cannot be tested against guesses without `secret`."""
    return hmac.digest(secret.get_secret_value().encode(), text.encode(), "sha256").hex()


def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), _ALGORITHM)


def encode_token(claims: TokenClaims, secret: SecretStr, now: datetime) -> str:
    payload = {"sub": str(claims.user_id), "ver": claims.token_version, "exp": now + TOKEN_LIFETIME}
    return jwt.encode(payload, _load_key(secret), _ALGORITHM)


def decode_token(token: str, secret: SecretStr, now: datetime) -> TokenClaims:
    try:
        # PyJWT compares `exp` with the system time; the injected clock is compared below.
        payload = jwt.decode(
            token,
            _load_key(secret),
            [_ALGORITHM],
            options={"verify_exp": False, "require": ["sub", "ver", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("the session token is invalid") from error
    if payload["exp"] <= now.timestamp():
        raise UnauthorizedError("the session token has expired")
    return TokenClaims(UUID(payload["sub"]), payload["ver"])
