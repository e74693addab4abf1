import pytest

from core.middleware import UNUSED_READ_HEADERS

pytestmark = pytest.mark.django_db


def test_public_read_has_no_unused_header(client):
    response = client.get("/events")

    assert not any(name in response for name in UNUSED_READ_HEADERS)


def test_desk_page_cannot_be_framed(client):
    assert client.get("/desk/login/")["X-Frame-Options"] == "DENY"


def test_refused_method_lists_the_allowed_ones(client):
    assert "GET" in client.post("/events")["Allow"]
