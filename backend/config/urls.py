from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("desk/", admin.site.urls),
    path("", include("road.urls")),
    path("", include("traffic.urls")),
    path("", include("cameras.urls")),
    path("", include("weather.urls")),
    path("", include("feed.urls")),
]
