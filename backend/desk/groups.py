from typing import Any

from django.apps import apps
from django.contrib.auth.management import create_permissions
from django.contrib.auth.models import Group, Permission

DESK_GROUP_NAME = "Operator desk"

DESK_CODENAMES = [
    *("view_rescue", "change_rescue"),
    *("view_report", "change_report"),
    *("view_trafficevent", "add_trafficevent", "change_trafficevent"),
    *("view_checkpoint", "add_checkpoint", "change_checkpoint", "delete_checkpoint"),
    *("view_fuelprice", "add_fuelprice", "change_fuelprice", "delete_fuelprice"),
    *("view_forecast", "add_forecast", "change_forecast", "delete_forecast"),
    *("view_camera", "hide_camera"),
    "view_feedsection",
]


def grant_desk_permissions(using: str, **kwargs: Any) -> None:
    """post_migrate receiver. `desk` gets the signal first, before Django creates permissions."""
    for app_config in apps.get_app_configs():
        create_permissions(app_config, verbosity=0, using=using)
    group, _ = Group.objects.using(using).get_or_create(name=DESK_GROUP_NAME)
    group.permissions.add(*Permission.objects.using(using).filter(codename__in=DESK_CODENAMES))
