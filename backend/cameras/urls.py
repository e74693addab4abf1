from django.urls import path

from cameras.views import CameraFrameListView, CameraImageView, CameraListView

urlpatterns = [
    path("cameras", CameraListView.as_view()),
    path("cameras/<slug:pk>/frames", CameraFrameListView.as_view()),
    path("cameras/<slug:pk>/image", CameraImageView.as_view(), name="camera-image"),
]
