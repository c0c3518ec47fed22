"""Find the payment slips of a letter by their printed parts."""

from collections.abc import Sequence

from todoku.extraction.layout.geometry import measure_vertical_gap
from todoku.extraction.selection.cells import Cell
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.vocabulary import load_vocabulary

# In line heights. A slip spans the width of its page, so only the vertical distance counts.
MAX_SLIP_HEIGHT = 14


def list_slip_markers(grid: Grid) -> list[Cell]:
    payment_slip = load_vocabulary().markers.payment_slip
    return [
        cell for cell in grid.cells if cell.start == 0 and payment_slip.occurs_in(cell.line.text)
    ]


def is_on_slip(cell: Cell, slip_markers: Sequence[Cell]) -> bool:
    return any(
        marker.line.page_index == cell.line.page_index
        and measure_vertical_gap(marker.box, cell.box) <= MAX_SLIP_HEIGHT * marker.box.height
        for marker in slip_markers
    )
