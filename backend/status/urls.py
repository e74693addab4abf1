from django.urls import path

from status.views import DeviceStatusView

urlpatterns = [path("status", DeviceStatusView.as_view())]
