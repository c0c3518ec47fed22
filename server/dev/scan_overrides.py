"""Chooses the outcome of one account's next scan. Every other scan runs the real extractor."""

from dataclasses import replace
from datetime import UTC, datetime
from typing import Any, Literal
from uuid import UUID

from celery import Celery
from pydantic import Field
from sqlalchemy import update

from dev.fakes.extractors import FailingExtractor, SampleExtractor
from todoku.broker import CeleryScanQueue, QueueName
from todoku.camel_model import CamelModel
from todoku.database import SessionFactory
from todoku.dependencies import WorkerDependencies
from todoku.documents.models import Document
from todoku.documents.processing import process_document
from todoku.documents.recovery import FIRST_REQUEUE_DELAY
from todoku.documents.schemas import DocumentStatus
from todoku.extraction.extractor import ExtractionError, Extractor, FailureCode

OVERRIDDEN_SCAN_TASK = "process_overridden_scan"


class ScanOverride(CamelModel):
    outcome: Literal["fail", "succeed", "stall"]
    code: FailureCode = FailureCode.EXTRACTION_FAILED
    page_index: int | None = None
    fields: dict[str, Any] = Field(default_factory=dict)

    def create_extractor(self) -> Extractor:
        if self.outcome == "fail":
            return FailingExtractor(ExtractionError(self.code, self.page_index))
        return SampleExtractor(self.fields)


class OverridableScanQueue:
    def __init__(self, app: Celery, session_factory: SessionFactory) -> None:
        self._app = app
        self._session_factory = session_factory
        self.overrides_by_user_id: dict[UUID, ScanOverride] = {}

    def enqueue_scan(self, document_id: UUID) -> None:
        with self._session_factory.begin() as session:
            document = session.get(Document, document_id, with_for_update=True)
            if document is None:
                return
            override = self.overrides_by_user_id.pop(document.user_id, None)
            if override is not None and override.outcome == "stall":
                # With no message and no requeue time, the scan waits without occupying a worker.
                document.requeue_at = None
                return
        if override is None:
            CeleryScanQueue(self._app).enqueue_scan(document_id)
        else:
            arguments = [str(document_id), override.model_dump_json()]
            self._app.send_task(OVERRIDDEN_SCAN_TASK, arguments, queue=QueueName.SCANS.value)

    def resume_stalled_scans(self, user_id: UUID) -> None:
        with self._session_factory.begin() as session:
            document_ids = session.scalars(
                update(Document)
                .filter_by(user_id=user_id, status=DocumentStatus.PROCESSING, requeue_at=None)
                .values(requeue_at=datetime.now(UTC) + FIRST_REQUEUE_DELAY)
                .returning(Document.id)
            ).all()
        for document_id in document_ids:
            self.enqueue_scan(document_id)


def register_override_task(app: Celery, dependencies: WorkerDependencies) -> None:
    @app.task(name=OVERRIDDEN_SCAN_TASK, shared=False)
    def process_overridden_scan(document_id: str, override_json: str) -> None:
        extractor = ScanOverride.model_validate_json(override_json).create_extractor()
        process_document(replace(dependencies, extractor=extractor), UUID(document_id))
