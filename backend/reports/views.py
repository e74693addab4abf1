from http import HTTPStatus
from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.authentication import SessionAuthentication
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework.viewsets import GenericViewSet

from core.negotiation import IgnoreAcceptNegotiation
from devices.authentication import DeviceAuthentication, get_device_id
from reports.models import Report, ReportPhoto, ReportStatus
from reports.serializers import (
    ReportRequestSerializer,
    ReportSerializer,
    ReportStatusUpdateSerializer,
)
from reports.services import create_report, withdraw_report


class ReportViewSet(GenericViewSet):
    authentication_classes = [DeviceAuthentication]
    lookup_value_converter = "uuid"
    parser_classes = [MultiPartParser]
    queryset = Report.objects.all()
    serializer_class = ReportSerializer

    @extend_schema(
        operation_id="createReport",
        request=ReportRequestSerializer,
        responses={200: ReportSerializer, 201: ReportSerializer},
    )
    def create(self, request: Request) -> Response:
        """Store a report. A repeat of the same `id` by the same device gives 200.

        If photos cannot be stored, a report with a `subtype` is stored with `awaitsPhotos`, and
        a later repeat adds them. Any other gives 503.
        """
        serializer = ReportRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        fields = dict(serializer.validated_data)
        report_id = fields.pop("id")
        photos = fields.pop("photos", [])

        report, is_created = create_report(
            report_id=report_id,
            device_id=get_device_id(request),
            address=request.META.get("REMOTE_ADDR", ""),
            fields=fields,
            photos=photos,
        )
        status = HTTPStatus.CREATED if is_created else HTTPStatus.OK
        return Response(self.get_serializer(report).data, status=status)

    @extend_schema(
        operation_id="withdrawReport",
        request=None,
        responses={200: ReportSerializer, 409: ReportStatusUpdateSerializer},
    )
    @action(detail=True, methods=["post"])
    def withdraw(self, request: Request, pk: UUID) -> Response:
        """Withdraw a pending report. Once the desk has taken it, 409 gives its current status."""
        report = get_object_or_404(Report, pk=pk, device_id=get_device_id(request))
        withdraw_report(report)
        if report.status != ReportStatus.WITHDRAWN:
            return Response(ReportStatusUpdateSerializer(report).data, status=HTTPStatus.CONFLICT)
        return Response(self.get_serializer(report).data)


class ReportPhotoView(APIView):
    authentication_classes = [SessionAuthentication, DeviceAuthentication]
    content_negotiation_class = IgnoreAcceptNegotiation

    @extend_schema(
        operation_id="getReportPhoto", responses={(200, "image/jpeg"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, pk: UUID, index: int) -> HttpResponse:
        """Return a photo, by zero-based `index`, to the report's device or to desk staff."""
        photos = ReportPhoto.objects.filter(report_id=pk, index=index)
        if not (request.user.is_staff and request.user.has_perm("reports.view_report")):
            photos = photos.filter(report__device_id=get_device_id(request))

        with get_object_or_404(photos).file.open() as file:
            return HttpResponse(
                file.read(),
                content_type="image/jpeg",
                headers={"Cache-Control": "private, no-store"},
            )
