"""Chooses the dependencies of a production process from its settings."""

from todoku.broker import CeleryScanQueue, create_celery_app
from todoku.database import create_database_engine, create_session_factory
from todoku.dependencies import ApiDependencies, WorkerDependencies
from todoku.extraction.extractor import Extractor
from todoku.integrations.apple import AppleKeyVerifier
from todoku.integrations.mailer import SmtpMailer
from todoku.integrations.object_storage import S3Storage
from todoku.integrations.push import UnconnectedPushSender
from todoku.integrations.receipts import UnconnectedReceiptVerifier
from todoku.rate_limits.policy import PRODUCTION_RATE_LIMITS
from todoku.settings import ApiSettings, WorkerSettings


def create_api_dependencies(settings: ApiSettings) -> ApiDependencies:
    return ApiDependencies(
        database_url=settings.database_url,
        session_secret=settings.session_secret.get_secret_value(),
        session_factory=create_session_factory(create_database_engine(settings.database_url)),
        storage=S3Storage(settings),
        scan_queue=CeleryScanQueue(create_celery_app(settings)),
        mailer=SmtpMailer(settings),
        apple_verifier=AppleKeyVerifier(settings.apple_bundle_id, settings.apple_keys_url),
        receipt_verifier=UnconnectedReceiptVerifier(),
        rate_limits=PRODUCTION_RATE_LIMITS,
    )


def create_worker_dependencies(
    settings: WorkerSettings, extractor: Extractor
) -> WorkerDependencies:
    return WorkerDependencies(
        session_factory=create_session_factory(create_database_engine(settings.database_url)),
        storage=S3Storage(settings),
        extractor=extractor,
        push_sender=UnconnectedPushSender(),
    )
