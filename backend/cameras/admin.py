from datetime import timedelta

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.html import format_html

from cameras.models import Camera, build_latest_frame_prefetch
from core.admin import ReadOnlyAdmin
from core.formatting import format_age_badge, format_badge
from road.admin_base import DirectionAdmin, DirectionFilter

# The age at which the app marks a picture as stale.
FRAME_STALE_AFTER = timedelta(minutes=10)


@admin.register(Camera)
class CameraAdmin(ReadOnlyAdmin, DirectionAdmin):
    """Does not show the snapshot URL, which may contain the camera's password."""

    fields = ["id", "name", "show_direction", "km", "show_age", "show_image"]
    list_display = ["name", "show_thumbnail", "show_age", "show_direction", "km", "id"]
    list_filter = [DirectionFilter]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Camera]:
        return super().get_queryset(request).prefetch_related(build_latest_frame_prefetch())

    @admin.display(description="last frame")
    def show_thumbnail(self, camera: Camera) -> str:
        if camera.latest_frame is None:
            return self.get_empty_value_display()
        return format_html('<img class="thumbnail" src="{}" alt="">', camera.latest_frame.thumb_url)

    @admin.display(description="last frame")
    def show_image(self, camera: Camera) -> str:
        if camera.latest_frame is None:
            return self.get_empty_value_display()
        return format_html(
            '<img src="{}" alt="Last frame" width="640">', camera.latest_frame.image_url
        )

    @admin.display(description="captured")
    def show_age(self, camera: Camera) -> str:
        if camera.latest_frame is None:
            return format_badge("No frame", "danger")
        return format_age_badge(camera.latest_frame.captured_at, stale_after=FRAME_STALE_AFTER)
