import hashlib
import json
import time
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from dev.subprocesses import LOOPBACK_HOST
from tests.support.api import EMAIL, get_account, get_error, request_code, verify_code
from todoku.integrations.apple import APPLE_ISSUER, AppleKeyVerifier

BUNDLE_ID = "com.example.todoku"
NONCE = "a-random-nonce"
KEY_ID = "key-1"
APPLE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class KeySetHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        key = RSAAlgorithm.to_jwk(APPLE_KEY.public_key(), as_dict=True)
        self.send_response(self.server.status_code)
        self.end_headers()
        self.wfile.write(json.dumps({"keys": [key | {"kid": KEY_ID, "alg": "RS256"}]}).encode())


@pytest.fixture
def key_server():
    with HTTPServer((LOOPBACK_HOST, 0), KeySetHandler) as server:
        server.status_code = 200
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture
def apple_verifier(key_server):
    return AppleKeyVerifier(BUNDLE_ID, f"http://{LOOPBACK_HOST}:{key_server.server_port}/keys")


def sign_in(client, key=APPLE_KEY, algorithm="RS256", key_id=KEY_ID, **changed_claims):
    claims = {
        "iss": APPLE_ISSUER,
        "aud": BUNDLE_ID,
        "exp": int(time.time()) + 600,
        "sub": "001234.abcdef",
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
        "email": "Alex@example.com",
        "email_verified": True,
    } | changed_claims
    present_claims = {name: value for name, value in claims.items() if value is not None}
    signing_key = jwt.Key.load(key, algorithm) if key else None
    token = jwt.encode(present_claims, signing_key, algorithm, headers={"kid": key_id})
    return client.post("/auth/apple", json={"identityToken": token, "nonce": NONCE})


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_address_reaches_its_existing_account(client, email_verified):
    response = sign_in(client, email_verified=email_verified)

    assert response.json()["account"]["id"] == get_account(client)["id"]


def test_email_code_reaches_an_account_created_with_apple(anonymous_client, mailer):
    account = sign_in(anonymous_client).json()["account"]
    request_code(anonymous_client)

    response = verify_code(anonymous_client, mailer.codes_by_email[EMAIL])

    assert response.json()["account"]["id"] == account["id"]


@pytest.mark.parametrize("later_email", ["changed@example.com", None])
def test_subject_keeps_its_account_when_the_address_changes(anonymous_client, later_email):
    account = sign_in(anonymous_client).json()["account"]

    response = sign_in(anonymous_client, email=later_email)

    assert response.json()["account"]["id"] == account["id"]


@pytest.mark.parametrize(
    "changes",
    [
        {"iss": "https://example.com"},
        {"aud": "com.example.other"},
        {"exp": 1},
        {"exp": None},
        {"nonce": NONCE},
        {"nonce": None},
        {"sub": None},
        {"email_verified": "false"},
        {"email": None},
        {"key_id": "unknown"},
        {"key": "x" * 32, "algorithm": "HS256"},
        {"key": None, "algorithm": "none"},
    ],
    ids=str,
)
def test_invalid_token_is_refused(anonymous_client, changes):
    assert get_error(sign_in(anonymous_client, **changes)) == (400, "apple_token_invalid")


def test_token_signed_with_another_key_is_refused(anonymous_client):
    other_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    assert get_error(sign_in(anonymous_client, other_key)) == (400, "apple_token_invalid")


def test_key_server_outage_is_not_reported_as_an_invalid_token(anonymous_client, key_server):
    key_server.status_code = 503

    assert get_error(sign_in(anonymous_client)) == (503, "service_unavailable")
