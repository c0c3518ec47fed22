"""The real tasks and extractor, with fakes handed in for storage and push."""

from celery import Celery

from dev.fakes.push import ConsolePushSender
from dev.fakes.storage import DirectoryStorage
from dev.scan_overrides import register_override_task
from dev.settings import DevSettings
from todoku.broker import create_celery_app
from todoku.database import create_database_engine, create_session_factory
from todoku.dependencies import WorkerDependencies
from todoku.extraction.extractor import Extractor
from todoku.tasks import register_tasks


def create_dev_worker(settings: DevSettings, extractor: Extractor) -> Celery:
    dependencies = WorkerDependencies(
        session_factory=create_session_factory(create_database_engine(settings.database_url)),
        storage=DirectoryStorage(settings.storage_directory),
        extractor=extractor,
        push_sender=ConsolePushSender(),
    )
    app = create_celery_app(settings)
    register_tasks(app, dependencies)
    register_override_task(app, dependencies)
    return app
