"""Keeps reminder rows in line with their documents and the account's settings."""

from collections.abc import Collection
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, any_, delete, func, insert, literal, select, update
from sqlalchemy.orm import Session

from todoku.accounts.models import User
from todoku.documents.models import Document, Installment
from todoku.reminders.models import Reminder
from todoku.reminders.schemas import ReminderState
from todoku.reminders.times import list_reminder_times, list_upcoming_reminder_times
from todoku.sql_arrays import bind_array, is_any_of


class ReminderKey(NamedTuple):
    document_id: UUID
    due_date: date
    fire_at: datetime


class DueDate(NamedTuple):
    document_id: UUID
    day: date


def reschedule_account_reminders(session: Session, locked_user: User, now: datetime) -> None:
    reschedule_reminders(session, locked_user, Document.user_id == locked_user.id, now)


def reschedule_document_reminders(
    session: Session, locked_user: User, document_id: UUID, now: datetime
) -> None:
    reschedule_reminders(session, locked_user, Document.id == document_id, now)


def reschedule_reminders(
    session: Session, locked_user: User, document_filter: ColumnElement[bool], now: datetime
) -> None:
    lead_days = locked_user.reminder_lead_days
    is_enabled_by_due_date = load_due_dates(session, locked_user, document_filter)
    missing_keys = {
        ReminderKey(document_id, day, fire_at)
        for (document_id, day), is_enabled in is_enabled_by_due_date.items()
        for fire_at in list_upcoming_reminder_times(day, lead_days, now)
        if is_enabled
    }

    obsolete_ids, canceled_ids, restored_ids = [], [], []
    for reminder_id, state, key in load_reminders(session, document_filter):
        is_enabled = is_enabled_by_due_date.get(DueDate(key.document_id, key.due_date))
        # A past time stays valid, so that an edit does not drop a reminder that is due but unsent.
        if is_enabled is None or key.fire_at not in list_reminder_times(key.due_date, lead_days):
            obsolete_ids.append(reminder_id)
        elif state is ReminderState.SCHEDULED and not is_enabled:
            canceled_ids.append(reminder_id)
        elif state is ReminderState.CANCELED and key in missing_keys:
            restored_ids.append(reminder_id)
        missing_keys.discard(key)

    delete_reminders(session, obsolete_ids)
    set_reminder_state(session, canceled_ids, ReminderState.CANCELED)
    set_reminder_state(session, restored_ids, ReminderState.SCHEDULED)
    insert_reminders(session, missing_keys)


def load_due_dates(
    session: Session, user: User, document_filter: ColumnElement[bool]
) -> dict[DueDate, bool]:
    """Map each due date to whether its reminders are enabled.

    Every unpaid installment is included, because a user may pay one and never tick it.
    """
    rows = session.execute(
        select(
            Document.id,
            func.coalesce(Installment.due_date, Document.deadline),
            Document.reminders_on & ~Document.done & ~Document.is_suspected_scam,
        )
        .outerjoin(Document.installments.and_(~Installment.paid))
        .where(document_filter, Document.deadline.is_not(None))
    )
    return {
        DueDate(document_id, day): user.notifications_on and is_enabled
        for document_id, day, is_enabled in rows
    }


def load_reminders(
    session: Session, document_filter: ColumnElement[bool]
) -> list[tuple[UUID, ReminderState, ReminderKey]]:
    key_columns = (Reminder.document_id, Reminder.due_date, Reminder.fire_at)
    # With a join, PostgreSQL would scan every account's reminders for a large account.
    document_ids = func.array(select(Document.id).where(document_filter).scalar_subquery())
    statement = select(Reminder.id, Reminder.state, *key_columns)
    rows = session.execute(statement.where(Reminder.document_id == any_(document_ids)))
    return [(reminder_id, state, ReminderKey._make(key)) for reminder_id, state, *key in rows]


def delete_reminders(session: Session, reminder_ids: Collection[UUID]) -> None:
    if reminder_ids:
        session.execute(delete(Reminder).where(is_any_of(Reminder.id, reminder_ids)))


def set_reminder_state(
    session: Session, reminder_ids: Collection[UUID], state: ReminderState
) -> None:
    if reminder_ids:
        statement = update(Reminder).where(is_any_of(Reminder.id, reminder_ids))
        session.execute(statement.values(state=state))


def insert_reminders(session: Session, keys: Collection[ReminderKey]) -> None:
    if not keys:
        return
    document_ids, due_dates, fire_times = zip(*keys, strict=True)
    values = {
        "id": func.gen_random_uuid(),
        "document_id": func.unnest(bind_array(Reminder.document_id, document_ids)),
        "due_date": func.unnest(bind_array(Reminder.due_date, due_dates)),
        "fire_at": func.unnest(bind_array(Reminder.fire_at, fire_times)),
        "state": literal(ReminderState.SCHEDULED.value),
    }
    session.execute(insert(Reminder).from_select(list(values), select(*values.values())))
