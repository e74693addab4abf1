from django.http import HttpResponseBase
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.viewsets import ViewSet

from core.public_reads import get_cached_response
from history.selectors import get_usual_minutes
from history.serializers import UsualTravelTimesSerializer

ISO_WEEKDAYS = range(1, 8)


class UsualTravelTimesViewSet(ViewSet):
    lookup_field = "weekday"
    lookup_value_converter = "int"

    @extend_schema(
        operation_id="getUsualTravelTimes",
        parameters=[OpenApiParameter("weekday", int, OpenApiParameter.PATH)],
        responses=UsualTravelTimesSerializer,
    )
    def retrieve(self, request: Request, weekday: int) -> HttpResponseBase:
        """Each segment's median time on one weekday of the last eight weeks, in the road's zone.

        A segment with too little history is omitted.
        """
        if weekday not in ISO_WEEKDAYS:
            raise NotFound("Expected a weekday from 1 (Monday) to 7 (Sunday).")
        return get_cached_response(request, lambda: self.build_payload(weekday))

    def build_payload(self, weekday: int) -> object:
        sections = [
            {"segmentId": segment_id, "minutes": minutes}
            for segment_id, minutes in get_usual_minutes(weekday).items()
        ]
        return UsualTravelTimesSerializer({"weekday": weekday, "sections": sections}).data
