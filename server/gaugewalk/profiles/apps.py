from importlib import import_module

from django.apps import AppConfig


class ProfilesConfig(AppConfig):
    name = "gaugewalk.profiles"

    def ready(self) -> None:
        import_module(f"{self.name}.receivers")
