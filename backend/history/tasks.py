from celery import shared_task
from django.utils import timezone

from history.services import Sample, store_samples
from traffic.models import SpeedState
from traffic.selectors import list_current_travel_times


@shared_task
def record_travel_times() -> None:
    """Add the published travel times to the history.

    Each is stored at its own `updated_at`, so a source that has stopped fills no further slots.
    """
    store_samples(
        Sample(travel_time.segment_id, travel_time.updated_at, travel_time.minutes)
        for travel_time in list_current_travel_times(timezone.now())
        if travel_time.speed_state != SpeedState.CLOSED
    )
