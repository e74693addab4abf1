import factory
from django.utils import timezone

from weather.models import Forecast


class ForecastFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Forecast

    province = "Northshire"
    date = factory.LazyFunction(timezone.localdate)
    icon = "sunny"
    min_c = 4
    max_c = 12
    rain_pct = 10
    wind_kmh = 8
    updated_at = factory.LazyFunction(timezone.now)
