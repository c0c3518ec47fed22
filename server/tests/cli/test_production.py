"""The production commands and dependencies, on local services."""

import pytest

from dev.fakes.apple import create_identity_token
from tests.support.api import (
    EMAIL,
    create_signed_in_client,
    get_document,
    get_error,
    scan_document,
    submit_receipt,
)
from tests.support.state import list_stored_paths
from todoku.api import create_api
from todoku.integrations.object_storage import S3Storage
from todoku.production import create_api_dependencies
from todoku.settings import ApiSettings


@pytest.fixture
def storage(s3_settings):
    return S3Storage(s3_settings)


@pytest.fixture
def production_client(production_environment, monkeypatch):
    for name, value in production_environment.items():
        monkeypatch.setenv(name, value)
    return create_signed_in_client(create_api(create_api_dependencies(ApiSettings())), EMAIL)


@pytest.mark.parametrize(
    ("command", "variable"),
    [
        ("serve", "SESSION_SECRET"),
        ("serve", "SMTP_HOST"),
        ("serve", "APPLE_BUNDLE_ID"),
        ("worker scans", "S3_SECRET_ACCESS_KEY"),
        ("beat", "DATABASE_URL"),
        ("migrate", "DATABASE_URL"),
    ],
)
def test_command_refuses_to_start_without_a_setting(
    run_command, production_environment, command, variable
):
    result = run_command(*command.split(), environment=production_environment | {variable: ""})

    assert result.exit_code == 1
    assert f"{variable}: Field required" in result.output


def test_short_secret_is_refused_without_being_printed(run_command, production_environment):
    result = run_command("serve", environment=production_environment | {"SESSION_SECRET": "s3cr3t"})

    assert "SESSION_SECRET" in result.output
    assert "s3cr3t" not in result.output


def test_production_refuses_the_dev_receipt(production_client):
    assert get_error(submit_receipt(production_client)) == (400, "receipt_invalid")


def test_production_refuses_the_dev_apple_token(production_client):
    request = {"identityToken": create_identity_token("nonce", EMAIL), "nonce": "nonce"}

    response = production_client.post("/auth/apple", json=request)

    assert get_error(response) == (400, "apple_token_invalid")


def test_production_has_no_dev_routes(production_client):
    assert production_client.get("/dev/sign-in-codes").status_code == 404


def test_reprocess_updates_every_ready_document(
    run_command, production_environment, client, extractor
):
    document = scan_document(client)
    extractor.fields = {"amountYen": 1}

    result = run_command("reprocess", "--all", environment=production_environment)

    assert result.exit_code == 0
    assert get_document(client, document)["amountYen"] == 1


def test_reprocess_needs_documents_to_be_named(run_command, production_environment):
    assert run_command("reprocess", environment=production_environment).exit_code == 2


def test_storage_check_passes_after_a_scan(run_command, production_environment, client):
    scan_document(client)

    assert run_command("check-storage", environment=production_environment).exit_code == 0


def test_storage_check_names_each_disagreement(
    run_command, production_environment, client, storage
):
    scan_document(client)
    [page_path] = list_stored_paths(storage)
    storage.delete_objects([page_path])
    storage.put_object("pages/orphan", b"")

    result = run_command("check-storage", environment=production_environment)

    assert result.exit_code == 1
    assert f"missing from storage: {page_path}" in result.output
    assert "unknown to the database: pages/orphan" in result.output
