"""What the document type leads selection to expect. The page's own wording can outweigh it."""

from dataclasses import dataclass, replace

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


def apply_presence_request(priors: Priors, letter_text: str) -> Priors:
    """The date of an event is a deadline only if the letter needs the reader to be there."""
    has_usual_action = priors.deadline_kind is not DeadlineKind.NONE
    if has_usual_action or not load_vocabulary().markers.presence_request.occurs_in(letter_text):
        return priors
    return replace(priors, deadline_kind=DeadlineKind.VISIT, is_information_only=False)
