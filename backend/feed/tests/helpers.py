from io import StringIO

from django.core.management import call_command
from django.utils import timezone

from core.tests.helpers import read_json


def create_feed_token(*arguments):
    output = StringIO()
    call_command("create_feed_token", *arguments, stdout=output)
    return output.getvalue().strip()


def read_version():
    return read_json("/feed/version")["version"]


def build_time_fields(name, time):
    local_time = timezone.localtime(time)
    return {f"{name}_0": f"{local_time:%Y-%m-%d}", f"{name}_1": f"{local_time:%H:%M:%S}"}


def get_form_errors(response):
    return response.context["adminform"].form.errors
