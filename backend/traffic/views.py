from django.http import HttpResponseBase
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from core.public_reads import get_cached_response
from traffic.models import TrafficEvent
from traffic.selectors import list_current_travel_times
from traffic.serializers import TrafficEventSerializer, TravelTimeSerializer


class EventListView(APIView):
    @extend_schema(operation_id="listEvents", responses=TrafficEventSerializer(many=True))
    def get(self, request: Request) -> HttpResponseBase:
        """The events that have started, have not ended and are not cleared."""
        return get_cached_response(request, self.build_payload)

    def build_payload(self) -> object:
        events = TrafficEvent.objects.filter_active(timezone.now())
        return TrafficEventSerializer(events, many=True).data


class TravelTimeListView(APIView):
    @extend_schema(operation_id="listTravelTimes", responses=TravelTimeSerializer(many=True))
    def get(self, request: Request) -> HttpResponseBase:
        """The latest travel time of each segment that has ever had data or is closed."""
        return get_cached_response(request, self.build_payload)

    def build_payload(self) -> object:
        return TravelTimeSerializer(list_current_travel_times(timezone.now()), many=True).data
