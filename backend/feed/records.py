"""Validation of the records in a feed document. No serializer here queries the database."""

from decimal import Decimal
from typing import Any

from django.core.exceptions import ValidationError as DjangoValidationError
from rest_framework import serializers

from core.fields import CaseInsensitiveChoiceField, NumberField, TimestampField
from feed.context import FeedContext
from feed.parsing import omit_empty_values
from road.fields import IdField, SpeedLimitField
from road.geometry import MAX_LATITUDE, MAX_LONGITUDE
from road.models import (
    FUEL_PRICE_DECIMALS,
    FUEL_PRICE_MAX_EUR,
    FUEL_PRICE_MIN_EUR,
    CheckpointKind,
    Direction,
    Fuel,
)
from road.validation import (
    FieldValues,
    clean_checkpoint,
    clean_km,
    select_carriageway,
    validate_not_in_future,
)
from traffic.models import DESCRIPTION_MAX_LENGTH, EventStatus, EventType, SpeedState
from traffic.travel_times import get_speed_state
from traffic.validation import clean_event
from weather.models import (
    MAX_RAIN_PCT,
    MAX_TEMPERATURE_C,
    MAX_WIND_KMH,
    MIN_TEMPERATURE_C,
    ForecastIcon,
)
from weather.validation import clean_forecast

MINUTES_RANGE: dict[str, Any] = {"min_value": 0.01, "max_value": 24 * 60}
MAX_SENSOR_SPEED_KMH = 300


class RecordSerializer(serializers.Serializer):
    """A null or blank value means the same as an absent field. Unknown fields are ignored."""

    def to_internal_value(self, data: Any) -> FieldValues:
        return super().to_internal_value(omit_empty_values(data))

    def validate(self, attrs: FieldValues) -> FieldValues:
        try:
            return self.clean(attrs, self.context["feed"])
        except DjangoValidationError as error:
            name_by_source = {field.source: name for name, field in self.fields.items()}
            raise serializers.ValidationError(
                {name_by_source[source]: errors for source, errors in error.message_dict.items()}
            ) from error

    def clean(self, values: FieldValues, feed: FeedContext) -> FieldValues:
        """Apply the rules that span fields. Errors are keyed by model field name."""
        raise NotImplementedError


class FeedEventSerializer(RecordSerializer):
    id = IdField()
    type = CaseInsensitiveChoiceField(EventType.choices)
    direction = CaseInsensitiveChoiceField(Direction.choices)
    startKm = NumberField(source="start_km")
    endKm = NumberField(source="end_km", required=False, allow_null=True)
    description = serializers.CharField(
        max_length=DESCRIPTION_MAX_LENGTH, required=False, allow_blank=True
    )
    startedAt = TimestampField(source="started_at")
    endsAt = TimestampField(source="ends_at", required=False, allow_null=True)
    status = CaseInsensitiveChoiceField(EventStatus.choices, required=False)

    def clean(self, values: FieldValues, feed: FeedContext) -> FieldValues:
        if values["id"] in feed.desk_event_ids:
            raise DjangoValidationError({"id": "This id belongs to an event from the desk."})
        defaults = {"description": "", "ends_at": None, "status": EventStatus.ACTIVE}
        return clean_event(defaults | values, feed.carriageways)


class FeedTravelTimeSerializer(RecordSerializer):
    segmentId = serializers.CharField(source="segment_id")
    minutes = NumberField(**MINUTES_RANGE)
    freeFlowMinutes = NumberField(source="free_flow_minutes", required=False, **MINUTES_RANGE)
    speedState = CaseInsensitiveChoiceField(
        SpeedState.choices, source="speed_state", required=False
    )
    updatedAt = TimestampField(source="updated_at", validators=[validate_not_in_future])

    def clean(self, values: FieldValues, feed: FeedContext) -> FieldValues:
        segment = feed.segment_by_id.get(values["segment_id"])
        if segment is None:
            message = f"No segment has the id {values['segment_id']!r}."
            raise DjangoValidationError({"segment_id": message})
        default_speed_state = get_speed_state(
            minutes=values["minutes"],
            free_flow_minutes=values.get("free_flow_minutes", segment.free_flow_minutes),
        )
        return {"speed_state": default_speed_state, **values}


class FeedSensorReadingSerializer(RecordSerializer):
    direction = CaseInsensitiveChoiceField(Direction.choices)
    km = NumberField()
    speedKmh = NumberField(source="speed_kmh", min_value=0, max_value=MAX_SENSOR_SPEED_KMH)
    measuredAt = TimestampField(source="measured_at", validators=[validate_not_in_future])

    def clean(self, values: FieldValues, feed: FeedContext) -> FieldValues:
        carriageway = select_carriageway(values, feed.carriageways)
        return {**values, "km": clean_km(values["km"], carriageway, field="km")}


class FeedCheckpointSerializer(RecordSerializer):
    """Either `km`, or `lat` and `lng`, are required; the other is derived."""

    id = IdField()
    kind = CaseInsensitiveChoiceField(CheckpointKind.choices)
    direction = CaseInsensitiveChoiceField(Direction.choices)
    km = NumberField(required=False)
    lat = NumberField(required=False, min_value=-MAX_LATITUDE, max_value=MAX_LATITUDE)
    lng = NumberField(required=False, min_value=-MAX_LONGITUDE, max_value=MAX_LONGITUDE)
    limitKmh = SpeedLimitField(source="limit_kmh")
    activeFrom = TimestampField(source="active_from", required=False, allow_null=True)
    activeTo = TimestampField(source="active_to", required=False, allow_null=True)

    def clean(self, values: FieldValues, feed: FeedContext) -> FieldValues:
        if values["id"] in feed.reserved_checkpoint_ids:
            message = "This id belongs to a checkpoint from the road file or the desk."
            raise DjangoValidationError({"id": message})
        return clean_checkpoint(values, feed.carriageways)


class FeedFuelPriceSerializer(RecordSerializer):
    serviceAreaId = IdField(source="service_area_id")
    fuel = CaseInsensitiveChoiceField(Fuel.choices)
    eurPerLitre = NumberField(
        source="eur_per_litre",
        min_value=float(FUEL_PRICE_MIN_EUR),
        max_value=float(FUEL_PRICE_MAX_EUR),
    )
    updatedAt = TimestampField(source="updated_at", validators=[validate_not_in_future])

    def clean(self, values: FieldValues, feed: FeedContext) -> FieldValues:
        if values["service_area_id"] not in feed.service_area_ids:
            message = f"No service area has the id {values['service_area_id']!r}."
            raise DjangoValidationError({"service_area_id": message})
        price = round(Decimal(values["eur_per_litre"]), FUEL_PRICE_DECIMALS)
        return {**values, "eur_per_litre": price}


class FeedForecastSerializer(RecordSerializer):
    province = serializers.CharField()
    date = serializers.DateField()
    icon = CaseInsensitiveChoiceField(ForecastIcon.choices)
    minC = NumberField(source="min_c", min_value=MIN_TEMPERATURE_C, max_value=MAX_TEMPERATURE_C)
    maxC = NumberField(source="max_c", min_value=MIN_TEMPERATURE_C, max_value=MAX_TEMPERATURE_C)
    rainPct = serializers.IntegerField(source="rain_pct", min_value=0, max_value=MAX_RAIN_PCT)
    windKmh = serializers.IntegerField(source="wind_kmh", min_value=0, max_value=MAX_WIND_KMH)

    def clean(self, values: FieldValues, feed: FeedContext) -> FieldValues:
        return clean_forecast(values, feed.road.provinces)
