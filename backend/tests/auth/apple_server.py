"""A loopback server that speaks the documented Sign in with Apple REST API."""

import hashlib
import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qsl
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from app.providers.apple_identity.client import ISSUER
from tests.support.clock import START_TIME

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


class AppleServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), AppleRequestHandler)
        self.tokens_by_code = {}
        self.revoked_tokens = []
        self.is_failing = False

    def authorize(self, **token_overrides):
        """Return the body that the app would post to /auth/apple."""
        code, token = uuid4().hex, sign_identity_token(**token_overrides)
        self.tokens_by_code[code] = token
        return {"identityToken": token, "authorizationCode": code, "nonce": NONCE}


class AppleRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        key = jwt.algorithms.RSAAlgorithm.to_jwk(APPLE_KEY.public_key(), as_dict=True)
        self.send_json(200, {"keys": [key | {"kid": "apple", "alg": "RS256", "use": "sig"}]})

    def do_POST(self):
        form = dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"])).decode()))
        jwt.decode(
            form["client_secret"],
            jwt.Key.load(DEVELOPER_KEY.public_key(), "ES256"),
            ["ES256"],
            audience=ISSUER,
            subject=form["client_id"],
            options={"verify_exp": False},
        )
        if self.server.is_failing:
            self.send_json(503, {})
        elif self.path == "/auth/revoke":
            self.server.revoked_tokens.append(form["token"])
            self.send_json(200, {})
        elif token := self.server.tokens_by_code.pop(form["code"], None):
            self.send_json(200, {"id_token": token, "refresh_token": "refresh-token"})
        else:
            self.send_json(400, {"error": "invalid_grant"})

    def send_json(self, status_code, body):
        self.send_response(status_code)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())
