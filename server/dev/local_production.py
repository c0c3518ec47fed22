"""Settings that point the production processes at loopback services, for tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import boto3

from dev.subprocesses import LOOPBACK_HOST, find_free_port, is_port_open, run_module, wait_until
from todoku.settings import StorageSettings

S3_CREDENTIAL = "local"
S3_REGION = "us-east-1"


@contextmanager
def run_s3_server() -> Iterator[int]:
    """Run moto's S3 server, and yield its port."""
    port = find_free_port()
    arguments = ["moto.server", f"--host={LOOPBACK_HOST}", f"--port={port}"]
    with run_module(arguments, {}):
        wait_until(lambda: is_port_open(port))
        yield port


def create_bucket(s3_port: int) -> StorageSettings:
    settings = StorageSettings(
        s3_bucket=uuid4().hex,
        s3_access_key_id=S3_CREDENTIAL,
        s3_secret_access_key=S3_CREDENTIAL,
        s3_region=S3_REGION,
        s3_endpoint_url=f"http://{LOOPBACK_HOST}:{s3_port}",
    )
    session = boto3.Session(S3_CREDENTIAL, S3_CREDENTIAL, region_name=S3_REGION)
    client = session.client("s3", endpoint_url=settings.s3_endpoint_url)
    client.create_bucket(Bucket=settings.s3_bucket)
    return settings


def build_production_environment(
    database_url: str, storage_settings: StorageSettings, smtp_port: int
) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "BROKER_URL": "",
        "VISION_MODEL_URL": "",
        "SESSION_SECRET": uuid4().hex,
        "APPLE_BUNDLE_ID": "com.example.todoku",
        "APPLE_KEYS_URL": f"http://{LOOPBACK_HOST}:{find_free_port()}/keys",
        "S3_BUCKET": storage_settings.s3_bucket,
        "S3_ACCESS_KEY_ID": S3_CREDENTIAL,
        "S3_SECRET_ACCESS_KEY": S3_CREDENTIAL,
        "S3_REGION": S3_REGION,
        "S3_ENDPOINT_URL": str(storage_settings.s3_endpoint_url),
        "MAIL_SENDER": "sign-in@example.com",
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
    }
