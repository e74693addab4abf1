from django.utils.text import Truncator
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from core.formatting import format_age
from desk.rows import Badge, Button, Row, RowBuilder, build_action_url, build_status_button
from reports.models import Report, ReportStatus

EXCERPT_LENGTH = 120

VARIANT_BY_STATUS: dict[str, str] = {
    ReportStatus.PENDING: "info",
    ReportStatus.RECEIVED: "warning",
    ReportStatus.IN_PROGRESS: "success",
    ReportStatus.CLOSED: "muted",
    ReportStatus.WITHDRAWN: "muted",
}


class ReportRowBuilder(RowBuilder[Report]):
    def build_row(self, report: Report) -> Row:
        variant = "danger" if report.is_alarming else VARIANT_BY_STATUS[report.status]
        details = [format_age(report.created_at), Truncator(report.text).chars(EXCERPT_LENGTH)]
        return Row(
            submission=report,
            badge=Badge(report.get_status_display(), variant),
            location=self.formatter.format_location(report),
            details=[detail for detail in details if detail],
            buttons=self.list_buttons(report) if self.can_change else [],
            tags=list_tags(report),
            photo_urls=report.get_photo_urls(),
        )

    def list_buttons(self, report: Report) -> list[Button | None]:
        publish = self.build_publish_button(report)
        receive = build_status_button(report, ReportStatus.RECEIVED, _("Mark received"))
        if self.is_compact:
            return [publish, receive]
        start = build_status_button(report, ReportStatus.IN_PROGRESS, _("Start work"))
        question = _("Close report #%(number)s?") % {"number": report.number}
        close = build_status_button(report, ReportStatus.CLOSED, _("Close…"), confirmation=question)
        return [publish, receive, start, close]

    def build_publish_button(self, report: Report) -> Button | None:
        if report.is_closed or not self.can_publish:
            return None
        url = build_action_url(report, "publish")
        return Button(
            _("Publish as event"),
            url,
            is_primary=report.status == ReportStatus.PENDING,
            is_navigation=True,
        )


def list_tags(report: Report) -> list[Badge]:
    count = report.unsaved_photo_count
    if count == 0:
        return []
    label = ngettext("%(count)s photo not saved", "%(count)s photos not saved", count)
    return [Badge(label % {"count": count}, "warning")]
