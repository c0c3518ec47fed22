"""Turns verified purchases into premium time. Nothing else sets `premium_until`."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from todoku.accounts.locking import lock_account
from todoku.accounts.models import User
from todoku.billing.models import Purchase
from todoku.errors import ReceiptInUseError
from todoku.integrations.receipts import VerifiedPurchase


def record_purchase(session: Session, user_id: UUID, purchase: VerifiedPurchase) -> User:
    user = lock_account(session, user_id)
    terms = {
        "plan_id": purchase.plan_id,
        "expires_at": purchase.expires_at,
        "will_renew": purchase.will_renew,
    }
    recorded_id = session.scalar(
        insert(Purchase)
        .values(id=purchase.purchase_id, user_id=user_id, **terms)
        .on_conflict_do_update(
            index_elements=[Purchase.id], set_=terms, where=Purchase.user_id == user_id
        )
        .returning(Purchase.id)
    )
    if recorded_id is None:
        raise ReceiptInUseError("receipt is for a purchase that serves another account")
    user.premium_until = session.scalar(
        select(func.max(Purchase.expires_at)).where(Purchase.user_id == user_id)
    )
    session.commit()
    return user


def find_latest_purchase(session: Session, user_id: UUID) -> Purchase | None:
    return session.scalar(
        select(Purchase).filter_by(user_id=user_id).order_by(Purchase.expires_at.desc()).limit(1)
    )
