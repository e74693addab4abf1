from django.apps import AppConfig
from django.db.models.signals import post_migrate


class ReportsConfig(AppConfig):
    name = "reports"

    def ready(self) -> None:
        from desk.permissions import grant_desk_permissions

        post_migrate.connect(grant_desk_permissions, sender=self)
