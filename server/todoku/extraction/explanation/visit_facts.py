"""Read where and when something takes place."""

import calendar
import re
from datetime import date
from itertools import islice

from todoku.extraction.catalog.letter_text import LetterText
from todoku.extraction.explanation.labeled_values import find_label_value, iterate_label_values
from todoku.extraction.parsing.dates import find_dates

# An optional list number or bullet, and the end of a label that is not part of a longer phrase.
LABEL_START = r"^[\W\d①-⑳]{0,3}"
LABEL_END = r"(?![ぁ-ん等・])"
# Place, venue, place of collection, or where to hand in: 場所, 会場, 交付場所, 提出先
PLACE_LABEL = re.compile(
    rf"{LABEL_START}((交付|受取|受付|実施|開催|保管|出頭|提出|健診)?(場所|会場)|提出先){LABEL_END}"
)
# A short name with the word for an office, center, hall, school, room, floor or counter in it.
PLACE_NAME = re.compile(
    r"(?!.*(。|ください|ます|電話|TEL))"
    r".{2,24}(役所|役場|センター|館|ホール|学校|室|階|窓口|課|局|署|保管所|公園|病院).{0,16}$"
)
# Date and time, or the day of an event or of works: 日時, 実施日, 断水日時
EVENT_LABEL = re.compile(
    rf"{LABEL_START}(.{{0,9}}日時|(実施|開催|作業|工事|断水|停電)(予定)?日|期日){LABEL_END}"
)
# Date and time, check-in, or the time of a visit or of works: 日時, 受付, 作業時間
TIME_LABEL = re.compile(
    rf"{LABEL_START}(.{{0,9}}日時|受付(時間)?|(作業|点検|訪問|断水|停電|開催)?時間帯?){LABEL_END}"
)
# 9:30, 午後1時 (1 pm) or 13時30分
CLOCK_TIME = r"(午前|午後)?(\d{1,2})(?::|時)(\d{2}|半)?分?"
TIME_RANGE = re.compile(rf"{CLOCK_TIME}頃? ?(?:[~〜-]|から) ?{CLOCK_TIME}")
AFTERNOON = "午後"
HALF_PAST = "半"
WEEKDAYS = "平日"
# The rest of a label's line, the cell beside it and the cell below.
VALUES_PER_LABEL = 3


def find_place(letter: LetterText) -> str | None:
    """Return the place as printed, so that the reader can search for it or show it."""
    match = find_label_value(letter.lines, PLACE_LABEL, PLACE_NAME)
    return match[0] if match else None


def find_event_date(letter: LetterText, deadline: date | None) -> str | None:
    """Return the one day of an event, unless it is the `deadline`, which the user can edit."""
    days = {
        (day.month, day.day)
        for text in iterate_label_values(letter.lines, EVENT_LABEL)
        for match in find_dates(text)
        for day in (match, match.range_start)
        if day
    }
    if len(days) != 1 or (deadline and (deadline.month, deadline.day) in days):
        return None
    month, day_of_month = days.pop()
    return f"{day_of_month} {calendar.month_abbr[month]}" if day_of_month else None


def find_time_range(letter: LetterText) -> str | None:
    """Return the labeled hours, such as `13:00 to 16:30`, unless there is a choice of several."""
    for text in islice(iterate_label_values(letter.lines, TIME_LABEL), VALUES_PER_LABEL):
        if ranges := TIME_RANGE.findall(text):
            suffix = " on weekdays" if WEEKDAYS in text else ""
            return _format_time_range(ranges[0]) + suffix if len(ranges) == 1 else None
    return None


def _format_time_range(groups: tuple[str, ...]) -> str:
    start, end = _parse_time(*groups[:3]), _parse_time(*groups[3:])
    # 午後1時~3時 marks only the start as afternoon.
    if end < start and not groups[3]:
        end = (end[0] + 12, end[1])
    return " to ".join(f"{hour}:{minute:02}" for hour, minute in (start, end))


def _parse_time(half_of_day: str, hour: str, minute: str) -> tuple[int, int]:
    hour_of_day = int(hour) % 12 + 12 if half_of_day == AFTERNOON else int(hour)
    return hour_of_day, 30 if minute == HALF_PAST else int(minute or 0)
