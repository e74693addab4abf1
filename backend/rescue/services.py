from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from desk.mail import queue_desk_mail
from desk.services import get_or_create_submission
from rescue.models import Rescue, RescueStatus

# A repeat replaces the whole request: an old km must not stay beside new coordinates.
OPTIONAL_FIELD_DEFAULTS = {"accuracy_m": None, "direction": None, "km": None}


@transaction.atomic
def submit_rescue(
    *, rescue_id: UUID, device_id: UUID, fields: Mapping[str, Any]
) -> tuple[Rescue, bool]:
    """Return the request and whether it is new. A repeat corrects a request that is open."""
    fields = {**OPTIONAL_FIELD_DEFAULTS, **fields}
    rescue, is_created = get_or_create_submission(
        Rescue,
        submission_id=rescue_id,
        device_id=device_id,
        fields=fields,
        max_per_hour=settings.MAX_RESCUES_PER_HOUR,
    )
    if is_created:
        queue_desk_mail(rescue, subject=f"RESCUE REQUEST: {rescue.get_kind_display()}")
    elif rescue.status != RescueStatus.CLOSED:
        correct_rescue(rescue, fields)
    return rescue, is_created


def correct_rescue(rescue: Rescue, fields: Mapping[str, Any]) -> None:
    if all(getattr(rescue, name) == value for name, value in fields.items()):
        return
    for name, value in fields.items():
        setattr(rescue, name, value)
    rescue.corrected_at = timezone.now()
    rescue.save()
    queue_desk_mail(rescue, subject=f"RESCUE REQUEST corrected: {rescue.get_kind_display()}")
