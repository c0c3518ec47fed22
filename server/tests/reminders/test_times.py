import json
from datetime import date, datetime
from pathlib import Path

import pytest

from todoku.reminders.times import list_upcoming_reminder_times

VECTORS = json.loads((Path(__file__).parents[1] / "vectors/reminder-times.json").read_bytes())


@pytest.mark.parametrize("case", VECTORS, ids=lambda case: case["name"])
def test_reminder_times_match_the_vector(case):
    times = list_upcoming_reminder_times(
        date.fromisoformat(case["deadline"]), case["leadDays"], datetime.fromisoformat(case["now"])
    )

    assert times == [datetime.fromisoformat(time) for time in case["expected"]]
