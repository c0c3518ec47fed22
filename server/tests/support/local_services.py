"""Fixtures that run S3 and SMTP servers on the loopback interface."""

import re
from email import message_from_bytes, policy
from uuid import uuid4

import boto3
import pytest
from aiosmtpd.controller import Controller

from dev.subprocesses import LOOPBACK_HOST, find_free_port
from todoku.settings import SmtpSettings, StorageSettings


class SmtpServer:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.reply = "250 OK"

    def start(self):
        self.controller = Controller(self, LOOPBACK_HOST, self.port, ready_timeout=30)
        self.controller.start()

    def stop(self):
        self.controller.stop()

    def read_last_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_content())[0]

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    server.start()
    yield server
    server.stop()


@pytest.fixture
def smtp_settings(smtp_server):
    return SmtpSettings(
        mail_sender="sign-in@example.com",
        smtp_host=LOOPBACK_HOST,
        smtp_port=smtp_server.port,
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
    )


@pytest.fixture(scope="session")
def s3_port():
    # Imported here because it takes a second, which most test runs need not spend.
    from moto.server import ThreadedMotoServer

    server = ThreadedMotoServer(LOOPBACK_HOST, port=0, verbose=False)
    server.start()
    yield server.get_host_and_port()[1]
    server.stop()


@pytest.fixture
def s3_settings(s3_port):
    """The settings of a new, empty bucket."""
    settings = StorageSettings(
        s3_bucket=uuid4().hex,
        s3_access_key_id="test",
        s3_secret_access_key="test",
        s3_region="us-east-1",
        s3_endpoint_url=f"http://{LOOPBACK_HOST}:{s3_port}",
    )
    session = boto3.Session("test", "test", region_name=settings.s3_region)
    client = session.client("s3", endpoint_url=settings.s3_endpoint_url)
    client.create_bucket(Bucket=settings.s3_bucket)
    return settings


@pytest.fixture
def production_environment(database_url, s3_settings, smtp_settings):
    """Every variable that the production processes need, pointing at local servers."""
    return {
        "DATABASE_URL": database_url,
        "BROKER_URL": "",
        "SESSION_SECRET": "another-secret-of-at-least-thirty-two-characters",
        "APPLE_BUNDLE_ID": "com.example.todoku",
        "APPLE_KEYS_URL": f"http://{LOOPBACK_HOST}:{find_free_port()}/keys",
        "S3_BUCKET": s3_settings.s3_bucket,
        "S3_ACCESS_KEY_ID": "test",
        "S3_SECRET_ACCESS_KEY": "test",
        "S3_REGION": s3_settings.s3_region,
        "S3_ENDPOINT_URL": s3_settings.s3_endpoint_url,
        "MAIL_SENDER": smtp_settings.mail_sender,
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_settings.smtp_port),
        "SMTP_SECURITY": "none",
    }
