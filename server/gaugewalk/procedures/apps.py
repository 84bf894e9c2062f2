from importlib import import_module

from django.apps import AppConfig


class ProceduresConfig(AppConfig):
    name = "gaugewalk.procedures"

    def ready(self) -> None:
        import_module(f"{self.name}.receivers")
