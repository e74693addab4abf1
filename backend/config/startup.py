"""Keeps the pauses for imports and garbage collection out of a web worker's requests."""

import gc

from django.template.loader import get_template
from django.urls import reverse

from config.celery import app as celery_app

# At Python's default, a worker with 1,000 sockets makes a full collection every few seconds.
GC_ALLOCATION_THRESHOLD = 10_000


def load_lazy_modules() -> None:
    """Load what the first rescue request would otherwise load. It opens no connection."""
    reverse("admin:index")
    get_template("rescue/desk_mail.txt")
    celery_app.finalize()
    celery_app.connection_for_write().release()


def configure_garbage_collector() -> None:
    """Exclude the loaded modules from collections, which block every request and socket."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
