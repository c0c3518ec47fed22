from collections.abc import Iterator, Sequence
from pathlib import Path

from todoku.errors import NotFoundError


class DirectoryStorage:
    """Keeps each object as a file under `directory`."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def put_object(self, path: str, content: bytes) -> None:
        file_path = self._directory / path
        file_path.parent.mkdir(parents=True, exist_ok=True)
        file_path.write_bytes(content)

    def get_object(self, path: str) -> bytes:
        try:
            return (self._directory / path).read_bytes()
        except FileNotFoundError as error:
            raise NotFoundError(f"path={path} is not in storage") from error

    def delete_objects(self, paths: Sequence[str]) -> None:
        for path in paths:
            (self._directory / path).unlink(missing_ok=True)

    def list_paths(self, prefix: str) -> Iterator[str]:
        for file_path in sorted((self._directory / prefix).rglob("*")):
            if file_path.is_file():
                yield file_path.relative_to(self._directory).as_posix()
