from django.apps import AppConfig
from django.db.models.signals import post_migrate


class FeedConfig(AppConfig):
    name = "feed"

    def ready(self) -> None:
        from feed.groups import grant_group_permissions

        post_migrate.connect(grant_group_permissions, sender=self)
