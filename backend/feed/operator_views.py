"""The endpoints through which the operator's systems publish."""

from http import HTTPStatus

from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.authentication import TokenAuthentication
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework.viewsets import ViewSet

from cameras.models import Camera
from cameras.serializers import CameraFrameSerializer
from cameras.services import store_frame
from core.parsers import parse_json
from feed.datex.services import apply_publication
from feed.operator_serializers import (
    FeedDocumentSerializer,
    FeedResultSerializer,
    FrameUploadSerializer,
    PublicationResultSerializer,
)
from feed.services import apply_feed
from feed.source_names import get_datex_source_name


class CanPublishFeed(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return request.user.has_perm("feed.publish_feed")


class OperatorViewSet(ViewSet):
    authentication_classes = [TokenAuthentication]
    permission_classes = [CanPublishFeed]


class OperatorFeedViewSet(OperatorViewSet):
    @extend_schema(
        operation_id="publishFeed", request=FeedDocumentSerializer, responses=FeedResultSerializer
    )
    @action(detail=False, methods=["post"], url_path="feed")
    def publish_feed(self, request: Request) -> Response:
        """Store a feed document's valid records, and list the errors of the others."""
        # request.data would read an empty body as an empty document.
        result = apply_feed(parse_json(request.body), source_name=request.user.get_username())
        return Response(FeedResultSerializer(result).data)

    @extend_schema(
        operation_id="publishDatex2",
        request={"application/xml": OpenApiTypes.BINARY},
        responses=PublicationResultSerializer,
    )
    @action(detail=False, methods=["post"], url_path="datex2")
    def publish_datex2(self, request: Request) -> Response:
        """Store the events of a DATEX II SituationPublication, plain or gzipped."""
        source_name = get_datex_source_name(request.user.get_username())
        # request.body has a lower size limit than this endpoint.
        result = apply_publication(request.read(), source_name=source_name)
        return Response(PublicationResultSerializer(result).data)


class OperatorCameraViewSet(OperatorViewSet):
    parser_classes = [MultiPartParser]
    lookup_value_converter = "slug"

    @extend_schema(
        operation_id="uploadCameraFrame",
        request=FrameUploadSerializer,
        responses={200: CameraFrameSerializer, 201: CameraFrameSerializer},
    )
    @action(detail=True, methods=["post"], url_path="frames")
    def upload_frame(self, request: Request, pk: str) -> Response:
        """201 with the new frame; 200 with the latest one if the picture is unchanged or older."""
        camera = get_object_or_404(Camera, pk=pk)
        upload = FrameUploadSerializer(data=request.data)
        upload.is_valid(raise_exception=True)
        frame, is_new = store_frame(
            camera=camera,
            picture=upload.validated_data["image"],
            captured_at=upload.validated_data.get("capturedAt") or timezone.now(),
        )
        status_code = HTTPStatus.CREATED if is_new else HTTPStatus.OK
        return Response(CameraFrameSerializer(frame).data, status_code)
