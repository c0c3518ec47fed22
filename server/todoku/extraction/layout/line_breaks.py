"""The schema of `data/line_breaks.yaml`."""

from functools import cache
from pathlib import Path

from todoku.extraction.data_files import DataModel, load_data_file
from todoku.extraction.japanese.wording import Wording


class LineBreaks(DataModel):
    sentence: Wording
    same_row_joins: tuple[Wording, ...]
    next_row_joins: tuple[Wording, ...]
    breaks: tuple[Wording, ...]


@cache
def load_line_breaks() -> LineBreaks:
    return load_data_file(Path(__file__).parent / "data" / "line_breaks.yaml", LineBreaks)
