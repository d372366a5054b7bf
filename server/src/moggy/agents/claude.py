"""Claude Code. The contract tests pin the behaviour that these options rely on."""

import base64
import json
import mimetypes
import shlex
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from moggy.agents.arguments import has_option, select_options
from moggy.agents.driver import LaunchRequest
from moggy.agents.questions import Invocation, Question, QuestionError

_HOOK_EVENTS = (
    "UserPromptSubmit",
    "PostToolUse",
    "PostToolUseFailure",
    "PermissionRequest",
    "Stop",
    "StopFailure",
    "Interrupt",
)
_PERMISSION_OPTIONS = ("--permission-mode", "--dangerously-skip-permissions")
_MODEL_OPTIONS = ("--model", "--fallback-model", "--effort")
_READ_ONLY_OPTIONS = (
    *("--tools", "Read,Glob,Grep", "--permission-mode", "dontAsk"),
    # No hook, plugin or MCP server runs. The user's settings still supply login and model.
    *("--safe-mode", "--strict-mcp-config", "--setting-sources", "user"),
)
_STREAM_OPTIONS = (
    *("--input-format", "stream-json", "--output-format", "stream-json"),
    *("--verbose", "--include-partial-messages"),
)


@dataclass(frozen=True)
class ClaudeDriver:
    arguments: Sequence[str] = ()
    executable: str = "claude"
    is_interactive = True
    login_screen_text = "Select login method"

    def build_command(self, request: LaunchRequest) -> list[str]:
        moggy_path = str(request.moggy_path)
        handler = {"type": "command", "command": shlex.join([moggy_path, "hook"])}
        settings = {
            "hooks": {event: [{"hooks": [handler]}] for event in _HOOK_EVENTS},
            # The alternate screen has no scrollback for the terminal and the log tail.
            "env": {"CLAUDE_CODE_DISABLE_ALTERNATE_SCREEN": "1"},
        }
        # Without alwaysLoad, the tools are hidden from the model until it searches for them.
        server = {"command": moggy_path, "args": ["mcp"], "alwaysLoad": True}
        has_permission_mode = has_option(self.arguments, _PERMISSION_OPTIONS)
        return [
            self.executable,
            *("--settings", json.dumps(settings)),
            *("--mcp-config", json.dumps({"mcpServers": {"moggy": server}})),
            *("--allowedTools", "mcp__moggy__*"),
            *(() if has_permission_mode else ("--permission-mode", "acceptEdits")),
            *(("--resume", request.conversation_id) if request.conversation_id else ()),
            *self.arguments,
            *("--", request.prompt),
        ]

    def find_turn_error(self, transcript_path: Path) -> None:
        """The StopFailure hook reports every failed turn."""

    def build_invocation(self, question: Question, environment: Mapping[str, str]) -> Invocation:
        command = [
            *(self.executable, "--print", "--no-session-persistence"),
            *select_options(self.arguments, _MODEL_OPTIONS),
            *_READ_ONLY_OPTIONS,
            *_STREAM_OPTIONS,
        ]
        if question.conversation_id:
            command += ["--resume", question.conversation_id, "--fork-session"]
        images = map(_create_image_block, question.image_paths)
        content = [*images, {"type": "text", "text": question.prompt}]
        message = {"type": "user", "message": {"role": "user", "content": content}}
        return Invocation(command, json.dumps(message) + "\n")

    def reduce_answer(self, answer: str, event: dict[str, Any]) -> str:
        match event:
            case {"type": "stream_event", "event": {"type": "message_start"}}:
                return ""
            case {"type": "stream_event", "event": {"delta": {"text": str(text)}}}:
                return answer + text
            case {"type": "result", "is_error": True}:
                cause = event.get("result") or " ".join(event.get("errors", []))
                raise QuestionError(f"Claude Code could not answer: {cause}")
            case {"type": "result", "result": str(text)}:
                return text
        return answer


def _create_image_block(path: Path) -> dict[str, object]:
    data = base64.b64encode(path.read_bytes()).decode()
    source = {"type": "base64", "media_type": mimetypes.guess_type(path)[0], "data": data}
    return {"type": "image", "source": source}
