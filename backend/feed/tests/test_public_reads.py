import gzip

import pytest

from cameras.tests.factories import CameraFactory, create_frame
from core.tests.helpers import get_time, read_json
from feed.tests.helpers import read_version
from feed.tests.paths import PUBLIC_PATHS
from feed.tests.records import build_checkpoint, build_event, build_fuel_price
from road.models import Road
from road.tests.factories import CheckpointFactory, ServiceAreaFactory
from traffic.tests.factories import TrafficEventFactory

pytestmark = pytest.mark.usefixtures("road")


class TestStaticData:
    def test_describes_the_road(self):
        assert read_json("/static")["road"] == {
            "name": "Test Expressway",
            "attribution": "",
            "provinces": ["Northshire", "Southshire"],
            "destinations": {"E": "Alpha", "W": "Charlie"},
            "branches": [],
            "timeZone": "Europe/Rome",
        }

    def test_omits_the_snapshot_url_of_a_camera(self):
        CameraFactory(snapshot_url="http://camera7/still.jpg")

        assert "still.jpg" not in str(read_json("/static"))

    def test_omits_an_expired_checkpoint(self):
        CheckpointFactory(active_to=get_time(minutes=-1))

        assert read_json("/static")["checkpoints"] == []

    def test_lists_a_scheduled_checkpoint(self):
        CheckpointFactory(
            id="scheduled", active_from=get_time(hours=1), active_to=get_time(hours=2)
        )

        assert [item["id"] for item in read_json("/static")["checkpoints"]] == ["scheduled"]

    @pytest.mark.parametrize("path", ["/static", "/feed/version"])
    def test_is_unavailable_until_a_road_is_imported(self, client, path):
        Road.objects.all().delete()

        assert client.get(path).status_code == 503


class TestVersion:
    def test_equals_the_version_in_the_static_data(self):
        assert read_version() == read_json("/static")["version"]

    @pytest.mark.parametrize(
        ("section", "build_record"),
        [("checkpoints", build_checkpoint), ("fuelPrices", build_fuel_price)],
    )
    def test_changes_with_static_content(self, publish, section, build_record):
        ServiceAreaFactory(id="area-1")
        previous_version = read_version()

        publish(**{section: [build_record()]})

        assert read_version() != previous_version

    def test_ignores_frames_and_events(self):
        camera = CameraFactory()
        previous_version = read_version()

        create_frame(camera)
        TrafficEventFactory()

        assert read_version() == previous_version


class TestTransport:
    @pytest.mark.parametrize("path", PUBLIC_PATHS)
    def test_unchanged_body_gets_304(self, client, path):
        etag = client.get(path)["ETag"]

        response = client.get(path, headers={"If-None-Match": etag})

        assert (response.status_code, response.content) == (304, b"")

    def test_body_is_compressed_only_for_a_client_that_accepts_gzip(self, client):
        plain = client.get("/static")

        compressed = client.get("/static", headers={"Accept-Encoding": "gzip, br"})

        assert compressed["Content-Encoding"] == "gzip"
        assert gzip.decompress(compressed.content) == plain.content
        assert compressed["Vary"] == "Accept-Encoding"

    def test_body_that_gzip_would_enlarge_is_not_compressed(self, client):
        assert client.get("/events", headers={"Accept-Encoding": "gzip"}).content == b"[]"


class TestReadCache:
    @pytest.mark.parametrize("path", PUBLIC_PATHS)
    def test_repeated_read_makes_no_query(
        self, client, path, time_machine, django_assert_num_queries
    ):
        time_machine.move_to(get_time(), tick=False)
        client.get(path)

        with django_assert_num_queries(0):
            client.get(path)

    def test_cached_body_does_not_answer_other_methods(self, client):
        client.get("/events")

        assert client.post("/events").status_code == 405

    def test_write_of_another_process_is_visible_after_two_seconds(self, client, time_machine):
        time_machine.move_to(get_time(), tick=False)
        etag = client.get("/events")["ETag"]
        TrafficEventFactory()

        time_machine.shift(2)

        assert len(client.get("/events", headers={"If-None-Match": etag}).json()) == 1

    def test_published_document_is_visible_at_once(self, client, publish, run_commit_hooks):
        client.get("/events")

        with run_commit_hooks():
            publish(events=[build_event(type="roadwork")])

        assert len(client.get("/events").json()) == 1
