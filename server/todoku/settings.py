"""Settings read from the environment. Each process requires only those that it uses."""

from typing import Annotated, Literal, TypeVar

from pydantic import EmailStr, Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SESSION_SECRET_LENGTH = 32

DatabaseUrl = Annotated[str, Field(pattern=r"^postgresql(\+psycopg)?://")]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: DatabaseUrl


class BrokerSettings(DatabaseSettings):
    broker_url: str | None = None


class StorageSettings(EnvironmentSettings):
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr
    s3_region: str = "ap-northeast-1"
    s3_endpoint_url: str | None = None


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
    apple_keys_url: str = "https://appleid.apple.com/auth/keys"


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
