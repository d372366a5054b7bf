"""The Codex CLI. The contract tests pin the behaviour that these options rely on."""

import json
import shlex
import subprocess
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from moggy.agents.arguments import has_option, iterate_options, select_options
from moggy.agents.codex_overrides import build_hook_overrides, build_mcp_override, format_toml
from moggy.agents.codex_transcript import read_turn_error, unwrap_api_error
from moggy.agents.driver import LaunchRequest
from moggy.agents.questions import Invocation, Question, QuestionError

_DEFAULT_PERMISSIONS = {
    ("-s", "--sandbox"): "workspace-write",
    ("-a", "--ask-for-approval"): "on-request",
}
_PERMISSION_PRESETS = ("--approve-for-me", "--yolo", "--dangerously-bypass-approvals-and-sandbox")
_PROFILE_OPTIONS = ("-p", "--profile")
_MODEL_OPTIONS = ("-m", "--model", "--local-provider", "--effort", *_PROFILE_OPTIONS)
# These features run the user's programs or reach other services, outside the sandbox.
_UNSANDBOXED_FEATURES = ("hooks", "plugins", "apps", "browser_use", "computer_use")
_READ_ONLY_OPTIONS = (
    *("--sandbox", "read-only", "-c", 'approval_policy="never"'),
    # An "allow" rule would run its command outside the sandbox.
    "--ignore-rules",
    *("-c", "notify=[]"),
    *(part for name in _UNSANDBOXED_FEATURES for part in ("-c", f"features.{name}=false")),
)
_MCP_LIST_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class CodexDriver:
    arguments: Sequence[str] = ()
    executable: str = "codex"
    is_interactive = True
    login_screen_text = "1. Sign in with ChatGPT"

    def build_command(self, request: LaunchRequest) -> list[str]:
        overrides = [
            build_mcp_override(str(request.moggy_path)),
            *build_hook_overrides(shlex.join([str(request.moggy_path), "hook"])),
        ]
        options = [
            "--no-daemon",
            "--no-alt-screen",
            *self._build_permission_options(),
            *(part for override in overrides for part in ("-c", override)),
            *self.arguments,
        ]
        if request.conversation_id is None:
            return [self.executable, *options, "--", request.prompt]
        return [self.executable, "resume", *options, "--", request.conversation_id, request.prompt]

    def find_turn_error(self, transcript_path: Path) -> str | None:
        return read_turn_error(transcript_path)

    def build_invocation(self, question: Question, environment: Mapping[str, str]) -> Invocation:
        server_names = self._list_mcp_servers(question.directory, environment)
        # Overrides merge with the configuration, so an empty table would remove no server.
        disabled_servers = format_toml({name: {"enabled": False} for name in server_names})
        command = [
            *(self.executable, "exec", "--json", "--ephemeral", "--skip-git-repo-check"),
            *self._select_model_options(),
            *_READ_ONLY_OPTIONS,
            *("-c", f"mcp_servers={disabled_servers}"),
            *(("fork", question.conversation_id) if question.conversation_id else ()),
            *(f"--image={path}" for path in question.image_paths),
            *("--", "-"),
        ]
        return Invocation(command, question.prompt)

    def reduce_answer(self, answer: str, event: dict[str, Any]) -> str:
        match event:
            case {"type": "item.completed", "item": {"type": "agent_message", "text": str(text)}}:
                return text
            case {"type": "turn.failed", "error": {"message": str(message)}}:
                raise QuestionError(f"Codex could not answer: {unwrap_api_error(message)}")
        return answer

    def _build_permission_options(self) -> list[str]:
        """Return the default permission options that the user's arguments do not replace."""
        if has_option(self.arguments, _PERMISSION_PRESETS):
            return []
        return [
            part
            for option_names, value in _DEFAULT_PERMISSIONS.items()
            if not has_option(self.arguments, option_names)
            for part in (option_names[0], value)
        ]

    def _select_model_options(self) -> list[str]:
        """Return the user's choice of model and provider, without any permission option."""
        options = select_options(self.arguments, _MODEL_OPTIONS)
        for name, override in iterate_options(self.arguments, ("-c", "--config")):
            if override.startswith("model"):
                options += [name, override]
        return [*options, "--oss"] if "--oss" in self.arguments else options

    def _list_mcp_servers(self, directory: Path, environment: Mapping[str, str]) -> list[str]:
        options = [
            *select_options(self.arguments, _PROFILE_OPTIONS),
            "-c",
            "features.plugins=false",
        ]
        try:
            output = subprocess.run(
                [self.executable, *options, "mcp", "list", "--json"],
                cwd=directory,
                env=environment,
                stdin=subprocess.DEVNULL,
                capture_output=True,
                timeout=_MCP_LIST_TIMEOUT_SECONDS,
                check=True,
            ).stdout
            return [server["name"] for server in json.loads(output)]
        except (subprocess.SubprocessError, ValueError) as error:
            raise QuestionError(
                "Codex could not read its configuration. Run `codex mcp list` on the computer."
            ) from error
