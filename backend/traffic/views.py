from django.db.models import QuerySet
from django.http import HttpResponseBase
from django.utils import timezone
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.viewsets import GenericViewSet, ViewSet

from core.public_reads import get_cached_response
from core.viewsets import CachedListMixin
from traffic.models import TrafficEvent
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


class TravelTimeViewSet(ViewSet):
    @extend_schema(operation_id="listTravelTimes", responses=TravelTimeSerializer(many=True))
    def list(self, request: Request) -> HttpResponseBase:
        """The latest travel time of each segment that has ever had data or is closed."""
        return get_cached_response(request, self.build_payload)

    def build_payload(self) -> object:
        return TravelTimeSerializer(list_current_travel_times(timezone.now()), many=True).data
