"""The events that warn other drivers of a rescue request. The caller holds its row lock.

They carry a type and a road point, and nothing else of the request.
"""

from itertools import zip_longest
from typing import Any

from django.contrib.auth.models import User
from django.core.exceptions import ValidationError
from django.db import transaction

from rescue.models import Rescue, RescueActionKind, RescueKind
from road.models import Direction
from traffic.models import EventSubtype, EventType
from traffic.services import clear_events, correct_event, publish_event


def publish_warning(rescue: Rescue, *, user: User) -> None:
    """Raise ValidationError if the request is not on the road."""
    write_events(rescue, user=user)
    rescue.actions.create(kind=RescueActionKind.WARNED, author=user)


def move_warning(rescue: Rescue, *, user: User) -> None:
    """Bring an active warning to the request's position, if it has one on the road.

    Without one, the warning stays where it is, unless the vehicle is known to be far from the road.
    """
    if not rescue.get_active_warnings():
        return
    try:
        write_events(rescue, user=user)
    except ValidationError:
        if rescue.is_far_from_road:
            clear_warning(rescue, user=user)


def clear_warning(rescue: Rescue, *, user: User) -> None:
    event_ids = [event.id for event in rescue.get_active_warnings()]
    if event_ids:
        clear_events(event_ids=event_ids, author=user.username)
        rescue.actions.create(kind=RescueActionKind.WARNING_CLEARED, author=user)


@transaction.atomic
def write_events(rescue: Rescue, *, user: User) -> None:
    """Leave one active event in the request's direction, or one in each if that is unknown."""
    if rescue.km is None:
        raise ValidationError("The rescue request has no km.")
    is_accident = rescue.kind == RescueKind.ACCIDENT
    values: dict[str, Any] = {
        "event_type": EventType.ACCIDENT if is_accident else EventType.OTHER,
        "subtype": None if is_accident else EventSubtype.STOPPED_VEHICLE,
        "branch": rescue.branch,
        "km": rescue.km,
        "author": user.username,
    }
    directions = [rescue.direction] if rescue.direction else Direction.values
    for event, direction in zip_longest(rescue.get_active_warnings(), directions):
        if event is None:
            rescue.warning_events.add(publish_event(direction=direction, **values))
        elif direction is None:
            clear_events(event_ids=[event.id], author=user.username)
        else:
            correct_event(event_id=event.id, direction=direction, **values)
