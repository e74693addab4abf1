"""The desk's first page. Each panel needs the permission of the page that it summarises."""

from typing import Any, cast

from django.contrib.admin import AdminSite
from django.db.models import Model, Q
from django.http import HttpRequest
from django.template.response import TemplateResponse
from django.utils.translation import gettext as _

from control_room.sources import list_source_rows
from control_room.strip import build_strip
from desk.rows import Row
from desk.submission_admin import SubmissionAdmin
from reports.models import Report, ReportStatus
from rescue.cameras import build_camera_panel
from rescue.models import Rescue
from traffic.models import EventSubtype

MAX_REPORT_COUNT = 20


def render_overview(request: HttpRequest, site: AdminSite) -> TemplateResponse:
    rescues = list_open_rescues() if request.user.has_perm("rescue.view_rescue") else []
    reports = list_new_reports() if request.user.has_perm("reports.view_report") else []
    camera_rescue = select_camera_rescue(rescues)
    context = {
        **site.each_context(request),
        "title": _("Overview"),
        "strip": build_strip(rescues, reports),
        "rescue_rows": build_rows(request, site, Rescue, rescues),
        "report_rows": build_rows(request, site, Report, reports),
        "camera_rescue": camera_rescue,
        "camera": build_camera_panel(camera_rescue) if camera_rescue else None,
        "source_rows": list_source_rows(),
    }
    return TemplateResponse(request, "control_room/overview.html", context)


def list_open_rescues() -> list[Rescue]:
    return list(Rescue.objects.filter(Rescue.build_open_condition()).order_by("number"))


def list_new_reports() -> list[Report]:
    """Return the newest ones, and every one that sounds the alarm."""
    new_reports = Report.objects.filter(status=ReportStatus.PENDING)
    newest_ids = new_reports.order_by("-number").values("id")[:MAX_REPORT_COUNT]
    is_listed = Q(id__in=newest_ids) | Q(subtype=EventSubtype.WRONG_WAY_DRIVER)
    return list(new_reports.filter(is_listed).order_by("number").prefetch_related("photos"))


def select_camera_rescue(rescues: list[Rescue]) -> Rescue | None:
    """Return the newest request that sounds the alarm, or else the newest open one."""
    open_rescues = [rescue for rescue in rescues if not rescue.is_closed]
    return max(open_rescues, key=lambda rescue: (rescue.is_alarming, rescue.number), default=None)


def build_rows(
    request: HttpRequest, site: AdminSite, model: type[Model], submissions: list[Any]
) -> list[Row]:
    model_admin = cast(SubmissionAdmin, site.get_model_admin(model))
    builder = model_admin.create_row_builder(request, is_compact=True)
    return [builder.build_row(submission) for submission in submissions]
