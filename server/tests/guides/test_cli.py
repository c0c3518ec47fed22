import pytest
from typer.testing import CliRunner

from tests.guides.sample_guides import NOW, write_guide
from todoku.guides.cli import app


@pytest.fixture
def run_command(database_url, time_machine):
    time_machine.move_to(NOW)
    runner = CliRunner(env={"DATABASE_URL": database_url})
    return lambda *arguments: runner.invoke(app, list(map(str, arguments)))


def test_publish_prints_what_changed(run_command, guide_directory):
    write_guide(guide_directory)

    result = run_command("publish", guide_directory)

    assert result.exit_code == 0
    assert result.stdout == "pension: created\n1 created, 0 updated, 0 unchanged, 0 withdrawn\n"


def test_publish_defaults_to_guides_in_the_working_directory(run_command, tmp_path, monkeypatch):
    (tmp_path / "guides").mkdir()
    write_guide(tmp_path / "guides")
    monkeypatch.chdir(tmp_path)

    assert run_command("publish").stdout.startswith("pension: created\n1 created")


def test_publish_fails_with_the_file_and_field(run_command, guide_directory):
    write_guide(guide_directory, title=None)

    result = run_command("publish", guide_directory)

    assert result.exit_code == 1
    assert result.stderr == "pension.md: title: Field required\nNothing was published.\n"


def test_check_succeeds_without_findings(run_command, publish_guide, source_server):
    publish_guide(sourceUrl=source_server.set_page())

    result = run_command("check")

    assert (result.exit_code, result.stdout) == (0, "No guide needs a review.\n")


def test_check_fails_with_a_line_for_each_finding(run_command, publish_guide, source_server):
    url = source_server.set_response(404)
    publish_guide(sourceUrl=url)

    result = run_command("check")

    assert (result.exit_code, result.stdout) == (1, f"pension: source gone: {url} (HTTP 404)\n")
