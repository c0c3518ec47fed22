from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.api import (
    EMAIL,
    create_signed_in_client,
    get_error,
    list_documents,
    request_code,
    scan_document,
    submit_receipt,
)
from tests.support.state import list_stored_paths, list_tables_with_rows
from todoku.auth.sessions import SESSION_LIFETIME
from todoku.rate_limits.service import delete_counters


def test_deletion_removes_every_row(client, session, extractor):
    extractor.fields = {"installments": [{"dueDate": 10, "amountYen": 1}] * 2}
    scan_document(client)
    submit_receipt(client)
    request_code(client)
    client.delete(f"/uploads/{uuid4()}")

    client.delete("/account")

    delete_counters(session, ["testclient"])  # The IP address's counter belongs to no account.
    assert list_tables_with_rows(session) == set()


def test_deletion_removes_every_stored_page(client, storage):
    scan_document(client)
    scan_document(client)

    client.delete("/account")

    assert list_stored_paths(storage) == []


def test_deletion_ends_the_sessions_of_all_phones(app, client):
    second_phone = create_signed_in_client(app, EMAIL)

    client.delete("/account")

    assert [phone.get("/me").status_code for phone in (client, second_phone)] == [401, 401]


@pytest.mark.parametrize("token_age", [timedelta(), SESSION_LIFETIME], ids=["valid", "expired"])
def test_token_of_a_deleted_account_gets_its_own_error_code(client, clock, token_age):
    client.delete("/account")

    clock.shift(token_age)

    assert get_error(client.get("/me")) == (401, "account_deleted")


def test_signing_in_again_gives_an_empty_account(app, client):
    scan_document(client)
    client.delete("/account")

    assert list_documents(create_signed_in_client(app, EMAIL)) == []


def test_deletion_leaves_other_accounts_whole(client, other_client):
    document = scan_document(other_client)

    client.delete("/account")

    assert list_documents(other_client) == [document]
    assert other_client.get(f"/documents/{document['id']}/pages/0").status_code == 200
