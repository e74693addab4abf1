from django.db import transaction
from django.db.models import F
from django.utils import timezone

from core.public_reads import clear_read_cache_on_commit
from devices.realtime import emit_on_commit
from road.models import lock_road
from traffic.models import EventType, RoadAlert, TrafficEvent
from traffic.serializers import TrafficEventSerializer

ALERT_EVENT_TYPES = [EventType.ACCIDENT, EventType.QUEUE, EventType.CLOSURE]


@transaction.atomic
def broadcast_new_alerts() -> None:
    """Emit `road:alert`, after commit, for each hazard that became active since the last call."""
    lock_road()
    hazards = TrafficEvent.objects.filter_active(timezone.now()).filter(type__in=ALERT_EVENT_TYPES)
    # Without its RoadAlert, an event is broadcast again if it is reactivated or changes type.
    RoadAlert.objects.exclude(event__in=hazards, event_type=F("event__type")).delete()

    new_hazards = list(hazards.filter(alert=None))
    if not new_hazards:
        return
    RoadAlert.objects.bulk_create(
        RoadAlert(event=event, event_type=event.type) for event in new_hazards
    )
    clear_read_cache_on_commit()
    for payload in TrafficEventSerializer(new_hazards, many=True).data:
        emit_on_commit("road:alert", payload)
