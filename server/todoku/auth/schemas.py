"""Request and response models of the sign-in endpoints."""

import unicodedata
from datetime import datetime
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, Field

from todoku.accounts.schemas import AccountResponse
from todoku.camel_model import CamelModel
from todoku.storable_text import StorableText


def normalize_email(text: str) -> str:
    """Return the address in lowercase ASCII. A Japanese keyboard may have typed it full-width."""
    address = validate_email(
        unicodedata.normalize("NFKC", text).strip(),
        allow_smtputf8=False,
        check_deliverability=False,
    )
    return f"{address.local_part}@{address.ascii_domain}".lower()


def normalize_code(value: object) -> object:
    """Turn a code that was pasted or typed full-width, such as `４８２ ７１９`, into `482719`."""
    if not isinstance(value, str):
        return value
    return "".join(unicodedata.normalize("NFKC", value).replace("-", "").split())


Email = Annotated[
    str,
    Field(max_length=320, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
SignInCode = Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(normalize_code)]
Token = Annotated[str, Field(min_length=1, max_length=8192), StorableText]


class EmailCodeRequest(CamelModel):
    email: Email


class EmailVerifyRequest(CamelModel):
    email: Email
    code: SignInCode


class AppleSignInRequest(CamelModel):
    identity_token: Token
    nonce: Token = Field(description="The raw nonce. The token holds its SHA-256 in hexadecimal.")


class SessionResponse(CamelModel):
    token: str
    expires_at: datetime
    account: AccountResponse
