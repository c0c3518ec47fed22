"""Sends the reminders that are due. Any number of processes may do so at once."""

import logging
from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, tuple_, update
from sqlalchemy.orm import Session

from todoku.accounts.models import User
from todoku.database import SessionFactory
from todoku.documents.models import Document
from todoku.extraction.result import AmountKind, DeadlineKind
from todoku.integrations.push import PushNotification, PushSender
from todoku.japan_time import get_japan_date
from todoku.reminders.models import Reminder
from todoku.reminders.scheduling import set_reminder_state
from todoku.reminders.schemas import ReminderState
from todoku.reminders.times import list_reminder_times
from todoku.reminders.wording import choose_action, describe_deadline
from todoku.sql_arrays import is_any_of

BATCH_SIZE = 500
MAX_DELIVERY_DELAY = timedelta(days=7)

logger = logging.getLogger(__name__)


class DueReminder(NamedTuple):
    id: UUID
    fire_at: datetime
    document_id: UUID
    title_en: str
    due_date: date
    deadline_kind: DeadlineKind
    amount_kind: AmountKind
    user_id: UUID
    lead_days: int
    push_token: str | None


def send_due_reminders(session_factory: SessionFactory, push_sender: PushSender) -> None:
    """Try each due reminder once. One that the push service refuses stays scheduled."""
    now = datetime.now(UTC)
    last_reminder = None
    while True:
        with session_factory.begin() as session:
            reminders = claim_due_reminders(session, now, after=last_reminder)
            if not reminders:
                return
            deliver_reminders(session, push_sender, reminders, now)
        last_reminder = reminders[-1]


def claim_due_reminders(
    session: Session, now: datetime, after: DueReminder | None
) -> list[DueReminder]:
    statement = (
        select(
            Reminder.id,
            Reminder.fire_at,
            Reminder.document_id,
            Document.title_en,
            Reminder.due_date,
            Document.deadline_kind,
            Document.amount_kind,
            Document.user_id,
            User.reminder_lead_days,
            User.push_token,
        )
        .join_from(Reminder, Document)
        .join(User)
        .where(Reminder.state == ReminderState.SCHEDULED, Reminder.fire_at <= now)
        .order_by(Reminder.fire_at, Reminder.id)
        .limit(BATCH_SIZE)
        # This takes the same row lock as `lock_account`, but skips an account that is in use.
        .with_for_update(of=[User, Reminder], key_share=True, skip_locked=True)
    )
    if after is not None:
        position = tuple_(Reminder.fire_at, Reminder.id)
        statement = statement.where(position > (after.fire_at, after.id))
    return [DueReminder._make(row) for row in session.execute(statement)]


def deliver_reminders(
    session: Session, push_sender: PushSender, reminders: Sequence[DueReminder], now: datetime
) -> None:
    today = get_japan_date(now)
    # A phone without a push token has shown the reminder itself, so it must never be pushed later.
    notifications = [
        PushNotification(
            id=reminder.id,
            push_token=reminder.push_token,
            title=reminder.title_en,
            body=describe_deadline(
                choose_action(reminder.deadline_kind, reminder.amount_kind),
                reminder.due_date,
                today,
            ),
            document_id=reminder.document_id,
        )
        for reminder in reminders
        if reminder.push_token is not None and not is_obsolete(reminder, now)
    ]
    attempted_ids = {notification.id for notification in notifications}
    sent_ids = push_sender.send_notifications(notifications) if notifications else set()
    if unsent_ids := attempted_ids - sent_ids:
        logger.warning("Push service refused notifications: unsent_count=%d", len(unsent_ids))

    skipped_ids = {reminder.id for reminder in reminders} - attempted_ids
    set_reminder_state(session, sent_ids, ReminderState.SENT)
    set_reminder_state(session, skipped_ids, ReminderState.CANCELED)
    user_ids = {reminder.user_id for reminder in reminders if reminder.id not in unsent_ids}
    changed_users = update(User).where(is_any_of(User.id, user_ids))
    session.execute(changed_users.values(revision=User.revision + 1))


def is_obsolete(reminder: DueReminder, now: datetime) -> bool:
    """After downtime, a due date gets only its latest reminder, and none that is very late."""
    is_superseded = any(
        reminder.fire_at < fire_at <= now
        for fire_at in list_reminder_times(reminder.due_date, reminder.lead_days)
    )
    return is_superseded or now - reminder.fire_at > MAX_DELIVERY_DELAY
