"""Deadlines, reminders and the quota follow Japan's calendar, wherever the server runs."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

JAPAN_TIME_ZONE = ZoneInfo("Asia/Tokyo")


def get_japan_date(instant: datetime) -> date:
    return instant.astimezone(JAPAN_TIME_ZONE).date()
