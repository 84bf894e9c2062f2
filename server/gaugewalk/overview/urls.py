from django.urls import path

from gaugewalk.overview.device_timeline import DeviceTimelineViewSet
from gaugewalk.overview.handover import HandoverView
from gaugewalk.overview.home import HomeView
from gaugewalk.overview.reports.views import ReportExportView, ReportView
from gaugewalk.overview.search import SearchView
from gaugewalk.overview.site_map import SiteMapViewSet
from gaugewalk.overview.staffing_gaps import StaffingGapsView

urlpatterns = [
    path("devices/<uuid:pk>/timeline", DeviceTimelineViewSet.as_view({"get": "retrieve"}, detail=True)),
    path("handover", HandoverView.as_view()),
    path("reports", ReportView.as_view()),
    path("reports/export", ReportExportView.as_view()),
    path("home", HomeView.as_view()),
    path("search", SearchView.as_view()),
    path("sites/<uuid:pk>/map", SiteMapViewSet.as_view({"get": "retrieve"}, detail=True)),
    path("staffing-gaps", StaffingGapsView.as_view()),
]
