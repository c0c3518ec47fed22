"""Delivery of sign-in codes."""

from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from todoku.errors import MailUnavailableError
from todoku.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 10


class Mailer(Protocol):
    async def send_sign_in_code(self, email: str, code: str, lifetime: timedelta) -> None:
        """Raise `MailUnavailableError` unless the message was accepted for delivery."""
        ...


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_sign_in_code(self, email: str, code: str, lifetime: timedelta) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                build_code_message(settings.mail_sender, email, code, lifetime),
                recipients=[email],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailUnavailableError(f"SMTP delivery failed: {type(error).__name__}") from error


def build_code_message(sender: str, recipient: str, code: str, lifetime: timedelta) -> EmailMessage:
    message = EmailMessage()
    message["From"] = f"Todoku <{sender}>"
    message["To"] = recipient
    message["Subject"] = f"{code} is your Todoku sign-in code"
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
    message.set_content(
        f"Your Todoku sign-in code is {code}.\n\n"
        f"It works once, for the next {lifetime // timedelta(minutes=1)} minutes.\n\n"
        "If you did not ask for it, you can ignore this message.\n"
    )
    return message
