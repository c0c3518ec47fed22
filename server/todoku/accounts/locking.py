"""The one lock that orders all writes to an account and its documents."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from todoku.accounts.models import User
from todoku.errors import ErrorCode, UnauthorizedError


class AccountDeletedError(UnauthorizedError):
    """The account that a token, request or task names no longer exists."""

    code = ErrorCode.ACCOUNT_DELETED

    def __init__(self, user_id: UUID) -> None:
        super().__init__(f"user_id={user_id} was deleted")


def lock_account(session: Session, user_id: UUID) -> User:
    """Lock the user's row until the transaction ends, and advance its revision.

    A transaction calls this before it reads the rows that it will change. That makes the quota
    atomic, rules out deadlocks between an account's rows, and invalidates the list's ETag.
    """
    user = session.scalar(
        update(User).where(User.id == user_id).values(revision=User.revision + 1).returning(User),
        execution_options={"populate_existing": True},
    )
    if user is None:
        raise AccountDeletedError(user_id)
    return user
