"""Japanese keywords with their English glosses, and the named sets that types share."""

from functools import cache
from typing import Annotated

from pydantic import BeforeValidator

from todoku.extraction.catalog.paths import CATALOG_DATA_DIRECTORY
from todoku.extraction.data_files import load_data_file
from todoku.extraction.result import NonEmptyText


@cache
def load_keyword_sets() -> dict[str, dict[str, str]]:
    return load_data_file(CATALOG_DATA_DIRECTORY / "keyword_sets.yaml", dict[str, dict[str, str]])


def _expand_keyword_sets(value: object) -> dict[str, str]:
    """Flatten a set name, a `{keyword: gloss}` mapping, or a list of either."""
    if isinstance(value, dict):
        return value
    if isinstance(value, list):
        return {
            keyword: gloss
            for item in value
            for keyword, gloss in _expand_keyword_sets(item).items()
        }
    if isinstance(value, str) and value in load_keyword_sets():
        return load_keyword_sets()[value]
    raise ValueError(f"keyword set {value!r} is not in keyword_sets.yaml")


Keywords = Annotated[dict[NonEmptyText, NonEmptyText], BeforeValidator(_expand_keyword_sets)]
