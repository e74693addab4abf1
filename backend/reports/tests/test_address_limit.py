from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from reports.address_limit import record_address_usage
from reports.models import AddressUsage
from reports.tasks import delete_expired_address_usage
from reports.tests.helpers import post_report
from rescue.tests.helpers import post_rescue

pytestmark = pytest.mark.django_db

ADDRESS = "192.0.2.1"


def create_new_device(address=ADDRESS):
    return APIClient(headers={"X-Device-Id": str(uuid4())}, REMOTE_ADDR=address)


def post_from_address(address=ADDRESS):
    return post_report(create_new_device(address))


def record_reports(count, address=ADDRESS):
    record_address_usage(address)
    digest = AddressUsage.objects.get().address_digest
    AddressUsage.objects.bulk_create(AddressUsage(address_digest=digest) for _ in range(count - 1))


def test_limit_is_1000_reports_a_day_whatever_the_device():
    record_reports(999)

    assert [post_from_address().status_code for _ in range(2)] == [201, 429]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        (ADDRESS, "192.0.2.2", 201),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 201),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 201),
    ],
)
def test_limit_covers_one_subscriber(first_address, second_address, expected_status):
    record_reports(1000, first_address)

    assert post_from_address(second_address).status_code == expected_status


def test_limit_never_blocks_rescue():
    record_reports(1000)

    assert post_rescue(create_new_device()).status_code == 201


def test_limit_resets_after_a_day(time_machine):
    record_reports(1000)
    time_machine.move_to(timezone.now() + timedelta(hours=24, minutes=1))

    assert post_from_address().status_code == 201


def test_usage_is_deleted_after_a_day(time_machine):
    post_from_address()
    time_machine.move_to(timezone.now() + timedelta(hours=24, minutes=1))

    delete_expired_address_usage()

    assert not AddressUsage.objects.exists()
