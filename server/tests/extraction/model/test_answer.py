import pytest
from pydantic import ValidationError

from tests.support.model_answers import BILL_ANSWER
from todoku.extraction.model.answer import ModelAnswer

LATER_INSTALLMENTS = [
    {"dueDate": "2026-07-31", "amountYen": 100},
    {"dueDate": "2026-08-31", "amountYen": 100},
]


@pytest.mark.parametrize(
    "fields",
    [
        {"amountYen": "12340"},
        {"amountYen": 100_000_000},
        {"deadlineKind": "none"},
        {"amountYen": None},
        {"nextSteps": []},
        {"installments": LATER_INSTALLMENTS},
    ],
    ids=str,
)
def test_invalid_or_contradictory_answer_is_rejected(fields):
    with pytest.raises(ValidationError):
        ModelAnswer.model_validate(BILL_ANSWER | fields)
