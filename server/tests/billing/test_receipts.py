from datetime import timedelta

from tests.support.api import (
    get_account,
    get_error,
    list_documents,
    scan_document,
    submit_receipt,
    upload_pages,
)
from tests.support.state import set_used_scan_count


def test_valid_receipt_makes_the_account_premium(client):
    account = submit_receipt(client, "dev-receipt:yearly:1").json()

    assert account["plan"] == "premium"
    assert account["subscription"] == {"planId": "yearly", "willRenew": True}


def test_invalid_receipt_leaves_the_account_free(client):
    response = submit_receipt(client, "forged")

    assert get_error(response) == (400, "receipt_invalid")
    assert get_account(client)["plan"] == "free"


def test_premium_allows_an_eleventh_scan(client, session):
    set_used_scan_count(session, client, 10)
    submit_receipt(client)

    assert scan_document(client)["status"] == "ready"


def test_renewal_extends_premium(client, clock):
    submit_receipt(client)
    clock.shift(timedelta(days=29))
    submit_receipt(client)

    clock.shift(timedelta(days=29))

    assert get_account(client)["plan"] == "premium"


def test_shorter_purchase_does_not_cut_a_longer_one_short(client):
    yearly_account = submit_receipt(client, "dev-receipt:yearly:1").json()

    assert submit_receipt(client, "dev-receipt:monthly:2").json() == yearly_account


def test_purchase_serves_one_account(client, other_client):
    submit_receipt(client)

    assert get_error(submit_receipt(other_client)) == (409, "receipt_in_use")
    assert get_account(other_client)["plan"] == "free"


def test_purchase_can_be_restored_after_its_account_is_deleted(client, other_client):
    submit_receipt(client)
    client.delete("/account")

    assert submit_receipt(other_client).json()["plan"] == "premium"


def test_expiry_returns_the_account_to_the_quota(client, session, clock):
    submit_receipt(client)

    clock.shift(timedelta(days=31))
    set_used_scan_count(session, client, 10)

    assert get_error(upload_pages(client)) == (402, "quota_exceeded")


def test_expiry_keeps_every_document(client, clock):
    submit_receipt(client)
    document = scan_document(client)

    clock.shift(timedelta(days=31))

    assert get_account(client)["plan"] == "free"
    assert list_documents(client) == [document]
