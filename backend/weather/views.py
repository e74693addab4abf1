from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.viewsets import GenericViewSet

from core.viewsets import CachedListMixin
from weather.models import Forecast
from weather.serializers import ForecastSerializer

FORECAST_PERIOD = timedelta(days=3)


@extend_schema_view(list=extend_schema(operation_id="listForecasts"))
class ForecastViewSet(CachedListMixin, GenericViewSet):
    """Today, in the road's time zone, and the next two days for each province."""

    serializer_class = ForecastSerializer

    def get_queryset(self) -> QuerySet[Forecast]:
        today = timezone.localdate()
        return Forecast.objects.filter(date__gte=today, date__lt=today + FORECAST_PERIOD)
