"""The production commands and dependencies, on local services."""

import pytest

from dev.databases import create_temporary_database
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


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("SESSION_SECRET", "s3cr3t"),
        ("DATABASE_URL", "mysql://user:s3cr3t@127.0.0.1/todoku"),
        ("DATABASE_URL", "postgresql://user:s3cr3t/todoku"),
        ("BROKER_URL", ":s3cr3t@127.0.0.1"),
        ("S3_ENDPOINT_URL", "127.0.0.1"),
    ],
)
def test_invalid_setting_is_named_without_being_printed(
    run_command, production_environment, variable, value
):
    result = run_command("serve", environment=production_environment | {variable: value})

    assert f"{variable}: " in result.output
    assert "s3cr3t" not in result.output


@pytest.mark.parametrize("scheme", ["postgres", "postgresql+psycopg"])
def test_database_url_may_have_another_postgresql_scheme(run_command, database_url, scheme):
    environment = {"DATABASE_URL": database_url.replace("postgresql", scheme, 1)}

    assert run_command("migrate", environment=environment).exit_code == 0


def test_missing_database_is_named_as_the_cause(run_command, database_url):
    result = run_command("guides", "check", environment={"DATABASE_URL": f"{database_url}_missing"})

    assert result.exit_code == 1
    assert result.output.startswith("Cannot use the database at DATABASE_URL:")


@pytest.mark.parametrize(
    "command", ["serve", "worker scans", "reprocess --all", "check-storage", "guides publish"]
)
def test_command_refuses_an_unmigrated_database(run_command, production_environment, command):
    with create_temporary_database() as database_url:
        environment = production_environment | {"DATABASE_URL": database_url}
        result = run_command(*command.split(), environment=environment)

    assert result.exit_code == 1
    assert "python -m todoku migrate" in result.output


@pytest.mark.parametrize("command", ["reprocess --all", "check-storage"])
def test_missing_bucket_is_named_as_the_cause(run_command, production_environment, client, command):
    scan_document(client)
    environment = production_environment | {"S3_BUCKET": "absent"}

    result = run_command(*command.split(), environment=environment)

    assert (result.exit_code, result.output) == (1, "S3 refused the request: code=NoSuchBucket\n")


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
