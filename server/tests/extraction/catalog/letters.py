"""Build OCR lines from a text layout, in which `# ` marks large print and `|` separates cells."""

from dataclasses import replace

from tests.extraction.selection.layouts import CHARACTER_SIZE, create_lines
from todoku.extraction.catalog.classification import classify_document

TITLE_MARKER = "# "


def create_letter(*pages, score=0.99):
    return [
        _enlarge_line(line) if line.text.startswith(TITLE_MARKER) else line
        for line in create_lines(*pages, score=score)
    ]


def classify_layout(*pages, score=0.99):
    return classify_document(create_letter(*pages, score=score))


def get_type_id(*pages, score=0.99):
    document_type = classify_layout(*pages, score=score).document_type
    return document_type.id if document_type else None


def _enlarge_line(line):
    start = len(TITLE_MARKER)
    return replace(
        line,
        text=line.text[start:],
        box=replace(line.box, bottom=line.box.top + 1.7 * CHARACTER_SIZE),
        character_boxes=line.character_boxes[start:],
        character_scores=line.character_scores[start:],
    )
