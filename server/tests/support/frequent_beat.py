"""The production beat, with scan recovery due twice a second."""

from todoku.__main__ import app
from todoku.tasks import BEAT_SCHEDULE

if __name__ == "__main__":
    BEAT_SCHEDULE["recover_scans"]["schedule"] = 0.5
    app(["beat"])
