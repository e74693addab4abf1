from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from devices.authentication import DeviceView, get_device_id
from rescue.serializers import RescueRequestSerializer, RescueSerializer
from rescue.services import submit_rescue


class RescueView(DeviceView):
    @extend_schema(
        operation_id="requestRescue",
        request=RescueRequestSerializer,
        responses={200: RescueSerializer, 201: RescueSerializer},
    )
    def post(self, request: Request) -> Response:
        """Store a rescue request. A repeat of the same `id` gives 200, and updates it if open."""
        serializer = RescueRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        fields = dict(serializer.validated_data)
        rescue_id = fields.pop("id")

        rescue, is_created = submit_rescue(
            rescue_id=rescue_id, device_id=get_device_id(request), fields=fields
        )
        status = HTTPStatus.CREATED if is_created else HTTPStatus.OK
        return Response(RescueSerializer(rescue).data, status=status)
