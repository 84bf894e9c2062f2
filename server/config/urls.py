from importlib.util import find_spec

from django.conf import settings
from django.urls import include, path

urlpatterns = [
    path("", include(f"{app_name}.urls"))
    for app_name in settings.PRODUCT_APPS
    if find_spec(f"{app_name}.urls")
]

handler400 = "gaugewalk.common.error_responses.render_bad_request"
handler404 = "gaugewalk.common.error_responses.render_not_found"
handler500 = "gaugewalk.common.error_responses.render_server_error"
