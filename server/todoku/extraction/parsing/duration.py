"""A length of time, as letters state it."""

from dataclasses import dataclass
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
