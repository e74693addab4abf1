from django.urls import path

from reports.views import ReportCreateView, ReportPhotoView, ReportWithdrawView

urlpatterns = [
    path("reports", ReportCreateView.as_view()),
    path("reports/<uuid:pk>/withdraw", ReportWithdrawView.as_view()),
    path("reports/<uuid:pk>/photos/<int:index>", ReportPhotoView.as_view(), name="report-photo"),
]
