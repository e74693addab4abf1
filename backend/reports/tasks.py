from datetime import timedelta

from celery import shared_task
from django.core.files.storage import default_storage
from django.utils import timezone

from reports.address_limit import RATE_LIMIT_WINDOW
from reports.models import PHOTO_DIRECTORY, AddressUsage, ReportPhoto
from reports.storage import delete_photo_file

# A younger file may belong to a transaction that has not committed yet.
MIN_ORPHAN_AGE = timedelta(hours=1)


@shared_task
def delete_orphan_photos() -> None:
    """Delete the files that no report has: left by a crash, or by a failed deletion."""
    try:
        _directories, filenames = default_storage.listdir(PHOTO_DIRECTORY)
    except FileNotFoundError:
        return
    stored_names = {f"{PHOTO_DIRECTORY}/{filename}" for filename in filenames}
    referenced_names = set(ReportPhoto.objects.values_list("file", flat=True))
    cutoff = timezone.now() - MIN_ORPHAN_AGE
    for name in stored_names - referenced_names:
        if default_storage.get_modified_time(name) < cutoff:
            delete_photo_file(name)


@shared_task
def delete_expired_address_usage() -> None:
    AddressUsage.objects.filter(created_at__lte=timezone.now() - RATE_LIMIT_WINDOW).delete()
