import pytest

from tests.agents.support import INTERACTIVE_SCRIPT, Board, create_shell_driver


@pytest.fixture
def start_board(start_host, project_directory):
    """Return a function that starts a host whose only agent, named "agent", is `driver`."""

    def start(driver=None, **setting_overrides):
        drivers = {"agent": driver or create_shell_driver(INTERACTIVE_SCRIPT)}
        return Board(start_host(drivers, **setting_overrides), project_directory)

    return start


@pytest.fixture
def board(start_board):
    """A board whose command agent runs the commands that a test types into its pane."""
    return start_board()
