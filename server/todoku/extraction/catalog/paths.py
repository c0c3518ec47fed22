"""The location of the catalog's data files."""

from pathlib import Path

CATALOG_DATA_DIRECTORY = Path(__file__).parent / "data"
