"""What the lists, the overview and the detail pages show of a submission."""

from dataclasses import dataclass, field
from typing import Generic

from django.urls import reverse

from desk.locations import LocationFormatter
from desk.models import Submission, SubmissionT


@dataclass(frozen=True)
class Badge:
    label: str
    variant: str


@dataclass(frozen=True)
class Button:
    label: str
    url: str
    is_primary: bool = False
    # The question that a dialog asks first.
    confirmation: str = ""
    # Whether the dialog offers to clear the warning to drivers.
    offers_clearing: bool = False
    # Whether it leads to another page. The others act without leaving this one.
    is_navigation: bool = False


@dataclass(frozen=True)
class Row:
    submission: Submission
    badge: Badge
    location: str
    # Short texts or HTML fragments, for the line below the title.
    details: list[str]
    # Each button has a fixed index, so that none takes the position of another. None is a gap.
    buttons: list[Button | None]
    tags: list[Badge] = field(default_factory=list)
    photo_urls: list[str] = field(default_factory=list)


class RowBuilder(Generic[SubmissionT]):
    """Builds any number of rows. `is_compact` leaves only the buttons of the next step."""

    def __init__(self, *, can_change: bool, can_publish: bool, is_compact: bool = False) -> None:
        self.can_change = can_change
        self.can_publish = can_change and can_publish
        self.is_compact = is_compact
        self.formatter = LocationFormatter()

    def build_row(self, submission: SubmissionT) -> Row:
        raise NotImplementedError


def build_action_url(submission: Submission, action: str, *args: str) -> str:
    """Return the URL of a desk action, which is refused once the driver has changed something."""
    return reverse(
        f"admin:{submission._meta.model_name}_{action}",
        args=[submission.pk, *args],
        query={"revision": submission.get_revision()},
    )


def build_status_button(
    submission: Submission,
    status: str,
    label: str,
    *,
    confirmation: str = "",
    offers_clearing: bool = False,
    is_primary: bool = False,
) -> Button | None:
    """Return None if the desk cannot set `status`."""
    if status not in submission.get_desk_transitions():
        return None
    return Button(
        label,
        build_action_url(submission, "status", submission.status, status),
        is_primary=is_primary,
        confirmation=confirmation,
        offers_clearing=offers_clearing,
    )
