from importlib import import_module

from django.apps import AppConfig


class TriggersConfig(AppConfig):
    name = "gaugewalk.triggers"

    def ready(self) -> None:
        import_module(f"{self.name}.receivers")
