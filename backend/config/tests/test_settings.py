import json
import os
import subprocess
import sys
from secrets import token_urlsafe

import pytest
from django.conf import settings
from django.core.management import call_command

from config.celery import app as celery_app
from config.tests.processes import BACKEND_DIRECTORY

REQUIRED_ENVIRONMENT = {
    "ALLOWED_HOSTS": "corsia.example",
    "DATABASE_URL": os.environ["DATABASE_URL"],
    "DESK_EMAILS": "desk@example.com",
    "REDIS_URL": os.environ["REDIS_URL"],
    "SECRET_KEY": token_urlsafe(50),
}


def run_python(*arguments, **overrides):
    environment = {**REQUIRED_ENVIRONMENT, **overrides}
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=BACKEND_DIRECTORY,
        env={name: value for name, value in environment.items() if value is not None},
        capture_output=True,
        text=True,
    )


def read_setting(name, **environment):
    script = f"import json, config.settings; print(json.dumps(config.settings.{name}))"
    return json.loads(run_python("-c", script, **environment).stdout)


def test_deployment_check_is_clean():
    result = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert (result.returncode, result.stderr) == (0, "")


def test_secret_key_has_no_default():
    result = run_python("-c", "import config.settings", SECRET_KEY=None)

    assert "Set the SECRET_KEY environment variable" in result.stderr


@pytest.mark.parametrize("days", ["0", "-1"])
def test_retention_period_that_could_mean_off_is_refused(days):
    result = run_python("-c", "import config.settings", RETENTION_DAYS=days)

    assert "RETENTION_DAYS must be at least 1" in result.stderr


def test_smtp_server_is_chosen_by_url():
    assert read_setting("EMAIL_HOST", EMAIL_URL="smtp+tls://mail.example:587") == "mail.example"


def test_mail_backend_is_chosen_by_environment():
    backend = "anymail.backends.test.EmailBackend"

    assert read_setting("EMAIL_BACKEND", EMAIL_BACKEND=backend) == backend


def test_storage_is_chosen_by_environment():
    storages = read_setting(
        "STORAGES",
        STORAGE_BACKEND="storages.backends.s3.S3Storage",
        STORAGE_OPTIONS='{"bucket_name": "photos"}',
    )

    assert storages["default"] == {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {"bucket_name": "photos"},
    }


def test_socket_channel_depends_on_the_redis_index():
    assert read_setting("SOCKETIO_CHANNEL", REDIS_URL="redis://localhost/3") == "corsia-socketio-3"


def test_beat_schedules_every_task():
    celery_app.loader.import_default_modules()
    task_names = {name for name in celery_app.tasks if not name.startswith("celery.")}

    assert {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()} == task_names


@pytest.mark.django_db
def test_migrations_match_the_models(capsys):
    call_command("makemigrations", "--check", "--dry-run")

    assert capsys.readouterr().out == "No changes detected\n"


def test_every_task_has_a_time_limit():
    celery_app.loader.import_default_modules()

    tasks = celery_app.tasks.values()

    assert all(task.time_limit or celery_app.conf.task_time_limit for task in tasks)
