"""Combine a type's own sentences with the shared ones."""

from todoku.extraction.catalog.document_type import DocumentType, Trait
from todoku.extraction.explanation.rendering import (
    RenderContext,
    render_first_of_each,
    render_templates,
)
from todoku.extraction.explanation.wording import load_shared_text
from todoku.extraction.result import ServiceDeskPhrase

MAX_SUMMARY_SENTENCES = 3


def compose_title(document_type: DocumentType | None, context: RenderContext) -> str:
    if document_type:
        return document_type.title
    return render_templates(load_shared_text().unknown_title, context)[0]


def compose_summary(document_type: DocumentType | None, context: RenderContext) -> str:
    """Say what the letter is, then its details. A caveat displaces a detail, never the reverse."""
    shared = load_shared_text()
    templates = document_type.summary if document_type else shared.unknown_summary
    sentences = render_templates(templates, context)
    if document_type and document_type.is_scam:
        return " ".join(sentences)

    sentences += render_first_of_each(shared.summary_details.values(), context)
    caveats = render_first_of_each(shared.summary_caveats.values(), context)
    if len(sentences) + len(caveats) == 1:
        sentences += render_first_of_each([shared.summary_filler], context)
    return " ".join([*sentences[: MAX_SUMMARY_SENTENCES - len(caveats)], *caveats])


def compose_steps(document_type: DocumentType | None, context: RenderContext) -> list[str]:
    own_steps = render_templates(document_type.steps if document_type else (), context)
    shared = load_shared_text()
    if document_type and document_type.is_scam:
        return [*render_templates(shared.uncertain_scam_steps, context), *own_steps]

    steps = [
        *render_first_of_each(shared.opening_steps.values(), context),
        *own_steps,
        *render_first_of_each(shared.action_steps.values(), context),
    ]
    if Trait.OWN_PAYMENT_STEPS not in context.conditions:
        steps += render_first_of_each(shared.payment_steps.values(), context)
    steps += render_templates(document_type.closing_steps if document_type else (), context)
    contact_steps = render_first_of_each(shared.contact_steps.values(), context)
    return (steps or [shared.fallback_step]) + contact_steps


def select_phrase(document_type: DocumentType | None, context: RenderContext) -> ServiceDeskPhrase:
    """Return the type's phrase, unless it offers to pay when nothing is due."""
    if document_type and context.allows_text(document_type.phrase.english):
        return document_type.phrase
    shared = load_shared_text()
    for condition, phrase in shared.phrases_by_condition.items():
        if condition in context.conditions:
            return phrase
    return shared.fallback_phrase
