from uuid import UUID

import pytest

from tests.support.api import edit_document, get_document, get_used_scan_count, scan_document
from tests.support.state import assert_storage_matches_database, set_used_scan_count
from todoku.documents.reprocessing import reprocess_document

IMPROVED_FIELDS = {
    "titleEn": "Gas bill",
    "deadline": "2090-05-31",
    "deadlineKind": "submit",
    "amountYen": 777,
    "amountKind": "paid",
}


def build_installments(*amounts):
    return [{"dueDate": f"2090-0{amount}-01", "amountYen": amount} for amount in amounts]


@pytest.fixture
def reprocess(client, worker_dependencies, extractor):
    def reprocess_as(document, **fields):
        extractor.fields = fields
        reprocess_document(worker_dependencies, UUID(document["id"]))
        return get_document(client, document)

    return reprocess_as


@pytest.mark.parametrize(
    "edit",
    [
        {},
        {"titleEn": "My title"},
        {"deadline": "2091-01-01"},
        {"deadline": None, "deadlineKind": "none"},
        {"deadlineKind": "visit"},
        {"amountYen": 0},
        {"amountKind": "refund"},
        {"note": "My note", "done": True, "remindersOn": False},
    ],
    ids=str,
)
def test_edited_fields_are_kept_and_the_rest_are_updated(client, reprocess, edit):
    document = edit_document(client, scan_document(client), **edit)

    assert reprocess(document, **IMPROVED_FIELDS).items() >= (IMPROVED_FIELDS | edit).items()


def test_edited_amount_keeps_its_kind_when_none_is_extracted(client, reprocess):
    document = edit_document(client, scan_document(client), amountYen=500)

    assert reprocess(document, amountYen=None, amountKind="none")["amountKind"] == "due"


def test_edited_amount_wins_over_newly_found_installments(client, reprocess):
    document = edit_document(client, scan_document(client), amountYen=500)

    assert reprocess(document, installments=build_installments(1, 2))["amountYen"] == 500


def test_cleared_scam_flag_stays_cleared(client, extractor, reprocess):
    extractor.fields = {"isSuspectedScam": True}
    document = edit_document(client, scan_document(client), isSuspectedScam=False)

    assert reprocess(document, isSuspectedScam=True)["isSuspectedScam"] is False


def test_ticked_steps_are_kept(client, reprocess):
    document = scan_document(client)
    tick = {"id": document["nextSteps"][0]["id"], "checked": True}
    document = edit_document(client, document, nextSteps=[tick])

    assert reprocess(document, nextSteps=[{"text": "New"}])["nextSteps"] == document["nextSteps"]


def test_unticked_steps_are_replaced(client, reprocess):
    document = reprocess(scan_document(client), nextSteps=[{"text": "New"}])

    assert [step["text"] for step in document["nextSteps"]] == ["New"]


def test_unchanged_steps_keep_their_ids(client, reprocess):
    document = scan_document(client)

    assert reprocess(document)["nextSteps"] == document["nextSteps"]


def test_ticked_installments_are_kept(client, extractor, reprocess):
    extractor.fields = {"installments": build_installments(1, 2)}
    document = scan_document(client)
    tick = {"id": document["installments"][0]["id"], "paid": True}
    document = edit_document(client, document, installments=[tick])

    reprocessed = reprocess(document, installments=build_installments(3, 4, 5))

    assert (reprocessed["installments"], reprocessed["amountYen"]) == (document["installments"], 2)


def test_unticked_installment_stays_unpaid(client, extractor, reprocess):
    first_row, second_row = build_installments(1, 2)
    extractor.fields = {"installments": [first_row | {"paid": True}, second_row]}
    document = scan_document(client)
    untick = {"id": document["installments"][0]["id"], "paid": False}
    document = edit_document(client, document, installments=[untick])

    assert reprocess(document, **extractor.fields)["installments"] == document["installments"]


def test_edit_during_extraction_is_kept(client, extractor, reprocess):
    document = scan_document(client)
    extractor.on_extract = lambda: edit_document(client, document, amountYen=500)

    assert reprocess(document, amountYen=777)["amountYen"] == 500


@pytest.mark.parametrize(("fields", "expected"), [({}, True), ({"amountYen": 1}, False)])
def test_verification_lasts_only_while_the_values_do(client, reprocess, fields, expected):
    document = edit_document(client, scan_document(client), isVerified=True)

    assert reprocess(document, **fields)["isVerified"] is expected


def test_new_deadline_moves_the_reminders(client, reprocess):
    reminders = reprocess(scan_document(client), deadline="2090-05-31")["reminders"]

    assert [reminder["fireAt"][:10] for reminder in reminders] == ["2090-05-28", "2090-05-31"]


def test_reprocessing_neither_needs_nor_uses_quota(client, session, reprocess):
    document = scan_document(client)
    set_used_scan_count(session, client, 10)

    assert reprocess(document, amountYen=1)["amountYen"] == 1
    assert get_used_scan_count(client) == 10


def test_failure_leaves_the_document_as_it_was(client, extractor, reprocess):
    document = scan_document(client)
    extractor.error = RuntimeError()

    assert reprocess(document) == document


def test_replaced_pages_get_new_ids_and_leave_storage(client, reprocess, session_factory, storage):
    document = scan_document(client)

    assert reprocess(document)["pages"][0]["id"] != document["pages"][0]["id"]
    assert_storage_matches_database(session_factory, storage)
