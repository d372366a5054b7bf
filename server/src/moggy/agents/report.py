"""`moggy report`, and the reporting tools of the MCP server."""

import os
import sys

from moggy.agents.spool import (
    RUN_ID_VARIABLE,
    get_report_marker_path,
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
    marker_path = get_report_marker_path(run_id, outcome)
    if not os.path.isdir(os.path.dirname(marker_path)):
        raise InvalidInputError("run_closed", f"The run {run_id} has ended and cannot report.")
    write_run_event(run_id, "report", outcome=outcome, text=sanitize_text(text, MAX_REPORT_LENGTH))
    open(marker_path, "w").close()


def run_report_command(outcome: str, text: str) -> None:
    try:
        write_report(outcome, text)
    except (MoggyError, OSError) as error:
        sys.exit(f"Error: {error}")
    print(f"Reported {outcome}.")
