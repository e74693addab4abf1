from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from history.models import DailyTravelTimes
from history.tests.helpers import MONDAYS, MORNING_SLOT, SEGMENT_ID, read_usual_minutes

HEADER = "segmentId,updatedAt,minutes"


@pytest.fixture
def run_import(tmp_path):
    def import_lines(*lines):
        path = tmp_path / "history.csv"
        path.write_text("\n".join(lines))
        output = StringIO()
        call_command("import_travel_history", path, stdout=output)
        return output.getvalue()

    return import_lines


def build_rows(time="T06:05:00Z", minutes="5.5"):
    return [f"{SEGMENT_ID},{date}{time},{minutes}" for date in MONDAYS]


@pytest.mark.parametrize("time", ["T06:05:00Z", "T08:05:00+02:00", " 08:05", " 8:05:00"])
def test_rows_become_the_usual_time(run_import, time):
    run_import(HEADER, *build_rows(time))

    assert read_usual_minutes() == {MORNING_SLOT: 5.5}


def test_minutes_may_have_a_decimal_comma(run_import):
    run_import(HEADER, *build_rows(minutes='"5,5"'))

    assert read_usual_minutes() == {MORNING_SLOT: 5.5}


def test_latest_row_of_a_quarter_of_an_hour_wins_in_any_order(run_import):
    run_import(HEADER, *build_rows("T06:10:00Z", "7"), *build_rows("T06:05:00Z", "5"))

    assert read_usual_minutes() == {MORNING_SLOT: 7}


def test_second_file_adds_to_the_first(run_import):
    run_import(HEADER, *build_rows())

    run_import(HEADER, *build_rows("T06:20:00Z", "9"))

    assert read_usual_minutes() == {MORNING_SLOT: 5.5, MORNING_SLOT + 1: 9}


def test_output_counts_every_row(run_import):
    old_row, empty_row = f"{SEGMENT_ID},2030-01-01T08:00Z,5", f"{SEGMENT_ID},2030-04-02T08:00Z,"

    output = run_import(HEADER, *build_rows(" 08:05"), old_row, empty_row)

    assert output.splitlines() == [
        "Imported travel times: 3.",
        "Skipped, older than eight weeks: 1.",
        "Skipped, without minutes: 1.",
        "Without a UTC offset, so read as Europe/Rome: 3.",
    ]


@pytest.mark.parametrize(
    ("row", "pattern"),
    [
        ("w-alpha-zulu,2030-04-02T08:00Z,5", "segmentId: No segment has the id 'w-alpha-zulu'"),
        (f"{SEGMENT_ID},02/04/2030 08:00,5", "updatedAt: Expected an ISO 8601"),
        (f"{SEGMENT_ID},2030-04-02,5", "updatedAt: Expected an ISO 8601 date and time"),
        (f"{SEGMENT_ID},2030-05-02T08:00Z,5", "updatedAt: .* is in the future"),
        (f"{SEGMENT_ID},2030-04-02T08:00Z,0", "minutes: Expected a number"),
        (f"{SEGMENT_ID},2030-04-02T08:00Z,NaN", "minutes: Expected a number"),
    ],
)
def test_invalid_row_is_named_and_nothing_changes(run_import, row, pattern):
    with pytest.raises(CommandError, match=f"line 5: {pattern}"):
        run_import(HEADER, *build_rows(), row)

    assert not DailyTravelTimes.objects.exists()
