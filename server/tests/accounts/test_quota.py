import pytest

from tests.support.api import (
    EMAIL,
    create_signed_in_client,
    get_account,
    get_error,
    get_used_scan_count,
    scan_document,
    upload_pages,
)
from tests.support.images import PAGE_JPEG
from tests.support.state import list_stored_paths, set_used_scan_count


def test_successful_scan_counts_once_whatever_its_page_count(client):
    scan_document(client, [PAGE_JPEG, PAGE_JPEG])

    assert get_used_scan_count(client) == 1


def test_failed_scan_does_not_count(client, extractor):
    extractor.error = RuntimeError()

    scan_document(client)

    assert get_used_scan_count(client) == 0


def test_processing_scan_does_not_count_yet(client, paused_queue):
    scan_document(client)

    assert get_used_scan_count(client) == 0


def test_deleting_a_ready_document_does_not_give_the_scan_back(client):
    client.delete(f"/documents/{scan_document(client)['id']}")

    assert get_used_scan_count(client) == 1


def test_eleventh_scan_is_refused_before_anything_is_stored(client, session, storage):
    set_used_scan_count(session, client, 10)

    assert get_error(upload_pages(client)) == (402, "quota_exceeded")
    assert list_stored_paths(storage) == []


@pytest.mark.parametrize(
    ("now", "expected_quota"),
    [
        ("2030-12-31T23:59+09:00", {"month": "2030-12", "used": 10, "resetsOn": "2031-01-01"}),
        ("2031-01-01T00:00+09:00", {"month": "2031-01", "used": 0, "resetsOn": "2031-02-01"}),
    ],
)
def test_quota_resets_at_midnight_in_japan(app, session, clock, now, expected_quota):
    clock.move_to("2030-12-15T12:00+09:00")
    client = create_signed_in_client(app, EMAIL)
    set_used_scan_count(session, client, 10)

    clock.move_to(now)

    assert get_account(client)["quota"] == expected_quota | {"limit": 10}
