from django.http import HttpResponse, HttpResponseBase
from django.shortcuts import get_object_or_404
from django.utils.cache import get_conditional_response
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.viewsets import GenericViewSet

from cameras.models import Camera, Frame, ImageQuality, build_latest_frame_prefetch
from cameras.serializers import CameraFrameSerializer, CameraSerializer, ImageQuerySerializer
from cameras.services import LISTED_FRAME_COUNT
from core.negotiation import IgnoreAcceptNegotiation
from core.public_reads import CACHE_CONTROL, get_cached_response
from core.viewsets import CachedListMixin

IMMUTABLE_CACHE_CONTROL = "public, max-age=86400, immutable"


@extend_schema_view(
    list=extend_schema(
        operation_id="listCameras", description="The cameras, each with its latest frame."
    )
)
class CameraViewSet(CachedListMixin, GenericViewSet):
    queryset = Camera.objects.prefetch_related(build_latest_frame_prefetch())
    serializer_class = CameraSerializer
    lookup_value_converter = "slug"

    @extend_schema(operation_id="listCameraFrames", responses=CameraFrameSerializer(many=True))
    @action(detail=True)
    def frames(self, request: Request, pk: str) -> HttpResponseBase:
        """The camera's last five frames, oldest first."""

        def serialize_frames() -> object:
            frames = get_object_or_404(Camera, pk=pk).frames.all()[:LISTED_FRAME_COUNT]
            return CameraFrameSerializer(list(reversed(frames)), many=True).data

        return get_cached_response(request, serialize_frames)

    @extend_schema(
        operation_id="getCameraImage",
        parameters=[ImageQuerySerializer],
        responses={(200, "image/jpeg"): OpenApiTypes.BINARY},
    )
    @action(detail=True, content_negotiation_class=IgnoreAcceptNegotiation)
    def image(self, request: Request, pk: str) -> HttpResponseBase:
        """A JPEG: `low` is 480 px wide and at most 20 KB, `high` is at most 1280 px wide."""
        query = ImageQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        quality, frame_id = query.validated_data["q"], query.validated_data.get("frame")

        frames = Frame.objects.filter(camera_id=pk)
        frame = frames.first() if frame_id is None else frames.filter(pk=frame_id).first()
        if frame is None:
            raise NotFound("The camera or the frame does not exist.")

        etag = f'"{frame.pixel_digest}"'
        cache_control = CACHE_CONTROL if frame_id is None else IMMUTABLE_CACHE_CONTROL
        image = frame.low_image if quality == ImageQuality.LOW else frame.high_image
        with image.open("rb") as file:
            response = HttpResponse(
                file.read(),
                content_type="image/jpeg",
                headers={"Cache-Control": cache_control, "ETag": etag},
            )
        return get_conditional_response(request, etag=etag, response=response) or response
