"""`moggy hook`: receives a lifecycle event from a built-in agent on standard input."""

import json
import os
import sys

from moggy.agents.spool import (
    RUN_ID_VARIABLE,
    get_report_marker_path,
    sanitize_text,
    write_run_event,
)

MAX_DETAIL_LENGTH = 1000
REPORT_REMINDER = (
    "You have not reported on your Moggy card. Call report_done if the work is complete, or "
    "report_blocked if you cannot continue without the user."
)
_TOOL_EVENTS = ("PermissionRequest", "PostToolUse", "PostToolUseFailure")


def receive_hook() -> None:
    run_id = os.environ.get(RUN_ID_VARIABLE)
    if not run_id:
        sys.exit(f"Error: {RUN_ID_VARIABLE} is not set: only a dispatched agent runs this hook.")
    try:
        _handle_payload(run_id, json.loads(sys.stdin.buffer.read()))
    except (ValueError, KeyError, TypeError):
        sys.exit("Error: standard input must be a JSON object with hook_event_name.")
    except OSError as error:
        sys.exit(f"Error: the event could not be stored: {error.strerror}.")


def _handle_payload(run_id: str, payload: dict[str, object]) -> None:
    event_name = payload["hook_event_name"]
    is_tool_event = event_name in _TOOL_EVENTS
    if payload.get("agent_id") and not is_tool_event:
        return  # A subagent's turn is not the run's.
    is_blocked = os.path.exists(get_report_marker_path(run_id, "blocked"))
    has_reported = is_blocked or os.path.exists(get_report_marker_path(run_id, "done"))
    if event_name == "Stop" and not has_reported and not payload.get("stop_hook_active"):
        json.dump({"decision": "block", "reason": REPORT_REMINDER}, sys.stdout)
        return
    if event_name == "UserPromptSubmit" and is_blocked:
        # The user's answer reopens the card, which then needs a new report.
        os.unlink(get_report_marker_path(run_id, "blocked"))
    message = payload.get("last_assistant_message") or payload.get("error") or ""
    detail = _describe_tool_call(payload) if is_tool_event else str(message)
    write_run_event(
        run_id,
        "hook",
        name=event_name,
        conversation_id=payload.get("session_id"),
        transcript_path=payload.get("transcript_path"),
        detail=sanitize_text(detail, MAX_DETAIL_LENGTH),
    )


def _describe_tool_call(payload: dict[str, object]) -> str:
    """Return what the user is asked if the call needs their answer."""
    tool_name = payload.get("tool_name")
    match payload.get("tool_input"):
        case {"questions": [{"question": question}, *_]}:
            return f"Asks: {question}"
        case {"command": command} if tool_name == "Bash":
            return f"Asks for permission to run: {command}"
        case {"file_path": subject} | {"url": subject} | {"command": subject} | {"plan": subject}:
            return f"Asks for permission to use {tool_name}: {subject}"
    return f"Asks for permission to use {tool_name}."
