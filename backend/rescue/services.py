"""What a driver does with a rescue request."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from core.errors import Conflict
from core.locks import acquire_lock
from desk.services import get_or_create_submission, lock_submission, save_status
from rescue.corrections import apply_correction, is_significant_change
from rescue.mail import queue_cancellation_mail, queue_request_mail
from rescue.models import Rescue, RescueStatus
from rescue.road_matching import match_to_road
from road.models import MAIN_LINE

# A repeat replaces the whole request: an old km must not stay beside new coordinates.
OPTIONAL_FIELD_DEFAULTS = {
    "accuracy_m": None,
    "branch": MAIN_LINE,
    "direction": None,
    "km": None,
    "details_version": 0,
}
# Below the 6 hours after which the app offers a new form, which must create a new request.
CURRENT_REQUEST_MAX_AGE = timedelta(hours=5)
MAX_LATER_ID_COUNT = 100


@transaction.atomic
def submit_rescue(
    *, client_id: UUID, device_id: UUID, fields: Mapping[str, Any]
) -> tuple[Rescue, bool]:
    """Return the request and whether it is new. A repeat corrects a request that is open."""
    fields = match_to_road({**OPTIONAL_FIELD_DEFAULTS, **fields})
    acquire_lock(f"rescue-device-{device_id}")
    device_rescues = Rescue.objects.select_for_update().filter(device_id=device_id)

    rescue = device_rescues.filter_client_id(client_id).first()
    if rescue is None:
        rescue = continue_current_request(client_id=client_id, device_id=device_id)
    if rescue is None:
        rescue, _is_created = get_or_create_submission(
            Rescue,
            submission_id=client_id,
            device_id=device_id,
            fields=fields,
            max_per_hour=settings.MAX_RESCUES_PER_HOUR,
        )
        queue_request_mail(rescue)
        return rescue, True

    if accepts_driver_change(rescue, client_id):
        update_details(rescue, fields)
    return rescue, False


def update_details(rescue: Rescue, fields: Mapping[str, Any]) -> None:
    """Apply `fields`, unless their `details_version` is lower than the stored one."""
    if fields["details_version"] < rescue.details_version:
        return
    rescue.details_version = fields["details_version"]
    rescue.save(update_fields=["details_version"])
    if is_significant_change(rescue, fields):
        apply_correction(rescue, fields)


def continue_current_request(*, client_id: UUID, device_id: UUID) -> Rescue | None:
    """Give the device's current request the id `client_id`, and return it, if there is one."""
    min_received_at = timezone.now() - CURRENT_REQUEST_MAX_AGE
    rescue = (
        Rescue.objects.select_for_update()
        .filter(device_id=device_id, received_at__gt=min_received_at)
        .exclude(status__in=Rescue.CLOSED_STATUSES)
        .order_by("received_at")
        .last()
    )
    if rescue is None:
        return None
    if Rescue.objects.filter(id=client_id).exists():
        raise Conflict("This id belongs to another device.")
    rescue.later_ids = [*rescue.later_ids, client_id][-MAX_LATER_ID_COUNT:]
    rescue.details_version = 0
    rescue.save(update_fields=["later_ids", "details_version"])
    return rescue


def accepts_driver_change(rescue: Rescue, client_id: UUID) -> bool:
    """A call under a superseded id is a delayed one, and must not undo its successor."""
    return not rescue.is_closed and rescue.client_id == client_id


@transaction.atomic
def cancel_rescue(rescue: Rescue, *, client_id: UUID) -> None:
    """Reload `rescue`, and cancel it if it is still open."""
    lock_submission(rescue)
    if not accepts_driver_change(rescue, client_id):
        return

    # The desk must recall a dispatched vehicle, or clear a warning.
    is_dispatched = rescue.status == RescueStatus.DISPATCHED
    rescue.has_unconfirmed_change = is_dispatched or bool(rescue.get_active_warnings())
    rescue.revision += 1
    rescue.save(update_fields=["has_unconfirmed_change", "revision"])
    save_status(rescue, status=RescueStatus.CANCELLED, user=None)
    queue_cancellation_mail(rescue)
