"""Read where and when something takes place."""

import calendar
import re
from collections.abc import Sequence
from datetime import date

from todoku.extraction.explanation.labeled_values import (
    find_label_value,
    list_lines_below,
    list_row_lines,
)
from todoku.extraction.explanation.time_ranges import find_start_time, find_time_ranges
from todoku.extraction.layout.geometry import measure_distance, measure_vertical_gap
from todoku.extraction.ocr.text_line import Box, TextLine
from todoku.extraction.parsing.dates import DateMatch, find_dates
from todoku.extraction.result import DeadlineKind, SourceField
from todoku.extraction.selection.selected_fields import SelectedFields


def _compile_label(pattern: str) -> re.Pattern[str]:
    """Allow a list number or bullet before the label, but no particle after it."""
    return re.compile(rf"^[\W\d①-⑳]{{0,3}}(?:{pattern})(?![ぁ-ん等・])")


# Place or venue, perhaps of collection, check-in, storage or a check-up: 場所, 交付場所, 会場
VENUE_LABEL = _compile_label("(交付|受取|受付|実施|開催|保管|出頭|健診)?(場所|会場)|ところ")
# Where to hand it in: 提出先
SUBMISSION_LABEL = _compile_label("提出(先|場所)")
# Date and time, or the day of an event or of works: 日時, 実施日, 断水日時
EVENT_LABEL = _compile_label(".{0,9}日時|(実施|開催|作業|工事|断水|停電)(予定)?日|期日|とき")
# Check-in or opening hours: 受付時間
RECEPTION_LABEL = _compile_label("受付(時間)?")
# A short name with the word for an office, center, hall, school, room, floor or counter in it.
PLACE_NAME = re.compile(
    r"(?!.*(。|ください|ます|電話|TEL))"
    r".{2,24}(役所|役場|センター|館|ホール|学校|室|階|窓口|課|局|署|保管所|公園|病院).{0,16}$"
)
WEEKDAYS = "平日"
EMPTY_CHECK_BOX = "□"
MAX_RECEPTION_DISTANCE_IN_LINE_HEIGHTS = 4


def find_place(lines: Sequence[TextLine], label: re.Pattern[str]) -> str | None:
    """Return the place as printed, so that the reader can search for it or show it."""
    match = find_label_value(lines, label, PLACE_NAME)
    return match[0] if match else None


def find_event_date(lines: Sequence[TextLine], deadline: date | None) -> str | None:
    """Return the one day of an event, unless it is the `deadline`, which the user can edit."""
    days = {
        (day.month, day.day)
        for label in lines
        if EVENT_LABEL.search(label.text)
        for match in _find_labeled_dates(label, lines)
        for day in (match, match.range_start)
        if day
    }
    if len(days) != 1 or (deadline and (deadline.month, deadline.day) in days):
        return None
    month, day_of_month = days.pop()
    return f"{day_of_month} {calendar.month_abbr[month]}" if day_of_month else None


def find_event_time(lines: Sequence[TextLine], fields: SelectedFields) -> str | None:
    """Return the hours printed with the day of a visit, or else with an event's label."""
    if fields.deadline_kind is DeadlineKind.VISIT:
        anchor = _find_deadline_line(lines, fields)
    else:
        anchor = next((line for line in lines if EVENT_LABEL.search(line.text)), None)
    if anchor is None:
        return None
    row_text = " ".join(line.text for line in [anchor, *list_row_lines(anchor, lines)])
    return find_start_time(row_text) or _read_hours(anchor, lines)


def find_reception_hours(lines: Sequence[TextLine]) -> str | None:
    """Return the hours printed next to the venue. Elsewhere the label means phone hours."""
    venues = [line for line in lines if VENUE_LABEL.search(line.text)]
    for line in lines:
        max_distance = MAX_RECEPTION_DISTANCE_IN_LINE_HEIGHTS * line.box.height
        is_near_venue = any(
            venue.page_index == line.page_index
            and measure_distance(venue.box, line.box) <= max_distance
            for venue in venues
        )
        if is_near_venue and RECEPTION_LABEL.search(line.text):
            return _read_hours(line, lines)
    return None


def _find_labeled_dates(label: TextLine, lines: Sequence[TextLine]) -> list[DateMatch]:
    """A label is often centered beside two lines, the date and the hours."""
    lines_beside = [
        line
        for line in lines
        if line.page_index == label.page_index
        and not label.is_vertical
        and line.box.left > label.box.center_x
        and measure_vertical_gap(label.box, line.box) < label.box.height
    ]
    for group in ([label], list_row_lines(label, lines), lines_beside):
        if dates := [match for line in group for match in find_dates(line.text)]:
            return dates
    return []


def _find_deadline_line(lines: Sequence[TextLine], fields: SelectedFields) -> TextLine | None:
    for region in fields.source_regions:
        if region.field is SourceField.DEADLINE:
            x, y = region.box.x + region.box.width / 2, region.box.y + region.box.height / 2
            center = Box(x, y, x, y)
            page_lines = [line for line in lines if line.page_index == region.page_index]
            return min(page_lines, key=lambda line: measure_distance(line.box, center))
    return None


def _read_hours(anchor: TextLine, lines: Sequence[TextLine]) -> str | None:
    """Return the hours in the row of `anchor` or under it, unless there is a choice of several."""
    for row in ([anchor, *list_row_lines(anchor, lines)], list_lines_below(anchor, lines)):
        if timed_lines := [line for line in row if find_time_ranges(line.text)]:
            return _describe_hours(timed_lines, lines)
    return None


def _describe_hours(timed_lines: Sequence[TextLine], lines: Sequence[TextLine]) -> str | None:
    text = "\n".join(line.text for line in timed_lines)
    hours, *other_hours = find_time_ranges(text)
    if other_hours or EMPTY_CHECK_BOX in text:
        return None
    if WEEKDAYS in text:
        return f"{hours} on weekdays"
    # More hours underneath make a schedule, such as one slot for each floor.
    lines_below = list_lines_below(timed_lines[0], lines)
    return None if any(find_time_ranges(line.text) for line in lines_below) else hours
