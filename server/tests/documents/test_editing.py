import json
from uuid import uuid4

import pytest

from tests.support.api import edit_document, get_document, get_error, patch_document, scan_document
from tests.support.concurrency import run_in_parallel

INSTALLMENTS = [{"dueDate": f"2090-0{month}-28", "amountYen": month} for month in (1, 2, 3, 4)]


@pytest.fixture
def document(client):
    return scan_document(client)


@pytest.fixture
def tax_notice(client, extractor):
    extractor.fields = {"installments": INSTALLMENTS}
    return scan_document(client)


def test_every_field_of_an_edit_is_stored(client, document):
    edit = {
        "titleEn": "'; DROP TABLE documents; -- 電気 💡",
        "deadline": "2100-12-31",
        "deadlineKind": "visit",
        "amountYen": 99_999_999,
        "amountKind": "refund",
        "note": "First line\nSecond line",
        "done": True,
        "remindersOn": False,
        "isVerified": True,
        "isPastDueConfirmed": True,
    }

    edit_document(client, document, **edit)

    assert get_document(client, document).items() >= (edit | {"userEdited": True}).items()


@pytest.mark.parametrize(
    "edit",
    [
        {"amountYen": "12,a00"},
        {"amountYen": -1},
        {"amountYen": 100_000_000},
        {"amountYen": 1.5},
        {"deadline": "2027-02-30"},
        {"deadline": "1999-12-31"},
        {"deadline": "2101-01-01"},
        {"deadlineKind": "ignore"},
        {"titleEn": "  "},
        {"titleEn": "x" * 121},
        {"nextSteps": [{"id": str(uuid4()), "checked": True}]},
        {"installments": [{"id": str(uuid4()), "paid": True}]},
    ],
)
def test_invalid_edit_is_refused_whole(client, document, edit):
    response = patch_document(client, document, done=True, **edit)

    assert get_error(response) == (422, "validation_failed")
    assert get_document(client, document) == document


def test_characters_that_cannot_be_stored_are_dropped(client, document):
    response = client.patch(
        f"/documents/{document['id']}",
        content=json.dumps({"titleEn": "Gas\x00 bill", "note": "Paid 🙂\ud83d"}),
        headers={"Content-Type": "application/json"},
    )

    assert response.json().items() >= {"titleEn": "Gas bill", "note": "Paid 🙂"}.items()


def test_processing_document_cannot_be_edited(client, paused_queue):
    response = patch_document(client, scan_document(client), done=True)

    assert get_error(response) == (422, "validation_failed")


def test_step_tick_is_stored(client, document):
    step_id = document["nextSteps"][1]["id"]

    edit_document(client, document, nextSteps=[{"id": step_id, "checked": True}])

    steps = get_document(client, document)["nextSteps"]
    assert [step["checked"] for step in steps] == [False, True]


def test_parallel_edits_of_different_fields_are_all_kept(client, document):
    edits = [{"note": "Note"}, {"titleEn": "Title"}, {"amountYen": 1}, {"deadline": "2090-01-01"}]

    run_in_parallel(lambda edit: edit_document(client, document, **edit), edits)

    edited_fields = get_document(client, document)["editedFields"]
    assert sorted(edited_fields) == ["amountYen", "deadline", "note", "titleEn"]


def test_installments_are_paid_off_one_at_a_time(client, tax_notice):
    states = [
        edit_document(client, tax_notice, installments=[{"id": row["id"], "paid": True}])
        for row in tax_notice["installments"]
    ]

    assert [(state["deadline"], state["amountYen"], state["done"]) for state in states] == [
        ("2090-02-28", 2, False),
        ("2090-03-28", 3, False),
        ("2090-04-28", 4, False),
        ("2090-04-28", 4, True),
    ]


def test_amount_edit_is_stored_in_the_current_installment(client, tax_notice):
    rows = edit_document(client, tax_notice, amountYen=500)["installments"]

    assert [row["amountYen"] for row in rows] == [500, 2, 3, 4]


@pytest.mark.parametrize("field", ["deadline", "amountYen"])
def test_installment_value_cannot_be_cleared(client, tax_notice, field):
    response = patch_document(client, tax_notice, **{field: None})

    assert get_error(response) == (422, "validation_failed")
