"""Parse printed hours, such as 午後1時~3時 (1 to 3 pm)."""

import re

# 9:30, 午後1時 (1 pm), 13時30分 or 9時半 (half past nine)
CLOCK_TIME = r"(午前|午後)?(\d{1,2})[:時](\d{2}|半)?分?"
# 9:00~12:00 or 9時頃から12時 (from about 9 to 12)
TIME_RANGE = re.compile(rf"{CLOCK_TIME}頃? ?(?:[~〜-]|から) ?{CLOCK_TIME}")
# A time that is not a duration (2時間), a limit (17時まで) or "after" (21時以降): 午前10時30分
START_TIME = re.compile(rf"(?<!\d){CLOCK_TIME}(?![\d分半間]|まで|迄|以降)")
AFTERNOON = "午後"
HALF_PAST = "半"


def find_time_ranges(text: str) -> list[str]:
    """Return each range in `text` on the 24-hour clock, such as `13:00 to 15:00`."""
    return [_format_range(groups) for groups in TIME_RANGE.findall(text)]


def find_start_time(text: str) -> str | None:
    """Return the only time in `text` on the 24-hour clock, such as `10:30`."""
    times = START_TIME.findall(text)
    return _format_time(*times[0]) if len(times) == 1 and not TIME_RANGE.search(text) else None


def _format_range(groups: tuple[str, ...]) -> str:
    start, end = _format_time(*groups[:3]), _format_time(*groups[3:])
    # 午後1時~3時 marks only the start as afternoon.
    if groups[0] == AFTERNOON and not groups[3]:
        end = _format_time(AFTERNOON, *groups[4:])
    return f"{start} to {end}"


def _format_time(half_of_day: str, hour: str, minute: str) -> str:
    hour_of_day = int(hour) % 12 + 12 if half_of_day == AFTERNOON else int(hour)
    minute_of_hour = 30 if minute == HALF_PAST else int(minute or 0)
    return f"{hour_of_day}:{minute_of_hour:02}"
