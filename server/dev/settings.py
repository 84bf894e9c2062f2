"""Development settings: production settings with local defaults and stand-ins."""

import os
from pathlib import Path

import environ

from dev.ports import SMTP_PORT

environ.Env.read_env(Path(__file__).resolve().parents[2] / ".env")

DEVELOPMENT_DEFAULTS = {
    "DATABASE_URL": "postgres://postgres@127.0.0.1:5432/gaugewalk",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "SECRET_KEY": "development-only-secret-key-that-protects-nothing-at-all",
    "ENCRYPTION_KEYS": "ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE=",
    "ALLOWED_HOSTS": "*",
    "ALLOW_REGISTRATION": "true",
    "DATA_SOURCE_NETWORKS": "127.0.0.0/8,10.0.0.0/8,172.16.0.0/12,192.168.0.0/16",
    "EMAIL_URL": f"smtp://127.0.0.1:{SMTP_PORT}",
    "DEFAULT_FROM_EMAIL": "Gaugewalk <gaugewalk@plant.example>",
    "LOG_FORMAT": "plain",
    "PUSH_SERVICE_CLASS": "dev.push.RecordingPushService",
}
for variable_name, default_value in DEVELOPMENT_DEFAULTS.items():
    os.environ.setdefault(variable_name, default_value)

from config.settings import *  # noqa: E402, F403  # Reads the environment that is prepared above.
from config.settings import BASE_DIR, DATABASES, INSTALLED_APPS, MIDDLEWARE  # noqa: E402

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]

SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_EXPOSE_HEADERS = ["Date", "Retry-After"]
SOCKET_ALLOWED_ORIGINS = "*"

# Holds uploaded files, received e-mail and recorded pushes, separately for each database.
DEV_OUTPUT_DIRECTORY = BASE_DIR / "var" / DATABASES["default"]["NAME"]
MEDIA_ROOT = str(DEV_OUTPUT_DIRECTORY / "media")
