"""Fakes whose behavior a test can change."""

from dev.fakes.storage import DirectoryStorage
from dev.sample_documents import build_extraction
from todoku.documents.processing import process_document
from todoku.errors import ServiceUnavailableError


class FakeStorage(DirectoryStorage):
    is_down = False

    def put_object(self, path, content):
        self.check_availability()
        super().put_object(path, content)

    def get_object(self, path):
        self.check_availability()
        return super().get_object(path)

    def delete_objects(self, paths):
        self.check_availability()
        super().delete_objects(paths)

    def check_availability(self):
        if self.is_down:
            raise ServiceUnavailableError("storage is down")


class FakeExtractor:
    """Calls `on_extract`, then raises `error` or returns the sample bill with `fields`."""

    def __init__(self):
        self.fields = {}
        self.error = None
        self.on_extract = lambda: None
        self.calls = []

    def extract_document(self, page_images, scan_date):
        self.calls.append((page_images, scan_date))
        self.on_extract()
        if self.error:
            raise self.error
        return build_extraction(self.fields, len(page_images))


class FakePushSender:
    def __init__(self):
        self.notifications = []
        self.on_send = lambda: None

    def send_notifications(self, notifications):
        self.on_send()
        self.notifications += notifications
        return {notification.id for notification in notifications}


class InlineScanQueue:
    """Processes a document during its upload request, unless it is paused or down."""

    def __init__(self, dependencies):
        self.dependencies = dependencies
        self.is_paused = False
        self.is_down = False
        self.document_ids = []

    def enqueue_scan(self, document_id):
        if self.is_down:
            raise ServiceUnavailableError("broker is down")
        self.document_ids.append(document_id)
        if not self.is_paused:
            self.run_scans()

    def run_scans(self):
        while self.document_ids:
            process_document(self.dependencies, self.document_ids.pop(0))
