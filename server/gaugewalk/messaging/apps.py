from importlib import import_module

from django.apps import AppConfig


class MessagingConfig(AppConfig):
    name = "gaugewalk.messaging"

    def ready(self) -> None:
        import_module(f"{self.name}.receivers")
