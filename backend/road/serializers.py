from django.conf import settings
from rest_framework import serializers

from core.serializers import ReadOnlyModelSerializer
from road.fields import BranchField, PolylineField
from road.models import Checkpoint, FuelPrice, Road, RoadSegment, ServiceArea


class DestinationsSerializer(serializers.Serializer):
    E = serializers.CharField()
    W = serializers.CharField()


class BranchSerializer(serializers.Serializer):
    name = serializers.CharField()
    destinations = DestinationsSerializer()


class RoadSerializer(ReadOnlyModelSerializer):
    provinces = serializers.ListField(child=serializers.CharField())
    destinations = DestinationsSerializer()
    branches = BranchSerializer(many=True)
    timeZone = serializers.SerializerMethodField("get_time_zone", help_text="An IANA name.")

    class Meta:
        model = Road
        fields = ["name", "attribution", "provinces", "destinations", "branches", "timeZone"]

    def get_time_zone(self, road: Road) -> str:
        return settings.TIME_ZONE


class RoadSegmentSerializer(ReadOnlyModelSerializer):
    branch = BranchField()
    polyline = PolylineField(help_text="[lat, lng] pairs, in driving order.")

    class Meta:
        model = RoadSegment
        fields = [
            "id",
            "fromJunction",
            "toJunction",
            "branch",
            "direction",
            "startKm",
            "endKm",
            "polyline",
        ]


class RoadPointSerializer(ReadOnlyModelSerializer):
    branch = BranchField()

    class Meta:
        fields = ["id", "branch", "direction", "km", "lat", "lng"]


class CheckpointSerializer(RoadPointSerializer):
    class Meta:
        model = Checkpoint
        fields = [*RoadPointSerializer.Meta.fields, "kind", "limitKmh", "activeFrom", "activeTo"]


class FuelPriceSerializer(ReadOnlyModelSerializer):
    eurPerLitre = serializers.FloatField(source="eur_per_litre", help_text="Per kg for methane.")

    class Meta:
        model = FuelPrice
        fields = ["fuel", "eurPerLitre", "isAttended", "updatedAt"]


class ServiceAreaSerializer(RoadPointSerializer):
    prices = FuelPriceSerializer(many=True)

    class Meta:
        model = ServiceArea
        fields = [*RoadPointSerializer.Meta.fields, "name", "prices"]
