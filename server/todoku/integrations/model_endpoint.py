"""A client for a vision model behind an OpenAI-compatible chat completions endpoint."""

import base64
import time

import httpx
from pydantic import BaseModel, Field, ValidationError

from todoku.extraction.model.endpoint import ModelEndpointError, ModelRequest

MAX_RESPONSE_BYTE_COUNT = 1_000_000


class _Message(BaseModel):
    content: str


class _Choice(BaseModel):
    message: _Message


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


class ChatCompletionsEndpoint:
    def __init__(
        self, base_url: str, model_name: str, api_key: str | None, timeout_seconds: float
    ) -> None:
        self._url = f"{base_url.rstrip('/')}/chat/completions"
        self._model_name = model_name
        self._headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
        self._timeout_seconds = timeout_seconds

    def request_answer(self, request: ModelRequest) -> str:
        try:
            completion = _Completion.model_validate_json(
                self._post_body(self._create_body(request))
            )
        except (httpx.HTTPError, ValidationError) as error:
            # A validation error quotes the response, which can hold text from the letter.
            raise ModelEndpointError(f"error_type={type(error).__name__}") from None
        return completion.choices[0].message.content

    def _create_body(self, request: ModelRequest) -> dict[str, object]:
        image_urls = (
            f"data:image/jpeg;base64,{base64.b64encode(jpeg).decode()}"
            for jpeg in request.page_jpegs
        )
        letter_parts = [
            *({"type": "image_url", "image_url": {"url": url}} for url in image_urls),
            {"type": "text", "text": request.letter_text},
        ]
        return {
            "model": self._model_name,
            "temperature": 0,
            "messages": [
                {"role": "system", "content": request.instructions},
                {"role": "user", "content": letter_parts},
            ],
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": "letter", "schema": request.answer_schema},
            },
        }

    def _post_body(self, body: dict[str, object]) -> bytes:
        # The timeout of httpx applies to each read, so a slow stream of bytes would never reach it.
        deadline = time.monotonic() + self._timeout_seconds
        content = b""
        with httpx.stream(
            "POST", self._url, json=body, headers=self._headers, timeout=self._timeout_seconds
        ) as response:
            if not response.is_success:
                raise ModelEndpointError(f"status_code={response.status_code}")
            for chunk in response.iter_bytes():
                content += chunk
                if time.monotonic() > deadline:
                    raise ModelEndpointError(f"exceeded timeout_seconds={self._timeout_seconds}")
                if len(content) > MAX_RESPONSE_BYTE_COUNT:
                    raise ModelEndpointError(f"response exceeds {MAX_RESPONSE_BYTE_COUNT} bytes")
        return content
