from django.urls import path

from traffic.views import EventListView, TravelTimeListView

urlpatterns = [
    path("events", EventListView.as_view()),
    path("traveltimes", TravelTimeListView.as_view()),
]
