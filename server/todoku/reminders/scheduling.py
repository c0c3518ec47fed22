"""Keeps reminder rows in line with their documents and the account's settings."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from todoku.accounts.models import User
from todoku.documents.models import Document
from todoku.reminders.models import Reminder
from todoku.reminders.schemas import ReminderState
from todoku.reminders.times import list_reminder_times, list_upcoming_reminder_times


def reschedule_account_reminders(session: Session, locked_user: User, now: datetime) -> None:
    documents = session.scalars(
        select(Document)
        .where(Document.user_id == locked_user.id, Document.deadline.is_not(None))
        .options(selectinload(Document.reminders))
    )
    for document in documents:
        reschedule_reminders(document, locked_user, now)


def reschedule_reminders(document: Document, locked_user: User, now: datetime) -> None:
    lead_days = locked_user.reminder_lead_days
    remove_outdated_reminders(document, lead_days)
    if document.deadline is None or not are_reminders_enabled(document, locked_user):
        cancel_reminders(document)
        return
    for fire_at in list_upcoming_reminder_times(document.deadline, lead_days, now):
        schedule_reminder(document, fire_at)


def are_reminders_enabled(document: Document, user: User) -> bool:
    return (
        user.notifications_on
        and document.reminders_on
        and not document.done
        and not document.is_suspected_scam
    )


def remove_outdated_reminders(document: Document, lead_days: int) -> None:
    """Drop the rows of an earlier deadline or lead time. One that is due but unsent stays."""
    valid_times = list_reminder_times(document.deadline, lead_days) if document.deadline else []
    document.reminders = [
        reminder for reminder in document.reminders if reminder.fire_at in valid_times
    ]


def cancel_reminders(document: Document) -> None:
    for reminder in document.reminders:
        if reminder.state is ReminderState.SCHEDULED:
            reminder.state = ReminderState.CANCELED


def schedule_reminder(document: Document, fire_at: datetime) -> None:
    reminder = next((row for row in document.reminders if row.fire_at == fire_at), None)
    if reminder is None:
        document.reminders.append(Reminder(fire_at=fire_at, state=ReminderState.SCHEDULED))
    elif reminder.state is ReminderState.CANCELED:
        reminder.state = ReminderState.SCHEDULED
