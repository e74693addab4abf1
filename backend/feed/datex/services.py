from dataclasses import asdict, dataclass, replace
from datetime import datetime, timedelta

from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ParseError

from feed.datex.conversion import PublicationConverter
from feed.datex.reader import PublicationHeader, iterate_situations
from feed.datex.times import InvalidTimeError, parse_time
from feed.exceptions import RoadNotImportedError
from feed.models import FeedSection
from feed.results import FeedError
from feed.services import STORED_ERROR_COUNT, apply_feed
from road.carriageways import load_carriageways
from road.validation import validate_not_in_future
from traffic.models import TrafficEvent

MAX_SKIP_REASON_COUNT = 20


@dataclass(frozen=True)
class PublicationResult:
    record_count: int
    accepted_count: int
    skipped_counts: dict[str, int]
    errors: list[FeedError]


def apply_publication(
    content: bytes, *, source_name: str, is_replay: bool = False
) -> PublicationResult:
    """Store the events of a DATEX II publication as a snapshot of `source_name`.

    With `is_replay`, every time is shifted as if the publication had been made now.
    Raises ParseError, and changes nothing, if `content` is not a whole SituationPublication.
    """
    carriageways = load_carriageways()
    if not list(carriageways):
        raise RoadNotImportedError
    now = timezone.now().replace(microsecond=0)
    header, converter = PublicationHeader(), PublicationConverter(carriageways)
    for situation in iterate_situations(content, header):
        shift = now - _read_publication_time(header) if is_replay else timedelta()
        converter.add_situation(
            situation, language=header.language, now=now - shift, time_shift=shift
        )
    generated_at = now if is_replay else _read_publication_time(header)
    return _store_events(converter, source_name, generated_at)


def _read_publication_time(header: PublicationHeader) -> datetime:
    try:
        publication_time = parse_time(header.publication_time)
        validate_not_in_future(publication_time)
    except InvalidTimeError as error:
        raise ParseError(f"publicationTime: {error}") from error
    except ValidationError as error:
        raise ParseError(f"publicationTime: {error.messages[0]}") from error
    return publication_time


@transaction.atomic
def _store_events(
    converter: PublicationConverter, source_name: str, generated_at: datetime
) -> PublicationResult:
    stored_ids = TrafficEvent.objects.filter(feed_source=source_name).values_list(
        "feed_id", flat=True
    )
    result = apply_feed(
        {"generatedAt": generated_at.isoformat(), "events": converter.events},
        source_name=source_name,
        # If no record has usable coordinates, an empty snapshot is not evidence of a clear road.
        is_usable=not 0 < converter.record_count == converter.unlocated_count,
        kept_event_ids=set(filter(converter.is_unlocated, stored_ids)),
    )
    errors = [_add_event_id(error, converter) for error in result.errors]
    skipped_counts = dict(converter.skipped_counts.most_common(MAX_SKIP_REASON_COUNT))
    FeedSection.objects.filter(source=source_name, generated_at=generated_at).update(
        skipped_counts=skipped_counts,
        errors=[asdict(error) for error in errors[:STORED_ERROR_COUNT]],
    )
    return PublicationResult(converter.record_count, result.accepted_count, skipped_counts, errors)


def _add_event_id(error: FeedError, converter: PublicationConverter) -> FeedError:
    """Replace the index by the event's id, which starts with its situation's id."""
    if error.index is None:
        return error
    event_id = converter.events[error.index]["id"]
    return replace(error, index=None, message=f"Event {event_id}: {error.message}")
