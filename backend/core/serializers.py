from typing import Any

from django.db import models
from django.utils.text import camel_case_to_spaces
from rest_framework import serializers

from core.fields import NumberField, TimestampField


class CamelCaseModelSerializer(serializers.ModelSerializer):
    """`Meta.fields` lists the API's names, whose default source is the snake_case attribute."""

    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.DateTimeField: TimestampField,
        models.FloatField: NumberField,
    }

    def get_extra_kwargs(self) -> dict[str, Any]:
        extra_kwargs = super().get_extra_kwargs()
        for name in self.Meta.fields:
            source = camel_case_to_spaces(name).replace(" ", "_")
            if source != name:
                extra_kwargs.setdefault(name, {}).setdefault("source", source)
        return extra_kwargs


class ReadOnlyModelSerializer(CamelCaseModelSerializer):
    """For replies: OpenAPI marks a read-only field as required, even if it has a default."""

    def get_extra_kwargs(self) -> dict[str, Any]:
        extra_kwargs = super().get_extra_kwargs()
        for name in self.Meta.fields:
            extra_kwargs.setdefault(name, {})["read_only"] = True
        return extra_kwargs
