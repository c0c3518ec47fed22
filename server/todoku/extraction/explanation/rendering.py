"""Turn templates into sentences."""

import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass

from todoku.extraction.catalog.template import Template
from todoku.extraction.explanation.conditions import CREDIT
from todoku.extraction.result import AmountKind

PLACEHOLDER = re.compile(r"\{(\w+)\}")
OPTIONAL_PART = re.compile(r"\[([^\]]*)\]")
PAYMENT_WORDING = re.compile(r"\b(pay|paying|due)\b", re.IGNORECASE)
CONDITIONS_WITHOUT_PAYMENT = frozenset(
    {AmountKind.DIRECT_DEBIT, AmountKind.REFUND, AmountKind.PAID, CREDIT}
)


@dataclass(frozen=True)
class RenderContext:
    conditions: frozenset[str]
    facts: Mapping[str, str]

    def allows_text(self, text: str) -> bool:
        """Reject "pay" and "due" where nothing is due, to prevent a second payment."""
        return not (self.conditions & CONDITIONS_WITHOUT_PAYMENT and PAYMENT_WORDING.search(text))

    def has_facts_for(self, text: str) -> bool:
        return all(name in self.facts for name in PLACEHOLDER.findall(text))


def render_template(template: Template, context: RenderContext) -> str | None:
    """Return the filled-in text, or None if `template` does not apply to this letter."""
    if not template.when <= context.conditions or template.unless & context.conditions:
        return None
    text = OPTIONAL_PART.sub(
        lambda part: part[1] if context.has_facts_for(part[1]) else "", template.text
    )
    if not context.has_facts_for(text) or not context.allows_text(text):
        return None
    return text.format_map(context.facts)


def render_templates(templates: Iterable[Template], context: RenderContext) -> list[str]:
    return [text for template in templates if (text := render_template(template, context))]


def render_first_of_each(groups: Iterable[Iterable[Template]], context: RenderContext) -> list[str]:
    """Return the first applicable template of each group."""
    return [text for group in groups for text in render_templates(group, context)[:1]]
