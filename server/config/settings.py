"""Production settings. docs/deployment.md describes every environment variable."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
from pythonjsonlogger.core import RESERVED_ATTRS

django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("SECRET_KEY")
# Fernet keys. The first one encrypts; every one decrypts.
ENCRYPTION_KEYS: list[str] = env.list("ENCRYPTION_KEYS")
ALLOWED_HOSTS: list[str] = env.list("ALLOWED_HOSTS")
DEBUG = False

ALLOW_REGISTRATION: bool = env.bool("ALLOW_REGISTRATION", default=False)
DATA_SOURCE_NETWORKS: list[str] = env.list(
    "DATA_SOURCE_NETWORKS", default=["10.0.0.0/8", "172.16.0.0/12", "192.168.0.0/16", "fc00::/7"]
)
PUSH_SERVICE_CLASS: str = env.str(
    "PUSH_SERVICE_CLASS", default="gaugewalk.notifications.push.SocketPushService"
)
# None admits only clients whose Origin header is absent or names this server.
SOCKET_ALLOWED_ORIGINS: str | None = None

PRODUCT_APPS = [
    "gaugewalk.common",
    "gaugewalk.accounts",
    "gaugewalk.media",
    "gaugewalk.notifications",
    "gaugewalk.profiles",
    "gaugewalk.sites",
    "gaugewalk.telemetry",
    "gaugewalk.alarms",
    "gaugewalk.procedures",
    "gaugewalk.work_orders",
    "gaugewalk.triggers",
    "gaugewalk.hmi",
    "gaugewalk.collector",
    "gaugewalk.messaging",
    "gaugewalk.exports",
    "gaugewalk.invoices",
    "gaugewalk.overview",
]
INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "django_filters",
    "drf_spectacular",
    *PRODUCT_APPS,
]
MIDDLEWARE = ["django.middleware.security.SecurityMiddleware"]
ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 10,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL: str = env.str("REDIS_URL")
# Redis pub/sub ignores the database index, so a prefix separates deployments that share one Redis.
REDIS_KEY_PREFIX: str = DATABASES["default"]["NAME"]
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": REDIS_KEY_PREFIX,
    }
}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL], "prefix": REDIS_KEY_PREFIX},
    }
}
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": f"{REDIS_KEY_PREFIX}:"}
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# The schedule is in code and deadlines are rows, so beat needs no file.
CELERY_BEAT_SCHEDULER = "celery.beat:Scheduler"

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media"))
# With a bucket, files go to S3-compatible storage; boto3 reads the AWS_* credentials and endpoint.
if media_bucket_name := env.str("MEDIA_S3_BUCKET", default=""):
    STORAGES = {
        "default": {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {"bucket_name": media_bucket_name},
        }
    }

_email = env.email("EMAIL_URL")
EMAIL_BACKEND = _email["EMAIL_BACKEND"].replace("django.core.mail.backends.smtp", "gaugewalk.common.smtp")
EMAIL_HOST = _email["EMAIL_HOST"]
EMAIL_PORT = _email["EMAIL_PORT"]
EMAIL_HOST_USER = _email["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = _email["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = _email.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _email.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 20
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(minutes=15), "REFRESH_TOKEN_LIFETIME": timedelta(days=30)}

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health(/processes)?$"]
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SILENCED_SYSTEM_CHECKS = [
    "security.W002",  # X-Frame-Options: the server returns no HTML page.
    "security.W003",  # CSRF: requests authenticate by bearer token, never by cookie.
    "security.W005",  # HSTS for subdomains and
    "security.W021",  # preloading concern the operator's whole domain.
]

USE_TZ = True
TIME_ZONE = "UTC"
USE_I18N = False

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["gaugewalk.accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "gaugewalk.common.pagination.CursorPagination",
    "DEFAULT_SCHEMA_CLASS": "gaugewalk.common.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "gaugewalk.common.error_responses.handle_exception",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    # uvicorn resolves X-Forwarded-For from trusted proxies; DRF must not read the header again.
    "NUM_PROXIES": 0,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Gaugewalk API",
    "VERSION": "0.1.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": ["gaugewalk.common.openapi.require_response_properties"],
}

LOG_FIELDS = "%(asctime)s %(levelname)s %(name)s %(message)s"
# Django attaches the request, whose URL can hold a signature; Celery attaches the task's arguments.
UNLOGGED_ATTRIBUTES = [*RESERVED_ATTRS, "request", "data"]
LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "plain": {"format": LOG_FIELDS},
        "json": {
            "()": "pythonjsonlogger.json.JsonFormatter",
            "format": LOG_FIELDS,
            "reserved_attrs": UNLOGGED_ATTRIBUTES,
        },
    },
    "handlers": {
        "console": {"class": "logging.StreamHandler", "formatter": env.str("LOG_FORMAT", default="json")}
    },
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "gaugewalk": {"level": env.str("LOG_LEVEL", default="INFO")},
        "django.request": {"level": "ERROR"},
        # These libraries log each failed reconnection; the collector logs the outage once.
        "asyncua": {"level": "CRITICAL"},
        "pymodbus": {"level": "CRITICAL"},
    },
}
