from http import HTTPStatus

from django.http import HttpResponseBase
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.public_reads import get_cached_response
from feed.freshness import list_stale_sections
from feed.health import check_health
from feed.serializers import FeedVersionSerializer, HealthSerializer, StaticDataSerializer
from feed.static_data import build_static_data


class FeedVersionView(APIView):
    @extend_schema(operation_id="getFeedVersion", responses=FeedVersionSerializer)
    def get(self, request: Request) -> HttpResponseBase:
        """The version of /static, and the feed sections that are out of date."""
        return get_cached_response(request, self.build_payload)

    def build_payload(self) -> object:
        version = build_static_data()["version"]
        return FeedVersionSerializer(
            {"version": version, "staleSections": list_stale_sections()}
        ).data


class StaticDataView(APIView):
    @extend_schema(operation_id="getStaticData", responses=StaticDataSerializer)
    def get(self, request: Request) -> HttpResponseBase:
        """The data that a phone caches until the feed version changes."""
        return get_cached_response(request, build_static_data)


class HealthView(APIView):
    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, 503: HealthSerializer}
    )
    def get(self, request: Request) -> Response:
        """503 without the database. Without Redis the API still works, so the status is 200."""
        health = check_health()
        status_code = HTTPStatus.OK if health["database"] else HTTPStatus.SERVICE_UNAVAILABLE
        return Response(
            HealthSerializer(health).data, status_code, headers={"Cache-Control": "no-store"}
        )
