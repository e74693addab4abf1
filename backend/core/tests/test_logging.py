import logging

import pytest
from django.db import IntegrityError

from core.logging import RedactingFormatter
from rescue.tests.factories import RescueFactory


@pytest.mark.django_db
def test_database_error_that_quotes_a_row_is_redacted(device_id, caplog):
    caplog.handler.setFormatter(RedactingFormatter())
    with pytest.raises(IntegrityError) as error:
        RescueFactory(device_id=device_id, phone="+390000000002", kind=None)

    logging.getLogger(__name__).error("Request failed", exc_info=error.value)

    assert "Failing row contains" in caplog.text
    assert str(device_id) not in caplog.text
    assert "390000000002" not in caplog.text


def test_dates_and_short_numbers_are_kept():
    message = "Status 503 from port 54321 at 2027-01-10 12:00:00.123456"

    assert RedactingFormatter().format(logging.makeLogRecord({"msg": message})) == message
