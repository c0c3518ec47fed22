"""Chooses the extractor from the settings."""

from collections.abc import Callable
from typing import NamedTuple

from todoku.extraction.builtin_extractor import BuiltinExtractor
from todoku.extraction.extractor import Extractor
from todoku.settings import ExtractorSettings


class ExtractorSetup(NamedTuple):
    extractor: Extractor
    load_models: Callable[[], None]
    """Does the loading that would otherwise slow the first scan."""


def create_extractor(settings: ExtractorSettings) -> ExtractorSetup:
    builtin_extractor = BuiltinExtractor()
    return ExtractorSetup(builtin_extractor, builtin_extractor.load_models)
