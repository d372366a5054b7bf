"""The interface between the dispatcher and an agent CLI."""

import shutil
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol, runtime_checkable


@dataclass(frozen=True)
class LaunchRequest:
    prompt: str
    prompt_path: Path
    # The conversation to resume, if any.
    conversation_id: str | None
    # The `moggy` executable, for hooks and the MCP server.
    moggy_path: Path


class AgentDriver(Protocol):
    @property
    def executable(self) -> str: ...

    @property
    def is_interactive(self) -> bool:
        """Whether the CLI emits hook events, reports through MCP and outlives its turn."""

    def build_command(self, request: LaunchRequest) -> list[str]: ...


@runtime_checkable
class BuiltInDriver(Protocol):
    """Detects the failures of an interactive CLI that emit no hook event."""

    @property
    def login_screen_text(self) -> str:
        """Text that only the start-up screen of a logged-out CLI shows."""

    def find_turn_error(self, transcript_path: Path) -> str | None: ...


Drivers = Mapping[str, AgentDriver]


def is_installed(driver: AgentDriver, environment: Mapping[str, str]) -> bool:
    return shutil.which(driver.executable, path=environment.get("PATH", "")) is not None


def choose_default_agent(drivers: Drivers, environment: Mapping[str, str]) -> str:
    """Return the name of the first installed agent, or else of the first agent."""
    installed_names = [name for name in drivers if is_installed(drivers[name], environment)]
    return (installed_names or list(drivers))[0]
