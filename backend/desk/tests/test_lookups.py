import pytest
from django.contrib import admin

from core.admin import DeskAdmin

PROJECT_APP_LABELS = {"cameras", "feed", "reports", "rescue", "road", "traffic", "weather"}


@pytest.mark.parametrize(
    "path",
    [
        "/desk/cameras/camera/?snapshot_url__startswith=http://admin:a",
        "/desk/rescue/rescue/?device_id__startswith=a",
        "/desk/reports/report/?device_id__regex=^a",
        "/desk/reports/report/?device_id__gt=80000000-0000-4000-8000-000000000000",
    ],
)
def test_query_string_cannot_filter_by_a_secret(desk_client, path):
    assert desk_client.get(path).status_code == 400


@pytest.mark.parametrize(
    "path", ["/desk/road/checkpoint/?kind__exact=fixed", "/desk/cameras/camera/?direction=W"]
)
def test_filters_of_the_page_are_allowed(desk_client, path):
    assert desk_client.get(path).status_code == 200


def test_every_page_of_the_project_has_the_desks_safeguards():
    unguarded_admins = [
        model_admin
        for model, model_admin in admin.site._registry.items()
        if model._meta.app_label in PROJECT_APP_LABELS and not isinstance(model_admin, DeskAdmin)
    ]

    assert unguarded_admins == []
