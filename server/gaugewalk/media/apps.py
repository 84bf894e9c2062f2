from importlib import import_module

from django.apps import AppConfig


class MediaConfig(AppConfig):
    name = "gaugewalk.media"

    def ready(self) -> None:
        import_module("gaugewalk.media.receivers")
