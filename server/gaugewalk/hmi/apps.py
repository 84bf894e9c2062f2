from importlib import import_module

from django.apps import AppConfig


class HmiConfig(AppConfig):
    name = "gaugewalk.hmi"

    def ready(self) -> None:
        import_module(f"{self.name}.receivers")
