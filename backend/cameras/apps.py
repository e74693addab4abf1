from django.apps import AppConfig
from django.db.models.signals import post_delete


class CamerasConfig(AppConfig):
    name = "cameras"

    def ready(self) -> None:
        from cameras.services import delete_frame_files

        post_delete.connect(delete_frame_files, sender="cameras.Frame")
