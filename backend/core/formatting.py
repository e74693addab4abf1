"""Texts and HTML fragments of the desk's lists. `format_html` escapes every value."""

from datetime import datetime, timedelta

from django.template.defaultfilters import floatformat
from django.utils import timezone
from django.utils.html import format_html
from django.utils.translation import gettext as _
from django.utils.translation import pgettext

MINUTES_PER_HOUR = 60
HOURS_PER_DAY = 24


def format_age(time: datetime) -> str:
    minutes = int((timezone.now() - time).total_seconds() // 60)
    hours = minutes // MINUTES_PER_HOUR
    if minutes < 1:
        return _("Just now")
    if hours < 1:
        return f"{minutes} min"
    if hours < HOURS_PER_DAY:
        return f"{hours} h {minutes % MINUTES_PER_HOUR} min"
    return _("%(days)s d") % {"days": hours // HOURS_PER_DAY}


def format_time_ago(time: datetime) -> str:
    if timezone.now() - time < timedelta(minutes=1):
        return format_age(time)
    return _("%(age)s ago") % {"age": format_age(time)}


def format_km(km: float) -> str:
    """Round half up to one decimal, as the app does. Python's own formats round half to even."""
    return floatformat(km, 1)


def format_badge(label: str, variant: str) -> str:
    return format_html('<span class="badge badge--{}">{}</span>', variant, label)


def format_age_badge(time: datetime, *, stale_after: timedelta) -> str:
    if timezone.now() - time > stale_after:
        return format_badge(_("Stale: %(age)s") % {"age": format_time_ago(time)}, "warning")
    return format_badge(format_time_ago(time), "success")


def format_time_window_badge(start: datetime | None, end: datetime | None) -> str:
    now = timezone.now()
    if end and end <= now:
        return format_badge(_("Ended"), "muted")
    if start and start > now:
        return format_badge(_("Scheduled"), "info")
    return format_badge(pgettext("event", "Active"), "success")


def format_phone_link(phone_number: str | None) -> str | None:
    if phone_number is None:
        return None
    return format_html('<a href="tel:{0}">{0}</a>', phone_number)
