from typing import Any

from django.contrib.auth.models import Group, Permission

FEED_GROUP_NAME = "Operator feed"


def grant_group_permissions(using: str, **kwargs: Any) -> None:
    """post_migrate receiver."""
    group, _ = Group.objects.using(using).get_or_create(name=FEED_GROUP_NAME)
    group.permissions.add(*Permission.objects.using(using).filter(codename="publish_feed"))
