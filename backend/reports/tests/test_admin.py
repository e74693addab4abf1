import pytest
from pytest_django.asserts import assertContains, assertNotContains

from core.tests.helpers import count_get_queries, get_time, read_json
from desk.tests.pages import read_form
from reports.models import Report, ReportStatus
from reports.tests.factories import ReportFactory, ReportPhotoFactory
from road.tests.factories import BRANCH, create_branch, create_road

LIST_PATH = "/desk/reports/report/"


@pytest.mark.parametrize(
    ("current_status", "expected_statuses"),
    [
        ("pending", {"received", "in_progress", "closed"}),
        ("received", {"in_progress", "closed"}),
        ("in_progress", {"closed"}),
        ("closed", set()),
        ("withdrawn", set()),
    ],
)
def test_desk_moves_a_report_only_forwards(desk_client, current_status, expected_statuses):
    for status in ReportStatus.values:
        report = ReportFactory(status=current_status)
        desk_client.post(f"{LIST_PATH}{report.id}/status/{current_status}/{status}/")

    changed_reports = Report.objects.filter(status_changes__isnull=False)
    assert {report.status for report in changed_reports} == expected_statuses


def test_detail_page_shows_the_photos(desk_client):
    photo = ReportPhotoFactory()

    response = desk_client.get(f"{LIST_PATH}{photo.report_id}/change/")

    assertContains(response, f'<img src="{photo.get_absolute_url()}"')


@pytest.mark.parametrize("path", [LIST_PATH, LIST_PATH + "{id}/change/"])
def test_markup_in_the_text_stays_text(desk_client, path):
    report = ReportFactory(text="<b>Debris</b> & glass")

    response = desk_client.get(path.format(id=report.id))

    assertContains(response, "&lt;b&gt;Debris&lt;/b&gt; &amp; glass")
    assertNotContains(response, "<b>Debris")


def test_list_has_the_open_reports_newest_first(desk_client):
    older, newer = (ReportFactory(status=status) for status in ["pending", "in_progress"])
    ReportFactory(status="withdrawn", status_updated_at=get_time(hours=-1))

    response = desk_client.get(LIST_PATH)

    assert list(response.context["cl"].result_list) == [newer, older]


def test_age_counts_from_when_the_driver_wrote(desk_client):
    ReportFactory(created_at=get_time(hours=-9))

    assertContains(desk_client.get(LIST_PATH), "9 h 0 min")


def test_search_finds_a_word_of_the_text(desk_client):
    expected, _other = (ReportFactory(text=text) for text in ["A long ladder.", "A lorry tyre."])

    assert list(desk_client.get(LIST_PATH, {"q": "ladder"}).context["cl"].result_list) == [expected]


class TestPublishAsEvent:
    @pytest.fixture
    def report(self, db):
        create_road()
        create_branch()
        return ReportFactory(subtype="wrong_way_driver", branch=BRANCH, direction="W", km=7.5)

    @pytest.fixture
    def form_response(self, desk_client, report):
        return desk_client.post(f"{LIST_PATH}{report.id}/publish/", follow=True)

    def test_click_alone_publishes_nothing(self, form_response):
        assert read_json("/events") == []

    def test_click_marks_the_report_received(self, form_response):
        assert Report.objects.get().status == "received"

    def test_saving_the_form_publishes_the_reports_hazard(self, desk_client, form_response):
        desk_client.post(form_response.redirect_chain[-1][0], read_form(form_response))

        [event] = read_json("/events")
        assert (event["subtype"], event["description"]) == ("wrong_way_driver", "")
        assert (event["branch"], event["direction"], event["startKm"]) == (BRANCH, "W", 7.5)


def test_list_query_count_does_not_grow_with_rows(desk_client):
    ReportPhotoFactory()
    baseline_count = count_get_queries(desk_client, LIST_PATH)

    ReportPhotoFactory.create_batch(10)

    assert count_get_queries(desk_client, LIST_PATH) == baseline_count
