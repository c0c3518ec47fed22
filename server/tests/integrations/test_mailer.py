import pytest

from tests.support.api import EMAIL, get_error, request_code, verify_code
from todoku.integrations.mailer import SmtpMailer


@pytest.fixture
def mailer(smtp_settings):
    return SmtpMailer(smtp_settings)


def request_codes_during_outage(client, smtp_server, request_count):
    smtp_server.stop()
    responses = [request_code(client) for _ in range(request_count)]
    smtp_server.start()
    return responses


def test_mailed_code_signs_in(anonymous_client, smtp_server):
    request_code(anonymous_client)

    assert smtp_server.messages[0]["To"] == EMAIL
    assert verify_code(anonymous_client, smtp_server.read_last_code()).status_code == 200


def test_outage_is_reported(anonymous_client, smtp_server):
    [response] = request_codes_during_outage(anonymous_client, smtp_server, 1)

    assert get_error(response) == (503, "mail_unavailable")


def test_requests_during_an_outage_do_not_lock_the_address_out(anonymous_client, smtp_server):
    request_codes_during_outage(anonymous_client, smtp_server, 6)

    assert request_code(anonymous_client).status_code == 204


def test_failed_resend_leaves_the_delivered_code_valid(anonymous_client, smtp_server):
    request_code(anonymous_client)

    request_codes_during_outage(anonymous_client, smtp_server, 1)

    assert verify_code(anonymous_client, smtp_server.read_last_code()).status_code == 200


def test_code_is_not_sent_in_the_clear_when_starttls_is_missing(
    anonymous_client, smtp_server, smtp_settings
):
    smtp_settings.smtp_security = "starttls"

    assert get_error(request_code(anonymous_client)) == (503, "mail_unavailable")
    assert smtp_server.messages == []
