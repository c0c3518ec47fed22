"""Walks the OpenAPI schema, so that a new route is covered without a new test."""

from uuid import uuid4

import pytest

from tests.support.api import get_document, get_error, scan_document
from todoku.api import declare_api

PUBLIC_PATHS = {
    "/auth/apple",
    "/auth/email/request",
    "/auth/email/verify",
    "/guides",
    "/guides/{slug}",
    "/health",
}
PRIVATE_ROUTES = [
    (method, path)
    for path, operations in declare_api().openapi()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]
DOCUMENT_ROUTES = [(method, path) for method, path in PRIVATE_ROUTES if "{id}" in path]


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_route_needs_a_session(anonymous_client, method, path):
    url = path.format(id=uuid4(), idempotencyKey=uuid4(), index=0)

    assert get_error(anonymous_client.request(method, url)) == (401, "unauthorized")


@pytest.mark.parametrize(("method", "path"), DOCUMENT_ROUTES)
def test_route_refuses_another_users_document(client, other_client, method, path):
    document = scan_document(client)
    url = path.format(id=document["id"], index=0)

    response = other_client.request(method, url, json={"done": True})

    assert get_error(response) == (404, "not_found")
    assert get_document(client, document) == document


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_response_stays_out_of_http_caches(client, method, path):
    url = path.format(id=scan_document(client)["id"], idempotencyKey=uuid4(), index=0)

    assert client.request(method, url, json={}).headers["Cache-Control"] == "no-store"
