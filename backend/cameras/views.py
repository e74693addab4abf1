from django.db.models.fields.files import FieldFile
from django.http import HttpResponse, HttpResponseBase
from django.shortcuts import get_object_or_404
from django.utils.cache import get_conditional_response
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.viewsets import GenericViewSet

from cameras.models import Camera, Frame, build_latest_frame_prefetch
from cameras.serializers import CameraFrameSerializer, CameraSerializer, ImageQuerySerializer
from cameras.services import LISTED_FRAME_COUNT
from core.negotiation import IgnoreAcceptNegotiation
from core.public_reads import CACHE_CONTROL, get_cached_response
from core.viewsets import CachedListMixin

# A proxy keeps a frame for only a second, so that hiding a camera takes effect there too.
IMMUTABLE_CACHE_CONTROL = "public, max-age=86400, s-maxage=1, immutable"


def create_image_response(image: FieldFile, headers: dict[str, str]) -> HttpResponse:
    # By name, because frames that release 1.0.0 stored have a JPEG as their low quality.
    content_type = "image/webp" if str(image.name).endswith(".webp") else "image/jpeg"
    with image.open("rb") as file:
        return HttpResponse(file.read(), content_type=content_type, headers=headers)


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
            camera = get_object_or_404(Camera, pk=pk)
            frames = Frame.objects.filter_public().filter(camera=camera)[:LISTED_FRAME_COUNT]
            return CameraFrameSerializer(list(reversed(frames)), many=True).data

        return get_cached_response(request, serialize_frames)

    @extend_schema(
        operation_id="getCameraImage",
        parameters=[ImageQuerySerializer],
        responses={(200, "image/jpeg", "image/webp"): OpenApiTypes.BINARY},
    )
    @action(detail=True, content_negotiation_class=IgnoreAcceptNegotiation)
    def image(self, request: Request, pk: str) -> HttpResponseBase:
        """`low` is a WebP, 480 px wide and at most 20 KB. `high` is a JPEG of up to 1280 px."""
        query = ImageQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        quality, frame_id = query.validated_data["q"], query.validated_data.get("frame")

        frames = Frame.objects.filter_public().filter(camera_id=pk)
        frame = frames.first() if frame_id is None else frames.filter(pk=frame_id).first()
        if frame is None:
            raise NotFound("The camera or the frame does not exist.")

        etag = f'"{frame.pixel_digest}"'
        cache_control = CACHE_CONTROL if frame_id is None else IMMUTABLE_CACHE_CONTROL
        headers = {"Cache-Control": cache_control, "ETag": etag}
        response = create_image_response(frame.get_image(quality), headers)
        return get_conditional_response(request, etag=etag, response=response) or response
