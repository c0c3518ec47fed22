from datetime import timedelta

import jwt
import pytest

from tests.support.api import (
    EMAIL,
    build_bearer_header,
    create_signed_in_client,
    edit_account,
    get_account,
    get_error,
    get_token,
)
from todoku.auth.sessions import SESSION_LIFETIME


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("x" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_right_signature_is_refused(client, key, algorithm):
    claims = jwt.decode(get_token(client), options={"verify_signature": False})

    response = client.get("/me", headers=build_bearer_header(jwt.encode(claims, key, algorithm)))

    assert get_error(response) == (401, "unauthorized")


def test_session_expires(client, clock):
    clock.shift(SESSION_LIFETIME)

    assert get_error(client.get("/me")) == (401, "unauthorized")


def test_refresh_extends_the_session(client, clock):
    clock.shift(SESSION_LIFETIME - timedelta(days=1))
    token = client.post("/auth/refresh").json()["token"]

    clock.shift(timedelta(days=30))

    assert client.get("/me", headers=build_bearer_header(token)).status_code == 200


def test_previous_token_survives_a_refresh(client, clock):
    clock.shift(timedelta(days=1))

    client.post("/auth/refresh")

    assert client.get("/me").status_code == 200


def test_previous_token_keeps_its_own_expiry(client, clock):
    clock.shift(timedelta(days=30))
    client.post("/auth/refresh")

    clock.shift(SESSION_LIFETIME - timedelta(days=30))

    assert get_error(client.get("/me")) == (401, "unauthorized")


def test_sign_out_revokes_every_token_of_the_session(client, clock):
    clock.shift(timedelta(days=1))
    token = client.post("/auth/refresh").json()["token"]

    client.post("/auth/sign-out")

    assert get_error(client.get("/me")) == (401, "unauthorized")
    assert client.get("/me", headers=build_bearer_header(token)).status_code == 401


def test_sign_out_leaves_another_phone_signed_in(app, client):
    second_phone = create_signed_in_client(app, EMAIL)

    client.post("/auth/sign-out")

    assert second_phone.get("/me").status_code == 200


def test_sign_out_clears_the_push_token(app, client):
    edit_account(client, pushToken="token")

    client.post("/auth/sign-out")

    assert get_account(create_signed_in_client(app, EMAIL))["hasPushToken"] is False
