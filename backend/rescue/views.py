from http import HTTPStatus
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from devices.authentication import DeviceAuthentication, get_device_id
from rescue.models import Rescue
from rescue.serializers import RescueRequestSerializer, RescueSerializer
from rescue.services import cancel_rescue, submit_rescue


class RescueViewSet(GenericViewSet):
    authentication_classes = [DeviceAuthentication]
    lookup_value_converter = "uuid"
    queryset = Rescue.objects.all()
    serializer_class = RescueSerializer

    @extend_schema(
        operation_id="requestRescue",
        request=RescueRequestSerializer,
        responses={200: RescueSerializer, 201: RescueSerializer},
    )
    def create(self, request: Request) -> Response:
        """Store a rescue request. A repeat of the same `id` gives 200, and updates it if open.

        A device has one current request. While it is open and under 5 hours old, a new `id`
        continues it: the reply is 200, and the request goes by that `id` from then on.

        The device raises `detailsVersion` with each change. A call with a lower one than the
        stored request's was delayed in the network, and changes nothing.
        """
        serializer = RescueRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        fields = dict(serializer.validated_data)
        client_id = fields.pop("id")

        rescue, is_created = submit_rescue(
            client_id=client_id, device_id=get_device_id(request), fields=fields
        )
        status = HTTPStatus.CREATED if is_created else HTTPStatus.OK
        return Response(self.get_serializer(rescue).data, status=status)

    @extend_schema(operation_id="cancelRescue", request=None)
    @action(detail=True, methods=["post"])
    def cancel(self, request: Request, pk: UUID) -> Response:
        """Cancel this device's request. It can be repeated; a closed request stays closed."""
        device_rescues = Rescue.objects.filter(device_id=get_device_id(request))
        rescue = get_object_or_404(device_rescues.filter_client_id(pk))
        cancel_rescue(rescue, client_id=pk)
        return Response(self.get_serializer(rescue).data)
