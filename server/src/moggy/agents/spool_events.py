"""Reads the events that `spool` writes."""

import logging
from collections.abc import Iterator
from pathlib import Path
from typing import Annotated, Literal

from pydantic import BaseModel, Field, TypeAdapter, ValidationError

logger = logging.getLogger(__name__)


class ReportEvent(BaseModel):
    type: Literal["report"]
    run_id: str
    outcome: Literal["done", "blocked"]
    text: str


class HookEvent(BaseModel):
    type: Literal["hook"]
    run_id: str
    name: str
    conversation_id: str | None
    transcript_path: str | None
    detail: str


class ExitEvent(BaseModel):
    type: Literal["exit"]
    run_id: str
    exit_status: int


class LaunchFailureEvent(BaseModel):
    type: Literal["launch_failure"]
    run_id: str
    reason: str


class DatabaseChangeEvent(BaseModel):
    """Another process wrote to the database: one card, or else projects or devices."""

    type: Literal["database_change"]
    card_id: str | None


RunEvent = ReportEvent | HookEvent | ExitEvent | LaunchFailureEvent
SpoolEvent = RunEvent | DatabaseChangeEvent

_EVENT_ADAPTER: TypeAdapter[SpoolEvent] = TypeAdapter(
    Annotated[SpoolEvent, Field(discriminator="type")]
)


def consume_spool_events(spool_directory: Path) -> Iterator[SpoolEvent]:
    """Yield events in order, exits last. A file is deleted once its event has been handled."""
    events: list[tuple[Path, SpoolEvent]] = []
    for path in sorted(spool_directory.glob("*.json")):
        try:
            events.append((path, _EVENT_ADAPTER.validate_json(path.read_bytes())))
        except ValidationError:
            logger.warning("Discarding the malformed spool file %s", path.name)
            path.unlink()
    for path, event in sorted(events, key=lambda item: isinstance(item[1], ExitEvent)):
        yield event
        path.unlink()
