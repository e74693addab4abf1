"""It is Wednesday 15 May 2030 at 10:00 UTC, and the road's time zone is two hours ahead."""

import pytest

from feed.datex.tests.publications import (
    START,
    build_element,
    build_management,
    build_record,
    build_validity,
    read_fields,
)

PAST = {"start": "2030-05-14T09:00:00Z", "end": "2030-05-14T12:00:00Z"}
NIGHTS = build_element(
    "recurringTimePeriodOfDay",
    build_element("startTimeOfPeriod", "22:00:00"),
    build_element("endTimeOfPeriod", "06:00:00"),
)


def build_period(start, end, name="validPeriod"):
    return build_element(
        name, build_element("startOfPeriod", start), build_element("endOfPeriod", end)
    )


def read_times(path):
    return read_fields("startedAt", "endsAt", path=path)


@pytest.mark.parametrize(
    ("validity", "expected"),
    [
        (build_validity(end="2030-05-15T14:00:00+02:00"), [(START, "2030-05-15T12:00:00Z")]),
        (build_validity(start="2030-05-15T11:00:00"), [(START, None)]),
        (build_validity(end="9999-12-31T23:59:59Z"), [(START, None)]),
        (build_validity(**PAST), []),
        (
            build_validity(**PAST, extra=build_element("overrunning", "true")),
            [(PAST["start"], None)],
        ),
        (build_validity(**PAST, status="active"), [(PAST["start"], None)]),
        (build_validity(status="suspended"), []),
        (build_validity(status="planned"), []),
    ],
    ids=["window", "local time", "never", "ended", "overrunning", "active", "suspended", "planned"],
)
def test_validity_gives_the_active_event(publish, validity, expected):
    publish(build_management(validity=validity))

    assert read_times("/events") == expected


@pytest.mark.parametrize("name", ["end", "cancel"])
def test_record_at_the_end_of_its_life_cycle_is_no_event(publish, name):
    publish(
        build_record(
            "Accident",
            build_element(
                "management", build_element("lifeCycleManagement", build_element(name, "true"))
            ),
        )
    )

    assert read_times("/events") == []


def test_closure_is_only_planned_between_its_periods(publish):
    night = ("2030-05-15T20:00:00Z", "2030-05-16T04:00:00Z")
    periods = [build_period(PAST["start"], PAST["end"]), build_period(*night)]

    publish(build_management(validity=build_validity(*periods, start=PAST["start"])))

    assert (read_times("/events"), read_times("/events/planned")) == ([], [night])


def test_recurring_period_follows_its_days_and_local_hours(publish):
    days = build_element(
        "recurringDayWeekMonthPeriod",
        build_element("applicableDay", "friday"),
        build_element("applicableDay", "monday"),
    )

    publish(build_management(validity=build_validity(build_element("validPeriod", NIGHTS, days))))

    assert read_times("/events/planned") == [
        ("2030-05-17T20:00:00Z", "2030-05-18T04:00:00Z"),
        ("2030-05-20T20:00:00Z", "2030-05-21T04:00:00Z"),
    ]


def test_exception_period_interrupts_the_event(publish):
    exception = build_period("2030-05-15T09:30:00Z", "2030-05-15T15:00:00Z", "exceptionPeriod")

    publish(build_management(validity=build_validity(exception)))

    assert read_times("/events") == []
    assert read_times("/events/planned") == [("2030-05-15T15:00:00Z", None)]


def test_roadworks_outlast_the_closure_that_covers_them(publish):
    closure_end = "2030-05-15T12:00:00Z"

    publish(
        build_record("MaintenanceWorks"), build_management(validity=build_validity(end=closure_end))
    )

    assert read_fields("type") == [("closure",)]
    assert read_fields("type", "startedAt", path="/events/planned") == [("roadwork", closure_end)]


def test_invalid_time_is_reported_and_keeps_the_previous_event(publish):
    publish(build_record())

    [error] = publish(build_record(validity=build_validity(end="tomorrow")))["errors"]

    assert error["message"].startswith("Event s1-")
    assert read_times("/events") == [(START, None)]


def test_date_in_place_of_a_time_of_day_is_reported(publish):
    hours = build_element("recurringTimePeriodOfDay", build_element("startTimeOfPeriod", START))

    reply = publish(build_management(validity=build_validity(build_element("validPeriod", hours))))

    assert (len(reply["errors"]), read_times("/events")) == (1, [])
