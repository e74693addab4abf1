from decimal import Decimal

from django.core.exceptions import ValidationError

from core.fields import NumberField, TimestampField
from feed.context import FeedContext
from feed.records.base import RecordSerializer
from road.fields import IdField
from road.models import (
    FUEL_PRICE_DECIMALS,
    FUEL_PRICE_MAX_EUR,
    FUEL_PRICE_MIN_EUR,
    FuelPrice,
)
from road.validation import FieldValues, validate_not_in_future


class FeedFuelPriceSerializer(RecordSerializer):
    serviceAreaId = IdField(source="service_area_id")
    eurPerLitre = NumberField(
        source="eur_per_litre",
        min_value=float(FUEL_PRICE_MIN_EUR),
        max_value=float(FUEL_PRICE_MAX_EUR),
    )
    updatedAt = TimestampField(source="updated_at", validators=[validate_not_in_future])

    class Meta(RecordSerializer.Meta):
        model = FuelPrice
        fields = ["serviceAreaId", "fuel", "eurPerLitre", "isAttended", "updatedAt"]

    def clean(self, values: FieldValues, feed: FeedContext) -> FieldValues:
        if values["service_area_id"] not in feed.service_area_ids:
            message = f"No service area has the id {values['service_area_id']!r}."
            raise ValidationError({"service_area_id": message})
        price = round(Decimal(values["eur_per_litre"]), FUEL_PRICE_DECIMALS)
        return {**values, "eur_per_litre": price}
