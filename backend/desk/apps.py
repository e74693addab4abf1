from django.apps import AppConfig
from django.db.models.signals import post_migrate


class DeskConfig(AppConfig):
    name = "desk"

    def ready(self) -> None:
        from desk.groups import grant_desk_permissions

        post_migrate.connect(grant_desk_permissions, sender=self)
