"""Route dependencies that require a bearer token."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from todoku.accounts.models import User
from todoku.auth.models import AuthSession
from todoku.auth.sessions import authenticate_token
from todoku.database import DatabaseSession
from todoku.dependencies import Dependencies
from todoku.errors import UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_auth_session(
    credentials: BearerCredentials, session: DatabaseSession, dependencies: Dependencies
) -> AuthSession:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no bearer token")
    return authenticate_token(session, credentials.credentials, dependencies.session_secret)


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]


async def get_current_user(auth_session: CurrentAuthSession) -> User:
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]
