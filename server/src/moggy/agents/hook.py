"""`moggy hook`: receives a lifecycle event from a built-in agent on standard input."""

import json
import os
import sys

from moggy.agents.spool import (
    REPORT_MARKER_NAME,
    RUN_ID_VARIABLE,
    get_run_file_path,
    sanitize_text,
    write_run_event,
)

MAX_DETAIL_LENGTH = 1000
REPORT_REMINDER = (
    "You have not reported on your Moggy card. Call report_done if the work is complete, or "
    "report_blocked if you cannot continue without the user."
)


def receive_hook() -> None:
    run_id = os.environ.get(RUN_ID_VARIABLE)
    if not run_id:
        sys.exit(f"Error: {RUN_ID_VARIABLE} is not set: only a dispatched agent runs this hook.")
    payload = json.load(sys.stdin)
    event_name = payload["hook_event_name"]
    has_reported = os.path.exists(get_run_file_path(run_id, REPORT_MARKER_NAME))
    if event_name == "Stop" and not has_reported and not payload.get("stop_hook_active"):
        json.dump({"decision": "block", "reason": REPORT_REMINDER}, sys.stdout)
        return
    tool_input = payload.get("tool_input")
    command = tool_input.get("command") if isinstance(tool_input, dict) else None
    detail = payload.get("last_assistant_message") or command or payload.get("tool_name") or ""
    write_run_event(
        run_id,
        "hook",
        name=event_name,
        conversation_id=payload.get("session_id"),
        detail=sanitize_text(str(detail), MAX_DETAIL_LENGTH),
    )
