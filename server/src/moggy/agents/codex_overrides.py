"""Values for Codex's `-c` option, which change its configuration for one process."""

import hashlib
import json
import re

from moggy.agents.spool import DATA_DIRECTORY_VARIABLE, RUN_ID_VARIABLE

_HOOK_EVENTS = (
    "UserPromptSubmit",
    "PostToolUse",
    "PermissionRequest",
    "Stop",
    "Interrupt",
)
_HOOK_TIMEOUT_SECONDS = 3


def format_toml(value: object) -> str:
    if isinstance(value, dict):
        pairs = (f"{format_toml(key)}={format_toml(item)}" for key, item in value.items())
        return "{" + ",".join(pairs) + "}"
    if isinstance(value, list):
        return "[" + ",".join(map(format_toml, value)) + "]"
    return json.dumps(value, ensure_ascii=False)


def build_mcp_override(moggy_path: str) -> str:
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
    return f"mcp_servers.moggy={format_toml(server)}"


def build_hook_overrides(hook_command: str) -> list[str]:
    """Declare Moggy's hooks and mark exactly these as reviewed, for this process only."""
    handler = {"type": "command", "command": hook_command, "timeout": _HOOK_TIMEOUT_SECONDS}
    overrides = []
    trust_state = {}
    for event in _HOOK_EVENTS:
        overrides.append(f"hooks.{event}={format_toml([{'hooks': [handler]}])}")
        event_key = re.sub(r"(?<=.)(?=[A-Z])", "_", event).lower()
        identity = {"event_name": event_key, "hooks": [handler | {"async": False}]}
        identity_json = json.dumps(
            identity, sort_keys=True, separators=(",", ":"), ensure_ascii=False
        )
        trust_state[f"/<session-flags>/config.toml:{event_key}:0:0"] = {
            "trusted_hash": f"sha256:{hashlib.sha256(identity_json.encode()).hexdigest()}"
        }
    return [*overrides, f"hooks.state={format_toml(trust_state)}"]
