from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.urls import path
from django.utils.translation import gettext_lazy as _
from django.views.i18n import set_language

from control_room.alarm import get_alarm
from control_room.overview import render_overview
from desk.forms import SignInForm

# In the order of the navigation.
DESK_APP_LABELS = ["rescue", "reports", "traffic", "road", "cameras", "weather", "feed"]
ADMINISTRATION_APP_LABELS = ["auth", "axes"]


class DeskAdminSite(admin.AdminSite):
    enable_nav_sidebar = False
    login_form = SignInForm
    site_header = _("Corsia operator desk")
    site_title = _("Corsia operator desk")
    site_url = None

    def get_urls(self) -> list[Any]:
        return [
            path("alarm/", self.admin_view(get_alarm), name="alarm"),
            path("language/", set_language, name="language"),
            *super().get_urls(),
        ]

    def index(self, request: HttpRequest, extra_context: dict[str, Any] | None = None) -> Any:
        return render_overview(request, self)

    def each_context(self, request: HttpRequest) -> dict[str, Any]:
        context = super().each_context(request)
        apps = context["available_apps"]
        return {
            **context,
            "desk_pages": list_pages(apps, DESK_APP_LABELS),
            "administration_pages": list_pages(apps, ADMINISTRATION_APP_LABELS),
        }


def list_pages(apps: list[dict[str, Any]], app_labels: list[str]) -> list[dict[str, Any]]:
    """Return the lists of `app_labels` that the user can open, in the order of `app_labels`."""
    pages_by_label = {app["app_label"]: app["models"] for app in apps}
    pages = [page for label in app_labels for page in pages_by_label.get(label, [])]
    return [page for page in pages if page["admin_url"]]
