from typing import Any

from django.contrib.auth.models import Group, Permission

FEED_GROUP_NAME = "Operator feed"
DESK_GROUP_NAME = "Operator desk"

CODENAMES_BY_GROUP = {
    FEED_GROUP_NAME: ["publish_feed"],
    DESK_GROUP_NAME: [
        *("view_rescue", "change_rescue"),
        *("view_report", "change_report"),
        *("view_trafficevent", "add_trafficevent", "change_trafficevent"),
        *("view_checkpoint", "add_checkpoint", "change_checkpoint", "delete_checkpoint"),
        *("view_fuelprice", "add_fuelprice", "change_fuelprice", "delete_fuelprice"),
        *("view_forecast", "add_forecast", "change_forecast", "delete_forecast"),
        *("view_camera", "hide_camera"),
        "view_feedsection",
    ],
}


def grant_group_permissions(using: str, **kwargs: Any) -> None:
    """post_migrate receiver. `feed` is the last installed app, so every permission exists."""
    for name, codenames in CODENAMES_BY_GROUP.items():
        group, _ = Group.objects.using(using).get_or_create(name=name)
        group.permissions.add(*Permission.objects.using(using).filter(codename__in=codenames))
