from rescue.tests.factories import create_rescue_body
from road.tests.factories import get_position

LIST_PATH = "/desk/rescue/rescue/"


def post_rescue(client, **overrides):
    return client.post("/rescue", create_rescue_body(**overrides), format="json")


def post_correction(client, rescue, **changes):
    """Repeat the stored `rescue` as its phone would, with `changes`."""
    stored_values = {
        "id": rescue.id,
        "kind": rescue.kind,
        "lat": rescue.lat,
        "lng": rescue.lng,
        "accuracyM": rescue.accuracy_m,
        "branch": rescue.branch,
        "direction": rescue.direction,
        "km": rescue.km,
        "phone": rescue.phone,
    }
    response = post_rescue(client, **{**stored_values, **changes})
    rescue.refresh_from_db()
    return response


def post_cancellation(client, rescue_id):
    return client.post(f"/rescue/{rescue_id}/cancel")


def move_rescue(client, rescue, *, km, **changes):
    return post_correction(client, rescue, km=km, **get_position(km)._asdict(), **changes)
