import json
from datetime import datetime
from pathlib import Path

import pytest

from todoku.documents.edit_rule import apply_edit
from todoku.documents.scam_rule import withhold_scam_values
from todoku.documents.schemas import DocumentEdit, DocumentResponse

VECTORS = json.loads((Path(__file__).parents[1] / "vectors/document-edits.json").read_bytes())
NOW = datetime.fromisoformat(VECTORS["now"])

pytestmark = pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: case["name"])


def parse_case(case):
    document = DocumentResponse.model_validate(VECTORS["baseDocument"] | case["document"])
    return document, DocumentEdit.model_validate(case["edit"])


def test_edit_gives_the_expected_fields(case):
    document, edit = parse_case(case)

    served = withhold_scam_values(apply_edit(document, edit, NOW)).model_dump(mode="json")

    assert {name: served[name] for name in case["expected"]} == case["expected"]


def test_replayed_edit_changes_nothing(case):
    document, edit = parse_case(case)
    edited = apply_edit(document, edit, NOW)

    assert apply_edit(edited, edit, NOW) == edited
