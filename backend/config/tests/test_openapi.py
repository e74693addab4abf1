"""Sends generated requests, valid and invalid, to every operation of the committed OpenAPI file."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from cameras.tests.factories import CameraFactory, create_frame
from config.tests.processes import BACKEND_DIRECTORY
from feed.tests.helpers import create_feed_token
from reports.tests.factories import ReportPhotoFactory
from rescue.tests.factories import RescueFactory
from road.tests.factories import CheckpointFactory, FuelPriceFactory, create_road
from traffic.tests.factories import TrafficEventFactory
from weather.tests.factories import ForecastFactory

pytestmark = pytest.mark.xdist_group("openapi")

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(BACKEND_DIRECTORY / "openapi.yaml")
OPERATIONS = [result.ok() for result in schema.get_all_operations()]


@pytest.fixture
def headers(transactional_db, device_id):
    token = create_feed_token("schema-test")
    return {"Authorization": f"Token {token}", "X-Device-Id": str(device_id)}


@pytest.fixture
def stored_ids(transactional_db, device_id, settings, server_log_path):
    """Store one record of each kind, and return the ids that paths take."""
    settings.MEDIA_ROOT = server_log_path.parent / "media"
    create_road()
    CheckpointFactory()
    FuelPriceFactory()
    TrafficEventFactory()
    ForecastFactory()
    camera = CameraFactory()
    create_frame(camera)
    photo = ReportPhotoFactory(report__device_id=device_id)
    rescue = RescueFactory(device_id=device_id)
    return {"cameras": camera.id, "reports": str(photo.report_id), "rescue": str(rescue.id)}


# Not `schema.parametrize()`: it gives every operation one test id, so xdist would run only one.
@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@settings(
    max_examples=25,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(data=strategies.data())
def test_reply_matches_the_schema(operation, server_url, headers, stored_ids, data):
    case = data.draw(strategies.one_of(operation.as_strategy(mode) for mode in GenerationMode))

    case.call_and_validate(base_url=server_url, headers=headers, checks=CHECKS)

    # A generated id is almost always unknown, so the request is repeated with a stored one.
    if "{id}" in case.path:
        resource_name = case.path.split("/{id}")[0].rpartition("/")[2]
        case.path_parameters["id"] = stored_ids[resource_name]
        case.call_and_validate(base_url=server_url, headers=headers, checks=CHECKS)
