"""Rank the catalog's types against a letter."""

from collections.abc import Iterable
from dataclasses import dataclass

from todoku.extraction.catalog.document_type import DocumentType, MatchRule
from todoku.extraction.catalog.keyword_matching import (
    count_keywords,
    measure_subject_evidence,
    measure_title_evidence,
)
from todoku.extraction.catalog.keywords import load_keyword_sets
from todoku.extraction.catalog.letter_text import LetterText
from todoku.extraction.japanese.wording import Wording
from todoku.extraction.result import AmountKind

TITLE_WEIGHT = 5.0
TERM_WEIGHT = 0.25
MAX_TERM_COUNT = 4
# A broad type wins only if it has the main title and the specific one has a lesser heading.
BROAD_TYPE_PENALTY = 1.5
LAST_RESORT_PENALTY = 1.0
UNCORROBORATED_PENALTY = 0.5
CONTRADICTION_PENALTY = 3.0

MIN_LABEL_COUNT = 3
LABELS_AS_TITLE_EVIDENCE = 0.65
STATEMENT_AS_TITLE_EVIDENCE = 0.8
OVERRIDING_STATEMENT_EVIDENCE = 2.5
# A title that needs no subject, such as 源泉徴収票 (withholding slip), names the subject itself.
IMPLIED_SUBJECT_EVIDENCE = 1.2
SINGLE_MENTION_EVIDENCE = 0.3
MIN_VETO_PROMINENCE = 0.8
PROMINENCE_TOLERANCE = 0.1


@dataclass(frozen=True)
class TypeMatch:
    document_type: DocumentType
    points: float


def rank_types(letter: LetterText, document_types: Iterable[DocumentType]) -> list[TypeMatch]:
    """Return the types whose rule the letter meets, best first. Ties keep the catalog's order."""
    matches = (_match_type(letter, document_type) for document_type in document_types)
    return sorted(filter(None, matches), key=lambda match: -match.points)


def _match_type(letter: LetterText, document_type: DocumentType) -> TypeMatch | None:
    rule = document_type.match
    title_evidence = max(
        measure_title_evidence(letter, rule.title),
        LABELS_AS_TITLE_EVIDENCE * (count_keywords(letter, rule.labels) >= MIN_LABEL_COUNT),
        STATEMENT_AS_TITLE_EVIDENCE * (count_keywords(letter, rule.statements) > 0),
        OVERRIDING_STATEMENT_EVIDENCE * _has_statement(letter, rule.overriding_statement),
    )
    if not title_evidence or _is_vetoed(letter, rule, title_evidence):
        return None

    subject_evidence = (
        measure_subject_evidence(letter, rule.subject) if rule.subject else IMPLIED_SUBJECT_EVIDENCE
    )
    if subject_evidence < rule.min_subject_evidence:
        return None

    term_count = min(count_keywords(letter, document_type.terms), MAX_TERM_COUNT)
    # One passing mention, such as "paid by card" on a receipt, must not beat a broad type.
    is_uncorroborated = subject_evidence <= SINGLE_MENTION_EVIDENCE and term_count == 0
    is_contradicted = document_type.amount_kind is AmountKind.NONE and _demands_payment(letter)
    points = (
        TITLE_WEIGHT * title_evidence
        + subject_evidence
        + TERM_WEIGHT * term_count
        - UNCORROBORATED_PENALTY * is_uncorroborated
        - CONTRADICTION_PENALTY * is_contradicted
        - BROAD_TYPE_PENALTY * document_type.is_broad
        - LAST_RESORT_PENALTY * rule.is_last_resort
    )
    return TypeMatch(document_type, points)


def _has_statement(letter: LetterText, wording: Wording | None) -> bool:
    return wording is not None and any(map(wording.occurs_in, letter.sentences))


def _demands_payment(letter: LetterText) -> bool:
    keyword_sets = load_keyword_sets()
    bill_titles = [*keyword_sets["bill"], *keyword_sets["payment_request"]]
    return (
        count_keywords(letter, [*keyword_sets["due_labels"], *keyword_sets["payment_orders"]]) > 0
        and measure_title_evidence(letter, bill_titles) >= MIN_VETO_PROMINENCE
    )


def _is_vetoed(letter: LetterText, rule: MatchRule, title_evidence: float) -> bool:
    # A lesser heading, such as that of an attached form, does not rule out the main one.
    min_prominence = max(MIN_VETO_PROMINENCE, title_evidence - PROMINENCE_TOLERANCE)
    return (
        measure_title_evidence(letter, rule.not_in_title) >= min_prominence
        or count_keywords(letter, rule.not_in_text) > 0
        or (bool(rule.text) and count_keywords(letter, rule.text) == 0)
        or any(_has_statement(letter, wording) for wording in rule.excluding_statements)
    )
