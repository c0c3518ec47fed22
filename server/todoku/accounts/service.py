"""Creates, reads, edits and deletes accounts."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from todoku.accounts.locking import lock_account
from todoku.accounts.models import User
from todoku.accounts.quota import load_quota
from todoku.accounts.schemas import AccountEdit, AccountResponse, Plan, SubscriptionResponse
from todoku.auth.models import EmailCode
from todoku.billing.service import find_latest_purchase
from todoku.documents.models import Document, Page
from todoku.rate_limits.service import delete_counters
from todoku.reminders.scheduling import reschedule_account_reminders
from todoku.storage.service import schedule_deletions


def get_or_create_user(session: Session, email: str) -> User:
    statement = (
        insert(User)
        .values(email=email, created_at=datetime.now(UTC))
        # DO NOTHING would return no row for an existing user.
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    )
    return session.scalars(statement).one()


def load_account(session: Session, user: User) -> AccountResponse:
    now = datetime.now(UTC)
    purchase = find_latest_purchase(session, user.id) if user.is_premium(now) else None
    return AccountResponse(
        id=user.id,
        email=user.email,
        created_at=user.created_at,
        plan=Plan.PREMIUM if user.is_premium(now) else Plan.FREE,
        premium_until=user.premium_until,
        subscription=SubscriptionResponse.model_validate(purchase) if purchase else None,
        quota=load_quota(session, user, now),
        reminder_lead_days=user.reminder_lead_days,
        notifications_on=user.notifications_on,
        has_push_token=user.push_token is not None,
    )


def edit_account(session: Session, user_id: UUID, edit: AccountEdit) -> User:
    user = lock_account(session, user_id)
    if edit.push_token is not None:
        # A phone that changes hands must stop receiving the previous account's reminders.
        session.execute(
            update(User)
            .where(User.push_token == edit.push_token, User.id != user_id)
            .values(push_token=None)
        )
    if "push_token" in edit.model_fields_set:
        user.push_token = edit.push_token
    if edit.reminder_lead_days is not None:
        user.reminder_lead_days = edit.reminder_lead_days
    if edit.notifications_on is not None:
        user.notifications_on = edit.notifications_on
    if edit.model_fields_set & {"reminder_lead_days", "notifications_on"}:
        reschedule_account_reminders(session, user, datetime.now(UTC))
    session.commit()
    return user


def delete_account(session: Session, user_id: UUID) -> list[str]:
    """Delete every row of the account, and return the storage paths scheduled for deletion."""
    user = lock_account(session, user_id)
    page_paths = select(Page.storage_path).join(Document).where(Document.user_id == user_id)
    paths = list(session.scalars(page_paths))
    schedule_deletions(session, paths)
    session.execute(delete(User).where(User.id == user_id))
    session.commit()

    # Sign-in locks these rows before the user's, so deleting them under that lock could deadlock.
    session.execute(delete(EmailCode).where(EmailCode.email == user.email))
    delete_counters(session, [user.email, str(user_id)])
    session.commit()
    return paths
