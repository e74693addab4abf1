from django.urls import path

from core.routers import ApiRouter
from feed import operator_views, views

router = ApiRouter()
router.register("operator", operator_views.OperatorFeedViewSet, basename="operator")
router.register(
    "operator/cameras", operator_views.OperatorCameraViewSet, basename="operator-camera"
)

urlpatterns = [
    path("feed/version", views.FeedVersionView.as_view()),
    path("static", views.StaticDataView.as_view()),
    *router.urls,
]
