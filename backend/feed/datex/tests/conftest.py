import pytest

from feed.datex.tests.publications import NOW, build_publication, build_situation
from feed.tests.helpers import create_operator_client
from road.tests.factories import create_road


@pytest.fixture(autouse=True)
def road(db, time_machine):
    time_machine.move_to(NOW, tick=False)
    return create_road()


@pytest.fixture
def post_bytes(road):
    client = create_operator_client("system")
    return lambda content, **options: client.post(
        "/operator/datex2", content, content_type="application/xml", **options
    )


@pytest.fixture
def publish(post_bytes):
    """Publish one situation with the given records, and return the reply's body."""

    def post_records(*records, **situation_options):
        response = post_bytes(build_publication(build_situation(*records, **situation_options)))
        assert response.status_code == 200, response.content
        return response.json()

    return post_records
