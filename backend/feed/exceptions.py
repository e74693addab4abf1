from rest_framework import status
from rest_framework.exceptions import APIException


class RoadNotImportedError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_detail = "No road has been imported. Run `manage.py import_road FILE`."
    default_code = "road_not_imported"
