from datetime import date

from dev.sample_documents import build_extraction
from tests.support.api import (
    EMAIL,
    create_signed_in_client,
    edit_document,
    get_used_scan_count,
    list_documents,
    scan_document,
)
from tests.support.images import PAGE_JPEG, create_image
from tests.support.state import list_stored_paths
from todoku.extraction.extractor import ExtractionError, FailureCode

WITHHELD_VALUES = {
    "deadline": None,
    "deadlineKind": "none",
    "amountYen": None,
    "amountKind": "none",
    "sourceRegions": [],
    "reminders": [],
}


def test_ready_document_holds_everything_that_was_extracted(client):
    expected = build_extraction({}, page_count=1).document

    document = scan_document(client)

    assert document["status"] == "ready"
    assert expected.model_validate(document) == expected


def test_extractor_gets_the_pages_in_order(client, extractor):
    pages = [create_image(600 + index) for index in range(5)]

    scan_document(client, pages)

    assert extractor.calls[0][0] == pages


def test_scan_date_is_the_day_in_japan(app, extractor, clock):
    clock.move_to("2030-12-31T16:00Z")

    scan_document(create_signed_in_client(app, EMAIL))

    assert extractor.calls[0][1] == date(2031, 1, 1)


def test_redacted_page_replaces_the_upload_in_storage(client, storage):
    scan_document(client)

    stored_pages = [storage.get_object(path) for path in list_stored_paths(storage)]
    assert stored_pages == [build_extraction({}, page_count=1).pages[0].jpeg]


def test_unreadable_page_is_named_in_the_failure(client, extractor):
    extractor.error = ExtractionError(FailureCode.PAGE_BLURRY, page_index=1)

    document = scan_document(client, [PAGE_JPEG, PAGE_JPEG])

    assert document["status"] == "failed"
    assert document["failureReason"] == {"code": "page_blurry", "pageIndex": 1}


def test_failed_scan_leaves_storage(client, extractor, storage):
    extractor.error = RuntimeError()

    scan_document(client)

    assert list_stored_paths(storage) == []


def test_result_outside_the_schema_is_a_failed_scan(client, extractor):
    extractor.fields = {"deadline": "2025-02-30"}

    assert scan_document(client)["failureReason"]["code"] == "extraction_failed"
    assert get_used_scan_count(client) == 0


def test_result_that_the_database_refuses_is_a_failed_scan(client, extractor, storage):
    extractor.fields = {"summaryEn": "NUL \x00"}

    assert scan_document(client)["failureReason"]["code"] == "extraction_failed"
    assert (get_used_scan_count(client), list_stored_paths(storage)) == (0, [])


def test_suspected_scam_is_served_without_its_values(client, extractor):
    extractor.fields = {"isSuspectedScam": True}

    document = scan_document(client)

    assert document.items() >= WITHHELD_VALUES.items()
    assert list_documents(client) == [document]


def test_clearing_the_scam_flag_brings_the_values_back(client, extractor):
    extractor.fields = {"isSuspectedScam": True, "amountYen": 298000}
    document = scan_document(client)
    edit_document(client, document, note="Asked the hotline", deadline=None, amountYen=None)

    document = edit_document(client, document, isSuspectedScam=False)

    assert document["amountYen"] == 298000
    assert [reminder["state"] for reminder in document["reminders"]] == ["scheduled"] * 2
