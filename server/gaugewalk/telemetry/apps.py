from importlib import import_module

from django.apps import AppConfig


class TelemetryConfig(AppConfig):
    name = "gaugewalk.telemetry"

    def ready(self) -> None:
        import_module(f"{self.name}.receivers")
