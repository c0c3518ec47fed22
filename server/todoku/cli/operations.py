"""One-off commands for operators and developers."""

import json
from typing import Annotated
from uuid import UUID

import typer

from todoku.cli.preconditions import require_migrated_database
from todoku.database import create_database_engine, create_session_factory
from todoku.errors import NotFoundError
from todoku.logs import configure_logging
from todoku.settings import DatabaseSettings, WorkerSettings, load_settings

app = typer.Typer()


@app.command("migrate")
def run_migrations() -> None:
    """Bring the database at DATABASE_URL up to date."""
    settings = load_settings(DatabaseSettings)

    from todoku.migrations.runner import migrate_database

    migrate_database(settings.database_url)
    typer.echo("The database is up to date.")


@app.command("reprocess")
def reprocess_documents(
    document_ids: Annotated[list[UUID] | None, typer.Argument(show_default=False)] = None,
    all_documents: Annotated[bool, typer.Option("--all", help="Every ready document.")] = False,
) -> None:
    """Extract ready documents again. Keeps users' edits and uses no quota."""
    if all_documents == bool(document_ids):
        raise typer.BadParameter("pass either document IDs or --all")
    settings = load_settings(WorkerSettings)
    require_migrated_database(settings.database_url)

    from todoku.documents.reprocessing import list_ready_document_ids, reprocess_document
    from todoku.extractor_setup import create_extractor
    from todoku.production import create_worker_dependencies

    configure_logging()
    dependencies = create_worker_dependencies(settings, create_extractor(settings).extractor)
    document_ids = document_ids or list_ready_document_ids(dependencies.session_factory)
    failure_count = 0
    for document_id in document_ids:
        try:
            failure = reprocess_document(dependencies, document_id)
            outcome: str = failure.code if failure else "reprocessed"
        except NotFoundError:
            outcome = "not_found"
        typer.echo(f"{document_id}: {outcome}")
        failure_count += outcome != "reprocessed"
    typer.echo(f"{len(document_ids) - failure_count} reprocessed, {failure_count} left unchanged")
    raise typer.Exit(1 if failure_count else 0)


@app.command("check-storage")
def check_storage() -> None:
    """Check that storage and the database agree, and exit with 1 if they do not."""
    settings = load_settings(WorkerSettings)
    require_migrated_database(settings.database_url)

    from todoku.integrations.object_storage import S3Storage
    from todoku.storage.consistency import check_consistency

    session_factory = create_session_factory(create_database_engine(settings.database_url))
    report = check_consistency(session_factory, S3Storage(settings))
    for path in report.missing_paths:
        typer.echo(f"missing from storage: {path}")
    for path in report.orphaned_paths:
        typer.echo(f"unknown to the database: {path}")
    typer.echo(
        f"{report.page_count} pages, {report.pending_deletion_count} pending deletions, "
        f"{len(report.missing_paths)} missing, {len(report.orphaned_paths)} unknown"
    )
    raise typer.Exit(1 if report.missing_paths or report.orphaned_paths else 0)


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI schema, from which the app's API types are generated."""
    from todoku.api import declare_api

    typer.echo(json.dumps(declare_api().openapi(), indent=2))
