"""Chooses the extractor from the settings."""

from collections.abc import Callable
from typing import NamedTuple

from todoku.extraction.builtin_extractor import BuiltinExtractor
from todoku.extraction.extractor import Extractor
from todoku.extraction.model_extractor import ModelExtractor
from todoku.integrations.model_endpoint import ChatCompletionsEndpoint
from todoku.settings import ExtractorSettings


class ExtractorSetup(NamedTuple):
    extractor: Extractor
    load_models: Callable[[], None]
    """Does the loading that would otherwise slow the first scan."""


def create_extractor(settings: ExtractorSettings) -> ExtractorSetup:
    builtin_extractor = BuiltinExtractor()
    if settings.vision_model_url is None:
        return ExtractorSetup(builtin_extractor, builtin_extractor.load_models)
    api_key = settings.vision_model_api_key
    endpoint = ChatCompletionsEndpoint(
        base_url=str(settings.vision_model_url),
        model_name=settings.vision_model_name,
        api_key=api_key.get_secret_value() if api_key else None,
        timeout_seconds=settings.vision_model_timeout_seconds,
    )
    return ExtractorSetup(
        ModelExtractor(endpoint, builtin_extractor), builtin_extractor.load_models
    )
