"""No read, feed document or import makes more queries when there are more rows."""

import pytest
from django.db import transaction

from cameras.models import Camera
from cameras.tests.factories import create_frame
from core.tests.helpers import count_queries, get_time, read_json
from feed.services import apply_feed
from feed.tests import records
from feed.tests.paths import DESK_LIST_PATHS, PUBLIC_PATHS
from feed.tests.road_files import build_features, build_point, import_features
from road.models import RoadSegment

pytestmark = pytest.mark.django_db

SMALL_SIZE = 2
LARGE_SIZE = 8


def import_road(directory, size):
    features = build_features([(f"J{km}", km) for km in range(0, 6 * size + 1, 6)])
    for km in range(size):
        for feature_type in ["checkpoint", "camera", "service_area"]:
            features[feature_type, km] = build_point(
                feature_type, km, id=km, name="Point", direction="W", kind="fixed", limitKmh=90
            )
    import_features(directory, features)


def build_document(size):
    segment_ids = RoadSegment.objects.values_list("id", flat=True)
    indexes = range(size)
    return {
        "events": [records.build_event(id=index, type="closure") for index in indexes],
        "travelTimes": [records.build_travel_time(segmentId=pk) for pk in segment_ids],
        "sensorReadings": [records.build_sensor_reading(km=6 * index) for index in indexes],
        "checkpoints": [records.build_checkpoint(id=f"mobile-{index}") for index in indexes],
        "fuelPrices": [records.build_fuel_price(serviceAreaId=index) for index in indexes],
        "forecasts": [
            records.build_forecast(date=get_time(days=index + 1).date().isoformat())
            for index in indexes
        ],
    }


def publish_document(document):
    return apply_feed(document, source_name="system")


def count_queries_by_operation(directory, size, desk_client):
    """Load a road of `size` with all its data, and roll it back afterwards."""
    with transaction.atomic():
        counts = {"import": count_queries(import_road, directory, size)}
        counts["feed"] = count_queries(publish_document, build_document(size))
        assert publish_document(build_document(size)).errors == []
        for camera in Camera.objects.all():
            create_frame(camera)
        counts |= {path: count_queries(read_json, path) for path in PUBLIC_PATHS}
        counts |= {path: count_queries(desk_client.get, path) for path in DESK_LIST_PATHS}
        transaction.set_rollback(True)
    return counts


def test_query_counts_do_not_grow_with_the_rows(tmp_path, desk_client):
    small_counts = count_queries_by_operation(tmp_path, SMALL_SIZE, desk_client)

    large_counts = count_queries_by_operation(tmp_path, LARGE_SIZE, desk_client)

    assert large_counts == small_counts
