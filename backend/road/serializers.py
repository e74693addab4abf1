from django.conf import settings
from rest_framework import serializers

from core.fields import TimestampField
from road.fields import BranchField, PolylineField
from road.models import CheckpointKind, Direction, Fuel, Road


class DestinationsSerializer(serializers.Serializer):
    E = serializers.CharField()
    W = serializers.CharField()


class BranchSerializer(serializers.Serializer):
    name = serializers.CharField()
    destinations = DestinationsSerializer()


class RoadSerializer(serializers.Serializer):
    name = serializers.CharField()
    attribution = serializers.CharField()
    provinces = serializers.ListField(child=serializers.CharField())
    destinations = DestinationsSerializer()
    branches = BranchSerializer(many=True)
    timeZone = serializers.SerializerMethodField("get_time_zone", help_text="An IANA name.")

    def get_time_zone(self, road: Road) -> str:
        return settings.TIME_ZONE


class RoadSegmentSerializer(serializers.Serializer):
    id = serializers.CharField()
    fromJunction = serializers.CharField(source="from_junction")
    toJunction = serializers.CharField(source="to_junction")
    branch = BranchField()
    direction = serializers.ChoiceField(Direction.choices)
    startKm = serializers.FloatField(source="start_km")
    endKm = serializers.FloatField(source="end_km")
    polyline = PolylineField(help_text="[lat, lng] pairs, in driving order.")


class RoadPointSerializer(serializers.Serializer):
    id = serializers.CharField()
    branch = BranchField()
    direction = serializers.ChoiceField(Direction.choices)
    km = serializers.FloatField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()


class CheckpointSerializer(RoadPointSerializer):
    kind = serializers.ChoiceField(CheckpointKind.choices)
    limitKmh = serializers.IntegerField(source="limit_kmh")
    activeFrom = TimestampField(source="active_from", allow_null=True)
    activeTo = TimestampField(source="active_to", allow_null=True)


class FuelPriceSerializer(serializers.Serializer):
    fuel = serializers.ChoiceField(Fuel.choices)
    eurPerLitre = serializers.FloatField(source="eur_per_litre", help_text="Per kg for methane.")
    updatedAt = TimestampField(source="updated_at")


class ServiceAreaSerializer(RoadPointSerializer):
    name = serializers.CharField()
    prices = FuelPriceSerializer(many=True)
