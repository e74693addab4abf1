from django.contrib import admin, messages
from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.urls import URLPattern, path, reverse
from django.utils import timezone
from django.utils.formats import date_format
from django.utils.html import format_html
from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _
from django.views.decorators.http import require_POST

from cameras.models import (
    FRAME_STALE_AFTER,
    Camera,
    CameraStatus,
    Frame,
    ImageQuality,
    build_latest_frame_prefetch,
)
from cameras.services import hide_camera, unhide_camera
from cameras.views import create_image_response
from core.admin import ReadOnlyAdmin
from core.formatting import format_age_badge, format_badge, format_km
from road.admin_base import DirectionAdmin, DirectionFilter


def get_status(camera: Camera) -> CameraStatus:
    """A camera has no status row until it has been pulled or hidden."""
    return getattr(camera, "status", CameraStatus())


@admin.register(Camera)
class CameraAdmin(ReadOnlyAdmin, DirectionAdmin):
    """Does not show the snapshot URL, which may contain the camera's password."""

    change_list_template = "desk/live_list.html"
    fields = ["id", "name", "show_direction", "show_km", "show_state", "show_button", "show_image"]
    list_display = [
        "name",
        "show_thumbnail",
        "show_direction",
        "show_km",
        "show_state",
        "show_button",
    ]
    list_filter = [DirectionFilter]
    sortable_by = []

    def get_queryset(self, request: HttpRequest) -> QuerySet[Camera]:
        cameras = super().get_queryset(request).select_related("status")
        return cameras.prefetch_related(build_latest_frame_prefetch(include_hidden=True))

    def get_urls(self) -> list[URLPattern]:
        change_visibility = self.admin_site.admin_view(require_POST(self.change_visibility))
        serve_frame = self.admin_site.admin_view(self.serve_frame)
        return [
            path("<slug:pk>/hide/", change_visibility, {"is_hidden": True}, name="camera_hide"),
            path("<slug:pk>/show/", change_visibility, {"is_hidden": False}, name="camera_show"),
            path("frames/<int:pk>/<slug:quality>/image/", serve_frame, name="camera_frame"),
            *super().get_urls(),
        ]

    def change_visibility(self, request: HttpRequest, pk: str, is_hidden: bool) -> HttpResponse:
        if not request.user.has_perm("cameras.hide_camera"):
            raise PermissionDenied
        camera = get_object_or_404(Camera, pk=pk)
        if is_hidden:
            hide_camera(camera)
            message = _("%(name)s is hidden from drivers.") % {"name": camera.name}
        else:
            unhide_camera(camera)
            message = _("Drivers see %(name)s again from its next frame.") % {"name": camera.name}
        self.log_change(request, camera, message)
        messages.success(request, message)
        return redirect("admin:cameras_camera_changelist")

    def serve_frame(self, request: HttpRequest, pk: int, quality: str) -> HttpResponse:
        """Unlike the public URL, this one also serves the frames of a hidden camera."""
        if not self.has_view_permission(request):
            raise PermissionDenied
        return create_image_response(get_object_or_404(Frame, pk=pk).get_image(quality), {})

    @admin.display(description=_("last frame"))
    def show_thumbnail(self, camera: Camera) -> str:
        if camera.latest_frame is None:
            return self.get_empty_value_display()
        url = reverse("admin:camera_frame", args=[camera.latest_frame.pk, ImageQuality.LOW])
        return format_html('<img class="thumbnail" src="{}" alt="" loading="lazy">', url)

    @admin.display(description=_("last frame"))
    def show_image(self, camera: Camera) -> str:
        if camera.latest_frame is None:
            return self.get_empty_value_display()
        url = reverse("admin:camera_frame", args=[camera.latest_frame.pk, ImageQuality.HIGH])
        return format_html('<img src="{}" alt="{}" width="640">', url, camera.name)

    @admin.display(description="km")
    def show_km(self, camera: Camera) -> str:
        return format_km(camera.km)

    @admin.display(description=_("state"))
    def show_state(self, camera: Camera) -> str:
        status, frame = get_status(camera), camera.latest_frame
        if status.is_hidden:
            badge = format_badge(gettext("Hidden from drivers"), "warning")
        elif frame is None:
            badge = format_badge(gettext("No frame"), "danger")
        else:
            badge = format_age_badge(frame.captured_at, stale_after=FRAME_STALE_AFTER)
        if not status.pull_error:
            return badge
        caption = _("Last pull, %(time)s: %(error)s") % {
            "time": date_format(timezone.localtime(status.pulled_at), "DATETIME_FORMAT"),
            "error": status.pull_error,
        }
        return format_html('{}<span class="caption">{}</span>', badge, caption)

    @admin.display(description=_("visibility"))
    def show_button(self, camera: Camera) -> str:
        if get_status(camera).is_hidden:
            url_name, label = "admin:camera_show", _("Show again")
        else:
            url_name, label = "admin:camera_hide", _("Hide")
        url = reverse(url_name, args=[camera.pk])
        return format_html('<button class="action" formaction="{}">{}</button>', url, label)
