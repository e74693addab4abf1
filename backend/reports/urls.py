from django.urls import path

from core.routers import ApiRouter
from reports.views import ReportPhotoView, ReportViewSet

router = ApiRouter()
router.register("reports", ReportViewSet)

urlpatterns = [
    *router.urls,
    path("reports/<uuid:pk>/photos/<int:index>", ReportPhotoView.as_view(), name="report-photo"),
]
