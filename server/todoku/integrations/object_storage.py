"""Object storage for page images."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from typing import Protocol

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from todoku.errors import NotFoundError, ServiceUnavailableError
from todoku.settings import StorageSettings

MAX_KEYS_PER_DELETE_REQUEST = 1000
CLIENT_CONFIG = Config(
    connect_timeout=3,
    read_timeout=10,
    retries={"mode": "standard", "total_max_attempts": 2},
    max_pool_connections=20,
)


class ObjectStorage(Protocol):
    """Every method raises `ServiceUnavailableError` when the store cannot serve the request."""

    def put_object(self, path: str, content: bytes) -> None: ...

    def get_object(self, path: str) -> bytes:
        """Raise `NotFoundError` if nothing is stored at `path`."""
        ...

    def delete_objects(self, paths: Sequence[str]) -> None:
        """Succeed also for a path at which nothing is stored."""
        ...

    def list_paths(self, prefix: str) -> Iterator[str]: ...


class S3Storage:
    def __init__(self, settings: StorageSettings) -> None:
        self._bucket = settings.s3_bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=CLIENT_CONFIG,
        )

    def put_object(self, path: str, content: bytes) -> None:
        with translate_s3_errors():
            self._client.put_object(Bucket=self._bucket, Key=path, Body=content)

    def get_object(self, path: str) -> bytes:
        with translate_s3_errors():
            try:
                return self._client.get_object(Bucket=self._bucket, Key=path)["Body"].read()
            except self._client.exceptions.NoSuchKey as error:
                raise NotFoundError(f"path={path} is not in storage") from error

    def delete_objects(self, paths: Sequence[str]) -> None:
        for start in range(0, len(paths), MAX_KEYS_PER_DELETE_REQUEST):
            batch = paths[start : start + MAX_KEYS_PER_DELETE_REQUEST]
            with translate_s3_errors():
                response = self._client.delete_objects(
                    Bucket=self._bucket,
                    Delete={"Objects": [{"Key": path} for path in batch], "Quiet": True},
                )
            # S3 reports the keys that it could not delete in a 200 response.
            if errors := response.get("Errors"):
                raise ServiceUnavailableError(
                    f"S3 deletion failed: error_count={len(errors)}, code={errors[0]['Code']}"
                )

    def list_paths(self, prefix: str) -> Iterator[str]:
        paginator = self._client.get_paginator("list_objects_v2")
        with translate_s3_errors():
            for listing in paginator.paginate(Bucket=self._bucket, Prefix=prefix):
                yield from (entry["Key"] for entry in listing.get("Contents", []))


@contextmanager
def translate_s3_errors() -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        code = error.response["Error"]["Code"]
        raise ServiceUnavailableError(f"S3 refused the request: code={code}") from error
    except BotoCoreError as error:
        raise ServiceUnavailableError(f"S3 request failed: {type(error).__name__}") from error
