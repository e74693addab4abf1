import httpx
import pytest
from django.utils.http import http_date

from core.downloads import DownloadError
from core.tests.helpers import get_time, read_json
from feed.freshness import list_source_statuses
from feed.tasks import pull_feed
from feed.tests.helpers import read_stale_sections
from feed.tests.paths import FEED_SECTIONS_PATH
from feed.tests.records import build_event, format_relative_time

FEED_URL = "http://operator.test/feed.json"

pytestmark = pytest.mark.usefixtures("road")


@pytest.fixture
def feed_route(settings, respx_mock):
    settings.OPERATOR_FEED_URL = FEED_URL
    return respx_mock.get(FEED_URL)


def test_applies_the_pulled_document(feed_route):
    feed_route.respond(json={"events": [build_event()]})

    pull_feed()

    assert len(read_json("/events")) == 1


def test_requests_nothing_without_a_url(settings, respx_mock):
    settings.OPERATOR_FEED_URL = ""

    pull_feed()

    assert not respx_mock.calls


def test_sends_the_configured_authorization(feed_route, settings):
    settings.OPERATOR_FEED_AUTHORIZATION = "Bearer abc"
    feed_route.respond(json={})

    pull_feed()

    assert feed_route.calls.last.request.headers["Authorization"] == "Bearer abc"


def test_times_out_after_10_seconds(feed_route):
    feed_route.respond(json={})

    pull_feed()

    assert feed_route.calls.last.request.extensions["timeout"]["read"] == 10


def test_logs_invalid_records(feed_route, caplog):
    feed_route.respond(json={"events": [build_event(startKm=99)]})

    pull_feed()

    assert "events[0].startKm: km 99 is outside the road" in caplog.text


@pytest.mark.parametrize(
    "failure",
    [httpx.Response(503), httpx.ReadTimeout("timeout"), httpx.Response(200, text='{"events": [')],
    ids=["error status", "timeout", "partial file"],
)
def test_retries_after_a_failure(feed_route, failure):
    feed_route.side_effect = [failure, httpx.Response(200, json={"events": [build_event()]})]

    pull_feed.apply()

    assert len(read_json("/events")) == 1


def test_fails_after_two_retries(feed_route):
    feed_route.respond(503)

    result = pull_feed.apply()

    assert isinstance(result.result, DownloadError)
    assert feed_route.call_count == 3


def test_refuses_a_document_over_the_size_limit(feed_route, settings):
    settings.OPERATOR_FEED_MAX_BYTES = 50
    feed_route.respond(json={"events": [build_event()]})

    with pytest.raises(DownloadError, match="exceeds 50 bytes"):
        pull_feed()


def test_address_that_has_never_been_read_makes_events_stale(feed_route):
    feed_route.respond(503)

    pull_feed.apply()

    assert read_stale_sections() == ["events"]


@pytest.mark.parametrize("name", ["OPERATOR_FEED_URL", "DATEX2_URL"])
def test_events_are_stale_until_the_first_pull(settings, name):
    setattr(settings, name, FEED_URL)

    assert read_stale_sections() == ["events"]


def test_desk_names_a_document_that_has_no_section(feed_route, desk_client):
    feed_route.respond(json={"Events": [build_event()]})

    pull_feed()

    assert "none of the sections events" in desk_client.get(FEED_SECTIONS_PATH).text


def test_desk_shows_why_the_latest_pull_failed(feed_route, desk_client):
    feed_route.respond(404)

    pull_feed.apply()

    assert "status 404" in desk_client.get(FEED_SECTIONS_PATH).text


def test_successful_pull_removes_the_failure(feed_route):
    feed_route.side_effect = [httpx.Response(503), httpx.Response(200, json={"forecasts": []})]

    pull_feed.apply()

    assert [(row.section_name, row.pull_error) for row in list_source_statuses()] == [
        ("forecasts", "")
    ]


class TestFileThatHasStoppedUpdating:
    def pull_file(self, feed_route, *, age_minutes, **document):
        modified_at = http_date(get_time(minutes=-age_minutes).timestamp())
        feed_route.respond(json=document, headers={"Last-Modified": modified_at})
        pull_feed()

    @pytest.mark.parametrize(("age_minutes", "expected"), [(14, []), (16, ["events"])])
    def test_is_stale_by_its_last_modified_header(self, feed_route, age_minutes, expected):
        self.pull_file(feed_route, age_minutes=age_minutes, events=[])

        assert read_stale_sections() == expected

    def test_generated_at_overrides_the_header(self, feed_route):
        self.pull_file(feed_route, age_minutes=60, events=[], generatedAt=format_relative_time())

        assert read_stale_sections() == []

    def test_header_does_not_order_documents(self, feed_route):
        self.pull_file(feed_route, age_minutes=0, events=[])

        self.pull_file(feed_route, age_minutes=5, events=[build_event()])

        assert len(read_json("/events")) == 1
