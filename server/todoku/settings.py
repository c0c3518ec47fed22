"""Settings read from the environment. Each process requires only those that it uses."""

from contextlib import suppress
from typing import Annotated, Literal, TypeVar

from pydantic import AfterValidator, EmailStr, Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

MIN_SESSION_SECRET_LENGTH = 32
POSTGRESQL_SCHEMES = {"postgres", "postgresql", "postgresql+psycopg"}


def normalize_database_url(text: str) -> str:
    """Return `text` with the scheme `postgresql`, which SQLAlchemy, Kombu and psycopg all read."""
    # The parser's own error can quote the password.
    with suppress(ArgumentError, ValueError):
        url = make_url(text)
        if url.drivername in POSTGRESQL_SCHEMES and "@" not in (url.host or ""):
            return url.set(drivername="postgresql").render_as_string(hide_password=False)
    raise ValueError("expected postgresql://user:password@host/name, with the password URL-encoded")


DatabaseUrl = Annotated[str, AfterValidator(normalize_database_url)]
RedisUrl = Annotated[str, Field(pattern=r"^rediss?://")]
ServiceUrl = Annotated[str, Field(pattern=r"^https?://")]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: DatabaseUrl


class BrokerSettings(DatabaseSettings):
    broker_url: RedisUrl | None = None


class StorageSettings(EnvironmentSettings):
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr
    s3_region: str = "ap-northeast-1"
    s3_endpoint_url: ServiceUrl | None = None


class SmtpSettings(EnvironmentSettings):
    mail_sender: EmailStr
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None


class ExtractorSettings(EnvironmentSettings):
    """A vision model reads every letter if `vision_model_url` is set, and none otherwise."""

    vision_model_url: HttpUrl | None = None
    vision_model_name: str = "default"
    vision_model_api_key: SecretStr | None = None
    vision_model_timeout_seconds: float = Field(default=40, gt=0, le=60)


class WorkerSettings(BrokerSettings, StorageSettings, ExtractorSettings):
    pass


class ApiSettings(BrokerSettings, StorageSettings, SmtpSettings):
    session_secret: SecretStr = Field(min_length=MIN_SESSION_SECRET_LENGTH)
    apple_bundle_id: str
    apple_keys_url: ServiceUrl = "https://appleid.apple.com/auth/keys"


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
