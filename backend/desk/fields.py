"""Serializer fields that reports and rescue requests share."""

import re
from typing import Any

from rest_framework import serializers

from core.fields import NumberField

MAX_KM = 2000

# Includes the typographic dashes and invisible direction marks of a number pasted from Contacts.
PHONE_SEPARATOR_PATTERN = re.compile(r"[\s./()\[\]\-\u2010-\u2015\u200e\u200f\u202a-\u202e]")
PHONE_NUMBER_PATTERN = re.compile(r"\+?[0-9]{6,15}")


class PhoneNumberField(serializers.CharField):
    default_error_messages = {"invalid": "Enter 6 to 15 digits, with an optional leading +."}

    def to_internal_value(self, data: Any) -> str:
        phone_number = PHONE_SEPARATOR_PATTERN.sub("", super().to_internal_value(data))
        if not PHONE_NUMBER_PATTERN.fullmatch(phone_number):
            self.fail("invalid")
        return phone_number


class KmField(NumberField):
    """Also accepts a decimal comma, as drivers type it."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=MAX_KM, **kwargs)

    def to_internal_value(self, data: Any) -> float:
        return super().to_internal_value(data.replace(",", ".") if isinstance(data, str) else data)
