"""Sign-in by a six-digit code sent to an e-mail address."""

import secrets
from datetime import UTC, datetime, timedelta

from fastapi.concurrency import run_in_threadpool
from passlib.hash import pbkdf2_sha256
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from todoku.auth.models import EmailCode
from todoku.dependencies import ApiDependencies
from todoku.errors import CodeExpiredError, CodeIncorrectError, MailUnavailableError
from todoku.rate_limits.service import record_hit, refund_hit

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


async def send_code(dependencies: ApiDependencies, email: str, client_network: str) -> None:
    """Send a new code, holding no thread or database connection while the mail server answers.

    A failed delivery leaves the previous code valid and does not count against the address.
    """
    await run_in_threadpool(count_code_request, dependencies, email, client_network)
    code = generate_code()
    try:
        await dependencies.mailer.send_sign_in_code(email, code, CODE_LIFETIME)
    except MailUnavailableError:
        await run_in_threadpool(refund_code_request, dependencies, email)
        raise
    await run_in_threadpool(store_code, dependencies, email, code)


def count_code_request(dependencies: ApiDependencies, email: str, client_network: str) -> None:
    with dependencies.session_factory.begin() as session:
        record_hit(session, dependencies.rate_limits.codes_per_client, client_network)
        record_hit(session, dependencies.rate_limits.codes_per_address, email)


def refund_code_request(dependencies: ApiDependencies, email: str) -> None:
    with dependencies.session_factory.begin() as session:
        refund_hit(session, dependencies.rate_limits.codes_per_address, email)


def store_code(dependencies: ApiDependencies, email: str, code: str) -> None:
    values = {
        "code_hash": pbkdf2_sha256.hash(code),
        "attempt_count": 0,
        "expires_at": datetime.now(UTC) + CODE_LIFETIME,
    }
    with dependencies.session_factory.begin() as session:
        session.execute(
            insert(EmailCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[EmailCode.email], set_=values)
        )


def redeem_code(session: Session, email: str, code: str) -> None:
    """Use up the address's code, or count a failed attempt and raise."""
    # The row lock makes parallel guesses share the attempts.
    email_code = session.get(EmailCode, email, with_for_update=True)
    if (
        email_code is None
        or email_code.expires_at <= datetime.now(UTC)
        or email_code.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise CodeExpiredError("email has no valid code")
    if not pbkdf2_sha256.verify(code, email_code.code_hash):
        email_code.attempt_count += 1
        session.commit()
        raise CodeIncorrectError(
            "code does not match", attempts_left=MAX_ATTEMPT_COUNT - email_code.attempt_count
        )
    session.delete(email_code)
