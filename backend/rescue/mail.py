from datetime import timedelta

from django.utils.functional import Promise
from django.utils.translation import gettext_lazy as _

from desk.mail import queue_desk_mail
from desk.models import MailPriority
from rescue.models import Rescue, RescueKind


def queue_request_mail(rescue: Rescue) -> None:
    _queue_mail(rescue, _("RESCUE REQUEST #%(number)s: %(title)s"))


def queue_correction_mail(rescue: Rescue, *, delay: timedelta) -> None:
    _queue_mail(rescue, _("RESCUE REQUEST #%(number)s corrected: %(title)s"), delay)


def queue_cancellation_mail(rescue: Rescue) -> None:
    _queue_mail(rescue, _("RESCUE REQUEST #%(number)s cancelled: %(title)s"))


def _queue_mail(rescue: Rescue, subject_format: Promise, delay: timedelta = timedelta()) -> None:
    priority = MailPriority.MEDICAL if rescue.kind == RescueKind.MEDICAL else MailPriority.URGENT
    queue_desk_mail(rescue, subject_format=subject_format, priority=priority, delay=delay)
