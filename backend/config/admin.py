from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.shortcuts import redirect

# The order of the sidebar. Other apps follow alphabetically.
APP_ORDER = ["rescue", "reports", "traffic", "road", "cameras", "weather", "feed"]


class DeskAdminSite(admin.AdminSite):
    site_header = "Corsia operator desk"
    site_title = "Corsia operator desk"
    index_title = "Home"
    site_url = None

    def index(self, request: HttpRequest, extra_context: dict[str, Any] | None = None) -> Any:
        if request.user.has_perm("rescue.view_rescue"):
            return redirect("admin:rescue_rescue_changelist")
        return super().index(request, extra_context)

    def get_app_list(self, request: HttpRequest, app_label: str | None = None) -> list[Any]:
        ranks = {label: rank for rank, label in enumerate(APP_ORDER)}
        apps = super().get_app_list(request, app_label)
        return sorted(apps, key=lambda app: ranks.get(app["app_label"], len(ranks)))
