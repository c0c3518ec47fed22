from io import StringIO

from alembic import command

from dev.databases import create_temporary_database
from dev.subprocesses import run_module
from tests.support.api import list_documents, scan_document
from todoku.migrations.runner import create_alembic_config, migrate_database


def test_migrated_schema_matches_the_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations" in config.stdout.getvalue()


def test_migrating_again_keeps_the_data(client, database_url):
    document = scan_document(client)

    migrate_database(database_url)

    assert list_documents(client) == [document]


def test_parallel_first_migrations_both_succeed():
    with (
        create_temporary_database() as database_url,
        run_module(["todoku", "migrate"], {"DATABASE_URL": database_url}) as first_process,
        run_module(["todoku", "migrate"], {"DATABASE_URL": database_url}) as second_process,
    ):
        assert [first_process.wait(), second_process.wait()] == [0, 0]
