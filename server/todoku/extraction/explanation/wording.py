"""The explanation's data files: shared sentences, and the printed wording that selects them."""

from functools import cache
from pathlib import Path

from todoku.extraction.catalog.document_type import NamedPhrase
from todoku.extraction.catalog.keywords import Keywords
from todoku.extraction.catalog.template import Template
from todoku.extraction.catalog.text_pattern import TextPattern
from todoku.extraction.data_files import DataModel, load_data_file

DATA_DIRECTORY = Path(__file__).parent / "data"

TemplateGroups = dict[str, list[Template]]


class SharedText(DataModel):
    """Sentences for all types. Each named group contributes its first applicable template."""

    unknown_title: list[Template]
    unknown_summary: list[Template]
    summary_details: TemplateGroups
    summary_filler: list[Template]
    summary_caveats: TemplateGroups
    opening_steps: TemplateGroups
    action_steps: TemplateGroups
    payment_steps: TemplateGroups
    uncertain_scam_steps: list[Template]
    fallback_step: str
    contact_steps: TemplateGroups
    phrases_by_condition: dict[str, NamedPhrase]
    fallback_phrase: NamedPhrase


class Subjects(DataModel):
    """Keywords by the English name that a summary uses for them."""

    debts: dict[str, Keywords]
    services: dict[str, Keywords]
    purchases: dict[str, Keywords]


@cache
def load_shared_text() -> SharedText:
    return load_data_file(DATA_DIRECTORY / "shared_text.yaml", SharedText)


@cache
def load_subjects() -> Subjects:
    return load_data_file(DATA_DIRECTORY / "subjects.yaml", Subjects)


@cache
def load_patterns(file_stem: str) -> dict[str, TextPattern]:
    return load_data_file(DATA_DIRECTORY / f"{file_stem}.yaml", dict[str, TextPattern])
