from django.urls import path

from feed import operator_views, views

urlpatterns = [
    path("feed/version", views.FeedVersionView.as_view()),
    path("static", views.StaticDataView.as_view()),
    path("health", views.HealthView.as_view()),
    path("operator/feed", operator_views.OperatorFeedView.as_view()),
    path("operator/cameras/<slug:pk>/frames", operator_views.OperatorFrameView.as_view()),
]
