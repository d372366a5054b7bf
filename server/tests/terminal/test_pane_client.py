import asyncio

from moggy.terminal.control_protocol import PaneOutput
from moggy.terminal.output_buffer import MAX_BUFFERED_BYTES
from moggy.terminal.pane_client import PaneClient


class OverflowingClient:
    """Reports more output than the buffer holds. Real tmux cannot be made to time this."""

    def __init__(self):
        self.commands = []

    def send_commands(self, *commands):
        self.commands += commands

    async def read_events(self):
        yield PaneOutput("%1", b"y" * (MAX_BUFFERED_BYTES + 1))


def test_an_overflow_pauses_the_output():
    client = OverflowingClient()
    pane = PaneClient(client, "%1")
    pane.output.reset()

    asyncio.run(pane.handle_events())

    assert client.commands == ["refresh-client -A '%1:pause'"]


def test_an_overflow_during_a_capture_does_not_pause_the_output_after_it():
    client = OverflowingClient()
    pane = PaneClient(client, "%1")
    pane.output.reset()

    async def overflow_during_capture():
        capture_task = asyncio.create_task(pane.capture_snapshot(has_history=True))
        await asyncio.create_task(pane.handle_events())
        capture_task.cancel()

    asyncio.run(overflow_during_capture())

    assert client.commands[0].endswith("'%1:continue'")
    assert "refresh-client -A '%1:pause'" not in client.commands
