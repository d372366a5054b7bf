"""Builds the agent drivers that `config.toml` describes."""

import re
from collections.abc import Callable

from moggy.agents.claude import ClaudeDriver
from moggy.agents.codex import CodexDriver
from moggy.agents.command_driver import CommandDriver
from moggy.agents.driver import AgentDriver, Drivers
from moggy.errors import InvalidInputError
from moggy.settings import AgentSettings, Settings

_BUILT_IN_DRIVERS: dict[str, Callable[[list[str]], AgentDriver]] = {
    "claude": ClaudeDriver,
    "codex": CodexDriver,
}
# The name becomes a tmux window name, where "#" and ";" have a meaning.
_AGENT_NAME_PATTERN = re.compile(r"\w[\w.-]*")


def create_drivers(settings: Settings) -> Drivers:
    """Return configured agents first, so that one of them is the default."""
    agent_names = dict.fromkeys([*settings.agents, *_BUILT_IN_DRIVERS])
    return {
        name: _create_driver(name, settings.agents.get(name, AgentSettings()))
        for name in agent_names
    }


def _create_driver(name: str, agent_settings: AgentSettings) -> AgentDriver:
    if not _AGENT_NAME_PATTERN.fullmatch(name):
        raise InvalidInputError(
            "invalid_config",
            f"The agent name {name!r} may contain only letters, digits, '_', '.' and '-'.",
        )
    if agent_settings.command is not None:
        return CommandDriver([*agent_settings.command, *agent_settings.arguments])
    if name not in _BUILT_IN_DRIVERS:
        raise InvalidInputError(
            "invalid_config", f"[agents.{name}] is not a built-in agent, so it needs `command`."
        )
    return _BUILT_IN_DRIVERS[name](agent_settings.arguments)
