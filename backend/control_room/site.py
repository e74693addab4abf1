from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.urls import path
from django.utils.translation import gettext_lazy as _
from django.views.i18n import set_language

from control_room.alarm import get_alarm
from control_room.overview import render_overview
from desk.forms import SignInForm

# The order of the navigation. Other apps follow alphabetically.
APP_ORDER = ["rescue", "reports", "traffic", "road", "cameras", "weather", "feed"]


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

    def get_app_list(self, request: HttpRequest, app_label: str | None = None) -> list[Any]:
        ranks = {label: rank for rank, label in enumerate(APP_ORDER)}
        apps = super().get_app_list(request, app_label)
        return sorted(apps, key=lambda app: ranks.get(app["app_label"], len(ranks)))
