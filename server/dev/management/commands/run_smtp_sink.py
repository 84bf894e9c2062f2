import threading
import time
from contextlib import suppress
from email.message import Message
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message as MessageHandler
from django.conf import settings
from django.core.management.base import BaseCommand

from dev.ports import SMTP_PORT


class FileHandler(MessageHandler):
    def handle_message(self, message: Message) -> None:
        output_directory = settings.DEV_OUTPUT_DIRECTORY / "mail"
        output_directory.mkdir(parents=True, exist_ok=True)
        path = output_directory / f"{time.time_ns()}.eml"
        path.write_bytes(message.as_bytes())
        print(f"To {message['To']}: {path}", flush=True)


class Command(BaseCommand):
    help = "Accept e-mail on loopback, and save each message as an .eml file."

    def handle(self, *args: Any, **options: Any) -> None:
        Controller(FileHandler(), hostname="127.0.0.1", port=SMTP_PORT).start()
        with suppress(KeyboardInterrupt):
            threading.Event().wait()
