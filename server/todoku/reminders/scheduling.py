"""Keeps reminder rows in line with their documents and the account's settings."""

from datetime import date, datetime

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
        .options(selectinload(Document.installments), selectinload(Document.reminders))
    )
    for document in documents:
        reschedule_reminders(document, locked_user, now)


def reschedule_reminders(document: Document, locked_user: User, now: datetime) -> None:
    lead_days = locked_user.reminder_lead_days
    due_dates = list_due_dates(document)
    # A past time stays valid, so that an edit does not drop a reminder that is due but unsent.
    document.reminders = [
        row
        for row in document.reminders
        if row.due_date in due_dates and row.fire_at in list_reminder_times(row.due_date, lead_days)
    ]
    if not are_reminders_enabled(document, locked_user):
        cancel_reminders(document)
        return
    for due_date in due_dates:
        for fire_at in list_upcoming_reminder_times(due_date, lead_days, now):
            schedule_reminder(document, due_date, fire_at)


def list_due_dates(document: Document) -> set[date]:
    """Include every unpaid installment, because a user may pay one and never tick it."""
    due_dates = {row.due_date for row in document.installments if not row.paid}
    if document.deadline is not None:
        due_dates.add(document.deadline)
    return due_dates


def are_reminders_enabled(document: Document, user: User) -> bool:
    return (
        user.notifications_on
        and document.reminders_on
        and not document.done
        and not document.is_suspected_scam
    )


def cancel_reminders(document: Document) -> None:
    for reminder in document.reminders:
        if reminder.state is ReminderState.SCHEDULED:
            reminder.state = ReminderState.CANCELED


def schedule_reminder(document: Document, due_date: date, fire_at: datetime) -> None:
    for reminder in document.reminders:
        if (reminder.due_date, reminder.fire_at) == (due_date, fire_at):
            if reminder.state is ReminderState.CANCELED:
                reminder.state = ReminderState.SCHEDULED
            return
    document.reminders.append(
        Reminder(due_date=due_date, fire_at=fire_at, state=ReminderState.SCHEDULED)
    )
