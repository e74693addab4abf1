"""Runs the processes of deploy/ on free loopback ports, against the test database."""

import os
import shutil
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from urllib.parse import urlsplit

import pytest
from django.conf import settings
from django.db import connection

from core.tests.helpers import wait_until

BACKEND_DIRECTORY = Path(__file__).parents[2]
DEPLOY_DIRECTORY = BACKEND_DIRECTORY.parent / "deploy"
NGINX_PATH = shutil.which("nginx", path=f"{os.environ['PATH']}:/usr/sbin")
# The app's rescue timeout.
CLIENT_TIMEOUT_SECONDS = 8

requires_nginx = pytest.mark.skipif(NGINX_PATH is None, reason="nginx is not installed")


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def create_environment(**overrides):
    database_url = urlsplit(os.environ["DATABASE_URL"])
    return {
        **os.environ,
        "DATABASE_URL": database_url._replace(path=f"/{connection.settings_dict['NAME']}").geturl(),
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "PATH": f"{Path(sys.executable).parent}:{os.environ['PATH']}",
        "REDIS_URL": settings.REDIS_URL,
        **overrides,
    }


@contextmanager
def run_process(command, **options):
    with subprocess.Popen(command, **options) as process:
        try:
            yield
        finally:
            process.terminate()


@contextmanager
def run_procfile_entry(name, log_path, **environment):
    lines = (DEPLOY_DIRECTORY / "Procfile").read_text().splitlines()
    command = dict(line.split(": ", 1) for line in lines)[name]
    environment = create_environment(MEDIA_ROOT=str(log_path.parent / "media"), **environment)
    options = {"cwd": BACKEND_DIRECTORY, "env": environment, "stderr": subprocess.STDOUT}
    with (
        log_path.open("w") as log,
        run_process(["sh", "-c", f"exec {command}"], stdout=log, **options),
    ):
        yield


@contextmanager
def run_web_process(log_path, *, worker_count=1, **environment):
    """Run uvicorn, and yield its URL."""
    port = find_free_port()
    environment = {"PORT": str(port), "WEB_CONCURRENCY": str(worker_count), **environment}
    with run_procfile_entry("web", log_path, **environment):
        wait_until(lambda: log_path.read_text().count("startup complete") == worker_count)
        wait_until(lambda: is_listening(port))
        yield f"http://127.0.0.1:{port}"


@contextmanager
def run_nginx(upstream_url, *, access_log_path=os.devnull):
    """Run deploy/nginx/nginx.conf in front of `upstream_url`, and yield its URL."""
    port = find_free_port()
    with TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        # Started by root, nginx runs its workers as another user.
        directory.chmod(0o755)
        (directory / "access.log").symlink_to(access_log_path)
        config_path = shutil.copy(DEPLOY_DIRECTORY / "nginx/nginx.conf", directory)
        (directory / "listen.conf").write_text(f"listen 127.0.0.1:{port};")
        (directory / "upstream.conf").write_text(f"server {urlsplit(upstream_url).netloc};")
        with run_process([NGINX_PATH, "-p", directory, "-c", config_path, "-g", "daemon off;"]):
            wait_until(lambda: is_listening(port))
            yield f"http://127.0.0.1:{port}"
