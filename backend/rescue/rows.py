from functools import cached_property
from uuid import UUID

from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import pgettext

from core.formatting import format_age, format_phone_link
from desk.rows import Badge, Button, Row, RowBuilder, build_action_url, build_status_button
from rescue.models import Rescue, RescueCorrection, RescueKind, RescueStatus
from traffic.models import TrafficEvent

VARIANT_BY_STATUS: dict[str, str] = {
    RescueStatus.SENT: "danger",
    RescueStatus.ACKNOWLEDGED: "warning",
    RescueStatus.DISPATCHED: "success",
    RescueStatus.CLOSED: "muted",
    RescueStatus.CANCELLED: "muted",
}
# A driver whose fix is less accurate should be called back.
MAX_USEFUL_ACCURACY_M = 200


class RescueRowBuilder(RowBuilder[Rescue]):
    @cached_property
    def warned_ids(self) -> set[UUID]:
        """The requests that have an active warning."""
        warnings = TrafficEvent.objects.filter_active(timezone.now())
        return set(Rescue.objects.filter(warning_events__in=warnings).values_list("id", flat=True))

    @cached_property
    def confirmed_values_by_id(self) -> dict[UUID, RescueCorrection]:
        """Each request's oldest unconfirmed correction, which has the values that the desk saw."""
        corrections = RescueCorrection.objects.filter(is_confirmed=False)
        oldest_corrections = corrections.order_by("rescue_id", "id").distinct("rescue_id")
        return {correction.rescue_id: correction for correction in oldest_corrections}

    def build_row(self, rescue: Rescue) -> Row:
        return Row(
            submission=rescue,
            badge=build_badge(rescue),
            location=self.formatter.format_location(rescue),
            details=self.list_details(rescue),
            buttons=self.list_buttons(rescue) if self.can_change else [],
            tags=list_tags(rescue),
        )

    def list_details(self, rescue: Rescue) -> list[str]:
        details = [
            format_age(rescue.received_at),
            _("drivers are warned") if rescue.id in self.warned_ids else "",
            format_phone_link(rescue.phone),
            "" if self.is_compact else self.formatter.format_section(rescue),
            # Last, because a value that follows "was" would be read as an old one.
            self.describe_change(rescue),
        ]
        return [detail for detail in details if detail]

    def describe_change(self, rescue: Rescue) -> str:
        """Name what differs from the values that the desk last confirmed."""
        old = self.confirmed_values_by_id.get(rescue.id)
        if not rescue.has_unconfirmed_change or old is None:
            return ""
        pairs = [
            (old.get_kind_display(), rescue.get_kind_display()),
            (self.formatter.format_location(old), self.formatter.format_location(rescue)),
            (old.phone, rescue.phone),
        ]
        old_texts = [old_text for old_text, new_text in pairs if old_text != new_text]
        if not old_texts:
            return _("position corrected")
        return _("was %(values)s") % {"values": ", ".join(old_texts)}

    def list_buttons(self, rescue: Rescue) -> list[Button | None]:
        has_warning = rescue.id in self.warned_ids
        warning = self.build_warning_button(rescue, has_warning=has_warning)
        acknowledgement = build_acknowledgement_button(rescue, has_warning=has_warning)
        if self.is_compact and acknowledgement:
            return [warning, acknowledgement]
        dispatch = build_status_button(
            rescue, RescueStatus.DISPATCHED, _("Dispatch"), is_primary=not rescue.is_alarming
        )
        close = build_status_button(
            rescue,
            RescueStatus.CLOSED,
            _("Close…"),
            confirmation=_("Close rescue request #%(number)s?") % {"number": rescue.number},
            offers_clearing=has_warning,
        )
        if self.is_compact:
            return [warning, dispatch or close]
        return [warning, acknowledgement, dispatch, close]

    def build_warning_button(self, rescue: Rescue, *, has_warning: bool) -> Button | None:
        if not self.can_publish:
            return None
        if has_warning and (rescue.is_closed or not self.is_compact):
            question = _("Clear the warning for #%(number)s?") % {"number": rescue.number}
            url = build_action_url(rescue, "clear_warning")
            return Button(_("Clear warning…"), url, confirmation=question)
        if has_warning or rescue.is_closed or rescue.km is None:
            return None
        return Button(_("Warn drivers"), build_action_url(rescue, "warn"))


def build_acknowledgement_button(rescue: Rescue, *, has_warning: bool) -> Button | None:
    """Return the button that stops the alarm, or that reopens a closed request."""
    if rescue.status == RescueStatus.SENT:
        return build_status_button(
            rescue, RescueStatus.ACKNOWLEDGED, _("Acknowledge"), is_primary=True
        )
    if not rescue.has_unconfirmed_change:
        return build_status_button(rescue, RescueStatus.ACKNOWLEDGED, _("Reopen"))

    offers_clearing = rescue.status == RescueStatus.CANCELLED and has_warning
    question = _("The driver cancelled #%(number)s. Confirm it?") % {"number": rescue.number}
    return Button(
        _("Confirm change"),
        build_action_url(rescue, "confirm"),
        is_primary=True,
        confirmation=question if offers_clearing else "",
        offers_clearing=offers_clearing,
    )


def build_badge(rescue: Rescue) -> Badge:
    label = str(RescueStatus(rescue.status).label)
    if not rescue.has_unconfirmed_change or rescue.status == RescueStatus.SENT:
        return Badge(label, VARIANT_BY_STATUS[rescue.status])
    if rescue.status == RescueStatus.CANCELLED:
        return Badge(label, "danger")
    return Badge(pgettext("submission", "Changed"), "danger")


def list_tags(rescue: Rescue) -> list[Badge]:
    tags = []
    if rescue.kind == RescueKind.MEDICAL and not rescue.is_closed:
        tags.append(Badge(_("Urgent"), "alarm"))
    if rescue.has_unconfirmed_change and rescue.status == RescueStatus.DISPATCHED:
        # The row's badge says "Changed", while a crew is driving to the previous position.
        tags.append(Badge(rescue.get_status_display(), "warning"))
    if rescue.is_far_from_road:
        tags.append(Badge(_("Far from the road"), "warning"))
    elif (rescue.accuracy_m or 0) > MAX_USEFUL_ACCURACY_M:
        tags.append(Badge(_("Approximate position"), "warning"))
    return tags
