from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from feed.freshness import get_feed_age_seconds
from health.checks import run_checks
from health.serializers import HealthSerializer


class HealthView(APIView):
    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, 503: HealthSerializer}
    )
    def get(self, request: Request) -> Response:
        """503 without the database. After any other failure the API still works, so it is 200."""
        results = {check.name: check.is_ok for check in run_checks()}
        health = {
            **results,
            "ok": all(results.values()),
            "feedAgeSeconds": get_feed_age_seconds() if results["database"] else None,
        }
        status_code = HTTPStatus.OK if results["database"] else HTTPStatus.SERVICE_UNAVAILABLE
        return Response(
            HealthSerializer(health).data, status_code, headers={"Cache-Control": "no-store"}
        )
