"""The /dev routes behind the app's fake mail inbox and fake Apple button."""

from fastapi import APIRouter

from dev.fakes.apple import create_identity_token
from dev.fakes.mailer import ConsoleMailer
from todoku.auth.schemas import Email
from todoku.camel_model import CamelModel


class SentCode(CamelModel):
    email: str
    code: str


class AppleTokenRequest(CamelModel):
    nonce: str
    email: Email = "apple@example.com"


def create_sign_in_router(mailer: ConsoleMailer) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/sign-in-codes")
    async def list_sent_codes(email: Email | None = None) -> list[SentCode]:
        """Returns the latest code of every address, or of `email` alone, newest first."""
        return [
            SentCode(email=recipient, code=code)
            for recipient, code in reversed(mailer.codes_by_email.items())
            if email in (None, recipient)
        ]

    @router.post("/apple-token")
    async def issue_apple_token(request: AppleTokenRequest) -> dict[str, str]:
        return {"identityToken": create_identity_token(request.nonce, request.email)}

    return router
