from django.http import HttpResponseBase
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from core.digests import compute_json_digest
from core.public_reads import get_cached_response
from feed.freshness import list_stale_sections
from feed.serializers import FeedVersionSerializer, StaticDataSerializer
from feed.static_data import build_static_data
from traffic.models import TrafficEvent
from traffic.serializers import TrafficEventSerializer


class FeedVersionView(APIView):
    @extend_schema(operation_id="getFeedVersion", responses=FeedVersionSerializer)
    def get(self, request: Request) -> HttpResponseBase:
        """The versions of /static and /events/planned, and the stale feed sections."""
        return get_cached_response(request, self.build_payload)

    def build_payload(self) -> object:
        planned_events = TrafficEvent.objects.filter_planned(timezone.now())
        versions = {
            "version": build_static_data()["version"],
            "plannedVersion": compute_json_digest(
                TrafficEventSerializer(planned_events, many=True).data
            ),
            "staleSections": list_stale_sections(),
        }
        return FeedVersionSerializer(versions).data


class StaticDataView(APIView):
    @extend_schema(operation_id="getStaticData", responses=StaticDataSerializer)
    def get(self, request: Request) -> HttpResponseBase:
        """The data that a phone caches until the feed version changes."""
        return get_cached_response(request, build_static_data)
