"""Notice a scan whose pages belong to different letters."""

from collections.abc import Sequence
from itertools import groupby

from todoku.extraction.catalog.document_type import DocumentType
from todoku.extraction.catalog.letter_text import build_letter_text
from todoku.extraction.catalog.type_matching import rank_types
from todoku.extraction.ocr.text_line import TextLine

# Reached when a page's own main title names its subject.
MIN_PAGE_POINTS = 6.16


def has_several_bills(lines: Sequence[TextLine], document_types: Sequence[DocumentType]) -> bool:
    """Return whether two pages, each on its own, are clearly different kinds of bill."""
    pages = [list(page) for _, page in groupby(lines, lambda line: line.page_index)]
    if len(pages) < 2:
        return False
    bill_ids = {
        match.document_type.id
        for page in pages
        for match in rank_types(build_letter_text(page), document_types)[:1]
        if match.points >= MIN_PAGE_POINTS and match.document_type.expects_amount
    }
    return len(bill_ids) > 1
