"""Codex emits no hook event for a failed turn. Only its transcript records the error."""

import json
import os
from pathlib import Path

_TAIL_BYTES = 64 * 1024


def read_turn_error(transcript_path: Path) -> str | None:
    """Return the error that ended the latest turn, if any."""
    try:
        with transcript_path.open("rb") as file:
            file.seek(max(0, file.seek(0, os.SEEK_END) - _TAIL_BYTES))
            # The first line may be cut off, and the last one may be incomplete.
            lines = file.read().split(b"\n")[1:-1]
    except OSError:
        return None
    for line in reversed(lines):
        if b'"task_' not in line:
            continue
        match json.loads(line):
            case {"payload": {"type": "task_complete", "error": {"message": str(message)}}}:
                return unwrap_api_error(message)
            case {"payload": {"type": "task_complete" | "task_started"}}:
                return None
    return None


def unwrap_api_error(message: str) -> str:
    """Return the message inside a JSON error body, or else `message`."""
    try:
        return str(json.loads(message)["error"]["message"])
    except (ValueError, LookupError, TypeError):
        return message
