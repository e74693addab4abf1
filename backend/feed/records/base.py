"""Validation of the records in a feed document. No record serializer queries the database."""

import reprlib
from functools import cached_property
from typing import Any

from django.core.exceptions import ValidationError as DjangoValidationError
from rest_framework import serializers
from rest_framework.settings import api_settings

from core.fields import CaseInsensitiveChoiceField
from core.serializers import CamelCaseModelSerializer
from core.tables import normalize_name
from feed.context import FeedContext
from feed.parsing import omit_empty_values
from road.validation import FieldValues


class RecordSerializer(CamelCaseModelSerializer):
    """A null or blank value means the same as an absent field. Unknown fields are ignored."""

    serializer_choice_field = CaseInsensitiveChoiceField

    class Meta:
        # A record updates the stored row with the same key, so uniqueness is not validated.
        validators: list[Any] = []

    def to_internal_value(self, data: Any) -> FieldValues:
        data = omit_empty_values(data)
        if isinstance(data, dict) and data.keys().isdisjoint(self.fields):
            message = f"The record has none of the fields {', '.join(self.fields)}."
            raise serializers.ValidationError({api_settings.NON_FIELD_ERRORS_KEY: [message]})
        return super().to_internal_value(data)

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

    def list_warnings(self, record: FieldValues) -> list[tuple[str | None, str]]:
        """Return (field, message) pairs for what is wrong with a record that is still stored."""
        return []

    def list_misspellings(self, data: dict[str, Any]) -> list[tuple[str | None, str]]:
        """Return a (field, message) pair for each absent field that `data` spells another way."""
        unknown_keys = [key for key in omit_empty_values(data) if key not in self.fields]
        return [
            (name, f"{reprlib.repr(key)} is ignored. Write {name!r}.")
            for key in unknown_keys
            if (name := self._field_by_normalized_name.get(normalize_name(key)))
            and name not in data
        ]

    @cached_property
    def _field_by_normalized_name(self) -> dict[str, str]:
        return {normalize_name(name): name for name, _field in self.fields.items()}
