from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("desk/", admin.site.urls),
    path("", include("traffic.urls")),
    path("", include("history.urls")),
    path("", include("cameras.urls")),
    path("", include("weather.urls")),
    path("", include("reports.urls")),
    path("", include("rescue.urls")),
    path("", include("status.urls")),
    path("", include("feed.urls")),
    path("", include("health.urls")),
]

handler400 = "core.errors.handle_bad_request"
handler404 = "core.errors.handle_not_found"
handler500 = "core.errors.handle_server_error"
