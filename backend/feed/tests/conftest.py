from functools import partial

import pytest

from feed.tests.helpers import create_operator_client, post_document
from feed.tests.road_files import build_features, import_features
from road.tests.factories import create_road


@pytest.fixture
def road(db):
    return create_road()


@pytest.fixture
def operator_client(db):
    return create_operator_client("operator-system")


@pytest.fixture
def publish(road, operator_client):
    """POST a feed document, given as keyword arguments, and return the reply's body."""
    return partial(post_document, operator_client)


@pytest.fixture
def publish_as_other(road):
    """Like `publish`, with a second token."""
    return partial(post_document, create_operator_client("other-system"))


@pytest.fixture
def run_import(tmp_path):
    return partial(import_features, tmp_path)


@pytest.fixture
def features():
    return build_features()
