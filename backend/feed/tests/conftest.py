from functools import partial

import pytest
from django.contrib.auth.models import Group, User
from rest_framework.authtoken.models import Token
from rest_framework.test import APIClient

from feed.tests.road_files import build_features, import_features
from road.tests.factories import create_road


@pytest.fixture
def road(db):
    return create_road()


@pytest.fixture
def operator_client(db):
    user = User.objects.create_user("operator-system")
    user.groups.add(Group.objects.get(name="Operator feed"))
    return APIClient(headers={"Authorization": f"Token {Token.objects.create(user=user).key}"})


@pytest.fixture
def publish(road, operator_client):
    """POST a feed document, given as keyword arguments, and return the reply's body."""

    def post_document(**document):
        response = operator_client.post("/operator/feed", document, format="json")
        assert response.status_code == 200, response.content
        return response.json()

    return post_document


@pytest.fixture
def run_import(tmp_path):
    return partial(import_features, tmp_path)


@pytest.fixture
def features():
    return build_features()
