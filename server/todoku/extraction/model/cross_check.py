"""Combines a model's answer with the built-in result that checks it."""

from collections.abc import Sequence

from todoku.extraction.layout.paragraphs import join_paragraphs
from todoku.extraction.model.answer import ModelAnswer
from todoku.extraction.model.text_filter import filter_sentences, is_printed
from todoku.extraction.model.value_search import find_source_region, list_field_values
from todoku.extraction.ocr.text_line import TextLine
from todoku.extraction.result import ExtractedDocument, ExtractedStep, ExtractedTerm

DISAGREEMENT_CONFIDENCE = 0.5
UNLOCATED_VALUE_CONFIDENCE = 0.3
MIN_GLOSSARY_LENGTH = 3
DEFAULT_SCAM_INDICATOR = "Some of its details look like those of a fake letter."
CONSUMER_HOTLINE_STEP = ExtractedStep(
    text="Before you pay or contact the sender, call the consumer hotline on 188 for advice."
)


def merge_answer(
    answer: ModelAnswer, builtin: ExtractedDocument, lines: Sequence[TextLine]
) -> ExtractedDocument:
    """Return the model's reading, with low confidence unless the page and `builtin` confirm it."""
    # A fake letter is the likeliest to carry instructions, so the model has no say in its result.
    if builtin.is_suspected_scam:
        return builtin

    paragraphs = join_paragraphs(lines)
    regions = [
        find_source_region(value, builtin, paragraphs) for value in list_field_values(answer)
    ]
    is_confirmed = _is_same_action(answer, builtin)
    confidence = min(answer.confidence, builtin.confidence)
    if not is_confirmed:
        confidence = min(confidence, DISAGREEMENT_CONFIDENCE)
    if None in regions:
        confidence = min(confidence, UNLOCATED_VALUE_CONFIDENCE)

    letter_text = "".join(line.text for line in lines)
    steps = _filter_steps(answer, letter_text) or builtin.next_steps
    glossary = _filter_glossary(answer, letter_text)
    return ExtractedDocument(
        document_type=builtin.document_type,
        category=answer.category,
        title_en=filter_sentences(answer.title_en, letter_text) or builtin.title_en,
        issuer_ja=filter_sentences(answer.issuer_ja, letter_text) or builtin.issuer_ja,
        issuer_en=filter_sentences(answer.issuer_en, letter_text) or builtin.issuer_en,
        summary_en=filter_sentences(answer.summary_en, letter_text) or builtin.summary_en,
        deadline=answer.deadline,
        deadline_kind=answer.deadline_kind,
        amount_yen=answer.amount_yen,
        amount_kind=answer.amount_kind,
        transfer_date=answer.transfer_date,
        installments=answer.installments,
        source_regions=[region for region in regions if region],
        confidence=confidence,
        is_information_only=builtin.is_information_only and is_confirmed,
        is_suspected_scam=bool(answer.scam_indicators),
        scam_indicators=_filter_scam_indicators(answer, letter_text),
        is_urgent=answer.is_urgent or builtin.is_urgent,
        service_desk_phrase=builtin.service_desk_phrase,
        next_steps=[CONSUMER_HOTLINE_STEP, *steps] if answer.scam_indicators else steps,
        glossary=glossary if len(glossary) >= MIN_GLOSSARY_LENGTH else builtin.glossary,
        guide_ids=builtin.guide_ids,
    )


def _is_same_action(answer: ModelAnswer, builtin: ExtractedDocument) -> bool:
    return (
        list_field_values(answer) == list_field_values(builtin)
        and answer.deadline_kind == builtin.deadline_kind
        and answer.amount_kind == builtin.amount_kind
        and (answer.deadline, answer.amount_yen) == (builtin.deadline, builtin.amount_yen)
        and not answer.scam_indicators
    )


def _filter_steps(answer: ModelAnswer, letter_text: str) -> list[ExtractedStep]:
    """Return the model's steps, or none if one is lost: the others could omit the payment."""
    texts = [filter_sentences(step, letter_text) for step in answer.next_steps]
    return [ExtractedStep(text=text) for text in texts] if all(texts) else []


def _filter_scam_indicators(answer: ModelAnswer, letter_text: str) -> list[str]:
    texts = (filter_sentences(indicator, letter_text) for indicator in answer.scam_indicators)
    return list(dict.fromkeys(text or DEFAULT_SCAM_INDICATOR for text in texts))


def _filter_glossary(answer: ModelAnswer, letter_text: str) -> list[ExtractedTerm]:
    return [
        term.model_copy(update={"meaning_en": meaning, "context_en": context})
        for term in answer.glossary
        if is_printed(term.term_ja, letter_text)
        and (meaning := filter_sentences(term.meaning_en, letter_text))
        and (context := filter_sentences(term.context_en, letter_text))
    ]
