"""A length of time, as letters state it."""

import calendar
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum


class DurationUnit(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"


@dataclass(frozen=True)
class Duration:
    count: int
    unit: DurationUnit


def add_duration(origin: date, duration: Duration) -> date:
    match duration.unit:
        case DurationUnit.DAY:
            return origin + timedelta(days=duration.count)
        case DurationUnit.WEEK:
            return origin + timedelta(weeks=duration.count)
        case DurationUnit.MONTH:
            return add_months(origin, duration.count, origin.day)
        case DurationUnit.YEAR:
            return add_months(origin, 12 * duration.count, origin.day)


def add_months(origin: date, month_count: int, day: int) -> date:
    """Return `day` of the later month, or its last day if that month is shorter."""
    year, month_index = divmod(12 * origin.year + origin.month - 1 + month_count, 12)
    day_count = calendar.monthrange(year, month_index + 1)[1]
    return date(year, month_index + 1, min(day, day_count))
