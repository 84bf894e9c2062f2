import shutil
from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection
from psycopg import sql

from dev.demo.seeding import seed_demo_plant


class Command(BaseCommand):
    help = "Create and migrate the development database, and seed the demo plant once."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Delete the database and its files first.")
        parser.add_argument("--empty", action="store_true", help="Do not seed the demo plant.")

    def handle(self, *args: Any, reset: bool, empty: bool, **options: Any) -> None:
        _check_redis()
        if reset:
            shutil.rmtree(settings.DEV_OUTPUT_DIRECTORY, ignore_errors=True)
        _create_database(reset=reset)
        settings.DEV_OUTPUT_DIRECTORY.mkdir(parents=True, exist_ok=True)
        call_command("migrate", verbosity=0)
        if not empty:
            seed_demo_plant()


def _check_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=3).ping()
    except redis.RedisError as error:
        raise CommandError("Redis does not answer: start it, or set REDIS_URL in .env.") from error


def _create_database(*, reset: bool) -> None:
    parameters = connection.get_connection_params()
    database_name = parameters["dbname"]
    try:
        server = psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True, connect_timeout=3)
    except psycopg.OperationalError as error:
        message = "PostgreSQL does not accept the connection: start it, or set DATABASE_URL in .env."
        raise CommandError(message) from error
    with server:
        if reset:
            server.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(database_name))
            )
        if not server.execute("SELECT FROM pg_database WHERE datname = %s", [database_name]).rowcount:
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
