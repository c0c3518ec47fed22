"""Settings read from the environment. Each process requires only those that it uses."""

from typing import Annotated, Literal, TypeVar

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SESSION_SECRET_LENGTH = 32

DatabaseUrl = Annotated[str, Field(pattern=r"^postgresql(\+psycopg)?://")]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: DatabaseUrl


class BrokerSettings(DatabaseSettings):
    broker_url: str | None = None


class StorageSettings(BrokerSettings):
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr
    s3_region: str = "ap-northeast-1"
    s3_endpoint_url: str | None = None


class WorkerSettings(StorageSettings):
    pass


class ApiSettings(StorageSettings):
    session_secret: SecretStr = Field(min_length=MIN_SESSION_SECRET_LENGTH)
    apple_bundle_id: str
    mail_sender: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
