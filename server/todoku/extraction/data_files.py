"""Validated access to the YAML files that ship with the package."""

from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import BaseModel, ConfigDict, TypeAdapter, ValidationError

T = TypeVar("T")


class DataModel(BaseModel):
    """An entry of a data file. A misspelled field is an error."""

    model_config = ConfigDict(extra="forbid", frozen=True)


def load_data_file(path: Path, schema: type[T]) -> T:
    """Parse the YAML file at `path` and validate it against `schema`."""
    try:
        return TypeAdapter(schema).validate_python(yaml.load(path.read_bytes(), yaml.CSafeLoader))
    except (ValidationError, yaml.YAMLError) as error:
        raise ValueError(f"path={path}: {error}") from error
