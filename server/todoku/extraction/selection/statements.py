"""What a letter says to all its readers, as canonical text for patterns to match."""

from todoku.extraction.japanese.spelling import canonicalize_text
from todoku.extraction.selection.cells import Cell
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.vocabulary import load_vocabulary


def list_statements(grid: Grid) -> list[str]:
    """Return the sentences that apply to every reader, and each table cell as `label:text`."""
    first_cells = {cell.line: cell for cell in reversed(grid.cells)}.values()
    sentences = [
        sentence
        for cell in first_cells
        if not _is_for_some_readers(cell, grid)
        for sentence in cell.line.text.split("。")
    ]
    table_entries = [
        f"{label.text}:{cell.line.text}"
        for cell in grid.cells
        if not cell.is_in_prose
        for label in (grid.find_left(cell), grid.find_above(cell))
        if label and label.line is not cell.line and label.has_words and not label.is_in_prose
    ]
    return [canonicalize_text(text) for text in sentences + table_entries]


def _is_for_some_readers(cell: Cell, grid: Grid) -> bool:
    """A heading beside or above the paragraph limits whom it applies to."""
    audience = load_vocabulary().markers.audience_heading
    neighbors = [*grid.list_row(cell), grid.find_above(cell)] if cell.is_in_prose else []
    headings = (other.text for other in neighbors if other and other.box.left < cell.box.center_x)
    return any(map(audience.occurs_in, headings))
