"""A loopback server that speaks the documented Sign in with Apple REST API."""

import hashlib
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from app.providers.apple_identity.client import ISSUER
from tests.support.clock import START_TIME
from tests.support.loopback import LoopbackServer, Reply

APPLE_KEY = rsa.generate_private_key(65537, 2048)
DEVELOPER_KEY = ec.generate_private_key(ec.SECP256R1())
BUNDLE_ID = "app.evenkeel"
NONCE = "nonce"


def sign_identity_token(key=APPLE_KEY, **overrides):
    claims = {
        "iss": ISSUER,
        "aud": BUNDLE_ID,
        "sub": "001.apple",
        "exp": START_TIME.timestamp() + 600,
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
        "email": "trader@example.com",
        "email_verified": "true",
    }
    return jwt.encode(claims | overrides, jwt.Key.load(key, "RS256"), "RS256", headers={"kid": "apple"})


class AppleServer(LoopbackServer):
    def __init__(self):
        super().__init__()
        self.tokens_by_code = {}
        self.revoked_tokens = []
        self.is_failing = False

    def authorize(self, **token_overrides):
        """Return the body that the app would post to /auth/apple."""
        code, token = uuid4().hex, sign_identity_token(**token_overrides)
        self.tokens_by_code[code] = token
        return {"identityToken": token, "authorizationCode": code, "nonce": NONCE}

    def answer_request(self, request):
        if request.method == "GET":
            key = jwt.algorithms.RSAAlgorithm.to_jwk(APPLE_KEY.public_key(), as_dict=True)
            return Reply({"keys": [key | {"kid": "apple", "alg": "RS256", "use": "sig"}]})
        form = request.parameters
        jwt.decode(
            form["client_secret"],
            jwt.Key.load(DEVELOPER_KEY.public_key(), "ES256"),
            ["ES256"],
            audience=ISSUER,
            subject=form["client_id"],
            options={"verify_exp": False},
        )
        if self.is_failing:
            return Reply({}, 503)
        if request.path == "/auth/revoke":
            self.revoked_tokens.append(form["token"])
            return Reply({})
        if token := self.tokens_by_code.pop(form["code"], None):
            return Reply({"id_token": token, "refresh_token": "refresh-token"})
        return Reply({"error": "invalid_grant"}, 400)
