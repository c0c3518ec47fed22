"""The long-running production processes. Each exits at once if a required setting is missing."""

import os
from enum import StrEnum
from typing import Annotated

import typer

from todoku.cli.preconditions import require_migrated_database
from todoku.settings import ApiSettings, BrokerSettings, WorkerSettings, load_settings

# With two, a slow maintenance task does not delay reminders.
PERIODIC_WORKER_CONCURRENCY = 2

app = typer.Typer()


class WorkerRole(StrEnum):
    SCANS = "scans"
    PERIODIC = "periodic"


@app.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the HTTP API."""
    settings = load_settings(ApiSettings)
    require_migrated_database(settings.database_url)

    from todoku.api import create_api
    from todoku.processes import run_api
    from todoku.production import create_api_dependencies

    run_api(create_api(create_api_dependencies(settings)), host, port)


@app.command("worker")
def start_worker(
    role: Annotated[WorkerRole, typer.Argument(help="`periodic` runs reminders and maintenance.")],
    concurrency: Annotated[
        int | None, typer.Option(min=1, show_default="one a CPU core for scans, 2 for periodic")
    ] = None,
) -> None:
    """Run tasks. A deployment needs both roles, so that reminders never wait behind scans."""
    settings = load_settings(WorkerSettings)
    require_migrated_database(settings.database_url)

    from todoku.broker import QueueName, create_celery_app
    from todoku.extractor_setup import create_extractor
    from todoku.processes import run_worker
    from todoku.production import create_worker_dependencies
    from todoku.tasks import register_tasks

    extractor, load_models = create_extractor(settings)
    celery_app = create_celery_app(settings)
    register_tasks(celery_app, create_worker_dependencies(settings, extractor))
    if role is WorkerRole.SCANS:
        queues, default_concurrency = [QueueName.SCANS], os.cpu_count() or 1
    else:
        queues = [QueueName.REMINDERS, QueueName.MAINTENANCE]
        default_concurrency = PERIODIC_WORKER_CONCURRENCY
    run_worker(celery_app, queues, load_models, "prefork", concurrency or default_concurrency)


@app.command("beat")
def start_beat() -> None:
    """Queue the periodic tasks."""
    settings = load_settings(BrokerSettings)

    from todoku.broker import create_celery_app
    from todoku.processes import run_beat

    run_beat(create_celery_app(settings))
