import json

import pytest

from tests.support.api import get_error
from tests.support.concurrency import run_in_parallel
from todoku.body_limit import MAX_JSON_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}
MALFORMED_BODIES = {"truncated": b'{"email": ', "not UTF-8": b'"\xff"', "deep": b"[" * 100_000}


def test_unknown_path_gets_the_error_schema(anonymous_client):
    assert anonymous_client.get("/unknown").json() == {
        "code": "not_found",
        "message": "Not Found",
        "pageIndex": None,
        "attemptsLeft": None,
        "retryAfterSeconds": None,
    }


def test_unsupported_method_gets_the_error_schema(anonymous_client):
    assert get_error(anonymous_client.put("/me")) == (405, "method_not_allowed")


@pytest.mark.parametrize("body", MALFORMED_BODIES.values(), ids=MALFORMED_BODIES)
def test_malformed_json_is_refused(anonymous_client, body):
    response = anonymous_client.post("/auth/email/request", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


def test_oversized_json_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/email/request", json={"email": "x" * MAX_JSON_BYTES})

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize("character", ["\x00", "\ud800"], ids=["NUL", "lone surrogate"])
@pytest.mark.parametrize(
    ("method", "path", "fields", "expected_status"),
    [
        ("POST", "/auth/email/request", ["email"], 422),
        ("POST", "/auth/email/verify", ["email", "code"], 422),
        ("POST", "/auth/apple", ["identityToken", "nonce"], 400),
        ("POST", "/billing/receipts", ["receipt"], 400),
        ("PATCH", "/me", ["pushToken"], 200),
        ("PATCH", "/me", ["reminderLeadDays", "notificationsOn"], 422),
    ],
)
def test_unstorable_character_is_no_server_error(
    client, character, method, path, fields, expected_status
):
    body = json.dumps(dict.fromkeys(fields, f"a{character}@example.com"))

    response = client.request(method, path, content=body, headers=JSON_HEADERS)

    assert response.status_code == expected_status


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_check_needs_no_session(anonymous_client, method):
    assert anonymous_client.request(method, "/health").status_code == 200


def test_more_requests_than_threads_and_connections_all_succeed(client):
    responses = run_in_parallel(client.get, ["/me"] * 100)

    assert {response.status_code for response in responses} == {200}
