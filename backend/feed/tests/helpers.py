from io import StringIO

from django.core.management import call_command
from django.utils import timezone
from rest_framework.test import APIClient

from core.tests.helpers import read_json


def create_feed_token(*arguments):
    output = StringIO()
    call_command("create_feed_token", *arguments, stdout=output)
    return output.getvalue().strip()


def create_operator_client(name):
    return APIClient(headers={"Authorization": f"Token {create_feed_token(name)}"})


def post_document(client, **document):
    response = client.post("/operator/feed", document, format="json")
    assert response.status_code == 200, response.content
    return response.json()


def read_event_ids():
    return {event["id"] for event in read_json("/events")}


def read_stale_sections():
    return read_json("/feed/version")["staleSections"]


def read_version():
    return read_json("/feed/version")["version"]


def build_time_fields(name, time):
    local_time = timezone.localtime(time)
    return {f"{name}_0": f"{local_time:%Y-%m-%d}", f"{name}_1": f"{local_time:%H:%M:%S}"}


def get_form_errors(response):
    return response.context["adminform"].form.errors
