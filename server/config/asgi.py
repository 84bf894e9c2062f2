import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application
from django.utils.module_loading import autodiscover_modules

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()

# These modules import models, so they load after get_asgi_application() has set Django up.
autodiscover_modules("sockets")
from gaugewalk.media.body_limit import BodyLimitMiddleware  # noqa: E402
from gaugewalk.notifications.relay import socket_application  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(http_application),
        "websocket": socket_application,
        "lifespan": socket_application,
    }
)
