from importlib import import_module

from django.apps import AppConfig


class SitesConfig(AppConfig):
    name = "gaugewalk.sites"

    def ready(self) -> None:
        import_module(f"{self.name}.receivers")
