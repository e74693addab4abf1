"""Runs the processes of deploy/ on free loopback ports, against the test database."""

import os
import shutil
import signal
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
# A Celery worker that is stopped just as a task ends would otherwise wait 30 s for its child.
SHUTDOWN_TIMEOUT_SECONDS = 3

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
    with subprocess.Popen(command, start_new_session=True, **options) as process:
        try:
            yield
        finally:
            process.terminate()
            try:
                process.wait(SHUTDOWN_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                os.killpg(process.pid, signal.SIGKILL)


@contextmanager
def run_procfile_entry(name, log_path, *, arguments="", shell_prefix="", **environment):
    """`shell_prefix` is a shell command that runs first, such as `ulimit -n 64;`."""
    command = f"{shell_prefix} exec '{DEPLOY_DIRECTORY}/start' {name} {arguments}"
    environment = create_environment(MEDIA_ROOT=str(log_path.parent / "media"), **environment)
    options = {"env": environment, "stderr": subprocess.STDOUT}
    with log_path.open("w") as log, run_process(["sh", "-c", command], stdout=log, **options):
        yield


@contextmanager
def run_web_process(log_path, *, name="web", worker_count=1, **options):
    """Run the Procfile's `web` or `rescue`, and yield its URL."""
    port = find_free_port()
    arguments = f"--port {port} --workers {worker_count} --log-level info"
    with run_procfile_entry(name, log_path, arguments=arguments, **options):
        wait_until(lambda: log_path.read_text().count("startup complete") == worker_count)
        wait_until(lambda: is_listening(port))
        yield f"http://127.0.0.1:{port}"


@contextmanager
def run_nginx(web_url, *, rescue_url=None, log_directory=None):
    """Run deploy/nginx/, without TLS, and yield its URL. Without `rescue_url`, `rescue` is down."""
    port = find_free_port()
    rescue_port = urlsplit(rescue_url).port if rescue_url else find_free_port()
    with TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        # Started by root, nginx runs its workers as another user.
        directory.chmod(0o755)
        for path in (DEPLOY_DIRECTORY / "nginx").iterdir():
            text = path.read_text().replace(":8000", f":{urlsplit(web_url).port}")
            (directory / path.name).write_text(text.replace(":8001", f":{rescue_port}"))
        (directory / "listen.conf").write_text(f"listen 127.0.0.1:{port};")
        command = [NGINX_PATH, "-p", directory, "-c", directory / "nginx.conf", "-g", "daemon off;"]
        with run_process(command):
            wait_until(lambda: is_listening(port))
            yield f"http://127.0.0.1:{port}"
        if log_directory:
            for path in directory.glob("*.log"):
                shutil.copy(path, log_directory)
