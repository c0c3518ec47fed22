"""`python -m dev`: the server on a developer's machine. It needs only PostgreSQL."""

import shutil
from datetime import UTC, datetime
from typing import Annotated

import psycopg
import typer
from sqlalchemy import make_url

from dev.api import create_dev_api
from dev.databases import create_database, drop_database
from dev.fakes.storage import DirectoryStorage
from dev.seeding import TEST_LOGIN_EMAIL, seed_test_login
from dev.settings import GUIDES_DIRECTORY, DevSettings
from dev.worker import create_dev_worker
from todoku.broker import QueueName, create_celery_app
from todoku.database import create_database_engine, create_session_factory
from todoku.guides.publishing import publish_guides
from todoku.migrations.runner import migrate_database
from todoku.processes import run_api, run_beat, run_worker
from todoku.settings import load_settings

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command("prepare")
def prepare_database(
    reset: Annotated[bool, typer.Option(help="Delete the database and its pages first.")] = False,
) -> None:
    """Create and migrate the database, publish the guides and add the test login."""
    settings = load_settings(DevSettings)
    try:
        if reset:
            drop_database(settings.database_url)
            shutil.rmtree(settings.storage_directory, ignore_errors=True)
        create_database(settings.database_url)
    except psycopg.Error as error:
        raise SystemExit(
            f"Cannot use PostgreSQL at {make_url(settings.database_url)}. Start it, or set "
            f"DATABASE_URL to a role that may create databases. ({str(error).splitlines()[0]})"
        ) from None
    migrate_database(settings.database_url)
    with create_session_factory(create_database_engine(settings.database_url))() as session:
        publish_guides(session, GUIDES_DIRECTORY, datetime.now(UTC))
        seed_test_login(session, DirectoryStorage(settings.storage_directory))
    typer.echo(f"The database is ready. {TEST_LOGIN_EMAIL} has sample documents.")


@app.command("api")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the API. Anyone who can reach it can sign in to any account."""
    run_api(create_dev_api(load_settings(DevSettings)), host, port)


@app.command("worker")
def start_worker() -> None:
    """Run scans with the real extractor, and the periodic tasks."""
    # Imported here so that the other commands do not load the OCR runtime.
    from todoku.extractor_setup import create_extractor

    settings = load_settings(DevSettings)
    extractor, load_models = create_extractor(settings)
    # The solo pool does not fork, so it also runs on macOS.
    run_worker(create_dev_worker(settings, extractor), list(QueueName), load_models, pool="solo")


@app.command("beat")
def start_beat() -> None:
    """Queue the periodic tasks."""
    run_beat(create_celery_app(load_settings(DevSettings)))


if __name__ == "__main__":
    app()
