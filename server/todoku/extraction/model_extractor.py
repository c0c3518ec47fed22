"""The extractor that asks a vision model, and checks its answer with the built-in pipeline."""

import json
import logging
from collections.abc import Sequence
from datetime import date
from pathlib import Path

from pydantic import ValidationError

from todoku.extraction.builtin_extractor import BuiltinExtractor
from todoku.extraction.extractor import Extraction, ExtractionError, FailureCode
from todoku.extraction.model.answer import ModelAnswer
from todoku.extraction.model.cross_check import merge_answer
from todoku.extraction.model.endpoint import ModelEndpoint, ModelEndpointError, ModelRequest
from todoku.extraction.redaction import encode_pages

logger = logging.getLogger(__name__)

INSTRUCTIONS = (Path(__file__).parent / "model" / "instructions.txt").read_text(encoding="utf-8")


class ModelExtractor:
    def __init__(self, endpoint: ModelEndpoint, builtin_extractor: BuiltinExtractor) -> None:
        self._endpoint = endpoint
        self._builtin_extractor = builtin_extractor

    def extract_document(self, page_images: Sequence[bytes], scan_date: date) -> Extraction:
        pages = self._builtin_extractor.read_redacted_pages(page_images)
        stored_pages = encode_pages(pages)
        letter = {
            "scanDate": scan_date.isoformat(),
            "pages": [[line.text for line in page.lines] for page in pages],
        }
        answer = self._request_answer(
            ModelRequest(
                instructions=INSTRUCTIONS,
                letter_text=json.dumps(letter, ensure_ascii=False),
                page_jpegs=[page.jpeg for page in stored_pages],
                answer_schema=ModelAnswer.model_json_schema(),
            )
        )
        builtin_document = self._builtin_extractor.interpret_pages(pages, scan_date)
        lines = [line for page in pages for line in page.lines]
        return Extraction(merge_answer(answer, builtin_document, lines), stored_pages)

    def _request_answer(self, request: ModelRequest) -> ModelAnswer:
        try:
            return ModelAnswer.model_validate_json(
                self._endpoint.request_answer(request), strict=True
            )
        except ModelEndpointError as error:
            logger.warning("Model endpoint failed: %s", error)
        except ValidationError as error:
            # The error's message and locations quote the answer, which must not reach a log.
            error_types = [issue["type"] for issue in error.errors()]
            logger.warning("Model answer does not match the schema: error_types=%s", error_types)
        raise ExtractionError(FailureCode.EXTRACTION_FAILED)
