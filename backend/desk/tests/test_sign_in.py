from datetime import timedelta
from secrets import token_urlsafe

import pytest
from django.utils import timezone
from pytest_django.asserts import assertContains

PASSWORD = token_urlsafe()


@pytest.fixture(autouse=True)
def _set_password(desk_user):
    desk_user.set_password(PASSWORD)
    desk_user.save()


def sign_in(client, *, username="operator", password=PASSWORD):
    return client.post("/desk/login/", {"username": username, "password": password})


def fail_sign_in(client, *, attempt_count, username="operator"):
    for _ in range(attempt_count):
        sign_in(client, username=username, password="wrong")


def test_sign_in_succeeds_after_four_failures(client):
    fail_sign_in(client, attempt_count=4)

    assert sign_in(client).status_code == 302


def test_five_failures_lock_out_the_right_password(client):
    fail_sign_in(client, attempt_count=5)

    assertContains(sign_in(client), "Too many sign-in attempts", status_code=429)


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14.5, 429), (15.5, 302)])
def test_lockout_ends_after_15_minutes(client, time_machine, elapsed_minutes, expected_status):
    fail_sign_in(client, attempt_count=5)
    time_machine.move_to(timezone.now() + timedelta(minutes=elapsed_minutes))

    assert sign_in(client).status_code == expected_status


def test_lockout_spares_colleagues_at_the_same_address(client):
    fail_sign_in(client, attempt_count=5, username="colleague")

    assert sign_in(client).status_code == 302


def test_overlong_name_is_an_ordinary_failure(client):
    assert sign_in(client, username="a" * 400).status_code == 200
