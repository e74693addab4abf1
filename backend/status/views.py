from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from devices.authentication import DeviceAuthentication, get_device_id
from reports.models import Report
from rescue.models import Rescue
from status.serializers import DeviceStatusSerializer

NO_STORE_HEADERS = {"Cache-Control": "no-store"}


class DeviceStatusView(APIView):
    authentication_classes = [DeviceAuthentication]

    @extend_schema(operation_id="getDeviceStatus", responses=DeviceStatusSerializer)
    def get(self, request: Request) -> Response:
        """Return the status of this device's reports and rescue requests, oldest first."""
        device_id = get_device_id(request)
        submissions = {
            "reports": Report.objects.filter(device_id=device_id).order_by("received_at"),
            "rescues": Rescue.objects.filter(device_id=device_id).order_by("received_at"),
        }
        return Response(DeviceStatusSerializer(submissions).data, headers=NO_STORE_HEADERS)
