"""Score a value by the labels, phrases and modifiers of a rule set."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, replace

from todoku.extraction.japanese.spelling import (
    canonicalize_text,
    list_label_stems,
    remove_parentheses,
)
from todoku.extraction.selection.candidates import Candidate, Value
from todoku.extraction.selection.context import ValueContext
from todoku.extraction.selection.labels import Label, Link
from todoku.extraction.selection.rules import Kind, LabelRule, Modifier, RuleSet, Scope
from todoku.extraction.selection.weights import load_weights


@dataclass(frozen=True)
class _Evidence:
    weight: float
    kinds: tuple[Kind, ...]
    label: Label | None = None


def score_candidate(candidate: Candidate[Value], rule_set: RuleSet) -> Candidate[Value]:
    context = candidate.context
    label_rules = _match_labels(context, rule_set.labels)
    evidence = [
        *_weigh_labels(label_rules, candidate.cell.is_in_prose),
        *_weigh_phrase(context, rule_set),
    ]
    evidence.sort(key=lambda item: item.weight, reverse=True)
    factors = (1, load_weights().scoring.second_evidence_factor)
    texts_by_scope = {
        Scope.LABEL: [label.text for label in label_rules],
        Scope.BEFORE: [context.text_before],
        Scope.AFTER: [context.text_after],
        Scope.SENTENCE: [context.text_before + candidate.cell.text + context.text_after],
        Scope.HEADING: list(context.headings),
    }
    return replace(
        candidate,
        score=sum(item.weight * factor for item, factor in zip(evidence, factors, strict=False))
        + sum_modifiers(rule_set.modifiers, texts_by_scope),
        kinds=next((item.kinds for item in evidence if item.kinds), ()),
        label=next((item.label for item in evidence if item.label), None),
    )


def sum_modifiers(
    modifiers: Iterable[Modifier], texts_by_scope: Mapping[Scope, Sequence[str]]
) -> float:
    canonical_texts = {
        scope: [canonicalize_text(text) for text in texts]
        for scope, texts in texts_by_scope.items()
    }
    return sum(
        modifier.weight
        for modifier in modifiers
        if any(map(modifier.search, canonical_texts[modifier.scope]))
    )


def _match_labels(
    context: ValueContext, rules: Sequence[LabelRule]
) -> dict[Label, LabelRule | None]:
    """Return the labels that describe the value, each with the rule that recognizes it."""
    label_rules: dict[Label, LabelRule | None] = {}
    for label in context.labels:
        # In a list of label and value pairs, the text above a value belongs to another pair.
        is_labeled = any(label_rules.values())
        if label.link is Link.COLUMN and is_labeled and not context.is_in_matrix:
            continue
        stems = list_label_stems(label.text)
        matching_rules = (rule for stem in stems for rule in rules if rule.search(stem))
        label_rules[label] = next(matching_rules, None)
    return label_rules


def _weigh_labels(
    label_rules: Mapping[Label, LabelRule | None], is_in_prose: bool
) -> list[_Evidence]:
    weights = load_weights().scoring
    has_own_label = any(label.link is Link.INLINE for label in label_rules)
    evidence = []
    for label, rule in label_rules.items():
        if rule is None:
            continue
        weight = rule.weight
        if label.skipped_values:
            weight *= weights.distant_label_factor
        if is_in_prose:
            weight *= weights.prose_label_factor
        if has_own_label and label.link is Link.COLUMN:
            weight *= weights.outer_label_factor
        evidence.append(_Evidence(weight, rule.kinds, label))
    # The most direct label decides that a value is something else, whatever the others say.
    if evidence and evidence[0].weight <= 0:
        return evidence[:1]
    return [item for item in evidence if _are_compatible(item, evidence[0])]


def _are_compatible(first: _Evidence, second: _Evidence) -> bool:
    return not (first.kinds and second.kinds and set(first.kinds).isdisjoint(second.kinds))


def _weigh_phrase(context: ValueContext, rule_set: RuleSet) -> list[_Evidence]:
    text = canonicalize_text(context.text_after)
    variants = text, remove_parentheses(text)
    rule = next((rule for rule in rule_set.phrases if any(map(rule.search, variants))), None)
    return [_Evidence(rule.weight, rule.kinds)] if rule else []
