"""Work out which of the conditions that templates can name hold for a letter."""

from todoku.extraction.catalog.classification import Classification
from todoku.extraction.catalog.document_type import DocumentType, Trait
from todoku.extraction.catalog.letter_text import LetterText
from todoku.extraction.explanation.billing_facts import has_negative_total
from todoku.extraction.explanation.language import is_written_in_english
from todoku.extraction.explanation.wording import load_patterns
from todoku.extraction.result import AmountKind, DeadlineKind
from todoku.extraction.selection.selected_fields import Doubt, SelectedFields

CREDIT = "credit"
INFORMATION_ONLY = "information_only"


def evaluate_conditions(
    letter: LetterText, classification: Classification, fields: SelectedFields
) -> dict[str, bool]:
    """Return every condition by name, with whether it holds."""
    is_credit = fields.amount_yen is None and has_negative_total(letter)
    action = (
        DeadlineKind.NONE if is_credit else _select_action(classification.document_type, fields)
    )
    signals = {
        name: pattern.matches_any(letter.sentences)
        for name, pattern in load_patterns("signals").items()
    }
    return {
        **signals,
        **_evaluate_fields(fields, action),
        **_evaluate_type(classification.document_type, action),
        CREDIT: is_credit,
        "english": is_written_in_english(letter),
        "several_bills": classification.has_several_bills,
        "warning_sign": classification.warning_sign is not None,
        "urgent": classification.is_urgent,
        INFORMATION_ONLY: _is_information_only(classification, fields) and not signals["request"],
    }


def _evaluate_fields(fields: SelectedFields, action: DeadlineKind) -> dict[str, bool]:
    # A payment deadline still means "pay" when the amount was not found.
    is_unread_payment = fields.amount_kind is AmountKind.NONE and action is DeadlineKind.PAY
    amount_kind = AmountKind.DUE if is_unread_payment else fields.amount_kind
    return {
        **{kind.value: kind is amount_kind for kind in AmountKind if kind is not AmountKind.NONE},
        **{f"to_{kind}": kind is action for kind in DeadlineKind if kind is not DeadlineKind.NONE},
        **{doubt.value: doubt in fields.doubts for doubt in Doubt},
        "deadline": fields.deadline is not None,
        "arrival_period": fields.deadline is None and fields.arrival_period is not None,
        "transfer_date": fields.transfer_date is not None,
        "installments": len(fields.installments) > 1,
    }


def _evaluate_type(document_type: DocumentType | None, action: DeadlineKind) -> dict[str, bool]:
    traits = document_type.traits if document_type else frozenset()
    has_own_action_steps = (
        document_type is not None
        and not document_type.is_broad
        and document_type.deadline_kind is action
    )
    return {
        **{trait.value: trait in traits for trait in Trait},
        "recognized": document_type is not None,
        "own_action_steps": has_own_action_steps,
    }


def _is_information_only(classification: Classification, fields: SelectedFields) -> bool:
    return (
        classification.document_type is not None
        and classification.document_type.is_information_only
        and fields.deadline is None
        and fields.arrival_period is None
        and fields.amount_kind is not AmountKind.DUE
        and not fields.doubts
    )


def _select_action(document_type: DocumentType | None, fields: SelectedFields) -> DeadlineKind:
    if fields.deadline is None and fields.arrival_period:
        return fields.arrival_period.kind
    # The letter still asks for the type's usual action when its date was not found.
    if document_type and Doubt.DEADLINE_MISSING in fields.doubts:
        return document_type.deadline_kind
    return fields.deadline_kind
