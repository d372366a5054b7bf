"""The Codex CLI. The contract test pins the behaviour that these options rely on."""

import hashlib
import json
import re
import shlex
from collections.abc import Sequence
from dataclasses import dataclass

from moggy.agents.driver import LaunchRequest
from moggy.agents.spool import DATA_DIRECTORY_VARIABLE, RUN_ID_VARIABLE

_HOOK_EVENTS = (
    "SessionStart",
    "UserPromptSubmit",
    "PostToolUse",
    "PermissionRequest",
    "Stop",
    "Interrupt",
)
_HOOK_TIMEOUT_SECONDS = 3
_DEFAULT_PERMISSIONS = {
    ("-s", "--sandbox"): "workspace-write",
    ("-a", "--ask-for-approval"): "on-request",
}
_PERMISSION_PRESETS = ("--full-auto", "--yolo", "--dangerously-bypass-approvals-and-sandbox")


@dataclass(frozen=True)
class CodexDriver:
    arguments: Sequence[str] = ()
    executable: str = "codex"
    is_interactive = True

    def build_command(self, request: LaunchRequest) -> list[str]:
        overrides = [
            _build_mcp_override(str(request.moggy_path)),
            *_build_hook_overrides(shlex.join([str(request.moggy_path), "hook"])),
        ]
        options = [
            "--no-daemon",
            "--no-alt-screen",
            *self._build_permission_options(),
            *(part for override in overrides for part in ("-c", override)),
            *self.arguments,
        ]
        if request.conversation_id is None:
            return [self.executable, *options, request.prompt]
        return [self.executable, "resume", *options, request.conversation_id, request.prompt]

    def _build_permission_options(self) -> list[str]:
        """Return the default permission options that the user's arguments do not replace."""
        user_options = {argument.split("=")[0] for argument in self.arguments}
        if not user_options.isdisjoint(_PERMISSION_PRESETS):
            return []
        return [
            part
            for option_names, value in _DEFAULT_PERMISSIONS.items()
            if user_options.isdisjoint(option_names)
            for part in (option_names[0], value)
        ]


def _format_toml(value: object) -> str:
    if isinstance(value, dict):
        pairs = (f"{_format_toml(key)}={_format_toml(item)}" for key, item in value.items())
        return "{" + ",".join(pairs) + "}"
    if isinstance(value, list):
        return "[" + ",".join(map(_format_toml, value)) + "]"
    return json.dumps(value, ensure_ascii=False)


def _build_mcp_override(moggy_path: str) -> str:
    server = {
        "command": moggy_path,
        "args": ["mcp"],
        # Codex passes only the listed variables to an MCP server.
        "env_vars": [DATA_DIRECTORY_VARIABLE, RUN_ID_VARIABLE, "MOGGY_DATABASE_URL"],
        "required": True,
        "default_tools_approval_mode": "approve",
        # Deferred tools are hidden from the model until it searches for them.
        "omit_tools_from": ["deferred"],
    }
    return f"mcp_servers.moggy={_format_toml(server)}"


def _build_hook_overrides(hook_command: str) -> list[str]:
    """Declare Moggy's hooks and mark exactly these as reviewed, for this process only."""
    handler = {"type": "command", "command": hook_command, "timeout": _HOOK_TIMEOUT_SECONDS}
    overrides = []
    trust_state = {}
    for event in _HOOK_EVENTS:
        overrides.append(f"hooks.{event}={_format_toml([{'hooks': [handler]}])}")
        event_key = re.sub(r"(?<=.)(?=[A-Z])", "_", event).lower()
        identity = {"event_name": event_key, "hooks": [handler | {"async": False}]}
        identity_json = json.dumps(
            identity, sort_keys=True, separators=(",", ":"), ensure_ascii=False
        )
        trust_state[f"/<session-flags>/config.toml:{event_key}:0:0"] = {
            "trusted_hash": f"sha256:{hashlib.sha256(identity_json.encode()).hexdigest()}"
        }
    return [*overrides, f"hooks.state={_format_toml(trust_state)}"]
