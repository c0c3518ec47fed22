from datetime import timedelta


class ConsoleMailer:
    """Prints each code, and remembers the latest one of each address, oldest address first."""

    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}

    async def send_sign_in_code(self, email: str, code: str, lifetime: timedelta) -> None:
        self.codes_by_email.pop(email, None)
        self.codes_by_email[email] = code
        print(f"Sign-in code for {email}: {code}", flush=True)
