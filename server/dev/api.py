"""The real API, with fakes handed in and the /dev routes added."""

from dataclasses import replace

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import account_router
from dev.fakes.apple import FakeAppleVerifier
from dev.fakes.mailer import ConsoleMailer
from dev.fakes.receipts import FakeReceiptVerifier
from dev.fakes.storage import DirectoryStorage
from dev.scan_overrides import OverridableScanQueue
from dev.settings import DevSettings
from dev.sign_in_router import create_sign_in_router
from todoku.api import create_api
from todoku.broker import create_celery_app
from todoku.database import create_database_engine, create_session_factory
from todoku.dependencies import ApiDependencies
from todoku.rate_limits.policy import PRODUCTION_RATE_LIMITS

DEV_SESSION_SECRET = "a-public-secret-for-local-development-only"
# Every local client has the same IP address.
DEV_RATE_LIMITS = replace(PRODUCTION_RATE_LIMITS, codes_per_client=[], sign_ins_per_client=[])
BROWSER_PREVIEW_ORIGIN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_api(settings: DevSettings) -> FastAPI:
    session_factory = create_session_factory(create_database_engine(settings.database_url))
    mailer = ConsoleMailer()
    app = create_api(
        ApiDependencies(
            database_url=settings.database_url,
            session_secret=DEV_SESSION_SECRET,
            session_factory=session_factory,
            storage=DirectoryStorage(settings.storage_directory),
            scan_queue=OverridableScanQueue(create_celery_app(settings), session_factory),
            mailer=mailer,
            apple_verifier=FakeAppleVerifier(),
            receipt_verifier=FakeReceiptVerifier(),
            rate_limits=DEV_RATE_LIMITS,
        )
    )
    app.include_router(create_sign_in_router(mailer))
    app.include_router(account_router.router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=BROWSER_PREVIEW_ORIGIN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )
    return app
