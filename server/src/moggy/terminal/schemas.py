from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from moggy.events.schemas import ClientFrame, ServerFrame
from moggy.schemas import ApiModel, StorableText

# JSON spends up to 6 bytes on a character, and a frame holds 256 KB.
MAX_INPUT_LENGTH = 40_000

CellCount = Annotated[int, Field(ge=2, le=500)]


class TerminalStatus(StrEnum):
    WORKING = "working"
    WAITING = "waiting"
    BLOCKED = "blocked"
    DONE = "done"
    IDLE = "idle"


class TerminalTab(ApiModel):
    """`id` is the name of the tmux session, so a reused `agent_id` gets a new `id`."""

    id: str
    kind: Literal["main", "agent"]
    title: str
    open: bool = True
    status: TerminalStatus = TerminalStatus.IDLE
    agent_id: str | None = None
    card_id: str | None = None
    card_title: str | None = None


class TerminalTabList(ApiModel):
    tabs: list[TerminalTab]


class TerminalSize(ApiModel):
    column_count: CellCount
    row_count: CellCount


class SnapshotSize(ApiModel):
    column_count: int
    row_count: int


class TerminalWatchFrame(ClientFrame):
    """Starts the output of a tab, in place of the tab that the connection was watching."""

    type: Literal["terminal.watch"] = "terminal.watch"
    tab_id: StorableText
    size: TerminalSize


class TerminalUnwatchFrame(ClientFrame):
    type: Literal["terminal.unwatch"] = "terminal.unwatch"
    tab_id: StorableText


class TerminalResizeFrame(ClientFrame):
    type: Literal["terminal.resize"] = "terminal.resize"
    tab_id: StorableText
    size: TerminalSize


class TerminalInputFrame(ClientFrame):
    """Keys or pasted text for the tab that the connection is watching."""

    type: Literal["terminal.input"] = "terminal.input"
    tab_id: StorableText
    data: str = Field(max_length=MAX_INPUT_LENGTH)
    is_paste: bool = False


class TerminalAcknowledgeFrame(ClientFrame):
    """The device has drawn all output up to and including `sequence`."""

    type: Literal["terminal.acknowledge"] = "terminal.acknowledge"
    sequence: int


class TerminalCloseFrame(ClientFrame):
    type: Literal["terminal.close"] = "terminal.close"
    tab_id: StorableText


class TerminalOutputFrame(ServerFrame):
    """With `snapshot_size`, `data` redraws the pane at that size. Otherwise it continues it."""

    type: Literal["terminal.output"] = "terminal.output"
    tab_id: str
    sequence: int
    data: str
    snapshot_size: SnapshotSize | None = None


class TerminalDetachedFrame(ServerFrame):
    """The watch failed or ended without the device's request."""

    type: Literal["terminal.detached"] = "terminal.detached"
    tab_id: str
    message: str


class TerminalTabsFrame(ServerFrame):
    type: Literal["terminal.tabs"] = "terminal.tabs"
    project_id: str
    tabs: list[TerminalTab]
