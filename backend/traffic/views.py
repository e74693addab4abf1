from django.db.models import QuerySet
from django.utils import timezone
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.viewsets import GenericViewSet

from core.viewsets import CachedListMixin
from traffic.models import TrafficEvent, TravelTime
from traffic.selectors import list_current_travel_times
from traffic.serializers import TrafficEventSerializer, TravelTimeSerializer


@extend_schema_view(list=extend_schema(operation_id="listEvents"))
class EventViewSet(CachedListMixin, GenericViewSet):
    """The events that have started, have not ended and are not cleared."""

    serializer_class = TrafficEventSerializer

    def get_queryset(self) -> QuerySet[TrafficEvent]:
        return TrafficEvent.objects.filter_active(timezone.now())


@extend_schema_view(list=extend_schema(operation_id="listPlannedEvents"))
class PlannedEventViewSet(CachedListMixin, GenericViewSet):
    """The events that start within seven days, earliest first."""

    serializer_class = TrafficEventSerializer

    def get_queryset(self) -> QuerySet[TrafficEvent]:
        return TrafficEvent.objects.filter_planned(timezone.now()).order_by("started_at", "id")


@extend_schema_view(list=extend_schema(operation_id="listTravelTimes"))
class TravelTimeViewSet(CachedListMixin, GenericViewSet):
    """The latest travel time of each segment that has ever had data or is closed."""

    queryset = TravelTime.objects.none()
    serializer_class = TravelTimeSerializer

    def get_queryset(self) -> list[TravelTime]:  # type: ignore[override]
        return list_current_travel_times(timezone.now())
