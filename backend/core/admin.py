from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.models import LogEntry
from django.db import models, transaction
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils import timezone
from django.utils.crypto import salted_hmac
from django.utils.translation import gettext as _

from core.admin_forms import LocalDateTimeField, MergingForm
from core.locks import acquire_lock

REPEAT_WINDOW = timedelta(hours=1)


class DeskAdmin(admin.ModelAdmin):
    """The base of every desk page. A save changes only what was edited, and does so once."""

    show_facets = admin.ShowFacets.NEVER

    def lock_records(self) -> None:
        """Make every other writer of these records wait until the transaction ends."""
        acquire_lock(f"desk-{self.opts.label}")

    def get_warnings(self, form: forms.ModelForm) -> Mapping[str, str]:
        """Return, by field name, why a valid value of `form.instance` is probably a mistake."""
        return {}

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest | None = None) -> bool:
        """Allow only the page's own filters.

        Django allows any column, so `?device_id__startswith=` would reveal a secret.
        """
        filter_names = [getattr(item, "parameter_name", item) for item in self.list_filter]
        is_filter = lookup.split("__")[0] in filter_names
        return is_filter and super().lookup_allowed(lookup, value, request)

    def formfield_for_dbfield(
        self, db_field: models.Field, request: HttpRequest, **kwargs: Any
    ) -> forms.Field | None:
        if isinstance(db_field, models.DateTimeField):
            kwargs["form_class"] = LocalDateTimeField
        return super().formfield_for_dbfield(db_field, request, **kwargs)

    def get_form(self, *args: Any, **kwargs: Any) -> type[forms.ModelForm]:
        return self._add_merging(super().get_form(*args, **kwargs))

    def get_changelist_form(self, *args: Any, **kwargs: Any) -> type[forms.ModelForm]:
        return self._add_merging(super().get_changelist_form(*args, **kwargs))

    def get_changelist_formset(self, *args: Any, **kwargs: Any) -> Any:
        formset_class = super().get_changelist_formset(*args, **kwargs)
        # A list renders its inputs without labels.
        for field in formset_class.form.base_fields.values():
            field.widget.attrs["aria-label"] = field.label
        return formset_class

    def _add_merging(self, form_class: type[forms.ModelForm]) -> type[forms.ModelForm]:
        attributes = {"get_warnings": self.get_warnings}
        return type(form_class.__name__, (MergingForm, form_class), attributes)

    @transaction.atomic
    def changelist_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        if request.method == "POST":
            self.lock_records()
        return super().changelist_view(request, *args, **kwargs)

    @transaction.atomic
    def changeform_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        if request.method == "POST":
            self.lock_records()
            if self._is_already_saved(request):
                self.message_user(request, _("This was already saved."))
                return redirect(f"admin:{self.opts.app_label}_{self.opts.model_name}_changelist")
        return super().changeform_view(request, *args, **kwargs)

    def construct_change_message(
        self, request: HttpRequest, form: Any, formsets: Any, add: bool = False
    ) -> list[Any]:
        """Keep the digest of an addition in its history entry, which does not display it."""
        message = super().construct_change_message(request, form, formsets, add)
        return [*message, {"digest": compute_post_digest(request)}] if add else message

    def _is_already_saved(self, request: HttpRequest) -> bool:
        return LogEntry.objects.filter(
            user__username=request.user.get_username(),
            action_time__gt=timezone.now() - REPEAT_WINDOW,
            change_message__contains=compute_post_digest(request),
        ).exists()


def compute_post_digest(request: HttpRequest) -> str:
    return salted_hmac(request.path, request.POST.urlencode(), algorithm="sha256").hexdigest()


class ReadOnlyAdmin(DeskAdmin):
    """Disables the add, edit and delete forms, whatever the user's permissions."""

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: models.Model | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: models.Model | None = None) -> bool:
        return False
