"""Parse printed hours, such as 午後1時~3時 (1 to 3 pm)."""

import re

# 9:30, 午後1時 (1 pm), 13時30分 or 9時半 (half past nine)
CLOCK_TIME = r"(午前|午後)?(\d{1,2})[:時](\d{2}|半)?分?"
TIME_RANGE = re.compile(rf"{CLOCK_TIME}頃? ?(?:[~〜-]|から) ?{CLOCK_TIME}")
AFTERNOON = "午後"
HALF_PAST = "半"


def find_time_ranges(text: str) -> list[str]:
    """Return each range in `text` on the 24-hour clock, such as `13:00 to 15:00`."""
    return [_format_range(groups) for groups in TIME_RANGE.findall(text)]


def _format_range(groups: tuple[str, ...]) -> str:
    start, end = _parse_time(*groups[:3]), _parse_time(*groups[3:])
    # 午後1時~3時 marks only the start as afternoon.
    if groups[0] == AFTERNOON and not groups[3]:
        end = _parse_time(AFTERNOON, *groups[4:])
    return " to ".join(f"{hour}:{minute:02}" for hour, minute in (start, end))


def _parse_time(half_of_day: str, hour: str, minute: str) -> tuple[int, int]:
    hour_of_day = int(hour) % 12 + 12 if half_of_day == AFTERNOON else int(hour)
    return hour_of_day, 30 if minute == HALF_PAST else int(minute or 0)
