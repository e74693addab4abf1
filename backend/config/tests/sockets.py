from contextlib import contextmanager

import socketio

from core.tests.helpers import wait_until
from devices.realtime import get_publisher


@contextmanager
def connect_device(url, device_id):
    """Connect as the app does, and yield the growing list of received `(event, payload)` pairs."""
    events = []
    probes = []
    client = socketio.Client(reconnection=False)
    client.on("*", lambda event, payload: events.append((event, payload)))
    client.on("probe", probes.append)
    client.connect(url, auth={"deviceId": str(device_id)}, transports=["websocket"], wait_timeout=8)

    def has_received_probe():
        get_publisher().emit("probe", {}, room=str(device_id))
        return bool(probes)

    try:
        # A worker subscribes to Redis only after its first client has connected.
        wait_until(has_received_probe)
        yield events
    finally:
        client.disconnect()


def get_statuses(events):
    """Return the status events only: other tests broadcast road alerts on the same channel."""
    return [(event, payload["status"]) for event, payload in events if event.endswith(":status")]
