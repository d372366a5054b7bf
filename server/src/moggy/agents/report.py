"""`moggy report`, and the reporting tools of the MCP server."""

import os
import sys

from moggy.agents.spool import (
    REPORT_MARKER_NAME,
    RUN_ID_VARIABLE,
    get_run_file_path,
    sanitize_text,
    write_run_event,
)
from moggy.errors import InvalidInputError, MoggyError

MAX_REPORT_LENGTH = 4000


def write_report(outcome: str, text: str) -> None:
    """Spool the outcome, "done" or "blocked", of the run that this process belongs to."""
    run_id = os.environ.get(RUN_ID_VARIABLE)
    if not run_id:
        raise InvalidInputError(
            "not_in_run", f"{RUN_ID_VARIABLE} is not set: only a dispatched agent can report."
        )
    if not text.strip():
        raise InvalidInputError("empty_report", "The report text must not be blank.")
    with open(get_run_file_path(run_id, REPORT_MARKER_NAME), "w"):
        write_run_event(
            run_id, "report", outcome=outcome, text=sanitize_text(text, MAX_REPORT_LENGTH)
        )


def run_report_command(outcome: str, text: str) -> None:
    try:
        write_report(outcome, text)
    except (MoggyError, OSError) as error:
        sys.exit(f"Error: {error}")
    print(f"Reported {outcome}.")
