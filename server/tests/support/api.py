"""Requests that many tests make."""

from uuid import uuid4

from fastapi.testclient import TestClient

from tests.support.images import PAGE_JPEG
from todoku.accounts.service import get_or_create_user
from todoku.auth.sessions import start_session

EMAIL = "alex@example.com"
OTHER_EMAIL = "sam@example.com"


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


def get_token(client):
    return client.headers["Authorization"].removeprefix("Bearer ")


def create_signed_in_client(app, email):
    dependencies = app.state.dependencies
    with dependencies.session_factory() as session:
        user = get_or_create_user(session, email)
        token = start_session(session, user, dependencies.session_secret).token
    return TestClient(app, headers=build_bearer_header(token))


def request_code(client, email=EMAIL):
    return client.post("/auth/email/request", json={"email": email})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/email/verify", json={"email": email, "code": code})


def upload_pages(client, pages=(PAGE_JPEG,), key=None, content_type="image/jpeg"):
    return client.post(
        "/documents",
        files=[("pages", ("page.jpg", page, content_type)) for page in pages],
        headers={"Idempotency-Key": str(key or uuid4())},
    )


def scan_document(client, pages=(PAGE_JPEG,), key=None):
    return upload_pages(client, pages, key).raise_for_status().json()


def get_document(client, document):
    return client.get(f"/documents/{document['id']}").raise_for_status().json()


def list_documents(client):
    return client.get("/documents").raise_for_status().json()


def patch_document(client, document, **edit):
    return client.patch(f"/documents/{document['id']}", json=edit)


def edit_document(client, document, **edit):
    return patch_document(client, document, **edit).raise_for_status().json()


def get_account(client):
    return client.get("/me").raise_for_status().json()


def edit_account(client, **edit):
    return client.patch("/me", json=edit).raise_for_status().json()


def get_used_scan_count(client):
    return get_account(client)["quota"]["used"]


def submit_receipt(client, receipt="dev-receipt:monthly:1"):
    return client.post("/billing/receipts", json={"receipt": receipt})


def get_error(response):
    return response.status_code, response.json()["code"]
