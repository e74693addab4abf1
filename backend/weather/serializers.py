from rest_framework import serializers

from core.fields import TimestampField
from weather.models import ForecastIcon


class ForecastSerializer(serializers.Serializer):
    province = serializers.CharField()
    date = serializers.DateField()
    icon = serializers.ChoiceField(ForecastIcon.choices)
    minC = serializers.FloatField(source="min_c")
    maxC = serializers.FloatField(source="max_c")
    rainPct = serializers.IntegerField(source="rain_pct")
    windKmh = serializers.IntegerField(source="wind_kmh")
    updatedAt = TimestampField(source="updated_at")
