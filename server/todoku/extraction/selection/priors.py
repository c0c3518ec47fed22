"""What the document type leads selection to expect. The page's own wording can outweigh it."""

from dataclasses import dataclass, replace

from todoku.extraction.catalog.classification import Classification
from todoku.extraction.result import AmountKind, DeadlineKind
from todoku.extraction.selection.vocabulary import load_vocabulary


@dataclass(frozen=True)
class Priors:
    deadline_kind: DeadlineKind = DeadlineKind.NONE
    amount_kind: AmountKind = AmountKind.NONE
    expects_deadline: bool = False
    expects_amount: bool = False
    is_information_only: bool = False
    is_broad: bool = False
    is_recognized: bool = True
    is_suspected_scam: bool = False
    is_borderline_scam: bool = False
    has_warning_sign: bool = False
    has_several_bills: bool = False
    quotes_other_letters: bool = False


def derive_priors(classification: Classification) -> Priors:
    document_type = classification.document_type
    has_warning_sign = classification.warning_sign is not None
    if document_type is None:
        return Priors(is_recognized=False, has_warning_sign=has_warning_sign)
    return Priors(
        deadline_kind=document_type.deadline_kind,
        amount_kind=document_type.amount_kind,
        expects_deadline=document_type.expects_deadline,
        expects_amount=document_type.expects_amount,
        is_information_only=document_type.is_information_only,
        is_broad=document_type.is_broad,
        is_suspected_scam=classification.is_suspected_scam,
        is_borderline_scam=classification.is_borderline_scam,
        has_warning_sign=has_warning_sign,
        has_several_bills=classification.has_several_bills,
        quotes_other_letters=document_type.quotes_other_letters,
    )


def apply_presence_request(priors: Priors, letter_text: str) -> Priors:
    """The date of an event is a deadline only if the letter needs the reader to be there."""
    has_usual_action = priors.deadline_kind is not DeadlineKind.NONE
    if has_usual_action or not load_vocabulary().markers.presence_request.occurs_in(letter_text):
        return priors
    return replace(priors, deadline_kind=DeadlineKind.VISIT, is_information_only=False)
