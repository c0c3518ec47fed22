"""The catalog: every document type in `data/types/`."""

from functools import cache

from todoku.extraction.catalog.document_type import DocumentType
from todoku.extraction.catalog.paths import CATALOG_DATA_DIRECTORY
from todoku.extraction.data_files import load_data_file


@cache
def load_document_types() -> dict[str, DocumentType]:
    """Return the types by id, in file order."""
    document_types: dict[str, DocumentType] = {}
    for path in sorted((CATALOG_DATA_DIRECTORY / "types").glob("*.yaml")):
        for document_type in load_data_file(path, list[DocumentType]):
            if document_type.id in document_types:
                raise ValueError(f"path={path}: id={document_type.id} is already defined")
            document_types[document_type.id] = document_type
    return document_types
