from rest_framework import serializers


class HealthSerializer(serializers.Serializer):
    ok = serializers.BooleanField(help_text="Whether every check passes. Alert on this field.")
    database = serializers.BooleanField()
    redis = serializers.BooleanField()
    worker = serializers.BooleanField(help_text="Periodic tasks ran within 90 s.")
    mail = serializers.BooleanField(help_text="Its worker runs, and no mail is 3 min overdue.")
    storage = serializers.BooleanField(help_text="MEDIA_ROOT is writable and has free space.")
    feed = serializers.BooleanField(help_text="No source of a feed section is stale.")
    feedAgeSeconds = serializers.IntegerField(allow_null=True)
