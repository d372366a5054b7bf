from contextlib import ExitStack
from pathlib import Path

import pytest

from tests.terminal.viewer import PROMPT, Viewer


@pytest.fixture(autouse=True)
def shell_profile(environment):
    # An interactive shell ignores SIGTERM, which would delay each teardown.
    Path(environment["HOME"], ".bash_profile").write_text(f"PS1='{PROMPT}'\ntrap exit TERM\n")


@pytest.fixture
def connect_viewer(host):
    with ExitStack() as stack:
        yield lambda: Viewer(stack.enter_context(host.client.websocket_connect("/events")))


@pytest.fixture
def main_tab_id(project_id):
    return f"main-{project_id}"


@pytest.fixture
def viewer(connect_viewer, main_tab_id):
    """Watches the main terminal, at its first prompt."""
    main_viewer = connect_viewer()
    main_viewer.watch_tab(main_tab_id)
    main_viewer.wait_for_text(PROMPT)
    return main_viewer


@pytest.fixture
def tmux(host):
    return host.app.state.tmux


@pytest.fixture
def read_format(tmux, main_tab_id):
    """Return a function that expands a tmux format for the main terminal."""

    def read(text):
        return tmux.run_command("display-message", "-p", "-t", f"={main_tab_id}:", text).strip()

    return read
