"""A pattern in a data file, with an English gloss and a checked example."""

import re
from typing import Annotated, Self

from pydantic import BeforeValidator, model_validator

from todoku.extraction.data_files import DataModel
from todoku.extraction.japanese.spelling import canonicalize_text, enlarge_small_kana


def compile_pattern(pattern: str) -> re.Pattern[str]:
    """Whitespace only wraps a long pattern in its file."""
    return re.compile(enlarge_small_kana("".join(pattern.split())))


class Wording(DataModel):
    """A regular expression over canonical text."""

    meaning: str
    example: str
    pattern: Annotated[re.Pattern[str], BeforeValidator(compile_pattern)]
    unless: "Wording | None" = None

    def search(self, canonical_text: str) -> re.Match[str] | None:
        match = self.pattern.search(canonical_text)
        return None if match and self.unless and self.unless.search(canonical_text) else match

    def occurs_in(self, printed_text: str) -> bool:
        return bool(self.search(canonicalize_text(printed_text)))

    @model_validator(mode="after")
    def check_example(self) -> Self:
        if not self.occurs_in(self.example):
            raise ValueError(f"pattern does not match example={self.example!r}")
        return self
