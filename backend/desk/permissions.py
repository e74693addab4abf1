from typing import Any

from django.apps import AppConfig
from django.contrib.auth.models import Group, Permission

DESK_GROUP_NAME = "Operator desk"


def grant_desk_permissions(sender: AppConfig, using: str, **kwargs: Any) -> None:
    """post_migrate receiver: let the desk group view and change the submissions of `sender`."""
    group, _ = Group.objects.using(using).get_or_create(name=DESK_GROUP_NAME)
    permissions = Permission.objects.using(using).filter(content_type__app_label=sender.label)
    group.permissions.add(*permissions.filter(codename__regex="^(view|change)_"))
