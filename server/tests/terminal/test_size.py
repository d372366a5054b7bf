import os
import subprocess
import termios

import pytest

from tests.support.host import receive_frame
from tests.support.polling import wait_until
from tests.terminal.viewer import Viewer


@pytest.fixture
def wait_for_pane_size(read_format):
    return lambda size: wait_until(lambda: read_format("#{pane_width}x#{pane_height}") == size)


@pytest.fixture
def desk_client(tmux, viewer, wait_for_pane_size):
    """A terminal at the desk, whose pane area is 150x49."""
    primary_descriptor, secondary_descriptor = os.openpty()
    termios.tcsetwinsize(secondary_descriptor, (50, 150))
    with subprocess.Popen(
        tmux.build_command("attach-session", "-t", f"={viewer.tab_id}"),
        env=tmux.build_environment() | {"TERM": "xterm"},
        stdin=secondary_descriptor,
        stdout=secondary_descriptor,
    ) as process:
        wait_for_pane_size("150x49")
        yield
        process.kill()
    os.close(primary_descriptor)
    os.close(secondary_descriptor)


def test_the_pane_follows_the_size_of_the_device(viewer, read_format):
    viewer.send_frame("resize", size={"columnCount": 90, "rowCount": 12})

    viewer.wait_for_size((90, 12))
    assert read_format("#{pane_width}x#{pane_height}") == "90x12"


def test_an_unwatched_pane_returns_to_the_default_size(viewer, wait_for_pane_size):
    viewer.send_frame("unwatch")

    assert wait_for_pane_size("120x40")


@pytest.mark.usefixtures("desk_client")
def test_a_dropped_device_returns_the_pane_to_the_desk(host, viewer, wait_for_pane_size):
    viewer.send_frame("unwatch")
    with host.client.websocket_connect("/events") as socket:
        Viewer(socket).watch_tab(viewer.tab_id, 44, 22)
        wait_for_pane_size("44x22")

    assert wait_for_pane_size("150x49")


def test_the_last_device_to_type_sets_the_size(viewer, connect_viewer, read_format):
    tablet_viewer = connect_viewer()
    tablet_viewer.watch_tab(viewer.tab_id, 100, 40)
    viewer.wait_for_size((100, 40))

    viewer.type_text("a")

    tablet_viewer.wait_for_size((50, 20))
    assert read_format("#{pane_width}x#{pane_height}") == "50x20"


def test_a_size_out_of_range_is_refused(viewer):
    viewer.send_frame("resize", size={"columnCount": 100_000, "rowCount": 20})

    assert "size.columnCount" in receive_frame(viewer.socket, "error")["message"]
