"""Agents from config.toml, and the commands that built-in ones run."""

from pathlib import Path

import pytest

from moggy.agents.driver import LaunchRequest
from moggy.agents.registry import create_drivers
from moggy.errors import InvalidInputError
from moggy.settings import Settings

REQUEST = LaunchRequest("Work on this card", Path("prompt.md"), None, Path("/bin/moggy"))


def create_configured_drivers(agents):
    return create_drivers(Settings(data_directory=Path("/unused"), agents=agents))


def test_configured_agent_precedes_the_built_in_ones():
    drivers = create_configured_drivers({"aider": {"command": ["aider"]}})

    assert list(drivers) == ["aider", "claude", "codex"]


@pytest.mark.parametrize(
    ("name", "arguments", "default_mode"),
    [
        ("claude", ["--permission-mode", "plan"], "acceptEdits"),
        ("codex", ["--sandbox=read-only"], "workspace-write"),
    ],
)
def test_configured_permission_mode_replaces_the_default(name, arguments, default_mode):
    default_driver = create_configured_drivers({})[name]
    configured_driver = create_configured_drivers({name: {"arguments": arguments}})[name]

    assert default_mode in default_driver.build_command(REQUEST)
    assert default_mode not in configured_driver.build_command(REQUEST)


@pytest.mark.parametrize(
    ("agents", "expected_message"),
    [({"aider": {}}, "needs `command`"), ({"a;b": {"command": ["a"]}}, "may contain only")],
)
def test_invalid_agent_is_named(agents, expected_message):
    with pytest.raises(InvalidInputError, match=expected_message):
        create_configured_drivers(agents)
