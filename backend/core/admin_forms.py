"""Form behaviour that every desk form shares."""

import json
from collections.abc import Callable, Mapping
from dataclasses import asdict, dataclass, field
from datetime import UTC, datetime, time
from functools import cached_property
from typing import Any
from uuid import uuid4

from django import forms
from django.utils import timezone
from django.utils.translation import gettext as _

STATE_FIELD = "form_state"


@dataclass
class FormState:
    """What a page remembers, in a hidden field, until it is saved."""

    # Makes the data of two pages differ, even if the same values are typed in both.
    page_id: str = field(default_factory=lambda: uuid4().hex)
    # The stored value of each field when the page was opened.
    original_texts: dict[str, str] = field(default_factory=dict)
    # The value of each field about which the page has shown a warning.
    warned_texts: dict[str, str] = field(default_factory=dict)

    @classmethod
    def parse(cls, text: str) -> "FormState":
        try:
            values = json.loads(text)
            return cls(
                values["page_id"], dict(values["original_texts"]), dict(values["warned_texts"])
            )
        except (ValueError, TypeError, KeyError):
            return cls()

    def serialize(self) -> str:
        return json.dumps(asdict(self))


class MergingForm(forms.ModelForm):
    """Saves the edited fields over the record as it is now, not as it was when the page opened.

    An edit that conflicts with a newer value, or that has a warning, needs a second save.
    """

    # Returns a message for each valid but improbable field. DeskAdmin sets it.
    get_warnings: Callable[[forms.ModelForm], Mapping[str, str]]

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.stored_texts = self._read_stored_texts()
        if self.is_bound:
            self.state = FormState.parse(self.data.get(self.add_prefix(STATE_FIELD), ""))
        else:
            self.state = FormState(original_texts=self.stored_texts)

    def render_state(self) -> str:
        return forms.HiddenInput().render(self.add_prefix(STATE_FIELD), self.state.serialize())

    @cached_property
    def unedited_names(self) -> list[str]:
        return [
            name
            for name in self.stored_texts
            if self._get_submitted_text(name) == self.state.original_texts.get(name)
        ]

    @cached_property
    def changed_data(self) -> list[str]:
        return [name for name in super().changed_data if name not in self.unedited_names]

    def full_clean(self) -> None:
        # Django cleans a disabled field from its stored value, and ignores the submitted one.
        for name in self.unedited_names:
            self.fields[name].disabled = True
        super().full_clean()
        for name in self.unedited_names:
            self.fields[name].disabled = False

        if self.is_bound and not self.errors:
            self._report_conflicts()
            self._report_warnings()

    def _report_conflicts(self) -> None:
        for name in self.changed_data:
            stored_text = self.stored_texts.get(name, "")
            if self.state.original_texts.get(name, stored_text) != stored_text:
                message = _(
                    "This was changed to “%(value)s” while you were editing. "
                    "Nothing was saved. Save again to replace it."
                )
                self.add_error(name, message % {"value": self._get_label(name, stored_text)})
                self.state.original_texts[name] = stored_text

    def _report_warnings(self) -> None:
        for name, warning in self.get_warnings(self).items():
            if name not in self.changed_data:
                continue
            submitted_text = self._get_submitted_text(name)
            if self.state.warned_texts.get(name) != submitted_text:
                advice = _("Correct it, or save again to confirm.")
                self.add_error(name, f"{warning} {advice}")
                self.state.warned_texts[name] = submitted_text

    def _read_stored_texts(self) -> dict[str, str]:
        if self.instance._state.adding:
            return {}
        return {
            name: convert_to_text(form_field, self[name].initial)
            for name, form_field in self.fields.items()
            if not form_field.disabled
        }

    def _get_submitted_text(self, name: str) -> str:
        return convert_to_text(self.fields[name], self[name].data)

    def _get_label(self, name: str, text: str) -> str:
        choices = getattr(self.fields[name], "choices", [])
        return next((str(label) for value, label in choices if str(value) == text), text)


def convert_to_text(form_field: forms.Field, value: Any) -> str:
    """Return the same text for a stored value and for what a browser submits for it."""
    if isinstance(form_field, forms.MultiValueField):
        parts = value if isinstance(value, list) else form_field.widget.decompress(value)
        return " ".join(map(convert_to_text, form_field.fields, parts)).strip()
    if isinstance(form_field, forms.ModelMultipleChoiceField):
        return ", ".join(sorted(map(str, form_field.prepare_value(value or []))))
    try:
        value = form_field.prepare_value(form_field.to_python(value))
    except forms.ValidationError:
        return str(value)
    if isinstance(value, time):
        value = value.replace(microsecond=0)
    return "" if value is None else str(value).replace("\r\n", "\n")


class LocalDateTimeField(forms.SplitDateTimeField):
    """Accepts a time in the hour that repeats in autumn, as its occurrence nearest to now."""

    def compress(self, data_list: Any) -> datetime | None:
        if not data_list or not all(data_list):
            return super().compress(data_list)
        date_part, time_part = data_list
        local_time = datetime.combine(date_part, time_part, timezone.get_current_timezone())
        first, second = (local_time.replace(fold=fold).astimezone(UTC) for fold in (0, 1))
        if first >= second:
            return super().compress(data_list)
        if self.disabled:
            # A stored value, whose `fold` already tells the occurrence.
            return local_time.astimezone(UTC)
        return min(first, second, key=lambda occurrence: abs(occurrence - timezone.now()))
