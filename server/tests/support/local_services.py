"""Fixtures that run S3 and SMTP servers on the loopback interface."""

import re
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from dev.local_production import build_production_environment, create_bucket, run_s3_server
from dev.subprocesses import LOOPBACK_HOST, find_free_port
from todoku.settings import SmtpSettings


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
    with run_s3_server() as port:
        yield port


@pytest.fixture
def s3_settings(s3_port):
    return create_bucket(s3_port)


@pytest.fixture
def production_environment(database_url, s3_settings, smtp_server):
    return build_production_environment(database_url, s3_settings, smtp_server.port)
