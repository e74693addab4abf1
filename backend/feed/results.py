from dataclasses import dataclass, field

MAX_LISTED_ERROR_COUNT = 100


@dataclass(frozen=True)
class FeedError:
    section: str | None
    message: str
    index: int | None = None
    field: str | None = None

    def __str__(self) -> str:
        location = self.section or "document"
        if self.index is not None:
            location += f"[{self.index}]"
        if self.field is not None:
            location += f".{self.field}"
        return f"{location}: {self.message}"


@dataclass
class FeedResult:
    accepted_count: int = 0
    errors: list[FeedError] = field(default_factory=list)


def truncate_errors(errors: list[FeedError]) -> list[FeedError]:
    """Keep the first MAX_LISTED_ERROR_COUNT errors, and add one that counts the others."""
    omitted_count = len(errors) - MAX_LISTED_ERROR_COUNT
    if omitted_count <= 0:
        return errors
    summary = FeedError(None, f"{omitted_count} more errors are not listed.")
    return [*errors[:MAX_LISTED_ERROR_COUNT], summary]
