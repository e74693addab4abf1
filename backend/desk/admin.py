"""The administrator's pages: accounts and sign-ins."""

from typing import Any

import rest_framework.authtoken.admin  # noqa: F401 - registers the page that is removed below
from axes.models import AccessAttempt, AccessLog
from django import forms
from django.contrib import admin
from django.contrib.auth import admin as auth_admin
from django.contrib.auth.models import Group, User
from django.db import models
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _
from rest_framework.authtoken.models import TokenProxy

from core.admin import DeskAdmin, ReadOnlyAdmin
from desk.groups import DESK_GROUP_NAME

# Tokens have no page: create_feed_token manages them.
admin.site.unregister([Group, User, TokenProxy])


@admin.register(User)
class UserAdmin(auth_admin.UserAdmin, DeskAdmin):
    add_fieldsets = (
        (None, {"fields": ("username", "password1", "password2", "is_staff", "groups")}),
    )
    add_form_template = "admin/change_form.html"
    filter_horizontal = ["user_permissions"]
    list_display = ["username", "first_name", "last_name", "is_active", "is_staff", "last_login"]
    list_filter = ["is_active", "groups"]
    search_help_text = _("Search by name.")

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        return {"is_staff": True, "groups": Group.objects.filter(name=DESK_GROUP_NAME)}

    def formfield_for_manytomany(
        self, db_field: models.ManyToManyField, request: HttpRequest, **kwargs: Any
    ) -> forms.ModelMultipleChoiceField | None:
        if db_field.name == "groups":
            kwargs["widget"] = forms.CheckboxSelectMultiple
        return super().formfield_for_manytomany(db_field, request, **kwargs)


@admin.register(Group)
class GroupAdmin(auth_admin.GroupAdmin, DeskAdmin):
    search_fields = []


@admin.register(AccessAttempt)
class AccessAttemptAdmin(DeskAdmin):
    """Deleting a row ends its lockout."""

    list_display = ["username", "ip_address", "failures_since_start", "attempt_time"]
    list_display_links = None

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: models.Model | None = None) -> bool:
        return False


@admin.register(AccessLog)
class AccessLogAdmin(ReadOnlyAdmin):
    list_display = ["username", "ip_address", "attempt_time", "logout_time"]
    list_display_links = None
