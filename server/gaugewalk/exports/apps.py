from importlib import import_module

from django.apps import AppConfig


class ExportsConfig(AppConfig):
    name = "gaugewalk.exports"

    def ready(self) -> None:
        import_module(f"{self.name}.receivers")
