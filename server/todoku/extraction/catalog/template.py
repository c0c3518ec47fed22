"""The schema of an English sentence that adapts to the letter."""

from typing import Annotated

from pydantic import BeforeValidator, model_validator

from todoku.extraction.data_files import DataModel
from todoku.extraction.result import NonEmptyText

ConditionNames = Annotated[
    frozenset[str], BeforeValidator(lambda value: [value] if isinstance(value, str) else value)
]


class Template(DataModel):
    """A summary sentence or a step. A plain string is a template without conditions."""

    text: NonEmptyText
    """`{name}` is a fact of the letter. A part in `[brackets]` is omitted if it lacks a fact."""
    when: ConditionNames = frozenset()
    """Conditions that must all hold."""
    unless: ConditionNames = frozenset()
    """Conditions of which none may hold."""

    @model_validator(mode="before")
    @classmethod
    def _wrap_plain_text(cls, value: object) -> object:
        return {"text": value} if isinstance(value, str) else value
