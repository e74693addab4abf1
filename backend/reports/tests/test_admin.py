import pytest
from pytest_django.asserts import assertContains, assertNotContains

from core.tests.helpers import count_get_queries
from reports.models import Report, ReportStatus
from reports.tests.factories import ReportFactory, ReportPhotoFactory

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


def test_open_reports_come_first_newest_first(desk_client):
    older, newer, withdrawn = (
        ReportFactory(status=status) for status in ["pending", "in_progress", "withdrawn"]
    )

    response = desk_client.get(LIST_PATH)

    assert list(response.context["cl"].result_list) == [newer, older, withdrawn]


def test_list_query_count_does_not_grow_with_rows(desk_client):
    ReportPhotoFactory()
    baseline_count = count_get_queries(desk_client, LIST_PATH)

    ReportPhotoFactory.create_batch(10)

    assert count_get_queries(desk_client, LIST_PATH) == baseline_count
