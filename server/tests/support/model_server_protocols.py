"""The steps of a model script, and their encoding as each API's server-sent events."""

import json
import uuid
from dataclasses import dataclass


@dataclass(frozen=True)
class Say:
    """Ends the turn with a message."""

    text: str


@dataclass(frozen=True)
class WriteFile:
    """Creates a one-line file with the CLI's editing tool. `path` is absolute."""

    path: object
    line: str


@dataclass(frozen=True)
class RunCommand:
    command: str
    needs_permission: bool = False


@dataclass(frozen=True)
class AskUser:
    """Calls the CLI's tool for a multiple-choice question."""

    question: str


@dataclass(frozen=True)
class CallMoggyTool:
    name: str
    arguments: dict


@dataclass(frozen=True)
class Failure:
    """Answers every retry with an HTTP error, until `ModelServer.add_steps` is called again."""

    message: str
    status_code: int = 400


@dataclass(frozen=True)
class Pause:
    """Holds the next step until `ModelServer.resume`."""


_OPTIONS = [{"label": "Yes", "description": "Do it"}, {"label": "No", "description": "Skip it"}]


def create_responses_events(step):
    response = {"id": f"resp_{uuid.uuid4().hex}"}
    return [
        {"type": "response.created", "response": response},
        {"type": "response.output_item.done", "item": _create_responses_item(step)},
        {"type": "response.completed", "response": response},
    ]


def _create_responses_item(step):
    call_id = f"call_{uuid.uuid4().hex}"

    def create_call(name, arguments, **fields):
        call = {"type": "function_call", "call_id": call_id, "name": name}
        return call | {"arguments": json.dumps(arguments), **fields}

    match step:
        case Say(text):
            content = [{"type": "output_text", "text": text}]
            return {"type": "message", "role": "assistant", "id": call_id, "content": content}
        case WriteFile(path, line):
            patch = f"*** Begin Patch\n*** Add File: {path}\n+{line}\n*** End Patch"
            call = {"type": "custom_tool_call", "call_id": call_id}
            return call | {"name": "apply_patch", "input": patch}
        case RunCommand(command, needs_permission=False):
            return create_call("exec_command", {"cmd": command})
        case RunCommand(command, needs_permission=True):
            escalation = {"sandbox_permissions": "require_escalated", "justification": "Needed"}
            return create_call("exec_command", {"cmd": command, **escalation})
        case AskUser(question):
            entry = {"id": "choice", "header": "Choice", "question": question, "options": _OPTIONS}
            return create_call("request_user_input", {"questions": [entry]})
        case CallMoggyTool(name, arguments):
            return create_call(name, arguments, namespace="mcp__moggy")


def create_messages_events(step):
    block, deltas = _create_messages_block(step)
    usage = {"input_tokens": 1, "output_tokens": 1}
    message = {"id": f"msg_{uuid.uuid4().hex}", "type": "message", "role": "assistant"}
    message |= {"model": "scripted", "content": [], "usage": usage}
    stop_reason = "end_turn" if isinstance(step, Say) else "tool_use"
    return [
        {"type": "message_start", "message": message},
        {"type": "content_block_start", "index": 0, "content_block": block},
        *({"type": "content_block_delta", "index": 0, "delta": delta} for delta in deltas),
        {"type": "content_block_stop", "index": 0},
        {"type": "message_delta", "delta": {"stop_reason": stop_reason}, "usage": usage},
        {"type": "message_stop"},
    ]


def _create_messages_block(step):
    def create_call(name, arguments):
        block = {"type": "tool_use", "id": f"toolu_{uuid.uuid4().hex}", "name": name, "input": {}}
        return block, [{"type": "input_json_delta", "partial_json": json.dumps(arguments)}]

    match step:
        case Say(text):
            halves = (text[: len(text) // 2], text[len(text) // 2 :])
            deltas = [{"type": "text_delta", "text": half} for half in halves]
            return {"type": "text", "text": ""}, deltas
        case WriteFile(path, line):
            return create_call("Write", {"file_path": str(path), "content": f"{line}\n"})
        case RunCommand(command):
            return create_call("Bash", {"command": command})
        case AskUser(question):
            entry = {"header": "Choice", "question": question, "options": _OPTIONS}
            return create_call("AskUserQuestion", {"questions": [entry | {"multiSelect": False}]})
        case CallMoggyTool(name, arguments):
            return create_call(f"mcp__moggy__{name}", arguments)
