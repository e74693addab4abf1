from rest_framework import serializers

from traffic.serializers import MinutesField


class UsualSectionTimesSerializer(serializers.Serializer):
    segmentId = serializers.CharField()
    minutes = serializers.ListField(
        child=MinutesField(allow_null=True),
        help_text="96 quarters of an hour from midnight. Null where there is too little history.",
    )


class UsualTravelTimesSerializer(serializers.Serializer):
    weekday = serializers.IntegerField(help_text="1 is Monday, and 7 is Sunday.")
    sections = UsualSectionTimesSerializer(many=True)
