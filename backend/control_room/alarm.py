"""The bar below the header, which every desk page polls."""

import time
from typing import Any

from django.core.exceptions import PermissionDenied
from django.db.models import Count, Max, Q, QuerySet
from django.http import HttpRequest, JsonResponse
from django.template.loader import render_to_string

from reports.models import Report, ReportStatus
from rescue.models import Rescue, RescueKind, RescueStatus
from traffic.models import EventSubtype

SESSION_RENEWAL_INTERVAL_SECONDS = 60 * 60


def get_alarm(request: HttpRequest) -> JsonResponse:
    can_view_rescues = request.user.has_perm("rescue.view_rescue")
    can_view_reports = request.user.has_perm("reports.view_report")
    if not (can_view_rescues or can_view_reports):
        raise PermissionDenied
    renew_session(request)

    counts = {
        **count_rescues(Rescue.objects.all() if can_view_rescues else Rescue.objects.none()),
        **count_reports(Report.objects.all() if can_view_reports else Report.objects.none()),
    }
    alarm_count = counts["new_count"] + counts["changed_count"] + counts["wrong_way_count"]
    return JsonResponse(
        {
            "alarmCount": alarm_count,
            "lastReportAt": counts["last_report_at"],
            "html": render_to_string("control_room/alarm.html", counts),
        }
    )


def count_rescues(rescues: QuerySet[Rescue]) -> dict[str, Any]:
    is_new = Q(status=RescueStatus.SENT)
    return rescues.filter(is_new | Q(has_unconfirmed_change=True)).aggregate(
        new_count=Count("id", filter=is_new),
        changed_count=Count("id", filter=~is_new),
        medical_count=Count("id", filter=Q(kind=RescueKind.MEDICAL)),
    )


def count_reports(reports: QuerySet[Report]) -> dict[str, Any]:
    return reports.filter(status=ReportStatus.PENDING).aggregate(
        report_count=Count("id"),
        wrong_way_count=Count("id", filter=Q(subtype=EventSubtype.WRONG_WAY_DRIVER)),
        last_report_at=Max("received_at"),
    )


def renew_session(request: HttpRequest) -> None:
    """Keep an open desk signed in: Django extends a session whenever it changes."""
    now = time.time()
    if now - request.session.get("renewed_at", 0) > SESSION_RENEWAL_INTERVAL_SECONDS:
        request.session["renewed_at"] = now
