from rest_framework import serializers

from core.fields import CaseInsensitiveChoiceField, NumberField
from feed.context import FeedContext
from feed.records.base import RecordSerializer
from road.models import NAME_MAX_LENGTH
from road.validation import FieldValues
from weather.models import (
    MAX_RAIN_PCT,
    MAX_TEMPERATURE_C,
    MAX_WIND_KMH,
    MIN_TEMPERATURE_C,
    ForecastIcon,
)
from weather.validation import clean_forecast


class FeedForecastSerializer(RecordSerializer):
    province = serializers.CharField(max_length=NAME_MAX_LENGTH)
    date = serializers.DateField()
    icon = CaseInsensitiveChoiceField(ForecastIcon.choices)
    minC = NumberField(source="min_c", min_value=MIN_TEMPERATURE_C, max_value=MAX_TEMPERATURE_C)
    maxC = NumberField(source="max_c", min_value=MIN_TEMPERATURE_C, max_value=MAX_TEMPERATURE_C)
    rainPct = serializers.IntegerField(source="rain_pct", min_value=0, max_value=MAX_RAIN_PCT)
    windKmh = serializers.IntegerField(source="wind_kmh", min_value=0, max_value=MAX_WIND_KMH)

    def clean(self, values: FieldValues, feed: FeedContext) -> FieldValues:
        return clean_forecast(values, feed.road.provinces)
