from feed.context import FeedContext
from feed.records.base import RecordSerializer
from road.validation import FieldValues
from weather.models import Forecast
from weather.validation import clean_forecast


class FeedForecastSerializer(RecordSerializer):
    class Meta(RecordSerializer.Meta):
        model = Forecast
        fields = ["province", "date", "icon", "minC", "maxC", "rainPct", "windKmh"]

    def clean(self, values: FieldValues, feed: FeedContext) -> FieldValues:
        return clean_forecast(values, feed.road.provinces)
