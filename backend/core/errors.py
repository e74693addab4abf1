"""Gives every API error the same body: `{detail, fields}`."""

import logging
from http import HTTPStatus
from typing import Any

from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views import defaults
from rest_framework import exceptions, views
from rest_framework.response import Response

logger = logging.getLogger(__name__)

DESK_PATH_PREFIX = "/desk/"


class Conflict(exceptions.APIException):
    status_code = HTTPStatus.CONFLICT


class DatabaseUnavailable(exceptions.APIException):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    default_detail = "The database is unavailable. Retry later."


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, InterfaceError | OperationalError):
        logger.error("The database is unavailable: %s", exception)
        exception = DatabaseUnavailable()

    response = views.exception_handler(exception, context)
    if response is None:
        return None

    if isinstance(exception, exceptions.ValidationError):
        errors = exception.detail
        if not isinstance(errors, dict):
            errors = {"nonFieldErrors": errors}
        fields = {name: flatten_messages(messages) for name, messages in errors.items()}
        response.data = {"detail": "The request is invalid.", "fields": fields}
    else:
        response.data = {"detail": response.data["detail"], "fields": {}}
    return response


def flatten_messages(errors: object) -> list[str]:
    """List the messages of one field, prefixing those of nested items with their key."""
    if isinstance(errors, dict):
        return [
            f"{key}: {message}"
            for key, nested_errors in errors.items()
            for message in flatten_messages(nested_errors)
        ]
    if isinstance(errors, list):
        return [message for item in errors for message in flatten_messages(item)]
    # A message can quote a lone surrogate from the input, which UTF-8 cannot encode.
    return [str(errors).encode(errors="backslashreplace").decode()]


def create_error_response(status: HTTPStatus, detail: str) -> JsonResponse:
    return JsonResponse({"detail": detail, "fields": {}}, status=status)


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    return create_error_response(
        HTTPStatus.BAD_REQUEST, "The request is malformed, or its Host header is not allowed."
    )


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if request.path.startswith(DESK_PATH_PREFIX):
        return defaults.page_not_found(request, exception)
    return create_error_response(HTTPStatus.NOT_FOUND, "Not found.")


def handle_server_error(request: HttpRequest) -> HttpResponse:
    if request.path.startswith(DESK_PATH_PREFIX):
        return defaults.server_error(request)
    return create_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, "Internal server error.")
