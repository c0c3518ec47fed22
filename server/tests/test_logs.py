"""Logs name a failure and its location, and hold no letter text, address, code or token."""

import logging

import pytest
from sqlalchemy import update

from tests.support.api import (
    EMAIL,
    get_error,
    get_token,
    patch_document,
    request_code,
    scan_document,
    verify_code,
)
from todoku.broker import create_celery_app
from todoku.documents.models import Document
from todoku.integrations.mailer import SmtpMailer
from todoku.settings import BrokerSettings
from todoku.tasks import register_tasks

LETTER_TEXT = "山田太郎様の滞納"  # "Mr Yamada Taro's arrears"


@pytest.fixture(autouse=True)
def production_log_level(caplog):
    caplog.set_level(logging.ERROR, "mail.log")  # The test's own SMTP server.
    caplog.set_level(logging.INFO)


def test_extractor_exception_is_logged_without_its_message(client, extractor, caplog):
    extractor.on_extract = lambda: int(LETTER_TEXT)

    scan_document(client)

    assert "ValueError" in caplog.text
    assert "in extract_document" in caplog.text
    assert LETTER_TEXT not in caplog.text


def test_schema_mismatch_is_logged_without_its_input(client, extractor, caplog):
    extractor.fields = {"deadline": LETTER_TEXT}

    scan_document(client)

    assert "ValidationError" in caplog.text
    assert LETTER_TEXT not in caplog.text


def test_database_error_is_logged_without_its_row(client, caplog, monkeypatch):
    def violate_constraint(session, *_):
        session.execute(update(Document).values(issuer_ja=LETTER_TEXT, title_en=None))

    monkeypatch.setattr("todoku.documents.service.edit_document", violate_constraint)

    response = patch_document(client, scan_document(client))

    assert get_error(response) == (500, "internal_error")
    assert "NotNullViolation" in caplog.text
    assert LETTER_TEXT not in caplog.text + response.text
    assert get_token(client) not in caplog.text


def test_task_failure_is_logged_without_its_message(
    worker_dependencies, database_url, caplog, monkeypatch
):
    monkeypatch.setattr("todoku.tasks.send_due_reminders", lambda *_: int(LETTER_TEXT))
    celery_app = create_celery_app(BrokerSettings(database_url=database_url))
    register_tasks(celery_app, worker_dependencies)

    celery_app.tasks["send_reminders"].apply()

    assert "ValueError" in caplog.text
    assert LETTER_TEXT not in caplog.text


class TestSignIn:
    @pytest.fixture
    def mailer(self, smtp_settings):
        return SmtpMailer(smtp_settings)

    def test_sign_in_logs_no_address_code_or_token(self, anonymous_client, smtp_server, caplog):
        request_code(anonymous_client)
        code = smtp_server.read_last_code()

        token = verify_code(anonymous_client, code).json()["token"]

        assert [secret for secret in (EMAIL, code, token) if secret in caplog.text] == []

    def test_refused_mail_is_logged_without_its_address(
        self, anonymous_client, smtp_server, caplog
    ):
        smtp_server.reply = f"550 {EMAIL} does not exist"

        request_code(anonymous_client)

        assert "mail_unavailable" in caplog.text
        assert EMAIL not in caplog.text
