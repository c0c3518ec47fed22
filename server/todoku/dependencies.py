"""What an entry point hands to the API and to the worker."""

from dataclasses import dataclass, field
from typing import Annotated, Protocol
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection

from todoku.database import SessionFactory
from todoku.extraction.extractor import Extractor
from todoku.integrations.apple import AppleVerifier
from todoku.integrations.mailer import Mailer
from todoku.integrations.object_storage import ObjectStorage
from todoku.integrations.push import PushSender
from todoku.integrations.receipts import ReceiptVerifier
from todoku.rate_limits.policy import RateLimitPolicy


class ScanQueue(Protocol):
    def enqueue_scan(self, document_id: UUID) -> None:
        """Raise `ServiceUnavailableError` if the broker did not take the message."""
        ...


@dataclass(frozen=True)
class ApiDependencies:
    database_url: str = field(repr=False)
    session_secret: str = field(repr=False)
    session_factory: SessionFactory
    storage: ObjectStorage
    scan_queue: ScanQueue
    mailer: Mailer
    apple_verifier: AppleVerifier
    receipt_verifier: ReceiptVerifier
    rate_limits: RateLimitPolicy


@dataclass(frozen=True)
class WorkerDependencies:
    session_factory: SessionFactory
    storage: ObjectStorage
    extractor: Extractor
    push_sender: PushSender


async def get_dependencies(connection: HTTPConnection) -> ApiDependencies:
    dependencies: ApiDependencies = connection.app.state.dependencies
    return dependencies


Dependencies = Annotated[ApiDependencies, Depends(get_dependencies)]
