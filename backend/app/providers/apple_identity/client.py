"""Sign in with Apple's REST API."""

import hashlib
import json
from datetime import datetime, timedelta
from typing import Any

import httpx
import jwt
from cryptography.fernet import Fernet
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from app.providers.apple_identity.protocol import (
    AppleAuthorization,
    AppleRejectionError,
    AppleUnavailableError,
    AppleUser,
)

ISSUER = "https://appleid.apple.com"

_TIMEOUT_SECONDS = 5
_CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class AppleSignInSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="apple_sign_in_", hide_input_in_errors=True)

    team_id: str
    bundle_id: str
    services_id: str
    key_id: str
    # The text of the .p8 file.
    private_key: SecretStr
    # A Fernet key for the stored refresh tokens.
    encryption_key: SecretStr


class AppleIdentityClient:
    def __init__(self, settings: AppleSignInSettings, base_url: str = ISSUER) -> None:
        self._settings = settings
        self._base_url = base_url
        self._signing_key = jwt.Key.load(settings.private_key.get_secret_value(), "ES256")
        self._fernet = Fernet(settings.encryption_key.get_secret_value())
        self._key_client = jwt.PyJWKClient(f"{base_url}/auth/keys", timeout=_TIMEOUT_SECONDS)

    def verify_authorization(self, authorization: AppleAuthorization, now: datetime) -> AppleUser:
        client_id = self._settings.services_id if authorization.redirect_uri else self._settings.bundle_id
        claims = self._decode_token(authorization.identity_token, client_id, now)
        if claims.get("nonce") != _hash_nonce(authorization.nonce):
            raise AppleRejectionError("the identity token's nonce does not match")

        # The code is single-use, so the exchange also refuses a replayed authorization.
        form = {"grant_type": "authorization_code", "code": authorization.authorization_code}
        if authorization.redirect_uri:
            form["redirect_uri"] = authorization.redirect_uri
        tokens = self._post_form("/auth/token", client_id, form, now).json()
        if self._decode_token(tokens["id_token"], client_id, now)["sub"] != claims["sub"]:
            raise AppleRejectionError("the authorization code belongs to another user")

        # Apple sends `email_verified` as a boolean or as a string.
        is_email_verified = claims.get("email_verified") in (True, "true")
        grant = self._fernet.encrypt(json.dumps([client_id, tokens["refresh_token"]]).encode())
        return AppleUser(claims["sub"], claims.get("email") if is_email_verified else None, grant)

    def revoke_grant(self, grant: bytes, now: datetime) -> None:
        client_id, refresh_token = json.loads(self._fernet.decrypt(grant))
        self._post_form(
            "/auth/revoke", client_id, {"token": refresh_token, "token_type_hint": "refresh_token"}, now
        )

    def build_authorization_url(self, redirect_uri: str, nonce: str) -> str:
        parameters = {
            "client_id": self._settings.services_id,
            "redirect_uri": redirect_uri,
            "response_type": "code id_token",
            "response_mode": "form_post",
            "scope": "email",
            "nonce": _hash_nonce(nonce),
        }
        return str(httpx.URL(f"{self._base_url}/auth/authorize", params=parameters))

    def _decode_token(self, token: str, client_id: str, now: datetime) -> dict[str, Any]:
        try:
            claims = jwt.decode(
                token,
                self._key_client.get_signing_key_from_jwt(token),
                ["RS256"],
                audience=client_id,
                issuer=ISSUER,
                # PyJWT compares times with the system clock; `now` is compared below.
                options={"require": ["exp", "sub"], "verify_exp": False, "verify_iat": False},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise AppleUnavailableError("Apple's signing keys could not be fetched") from error
        except jwt.PyJWTError as error:
            raise AppleRejectionError(f"the identity token is invalid: {type(error).__name__}") from error
        if claims["exp"] <= now.timestamp():
            raise AppleRejectionError("the identity token has expired")
        return claims

    def _post_form(self, path: str, client_id: str, form: dict[str, str], now: datetime) -> httpx.Response:
        client_secret = jwt.encode(
            {
                "iss": self._settings.team_id,
                "sub": client_id,
                "aud": ISSUER,
                "iat": now,
                "exp": now + _CLIENT_SECRET_LIFETIME,
            },
            self._signing_key,
            "ES256",
            headers={"kid": self._settings.key_id},
        )
        data = form | {"client_id": client_id, "client_secret": client_secret}
        try:
            response = httpx.post(self._base_url + path, data=data, timeout=_TIMEOUT_SECONDS)
        except httpx.HTTPError as error:
            raise AppleUnavailableError(f"{path} failed with {type(error).__name__}") from error
        if response.status_code == httpx.codes.BAD_REQUEST and "invalid_grant" in response.text:
            raise AppleRejectionError("the authorization code is expired or used")
        if not response.is_success:
            raise AppleUnavailableError(f"{path} answered {response.status_code}")
        return response


def _hash_nonce(nonce: str) -> str:
    return hashlib.sha256(nonce.encode()).hexdigest()
