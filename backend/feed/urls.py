from django.urls import path

from feed import views

urlpatterns = [
    path("feed/version", views.FeedVersionView.as_view()),
    path("static", views.StaticDataView.as_view()),
    path("health", views.HealthView.as_view()),
    path("operator/feed", views.OperatorFeedView.as_view()),
    path("operator/cameras/<slug:pk>/frames", views.OperatorFrameView.as_view()),
]
