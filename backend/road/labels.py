"""The names of the carriageways on the desk and in mail."""

from django.db import models
from django.utils.translation import gettext as _

from road.models import MAIN_LINE, Direction, Road


def get_carriageway_labels() -> dict[tuple[str, str], str]:
    """Return the label of each (branch, direction), the main line first."""
    road = Road.objects.first()
    if road is None:
        return {}
    labels = {
        (MAIN_LINE, direction): _("Towards %(destination)s")
        % {"destination": road.destinations[direction]}
        for direction in Direction.values
    }
    for branch in road.branches:
        for direction in Direction.values:
            names = {"destination": branch["destinations"][direction], "branch": branch["name"]}
            labels[branch["name"], direction] = (
                _("Towards %(destination)s (%(branch)s branch)") % names
            )
    return labels


def build_carriageway_label() -> models.Case:
    """Return a query expression for the label of a row's `branch` and `direction`."""
    cases = [
        models.When(branch=branch, direction=direction, then=models.Value(label))
        for (branch, direction), label in get_carriageway_labels().items()
    ]
    return models.Case(*cases, default=models.Value(_("Direction unknown")))


def get_carriageway_choices() -> list[tuple[str, str]]:
    return [(format_choice(*key), label) for key, label in get_carriageway_labels().items()]


def format_choice(branch: str, direction: str) -> str:
    """Return a carriageway as one form value: "W" on the main line, "W:Pisa" on a branch."""
    return f"{direction}:{branch}" if branch else direction


def parse_choice(value: str) -> dict[str, str]:
    """Return the `branch` and `direction` of a value from `format_choice`."""
    direction, _, branch = value.partition(":")
    return {"branch": branch, "direction": direction}
