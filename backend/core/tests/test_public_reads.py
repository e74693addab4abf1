import threading
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

from core.public_reads import get_cached_response, serve_cached_reads

WAIT_TIMEOUT_SECONDS = 10


def test_cache_hit_does_not_reach_the_view(rf):
    get_cached_response(rf.get("/events"), lambda: ["cached"])
    view = Mock()

    response = serve_cached_reads(view)(rf.get("/events"))

    assert response.content == b'["cached"]'
    view.assert_not_called()


def test_request_that_waited_for_a_build_uses_its_body(rf, monkeypatch):
    def finish_other_build(timeout):
        monkeypatch.undo()
        get_cached_response(rf.get("/events"), lambda: ["first"])

    monkeypatch.setattr("core.public_reads._build_lock", Mock(acquire=finish_other_build))

    response = get_cached_response(rf.get("/events"), lambda: ["second"])

    assert response.content == b'["first"]'


def test_hung_build_does_not_block_other_reads(rf, monkeypatch):
    monkeypatch.setattr("core.public_reads.BUILD_LOCK_TIMEOUT_SECONDS", 0)
    build_started, other_read_finished = threading.Event(), threading.Event()

    def wait_for_other_read():
        build_started.set()
        return other_read_finished.wait(WAIT_TIMEOUT_SECONDS)

    with ThreadPoolExecutor() as executor:
        hung_read = executor.submit(get_cached_response, rf.get("/events"), wait_for_other_read)
        build_started.wait(WAIT_TIMEOUT_SECONDS)
        get_cached_response(rf.get("/cameras"), list)
        other_read_finished.set()

    assert hung_read.result().content == b"true"
