import pytest
from typer.testing import CliRunner

from todoku.__main__ import app
from todoku.extractor_setup import ExtractorSetup


@pytest.fixture
def run_command(extractor, monkeypatch):
    setup = ExtractorSetup(extractor, load_models=lambda: None)
    monkeypatch.setattr("todoku.extractor_setup.create_extractor", lambda _: setup)

    def run_command(*arguments, environment=None):
        return CliRunner().invoke(
            app, [str(argument) for argument in arguments], env=environment, catch_exceptions=False
        )

    return run_command
