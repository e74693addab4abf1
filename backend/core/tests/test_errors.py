import pytest
from pytest_django.asserts import assertContains

from core.errors import flatten_messages


def test_unknown_api_path_gives_json(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json()) == (404, {"detail": "Not found.", "fields": {}})


def test_unknown_desk_path_gives_a_page(desk_client):
    assertContains(desk_client.get("/desk/unknown/"), "Page not found", status_code=404)


def test_disallowed_host_gives_json(client):
    response = client.get("/status", headers={"Host": "unlisted.example"})

    assert response.status_code == 400
    assert "Host header" in response.json()["detail"]


@pytest.mark.parametrize("body", ["{", "[]", "null", "[" * 100_000], ids=lambda body: body[:4])
def test_body_that_is_not_a_json_object_gives_400(device_client, body):
    response = device_client.post("/rescue", body, content_type="application/json")

    assert response.status_code == 400
    assert set(response.json()) == {"detail", "fields"}


def test_nested_messages_are_prefixed_with_their_key():
    assert flatten_messages({1: ["The file is empty."]}) == ["1: The file is empty."]
