from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from django.utils import timezone

from rescue.mail import queue_correction_mail
from rescue.models import Rescue
from road.geometry import METERS_PER_KM, WGS84

# A parked phone's fixes drift by less than this.
MIN_MOVEMENT_M = 50
# Corrections that follow each other within it share one mail.
MAIL_INTERVAL = timedelta(minutes=1)

EXACT_FIELDS = ["kind", "phone", "branch", "direction"]
RECORDED_FIELDS = [*EXACT_FIELDS, "lat", "lng", "accuracy_m", "km"]


def is_significant_change(rescue: Rescue, fields: Mapping[str, Any]) -> bool:
    """Whether `fields` differ from `rescue` by more than GPS drift."""
    if any(getattr(rescue, name) != fields[name] for name in EXACT_FIELDS):
        return True
    _, _, distance_m = WGS84.inv(rescue.lng, rescue.lat, fields["lng"], fields["lat"])
    return distance_m >= MIN_MOVEMENT_M or is_km_change(rescue.km, fields["km"])


def is_km_change(old_km: float | None, new_km: float | None) -> bool:
    if old_km is None or new_km is None:
        return old_km != new_km
    return abs(new_km - old_km) * METERS_PER_KM >= MIN_MOVEMENT_M


def apply_correction(rescue: Rescue, fields: Mapping[str, Any]) -> None:
    """Record the old values, store `fields` and raise the alarm. The caller holds the row lock."""
    now = timezone.now()
    delays_mail = rescue.corrected_at is not None and now - rescue.corrected_at < MAIL_INTERVAL
    old_values = {name: getattr(rescue, name) for name in RECORDED_FIELDS}
    rescue.corrections.create(corrected_at=now, **old_values)

    for name, value in fields.items():
        setattr(rescue, name, value)
    rescue.corrected_at = now
    rescue.revision += 1
    rescue.has_unconfirmed_change = True
    rescue.save()
    queue_correction_mail(rescue, delay=MAIL_INTERVAL if delays_mail else timedelta())
