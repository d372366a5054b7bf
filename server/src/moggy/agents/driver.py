"""The interface between the dispatcher and an agent CLI."""

import shutil
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol


@dataclass(frozen=True)
class LaunchRequest:
    prompt: str
    prompt_path: Path
    # The conversation to resume, if any.
    conversation_id: str | None
    # The `moggy` executable, for hooks and the MCP server.
    moggy_path: Path
    run_directory: Path


class AgentDriver(Protocol):
    @property
    def executable(self) -> str: ...

    @property
    def is_interactive(self) -> bool:
        """Whether the CLI emits hook events, reports through MCP and outlives its turn."""

    def build_command(self, request: LaunchRequest) -> list[str]: ...


Drivers = Mapping[str, AgentDriver]


def is_installed(driver: AgentDriver, environment: Mapping[str, str]) -> bool:
    return shutil.which(driver.executable, path=environment.get("PATH", "")) is not None


def choose_default_agent(drivers: Drivers, environment: Mapping[str, str]) -> str:
    """Return the name of the first installed agent, or else of the first agent."""
    installed_names = [name for name in drivers if is_installed(drivers[name], environment)]
    return (installed_names or list(drivers))[0]
