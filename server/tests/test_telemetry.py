import shutil

from dev.subprocesses import run_module
from tests.support.photos import LETTERS_DIRECTORY


def test_extraction_writes_no_telemetry_file(tmp_path, tmp_path_factory, monkeypatch):
    monkeypatch.delenv("ORT_DISABLE_TELEMETRY", raising=False)
    letter_directory = tmp_path_factory.mktemp("letter")
    shutil.copy(LETTERS_DIRECTORY / "slip.jpg", letter_directory)
    environment = dict.fromkeys(["HOME", "TMPDIR", "XDG_CACHE_HOME"], str(tmp_path))

    with run_module(["todoku", "extract", str(letter_directory)], environment) as process:
        exit_code = process.wait()

    assert (exit_code, list(tmp_path.iterdir())) == (0, [])
