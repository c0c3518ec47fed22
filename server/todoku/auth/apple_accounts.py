"""Finds the account of a verified Apple identity."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from todoku.accounts.models import User
from todoku.accounts.service import get_or_create_user
from todoku.errors import AppleTokenInvalidError
from todoku.integrations.apple import AppleIdentity


def get_or_create_apple_user(session: Session, identity: AppleIdentity) -> User:
    """Match the subject first, because the address of an Apple account can change."""
    user = session.scalar(select(User).where(User.auth_id == identity.subject))
    if user is not None:
        return user
    if identity.verified_email is None:
        raise AppleTokenInvalidError("identityToken has no verified e-mail address")
    user = get_or_create_user(session, identity.verified_email.lower())
    user.auth_id = identity.subject
    return user
