from django.urls import path

from weather.views import ForecastListView

urlpatterns = [path("forecasts", ForecastListView.as_view())]
