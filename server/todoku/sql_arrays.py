"""Statements over many rows that send one array for each column.

A parameter for each value would make a new statement, to compile and plan, for each row count.
"""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import ColumnElement, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute


def bind_array(column: InstrumentedAttribute[Any], values: Iterable[object]) -> ColumnElement[Any]:
    return literal(list(values), ARRAY(column.type))


def is_any_of(column: InstrumentedAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    return column == any_(bind_array(column, values))
