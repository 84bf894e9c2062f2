"""The production settings, in a copy of the server that has no dev/ directory."""

import asyncio
import os
import shutil
import subprocess
import sys

import pytest
from cryptography.fernet import Fernet
from django.conf import settings

from benchmarks.stack import run_stack

PRODUCTION_ENVIRONMENT = {
    "DJANGO_SETTINGS_MODULE": "config.settings",
    "SECRET_KEY": Fernet.generate_key().decode() * 2,
    "ENCRYPTION_KEYS": Fernet.generate_key().decode(),
}


@pytest.fixture
def server_directory(tmp_path):
    for name in ("config", "gaugewalk"):
        shutil.copytree(settings.BASE_DIR / name, tmp_path / name, ignore=shutil.ignore_patterns("tests"))
    shutil.copy(settings.BASE_DIR / "manage.py", tmp_path)
    return tmp_path


@pytest.fixture(autouse=True)
def remove_development_defaults(monkeypatch):
    for name in ("PUSH_SERVICE_CLASS", "ALLOW_REGISTRATION", "LOG_FORMAT"):
        monkeypatch.delenv(name)


def run_deployment_check(server_directory, missing_name=None):
    environment = {**os.environ, **PRODUCTION_ENVIRONMENT}
    environment.pop(missing_name, None)
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    return subprocess.run(command, cwd=server_directory, env=environment, capture_output=True, text=True)


def test_deployment_check_passes(server_directory):
    result = run_deployment_check(server_directory)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "ENCRYPTION_KEYS"])
def test_server_refuses_to_start_without_its_key(server_directory, name):
    result = run_deployment_check(server_directory, missing_name=name)

    assert result.returncode != 0
    assert name in result.stderr


def test_server_registers_an_admin_and_serves_home(server_directory):
    async def get_home():
        async with run_stack(server_directory=server_directory) as stack:
            return await stack.send_request("GET", "/home")

    assert asyncio.run(get_home())["active_alarm_count"] == 0
