from django.urls import path

from rescue.views import RescueView

urlpatterns = [path("rescue", RescueView.as_view())]
