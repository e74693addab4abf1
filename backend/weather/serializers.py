from core.serializers import ReadOnlyModelSerializer
from weather.models import Forecast


class ForecastSerializer(ReadOnlyModelSerializer):
    class Meta:
        model = Forecast
        fields = ["province", "date", "icon", "minC", "maxC", "rainPct", "windKmh", "updatedAt"]
