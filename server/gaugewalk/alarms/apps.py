from importlib import import_module

from django.apps import AppConfig


class AlarmsConfig(AppConfig):
    name = "gaugewalk.alarms"

    def ready(self) -> None:
        import_module(f"{self.name}.receivers")
