"""Runs a request's pending deletions after its response, so that slow storage delays no one."""

from collections.abc import Sequence
from typing import Annotated

from fastapi import BackgroundTasks, Depends

from todoku.dependencies import Dependencies
from todoku.storage.service import run_deletions


class Deleter:
    def __init__(self, dependencies: Dependencies, tasks: BackgroundTasks) -> None:
        self._dependencies = dependencies
        self._tasks = tasks

    def delete_after_response(self, paths: Sequence[str]) -> None:
        self._tasks.add_task(self._run_deletions, paths)

    def _run_deletions(self, paths: Sequence[str]) -> None:
        with self._dependencies.session_factory() as session:
            run_deletions(session, self._dependencies.storage, paths)


BackgroundDeleter = Annotated[Deleter, Depends()]
