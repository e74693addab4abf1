from django.http import HttpResponseBase
from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.authentication import TokenAuthentication
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cameras.models import Camera
from cameras.serializers import CameraFrameSerializer
from cameras.services import store_frame
from feed.health import check_health
from feed.parsing import parse_json
from feed.permissions import CanPublishFeed
from feed.serializers import (
    FeedDocumentSerializer,
    FeedResultSerializer,
    FeedVersionSerializer,
    FrameUploadSerializer,
    HealthSerializer,
    StaticDataSerializer,
)
from feed.services import apply_feed
from feed.static_data import build_static_data
from road.public_reads import get_cached_response


class FeedVersionView(APIView):
    @extend_schema(operation_id="getFeedVersion", responses=FeedVersionSerializer)
    def get(self, request: Request) -> HttpResponseBase:
        """The version of /static."""
        return get_cached_response(request, lambda: FeedVersionSerializer(build_static_data()).data)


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
        status_code = (
            status.HTTP_200_OK if health["database"] else status.HTTP_503_SERVICE_UNAVAILABLE
        )
        return Response(
            HealthSerializer(health).data, status_code, headers={"Cache-Control": "no-store"}
        )


class OperatorView(APIView):
    authentication_classes = [TokenAuthentication]
    permission_classes = [CanPublishFeed]


class OperatorFeedView(OperatorView):
    @extend_schema(
        operation_id="publishFeed", request=FeedDocumentSerializer, responses=FeedResultSerializer
    )
    def post(self, request: Request) -> Response:
        """Store a feed document's valid records, and list the errors of the others."""
        # request.data rejects a byte order mark, and reads an empty body as an empty document.
        result = apply_feed(parse_json(request.body))
        return Response(FeedResultSerializer(result).data)


class OperatorFrameView(OperatorView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="uploadCameraFrame",
        request=FrameUploadSerializer,
        responses={200: CameraFrameSerializer, 201: CameraFrameSerializer},
    )
    def post(self, request: Request, pk: str) -> Response:
        """201 with the new frame; 200 with the latest one if the picture is unchanged or older."""
        camera = get_object_or_404(Camera, pk=pk)
        upload = FrameUploadSerializer(data=request.data)
        upload.is_valid(raise_exception=True)
        frame, is_new = store_frame(
            camera=camera,
            picture=upload.validated_data["image"],
            captured_at=upload.validated_data.get("capturedAt") or timezone.now(),
        )
        status_code = status.HTTP_201_CREATED if is_new else status.HTTP_200_OK
        return Response(CameraFrameSerializer(frame).data, status_code)
