"""Select the date by which the reader must act, and the day of an automatic transfer."""

from dataclasses import dataclass
from datetime import date

from todoku.extraction.parsing.duration import Duration
from todoku.extraction.result import AmountKind, DeadlineKind
from todoku.extraction.selection.candidates import Candidate, rank_candidates
from todoku.extraction.selection.dates.deadline_scoring import score_as_deadline
from todoku.extraction.selection.dates.letter_dates import LetterDates
from todoku.extraction.selection.priors import Priors
from todoku.extraction.selection.scoring import score_candidate
from todoku.extraction.selection.selected_fields import ArrivalPeriod
from todoku.extraction.selection.vocabulary import load_vocabulary
from todoku.extraction.selection.weights import load_weights

AUTOMATIC_AMOUNT_KINDS = (AmountKind.DIRECT_DEBIT, AmountKind.REFUND, AmountKind.PAID)

TimeLimit = Candidate[date | Duration]


@dataclass(frozen=True)
class DeadlineChoice:
    candidate: Candidate[date] | None
    kind: DeadlineKind
    margin: float
    """The lead over the next best answer, which may be "no deadline"."""
    arrival_period: ArrivalPeriod | None = None


def select_deadline(dates: LetterDates, amount_kind: AmountKind, priors: Priors) -> DeadlineChoice:
    limits: list[TimeLimit] = [*dates.dates, *dates.arrival_periods]
    scored = [_weigh_lead_time(score_as_deadline(limit), dates.issue_date) for limit in limits]
    ranking = rank_candidates(
        _weigh_kind(candidate, amount_kind, priors)
        for candidate in scored
        if candidate.score > 0 and _is_action_needed(candidate, amount_kind, priors)
    )
    threshold = _get_threshold(amount_kind, priors)
    if not ranking or ranking[0].score <= threshold:
        best_score = ranking[0].score if ranking else 0
        return DeadlineChoice(None, DeadlineKind.NONE, threshold - best_score)

    best, *rivals = ranking
    margin = best.score - max([threshold, *(rival.score for rival in rivals)])
    # On a demand letter, any coming date could be the new deadline under an unknown label.
    if _is_past(best, dates) and not all(_is_past(rival, dates) for rival in rivals):
        margin = 0
    kind = _choose_kind(best, amount_kind, priors)
    if isinstance(best.value, Duration):
        return DeadlineChoice(None, DeadlineKind.NONE, margin, ArrivalPeriod(best.value, kind))
    return DeadlineChoice(best.replace_value(best.value), kind, margin)


def select_transfer_date(dates: LetterDates, amount_kind: AmountKind) -> Candidate[date] | None:
    """Return the day of the next debit or of the refund."""
    if amount_kind not in (AmountKind.DIRECT_DEBIT, AmountKind.REFUND):
        return None
    rule_set = load_vocabulary().transfer_date
    scored = [score_candidate(day, rule_set) for day in dates.dates]
    ranking = rank_candidates(
        candidate
        for candidate in scored
        if candidate.score >= load_weights().deadline.min_transfer_date_score
        and candidate.allows_kind(amount_kind)
        and not dates.is_before_issue(candidate.value)
    )
    return next(iter(ranking), None)


def _is_past(candidate: TimeLimit, dates: LetterDates) -> bool:
    return isinstance(candidate.value, date) and dates.is_before_issue(candidate.value)


def _is_action_needed(
    candidate: Candidate[object], amount_kind: AmountKind, priors: Priors
) -> bool:
    """A payment date asks nothing of a reader whose money moves automatically."""
    is_payment_date = _choose_kind(candidate, amount_kind, priors) is DeadlineKind.PAY
    return not (is_payment_date and amount_kind in AUTOMATIC_AMOUNT_KINDS)


def _weigh_lead_time(candidate: TimeLimit, issue_date: date | None) -> TimeLimit:
    if issue_date is None or isinstance(candidate.value, Duration):
        return candidate
    weights = load_weights().deadline
    lead_days = (candidate.value - issue_date).days
    if lead_days < 0:
        return candidate.add_score(weights.before_issue_date)
    if lead_days > weights.far_ahead_days:
        return candidate.add_score(weights.far_ahead)
    is_unexplained = not (candidate.label or candidate.score < 0 or candidate.cell.is_in_prose)
    if is_unexplained and lead_days > 0:
        return candidate.raise_score_to(weights.unexplained_future_date)
    return candidate


def _weigh_kind(candidate: TimeLimit, amount_kind: AmountKind, priors: Priors) -> TimeLimit:
    weights = load_weights().deadline
    if amount_kind is AmountKind.DUE and candidate.allows_kind(DeadlineKind.PAY):
        return candidate.add_score(weights.payment_of_due_amount)
    is_usual_kind = _choose_kind(candidate, amount_kind, priors) is priors.deadline_kind
    return candidate.add_score(weights.usual_kind) if is_usual_kind else candidate


def _get_threshold(amount_kind: AmountKind, priors: Priors) -> float:
    weights = load_weights().deadline
    if amount_kind is AmountKind.DUE:
        return weights.threshold_if_expected + weights.payment_of_due_amount
    if priors.is_information_only:
        return weights.threshold_if_information_only
    if amount_kind in (AmountKind.DIRECT_DEBIT, AmountKind.PAID):
        return weights.threshold_if_settled
    if priors.expects_deadline:
        return weights.threshold_if_expected
    has_usual_action = priors.deadline_kind is not DeadlineKind.NONE
    return weights.threshold_if_usual if has_usual_action else weights.threshold


def _choose_kind(
    candidate: Candidate[object], amount_kind: AmountKind, priors: Priors
) -> DeadlineKind:
    """Return the most likely kind that the candidate's wording allows."""
    usual_kind = priors.deadline_kind
    if usual_kind is not DeadlineKind.NONE and candidate.allows_kind(usual_kind):
        return usual_kind
    if candidate.kinds:
        return DeadlineKind(candidate.kinds[0])
    is_bill = amount_kind in (AmountKind.DUE, AmountKind.DIRECT_DEBIT, AmountKind.PAID)
    return DeadlineKind.PAY if is_bill else DeadlineKind.SUBMIT
