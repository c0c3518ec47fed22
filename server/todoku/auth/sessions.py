"""Revocable sessions: a signed token names a row, and is valid only while that row exists."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from todoku.accounts.locking import AccountDeletedError, lock_account
from todoku.accounts.models import User
from todoku.accounts.service import load_account
from todoku.auth.models import AuthSession
from todoku.auth.schemas import SessionResponse
from todoku.errors import UnauthorizedError

# Some users get an official letter only every month or two.
SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"


def start_session(session: Session, user: User, secret: str) -> SessionResponse:
    auth_session = AuthSession(user=user, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    session.add(auth_session)
    session.commit()
    return build_session_response(session, auth_session, secret)


def renew_session(session: Session, auth_session: AuthSession, secret: str) -> SessionResponse:
    session.execute(
        update(AuthSession)
        .where(AuthSession.id == auth_session.id)
        .values(expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    )
    session.commit()
    return build_session_response(session, auth_session, secret)


def end_session(session: Session, auth_session: AuthSession) -> None:
    user = lock_account(session, auth_session.user_id)
    user.push_token = None
    session.execute(delete(AuthSession).where(AuthSession.id == auth_session.id))
    session.commit()


def authenticate_token(session: Session, token: str, secret: str) -> AuthSession:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(secret),
            algorithms=[TOKEN_ALGORITHM],
            # Expiry is checked below, so that a long-unused phone still learns of a deletion.
            options={"require": ["exp", "sid", "sub"], "verify_exp": False},
        )
    except jwt.PyJWTError as error:
        raise UnauthorizedError("token is invalid") from error
    auth_session = session.get(AuthSession, UUID(claims["sid"]))
    if auth_session is None and session.get(User, user_id := UUID(claims["sub"])) is None:
        raise AccountDeletedError(user_id)
    now = datetime.now(UTC)
    if auth_session is None or auth_session.expires_at <= now or claims["exp"] <= now.timestamp():
        raise UnauthorizedError("token has expired, or its session has ended")
    return auth_session


def load_signing_key(secret: str) -> jwt.Key:
    return jwt.Key.load(secret, TOKEN_ALGORITHM)


def build_session_response(
    session: Session, auth_session: AuthSession, secret: str
) -> SessionResponse:
    claims = {
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "exp": auth_session.expires_at,
    }
    return SessionResponse(
        token=jwt.encode(claims, load_signing_key(secret), algorithm=TOKEN_ALGORITHM),
        expires_at=auth_session.expires_at,
        account=load_account(session, auth_session.user),
    )
