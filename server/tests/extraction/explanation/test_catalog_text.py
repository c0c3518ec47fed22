"""Rules that the text of every document type must follow."""

import re
from datetime import date
from itertools import product

import pytest

from todoku.extraction.catalog.classification import Classification
from todoku.extraction.catalog.document_types import load_document_types
from todoku.extraction.catalog.letter_text import build_letter_text
from todoku.extraction.explanation.composition import compose_steps, compose_summary, compose_title
from todoku.extraction.explanation.conditions import evaluate_conditions
from todoku.extraction.explanation.facts import collect_facts
from todoku.extraction.explanation.rendering import PLACEHOLDER, RenderContext, render_templates
from todoku.extraction.explanation.wording import load_patterns, load_shared_text
from todoku.extraction.result import AmountKind, Category, DeadlineKind
from todoku.extraction.selection.selected_fields import SelectedFields

EMPTY_LETTER = build_letter_text([])
UNKNOWN = Classification(None, Category.OTHER)
CONDITION_NAMES = set(evaluate_conditions(EMPTY_LETTER, UNKNOWN, SelectedFields()))
FACT_NAMES = set(collect_facts(EMPTY_LETTER, UNKNOWN, SelectedFields()))
DOCUMENT_TYPES = list(load_document_types().values())


def list_templates():
    templates = [
        template
        for entry in DOCUMENT_TYPES
        for template in (*entry.summary, *entry.steps, *entry.closing_steps)
    ]
    for _, section in load_shared_text():
        groups = section.values() if isinstance(section, dict) else [section]
        templates += [template for group in groups if isinstance(group, list) for template in group]
    return templates


def iterate_contexts(document_type, amount_kind):
    """Yield each deadline kind, on a bare page and on one with every signal and fact."""
    classification = Classification(document_type, Category.OTHER)
    for deadline_kind, is_bare in product(DeadlineKind, (True, False)):
        deadline = None if deadline_kind is DeadlineKind.NONE else date(2027, 2, 26)
        fields = SelectedFields("", deadline, deadline_kind, amount_kind=amount_kind)
        conditions = evaluate_conditions(EMPTY_LETTER, classification, fields)
        names = frozenset(name for name, holds in conditions.items() if holds)
        if is_bare:
            yield RenderContext(names, {"debt": "tax", "service": "gas"})
        else:
            facts = dict.fromkeys(FACT_NAMES - {"urgency_reason", "warning_sign"}, "fact")
            yield RenderContext(names | set(load_patterns("signals")), facts)


def find_types_with_text(pattern, amount_kind):
    return {
        entry.id if entry else "unknown"
        for entry in [*DOCUMENT_TYPES, None]
        for context in iterate_contexts(entry, amount_kind)
        for text in (
            compose_title(entry, context),
            compose_summary(entry, context),
            *compose_steps(entry, context),
        )
        if re.search(pattern, text, re.IGNORECASE)
    }


@pytest.mark.parametrize("amount_kind", AmountKind)
def test_no_text_is_empty_or_has_an_unfilled_placeholder(amount_kind):
    assert find_types_with_text(r"^$|[{}\[\]]", amount_kind) == set()


@pytest.mark.parametrize(
    "amount_kind", [AmountKind.DIRECT_DEBIT, AmountKind.REFUND, AmountKind.PAID]
)
def test_no_text_asks_for_payment_when_nothing_is_due(amount_kind):
    assert find_types_with_text(r"\b(pay|due)\b", amount_kind) == set()


@pytest.mark.parametrize("amount_kind", AmountKind)
def test_every_summary_says_what_the_letter_is_in_two_or_three_sentences(amount_kind):
    assert {
        entry.id
        for entry in DOCUMENT_TYPES
        for context in iterate_contexts(entry, amount_kind)
        if not render_templates(entry.summary, context)
        or len(compose_summary(entry, context).split(". ")) not in (2, 3)
    } == set()


def test_templates_name_only_known_conditions():
    names = {name for template in list_templates() for name in template.when | template.unless}

    assert names - CONDITION_NAMES == set()


def test_templates_name_exactly_the_known_facts():
    names = {name for template in list_templates() for name in PLACEHOLDER.findall(template.text)}

    assert names == FACT_NAMES


def test_every_signal_is_used():
    names = {name for template in list_templates() for name in template.when | template.unless}

    assert set(load_patterns("signals")) - names == {"request"}


def test_no_template_vouches_for_a_letter_or_advises_ignoring_it():
    wording = re.compile(r"genuine|legitimate|\bignore\b|throw (it )?away|not a scam")

    assert [template.text for template in list_templates() if wording.search(template.text)] == []


@pytest.mark.parametrize("file_stem", ["signals", "payment_methods", "required_items"])
def test_every_pattern_matches_its_example(file_stem):
    patterns = load_patterns(file_stem)

    assert [
        name for name, pattern in patterns.items() if not pattern.matches_sentence(pattern.example)
    ] == []
