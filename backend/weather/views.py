from datetime import timedelta

from django.http import HttpResponseBase
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from core.public_reads import get_cached_response
from weather.models import Forecast
from weather.serializers import ForecastSerializer

FORECAST_PERIOD = timedelta(days=3)


class ForecastListView(APIView):
    @extend_schema(operation_id="listForecasts", responses=ForecastSerializer(many=True))
    def get(self, request: Request) -> HttpResponseBase:
        """Today, in the road's time zone, and the next two days for each province."""
        return get_cached_response(request, self.build_payload)

    def build_payload(self) -> object:
        today = timezone.localdate()
        forecasts = Forecast.objects.filter(date__gte=today, date__lt=today + FORECAST_PERIOD)
        return ForecastSerializer(forecasts, many=True).data
