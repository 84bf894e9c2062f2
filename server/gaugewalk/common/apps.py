from django.apps import AppConfig

from gaugewalk.common.encryption import get_cipher


class CommonConfig(AppConfig):
    name = "gaugewalk.common"

    def ready(self) -> None:
        get_cipher()  # An empty or malformed ENCRYPTION_KEYS fails at start-up, not at the first write.
