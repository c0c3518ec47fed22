from fastapi import APIRouter, Depends, status

from todoku.accounts.service import get_or_create_user
from todoku.auth.apple_accounts import get_or_create_apple_user
from todoku.auth.current_user import CurrentAuthSession
from todoku.auth.email_codes import redeem_code, send_code
from todoku.auth.schemas import (
    AppleSignInRequest,
    EmailCodeRequest,
    EmailVerifyRequest,
    SessionResponse,
)
from todoku.auth.sessions import end_session, renew_session, start_session
from todoku.database import DatabaseSession
from todoku.dependencies import Dependencies
from todoku.rate_limits.client_network import ClientNetwork
from todoku.rate_limits.service import record_hit

router = APIRouter(prefix="/auth", tags=["auth"])


def count_sign_in_attempt(
    client_network: ClientNetwork, session: DatabaseSession, dependencies: Dependencies
) -> None:
    record_hit(session, dependencies.rate_limits.sign_ins_per_client, client_network)
    session.commit()


@router.post("/email/request", status_code=status.HTTP_204_NO_CONTENT)
async def request_email_code(
    request: EmailCodeRequest, client_network: ClientNetwork, dependencies: Dependencies
) -> None:
    """Sends a code that replaces any earlier one, whether or not the address has an account."""
    await send_code(dependencies, request.email, client_network)


@router.post("/email/verify", dependencies=[Depends(count_sign_in_attempt)])
def verify_email_code(
    request: EmailVerifyRequest, session: DatabaseSession, dependencies: Dependencies
) -> SessionResponse:
    redeem_code(session, request.email, request.code)
    user = get_or_create_user(session, request.email)
    return start_session(session, user, dependencies.session_secret)


@router.post("/apple", dependencies=[Depends(count_sign_in_attempt)])
def sign_in_with_apple(
    request: AppleSignInRequest, session: DatabaseSession, dependencies: Dependencies
) -> SessionResponse:
    verifier = dependencies.apple_verifier
    identity = verifier.verify_identity_token(request.identity_token, request.nonce)
    user = get_or_create_apple_user(session, identity)
    return start_session(session, user, dependencies.session_secret)


@router.post("/refresh")
def refresh_session(
    auth_session: CurrentAuthSession, session: DatabaseSession, dependencies: Dependencies
) -> SessionResponse:
    """Extends the session. Its earlier tokens stay valid until their own expiry."""
    return renew_session(session, auth_session, dependencies.session_secret)


@router.post("/sign-out", status_code=status.HTTP_204_NO_CONTENT)
def sign_out(auth_session: CurrentAuthSession, session: DatabaseSession) -> None:
    """Ends this session and clears the account's push token."""
    end_session(session, auth_session)
