"""The extractor that runs on the server's own CPU: read, redact, classify, select and explain."""

from collections.abc import Sequence
from datetime import date

from pydantic import ValidationError

from todoku.extraction.catalog.classification import classify_document
from todoku.extraction.explanation.document_explanation import explain_document
from todoku.extraction.extractor import Extraction, ExtractionError, FailureCode
from todoku.extraction.ocr.page import OcrPage
from todoku.extraction.ocr.page_reader import PageReader
from todoku.extraction.ocr.text_line import Box, TextLine
from todoku.extraction.redaction import encode_pages, redact_pages
from todoku.extraction.result import MIN_DATE, UNKNOWN_DOCUMENT_TYPE, ExtractedDocument
from todoku.extraction.selection.field_selection import select_fields
from todoku.extraction.selection.legibility import discount_edge_characters
from todoku.extraction.selection.rereading import RegionReader
from todoku.extraction.type_priors import derive_priors

# "Notice from the Sakura residents' association". It has a sender and no type in the catalog, so
# interpreting it loads the readings and the dictionary as well as the data files.
_WARM_UP_TEXT = "桜自治会からのお知らせ"


class BuiltinExtractor:
    def __init__(self) -> None:
        self._page_reader = PageReader()

    def load_models(self) -> None:
        """Load every model and data file now, so that the first scan does not wait for them."""
        self._page_reader.load_models()
        box, length = Box(0, 0, 1, 1), len(_WARM_UP_TEXT)
        line = TextLine(0, _WARM_UP_TEXT, box, (box,) * length, (1.0,) * length)
        interpret_lines([line], MIN_DATE, lambda page_index, region: [])

    def extract_document(self, page_images: Sequence[bytes], scan_date: date) -> Extraction:
        pages = self.read_redacted_pages(page_images)
        return Extraction(self.interpret_pages(pages, scan_date), encode_pages(pages))

    def read_redacted_pages(self, page_images: Sequence[bytes]) -> list[OcrPage]:
        return redact_pages(self._page_reader.read_pages(page_images))

    def interpret_pages(self, pages: Sequence[OcrPage], scan_date: date) -> ExtractedDocument:
        def read_region(page_index: int, box: Box) -> list[TextLine]:
            page = pages[page_index]
            return _discount_page_edges(self._page_reader.reread_region(page, box), page)

        lines = [line for page in pages for line in _discount_page_edges(page.lines, page)]
        try:
            return interpret_lines(lines, scan_date, read_region)
        except ValidationError:
            # The validation error quotes text from the letter, which must not reach a log.
            raise ExtractionError(FailureCode.EXTRACTION_FAILED) from None


def _discount_page_edges(lines: Sequence[TextLine], page: OcrPage) -> list[TextLine]:
    return [discount_edge_characters(line, page_width=page.image.shape[1]) for line in lines]


def interpret_lines(
    lines: Sequence[TextLine], scan_date: date, read_region: RegionReader
) -> ExtractedDocument:
    classification = classify_document(lines)
    fields = select_fields(lines, derive_priors(classification), scan_date, read_region)
    explanation = explain_document(lines, classification, fields)
    document_type = classification.document_type
    return ExtractedDocument(
        document_type=document_type.id if document_type else UNKNOWN_DOCUMENT_TYPE,
        category=classification.category,
        title_en=explanation.title_en,
        issuer_ja=fields.issuer_ja,
        issuer_en=explanation.issuer_en,
        summary_en=explanation.summary_en,
        deadline=fields.deadline,
        deadline_kind=fields.deadline_kind,
        amount_yen=fields.amount_yen,
        amount_kind=fields.amount_kind,
        transfer_date=fields.transfer_date,
        installments=list(fields.installments),
        source_regions=list(fields.source_regions),
        confidence=fields.confidence,
        is_information_only=explanation.is_information_only,
        is_suspected_scam=classification.is_suspected_scam,
        scam_indicators=list(classification.scam_indicators),
        is_urgent=classification.is_urgent,
        service_desk_phrase=explanation.service_desk_phrase,
        next_steps=explanation.next_steps,
        glossary=explanation.glossary,
        guide_ids=explanation.guide_ids,
    )
