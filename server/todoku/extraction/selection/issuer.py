"""Select the name of the organization that sent the letter."""

from collections import defaultdict
from collections.abc import Iterator, Sequence

from todoku.extraction.japanese.spelling import enlarge_small_kana
from todoku.extraction.layout.geometry import measure_distance
from todoku.extraction.ocr.text_line import TextLine, merge_boxes
from todoku.extraction.selection.cells import Cell, split_into_cells
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.rules import Scope
from todoku.extraction.selection.scoring import sum_modifiers
from todoku.extraction.selection.vocabulary import load_vocabulary
from todoku.extraction.selection.weights import load_weights

LETTERHEAD_SHARE = 0.3
# In line heights.
MAX_LABEL_GAP = 2


def select_issuer(lines: Sequence[TextLine]) -> str:
    """Return the sender's core name as printed, or an empty string if none is found."""
    weights = load_weights().issuer
    grid = Grid(split_into_cells(lines))
    scores: dict[str, float] = defaultdict(float)
    for cell in _list_candidate_cells(grid):
        for name, score in _score_names(cell, grid):
            if score > 0:
                scores[name] = max(scores[name], score)

    def rank_name(name: str) -> tuple[float, int]:
        repetition_count = sum(name in line.text for line in lines) - 1
        bonus = weights.repetition_bonus * min(repetition_count, weights.max_repetition_count)
        return scores[name] + bonus, len(name)

    return max(scores, key=rank_name, default="")


def _list_candidate_cells(grid: Grid) -> Sequence[Cell]:
    """Return all cells except those that name the consignor on a delivery notice."""
    rules = load_vocabulary().issuer
    if not any(rules.delivery_notice.occurs_in(cell.text) for cell in grid.cells):
        return grid.cells
    return [
        cell
        for cell in grid.cells
        if not any(map(rules.consignor_label.occurs_in, (cell.text, _find_label_text(cell, grid))))
    ]


def _score_names(cell: Cell, grid: Grid) -> Iterator[tuple[str, float]]:
    rules = load_vocabulary().issuer
    text = rules.prefix.pattern.sub("", cell.text)
    for rule in rules.names:
        # Unlike `canonicalize_text`, this keeps offsets, so the name is returned as printed.
        if match := rule.search(enlarge_small_kana(text)):
            start, end = match.span("name")
            texts_by_scope = {
                Scope.LABEL: [
                    cell.text.removesuffix(text[match.start() :]),
                    _find_label_text(cell, grid),
                ],
                Scope.AFTER: [text[match.end() :] + cell.line.text[cell.end :]],
                Scope.SENTENCE: [cell.text],
            }
            modifier_weight = sum_modifiers(rules.modifiers, texts_by_scope)
            yield text[start:end], rule.weight + modifier_weight + _weigh_position(cell, grid)


def _find_label_text(cell: Cell, grid: Grid) -> str:
    if left := grid.find_left(cell):
        return left.text
    above = grid.find_above(cell)
    max_distance = MAX_LABEL_GAP * cell.box.height
    return above.text if above and measure_distance(above.box, cell.box) <= max_distance else ""


def _weigh_position(cell: Cell, grid: Grid) -> float:
    weights = load_weights().issuer
    if cell.is_in_prose:
        return weights.in_prose
    max_distance = weights.max_contact_distance * cell.box.height
    is_near_contact_details = any(
        measure_distance(cell.box, other.box) <= max_distance
        and load_vocabulary().markers.contact_details.occurs_in(other.line.text)
        for other in grid.get_page_cells(cell)
    )
    page = merge_boxes(other.box for other in grid.get_page_cells(cell))
    is_in_letterhead = (
        cell.box.center_x > page.center_x
        and cell.box.top < page.top + LETTERHEAD_SHARE * page.height
    )
    return (
        weights.near_contact_details * is_near_contact_details
        + weights.in_letterhead * is_in_letterhead
    )
