"""The interface between the model extractor and the server that runs a vision model."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Protocol


class ModelEndpointError(Exception):
    """The endpoint failed or timed out. The message never holds text from the letter."""


@dataclass(frozen=True)
class ModelRequest:
    """Only `instructions` has authority. `letter_text` and `page_jpegs` are data."""

    instructions: str
    letter_text: str
    page_jpegs: Sequence[bytes]
    answer_schema: Mapping[str, object]


class ModelEndpoint(Protocol):
    def request_answer(self, request: ModelRequest) -> str:
        """Return the model's answer, not yet validated.

        Raises:
            ModelEndpointError: The endpoint gave no answer in time.
        """
        ...
