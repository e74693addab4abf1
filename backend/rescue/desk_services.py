"""What desk staff do with a rescue request. Each action names the revision that they saw."""

from django.contrib.auth.models import User
from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils.translation import gettext as _

from desk.services import ActionRefusedError, change_status_from_desk, lock_revision
from rescue.models import Rescue, RescueActionKind
from rescue.warnings import clear_warning, move_warning, publish_warning


@transaction.atomic
def change_rescue_status(
    rescue: Rescue,
    *,
    expected_status: str,
    revision: int,
    status: str,
    user: User,
    clears_warning: bool,
) -> None:
    """A status change also confirms a correction, since `user` saw it."""
    change_status_from_desk(
        rescue, expected_status=expected_status, revision=revision, status=status, user=user
    )
    if clears_warning:
        clear_warning(rescue, user=user)
    if rescue.has_unconfirmed_change:
        save_confirmation(rescue, user=user)


@transaction.atomic
def confirm_change(rescue: Rescue, *, revision: int, user: User, clears_warning: bool) -> None:
    lock_revision(rescue, revision)
    if clears_warning:
        clear_warning(rescue, user=user)
    if rescue.has_unconfirmed_change:
        save_confirmation(rescue, user=user)


def save_confirmation(rescue: Rescue, *, user: User) -> None:
    """The warning follows only now: nothing that a driver sends is published without a click."""
    rescue.has_unconfirmed_change = False
    rescue.save(update_fields=["has_unconfirmed_change"])
    rescue.corrections.update(is_confirmed=True)
    rescue.actions.create(kind=RescueActionKind.CONFIRMED, author=user)
    move_warning(rescue, user=user)


@transaction.atomic
def warn_drivers(rescue: Rescue, *, revision: int, user: User) -> None:
    """Publish the request's warning, unless it has one already."""
    lock_revision(rescue, revision)
    if rescue.is_closed:
        raise ActionRefusedError.for_status(rescue)
    if rescue.get_active_warnings():
        return
    try:
        publish_warning(rescue, user=user)
    except ValidationError as error:
        message = _("%(submission)s is not on the road. Add an event by hand to warn drivers.")
        raise ActionRefusedError(message % {"submission": rescue}) from error


@transaction.atomic
def stop_warning(rescue: Rescue, *, revision: int, user: User) -> None:
    lock_revision(rescue, revision)
    clear_warning(rescue, user=user)
