"""When reminders fire. The app has the same rule; tests/vectors/reminder-times.json tests both."""

from datetime import date, datetime, time, timedelta

from todoku.japan_time import JAPAN_TIME_ZONE

REMINDER_TIME_OF_DAY = time(hour=9)


def list_reminder_times(deadline: date, lead_days: int) -> list[datetime]:
    days = [deadline - timedelta(days=lead_days), deadline]
    return [datetime.combine(day, REMINDER_TIME_OF_DAY, JAPAN_TIME_ZONE) for day in days]


def list_upcoming_reminder_times(deadline: date, lead_days: int, now: datetime) -> list[datetime]:
    return [fire_at for fire_at in list_reminder_times(deadline, lead_days) if fire_at > now]
