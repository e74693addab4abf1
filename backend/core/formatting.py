"""HTML fragments of the desk's lists. `format_html` escapes every value."""

from datetime import datetime, timedelta

from django.utils import timezone
from django.utils.html import format_html

MINUTES_PER_HOUR = 60
HOURS_PER_DAY = 24
JUST_NOW_TEXT = "Just now"


def format_age(time: datetime) -> str:
    minutes = int((timezone.now() - time).total_seconds() // 60)
    hours = minutes // MINUTES_PER_HOUR
    if minutes < 1:
        return JUST_NOW_TEXT
    if hours < 1:
        return f"{minutes} min"
    if hours < HOURS_PER_DAY:
        return f"{hours} h {minutes % MINUTES_PER_HOUR} min"
    return f"{hours // HOURS_PER_DAY} d"


def format_badge(label: str, variant: str) -> str:
    return format_html('<span class="badge badge--{}">{}</span>', variant, label)


def format_age_badge(time: datetime, *, stale_after: timedelta) -> str:
    age_text = format_age(time)
    if timezone.now() - time > stale_after:
        return format_badge(f"Stale: {age_text} ago", "warning")
    return format_badge(age_text if age_text == JUST_NOW_TEXT else f"{age_text} ago", "success")


def format_time_window_badge(start: datetime | None, end: datetime | None) -> str:
    now = timezone.now()
    if end and end <= now:
        return format_badge("Ended", "muted")
    if start and start > now:
        return format_badge("Scheduled", "info")
    return format_badge("Active", "success")


def format_with_caption(value: str, caption: str) -> str:
    return format_html(
        '<strong class="value">{}</strong><span class="caption">{}</span>', value, caption
    )


def format_phone_link(phone_number: str | None) -> str | None:
    if phone_number is None:
        return None
    return format_html('<a class="value" href="tel:{0}">{0}</a>', phone_number)
