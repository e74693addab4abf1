from datetime import timedelta

import pytest
from django.utils import timezone

from core.formatting import format_age, format_km


@pytest.mark.parametrize(
    ("age", "expected_text"),
    [
        (timedelta(seconds=-5), "Just now"),
        (timedelta(seconds=30), "Just now"),
        (timedelta(minutes=59), "59 min"),
        (timedelta(minutes=61), "1 h 1 min"),
        (timedelta(hours=24), "1 d"),
    ],
)
def test_age_uses_the_largest_useful_unit(age, expected_text):
    assert format_age(timezone.now() - age) == expected_text


def test_km_is_rounded_half_up():
    assert format_km(23.25) == "23.3"
