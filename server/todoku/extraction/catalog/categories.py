"""Infer the category of a letter whose type does not fix one."""

from functools import cache

from todoku.extraction.catalog.keyword_matching import measure_subject_evidence
from todoku.extraction.catalog.keywords import Keywords
from todoku.extraction.catalog.letter_text import LetterText
from todoku.extraction.catalog.paths import CATALOG_DATA_DIRECTORY
from todoku.extraction.data_files import DataModel, load_data_file
from todoku.extraction.result import Category


class CategoryRule(DataModel):
    category: Category
    keywords: Keywords
    min_evidence: float = 0.4
    max_evidence: float = 2.0


@cache
def load_category_rules() -> list[CategoryRule]:
    return load_data_file(CATALOG_DATA_DIRECTORY / "categories.yaml", list[CategoryRule])


def infer_category(letter: LetterText, default: Category) -> Category:
    """Return the category whose keywords the letter shows most, or `default` if none is clear."""
    best_category, best_evidence = default, 0.0
    for rule in load_category_rules():
        evidence = min(measure_subject_evidence(letter, rule.keywords), rule.max_evidence)
        if evidence >= rule.min_evidence and evidence > best_evidence:
            best_category, best_evidence = rule.category, evidence
    return best_category
