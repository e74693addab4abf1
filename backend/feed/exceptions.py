from http import HTTPStatus

from rest_framework.exceptions import APIException


class RoadNotImportedError(APIException):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    default_detail = "No road has been imported. Run `manage.py import_road FILE`."
