"""The dev entry point's routes and test login."""

import pytest

from dev.api import create_dev_api
from dev.seeding import TEST_LOGIN_EMAIL, seed_test_login
from dev.settings import DevSettings
from tests.support.api import (
    EMAIL,
    create_signed_in_client,
    get_used_scan_count,
    list_documents,
    request_code,
    verify_code,
)
from tests.support.state import get_date_in

ACCOUNT_PATH = f"/dev/accounts/{EMAIL}"


@pytest.fixture
def app(database_url, engine, tmp_path, monkeypatch):
    monkeypatch.setattr("dev.api.create_database_engine", lambda _: engine)
    return create_dev_api(DevSettings(database_url=database_url, dev_data_directory=tmp_path))


def test_listed_code_signs_in(anonymous_client):
    request_code(anonymous_client)

    [sent] = anonymous_client.get("/dev/sign-in-codes", params={"email": EMAIL}).json()

    assert verify_code(anonymous_client, sent["code"]).status_code == 200


def test_issued_apple_token_signs_in(anonymous_client):
    token = anonymous_client.post("/dev/apple-token", json={"nonce": "nonce"}).json()

    assert anonymous_client.post("/auth/apple", json=token | {"nonce": "nonce"}).status_code == 200


@pytest.mark.usefixtures("noon_in_japan")
def test_seeded_document_has_the_given_fields(client):
    client.post(f"{ACCOUNT_PATH}/documents", json=[{"deadline": -1, "done": True}])

    [document] = list_documents(client)
    assert (document["deadline"], document["done"]) == (str(get_date_in(-1)), True)


def test_quota_is_set_for_one_account(client, other_client):
    client.put(f"{ACCOUNT_PATH}/quota", json={"used": 10})

    assert (get_used_scan_count(client), get_used_scan_count(other_client)) == (10, 0)


def test_storage_path_is_found_until_its_document_is_deleted(client):
    [document] = client.post(f"{ACCOUNT_PATH}/documents", json=[{}]).json()
    [path] = client.get(f"{ACCOUNT_PATH}/storage-paths").json()
    assert client.get(f"/dev/storage/{path}").status_code == 204

    client.delete(f"/documents/{document['id']}")

    assert client.get(f"/dev/storage/{path}").status_code == 404


def test_login_is_seeded_once(app, session, storage):
    for _ in range(2):
        seed_test_login(session, storage)

    assert len(list_documents(create_signed_in_client(app, TEST_LOGIN_EMAIL))) == 5
