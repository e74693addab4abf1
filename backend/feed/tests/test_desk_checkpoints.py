import pytest

from core.tests.helpers import format_time, get_time, read_json
from feed.tests import paths
from feed.tests.helpers import build_time_fields, get_form_errors, read_version
from road.models import Checkpoint, Source
from road.tests.factories import (
    BRANCH,
    CheckpointFactory,
    create_branch,
    get_branch_position,
    get_position,
)

pytestmark = pytest.mark.usefixtures("road")


def add_checkpoint(desk_client, active_to, direction="W", km="8"):
    data = {"direction": direction, "km": km, "limit_kmh": "70"}
    data |= build_time_fields("active_from", get_time())
    if active_to:
        data |= build_time_fields("active_to", active_to)
    return desk_client.post(f"{paths.CHECKPOINTS_PATH}add/", data)


def delete_checkpoints(desk_client, checkpoints):
    ids = [checkpoint.id for checkpoint in checkpoints]
    data = {"action": "delete_selected", "_selected_action": ids, "post": "yes"}
    desk_client.post(paths.CHECKPOINTS_PATH, data)


def test_mobile_checkpoint_is_placed_by_km_and_time_window(desk_client):
    active_to = get_time(days=2).replace(hour=12)

    add_checkpoint(desk_client, active_to)

    [checkpoint] = read_json("/static")["checkpoints"]
    assert (checkpoint["kind"], checkpoint["activeTo"]) == ("mobile", format_time(active_to))
    assert (checkpoint["lat"], checkpoint["lng"]) == pytest.approx(get_position(8), abs=0.00005)


def test_km_can_be_written_as_on_the_post(desk_client):
    add_checkpoint(desk_client, get_time(days=2), km="8+200")

    assert Checkpoint.objects.get().km == 8.2


class TestBranch:
    @pytest.fixture(autouse=True)
    def _branch(self, road):
        create_branch()

    def test_mobile_checkpoint_is_placed_on_the_chosen_branch(self, desk_client):
        add_checkpoint(desk_client, get_time(days=2), direction="W:North")

        checkpoint = Checkpoint.objects.get()
        assert (checkpoint.branch, checkpoint.direction) == (BRANCH, "W")
        assert checkpoint.lat == pytest.approx(get_branch_position(8).lat, abs=0.00005)

    def test_form_preselects_the_stored_branch(self, desk_client):
        checkpoint = CheckpointFactory(branch=BRANCH, source=Source.DESK)

        response = desk_client.get(f"{paths.CHECKPOINTS_PATH}{checkpoint.id}/change/")

        assert '"W:North" selected>Towards Echo (North branch)<' in response.text

    def test_edit_moves_a_checkpoint_to_the_branch(self, desk_client):
        checkpoint = CheckpointFactory(source=Source.DESK)
        data = {"direction": "W:North", "km": "3", "limit_kmh": "90"}
        data |= build_time_fields("active_to", get_time(days=2))

        desk_client.post(f"{paths.CHECKPOINTS_PATH}{checkpoint.id}/change/", data)

        assert Checkpoint.objects.get().branch == BRANCH

    def test_filter_separates_the_branch_from_the_main_line(self, desk_client):
        CheckpointFactory()
        expected = CheckpointFactory(branch=BRANCH)

        response = desk_client.get(paths.CHECKPOINTS_PATH, {"direction": "W:North"})

        assert list(response.context["cl"].result_list) == [expected]


@pytest.mark.parametrize("active_to", [None, get_time(days=-1)], ids=["missing", "before start"])
def test_invalid_end_time_is_refused(desk_client, active_to):
    assert list(get_form_errors(add_checkpoint(desk_client, active_to))) == ["active_to"]


def test_bulk_deletion_changes_the_version(desk_client):
    checkpoints = CheckpointFactory.create_batch(2, source=Source.DESK)
    previous_version = read_version()

    delete_checkpoints(desk_client, checkpoints)

    assert read_version() != previous_version


@pytest.mark.parametrize("source", [Source.ROAD_FILE, Source.FEED])
def test_checkpoint_of_another_source_cannot_be_deleted(desk_client, source):
    delete_checkpoints(desk_client, [CheckpointFactory(source=source)])

    assert Checkpoint.objects.exists()


def test_only_the_desks_checkpoints_can_be_selected(desk_client):
    CheckpointFactory(source=Source.FEED)
    CheckpointFactory(source=Source.DESK)

    assert desk_client.get(paths.CHECKPOINTS_PATH).text.count('name="_selected_action"') == 1


def test_checkpoint_of_another_source_is_read_only(desk_client):
    path = f"{paths.CHECKPOINTS_PATH}{CheckpointFactory().id}/change/"

    assert (desk_client.get(path).status_code, desk_client.post(path).status_code) == (200, 403)


def test_new_checkpoint_is_broadcast(desk_client, emit, run_commit_hooks):
    with run_commit_hooks():
        add_checkpoint(desk_client, get_time(hours=2))

    payload = {"checkpoints": read_json("/static")["checkpoints"], "removedIds": []}
    emit.assert_called_once_with("road:checkpoints", payload, room=None)


def test_deleted_checkpoint_is_broadcast(desk_client, emit, run_commit_hooks):
    add_checkpoint(desk_client, get_time(hours=2))
    checkpoint = Checkpoint.objects.get()

    with run_commit_hooks():
        delete_checkpoints(desk_client, [checkpoint])

    payload = {"checkpoints": [], "removedIds": [checkpoint.id]}
    emit.assert_called_once_with("road:checkpoints", payload, room=None)
