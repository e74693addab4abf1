from datetime import UTC, datetime

from core.serializers import CamelCaseModelSerializer, ReadOnlyModelSerializer
from road.models import Checkpoint


class RequestSerializer(CamelCaseModelSerializer):
    class Meta:
        model = Checkpoint
        fields = ["km", "limitKmh", "activeFrom"]


class ReplySerializer(ReadOnlyModelSerializer):
    class Meta:
        model = Checkpoint
        fields = ["limitKmh", "activeFrom"]


def test_reply_has_camel_case_names_and_utc_times():
    checkpoint = Checkpoint(limit_kmh=90, active_from=datetime(2030, 5, 17, 8, 30, 0, 5, UTC))

    data = ReplySerializer(checkpoint).data

    assert data == {"limitKmh": 90, "activeFrom": "2030-05-17T08:30:00Z"}


def test_validated_data_has_the_model_names():
    serializer = RequestSerializer(data={"km": 1, "limitKmh": 90})

    assert serializer.is_valid()
    assert serializer.validated_data == {"km": 1, "limit_kmh": 90}


def test_model_validators_report_under_the_api_name():
    serializer = RequestSerializer(data={"km": 1, "limitKmh": 5})

    assert not serializer.is_valid()
    assert list(serializer.errors) == ["limitKmh"]


def test_read_only_field_stays_nullable():
    assert ReplySerializer().fields["activeFrom"].allow_null
