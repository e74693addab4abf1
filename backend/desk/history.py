from datetime import datetime
from typing import NamedTuple

from django.utils.translation import gettext as _

from desk.models import CLOSED_STATUS, Submission


class HistoryEntry(NamedTuple):
    time: datetime
    text: str
    # A user's name, or "" for the driver or the server.
    author: str = ""
    is_note: bool = False


def list_history(submission: Submission) -> list[HistoryEntry]:
    """Return the arrival, the status changes, the notes and the erasure, in no order."""
    status_labels = dict(submission._meta.get_field("status").flatchoices)
    entries = [HistoryEntry(submission.received_at, _("Sent by the driver"))]
    for change in submission.status_changes.select_related("changed_by"):
        if change.changed_by is None and change.status == CLOSED_STATUS:
            text, author = _("Closed after a long inactivity"), ""
        else:
            text, author = status_labels[change.status], str(change.changed_by or _("the driver"))
        entries.append(HistoryEntry(change.changed_at, text, author))
    for note in submission.notes.select_related("author"):
        entries.append(HistoryEntry(note.created_at, note.text, str(note.author), is_note=True))
    if submission.erased_at:
        entries.append(HistoryEntry(submission.erased_at, _("Personal data erased")))
    return entries
