from uuid import UUID

from django.contrib.auth.models import AnonymousUser
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from devices.identity import parse_device_id

DEVICE_ID_HEADER = "X-Device-Id"


def get_device_id(request: Request) -> UUID:
    """Return the caller's device id, a bearer secret that must reach no URL or log."""
    device_id = parse_device_id(request.headers.get(DEVICE_ID_HEADER))
    if device_id is None:
        raise AuthenticationFailed(f"The {DEVICE_ID_HEADER} header must be a UUID.")
    return device_id


class DeviceAuthentication(BaseAuthentication):
    """Requires a device id. Drivers have no account, so the user stays anonymous."""

    def authenticate(self, request: Request) -> tuple[AnonymousUser, UUID]:
        return AnonymousUser(), get_device_id(request)

    def authenticate_header(self, request: Request) -> str:
        return "Device"


class DeviceAuthenticationScheme(OpenApiAuthenticationExtension):
    target_class = DeviceAuthentication
    name = "deviceId"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, str]:
        return {"type": "apiKey", "in": "header", "name": DEVICE_ID_HEADER}
