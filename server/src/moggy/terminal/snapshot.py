"""Turns tmux's record of a pane into the escape sequences that redraw it."""

from dataclasses import dataclass

from moggy.terminal.control_protocol import unescape_output
from moggy.terminal.schemas import SnapshotSize

HISTORY_LINE_COUNT = 5000

_CSI = "\x1b["
# Cancels an incomplete sequence, then resets attributes, margins, modes and the screen buffer.
# capture-pane shifts to G1 for line drawing characters, so G1 is set to that character set.
_SOFT_RESET = f"\x18{_CSI}?1049l{_CSI}!p{_CSI}?1000l{_CSI}?1006l\x1b)0"
_FULL_RESET = "\x18\x1bc"
_RESET_ATTRIBUTES = f"{_CSI}m\x0f"

# The sequence that restores each of tmux's flags, by the flag's name and value.
_MODE_SEQUENCES = {
    ("cursor_flag", 0): f"{_CSI}?25l",
    ("wrap_flag", 0): f"{_CSI}?7l",
    ("insert_flag", 1): f"{_CSI}4h",
    ("keypad_cursor_flag", 1): f"{_CSI}?1h",
    ("keypad_flag", 1): "\x1b=",
    ("mouse_standard_flag", 1): f"{_CSI}?1000h",
    ("mouse_button_flag", 1): f"{_CSI}?1002h",
    ("mouse_all_flag", 1): f"{_CSI}?1003h",
    ("mouse_sgr_flag", 1): f"{_CSI}?1006h",
    ("bracket_paste_flag", 1): f"{_CSI}?2004h",
}
_STATE_VARIABLES = (
    *("pane_width", "pane_height", "cursor_x", "cursor_y", "alternate_on", "origin_flag"),
    *("scroll_region_upper", "scroll_region_lower"),
    *(name for name, _ in _MODE_SEQUENCES),
)

PaneState = dict[str, int]


@dataclass(frozen=True)
class Snapshot:
    data: str
    size: SnapshotSize
    is_alternate_screen: bool


def build_capture_commands(pane_id: str, has_history: bool) -> list[str]:
    """Return the commands whose results `render_snapshot` takes, in order."""
    capture = f"capture-pane -p -t {pane_id}"
    state_format = ",".join(f"#{{{name}}}" for name in _STATE_VARIABLES)
    return [
        *([f"{capture} -e -J -S -{HISTORY_LINE_COUNT}"] if has_history else []),
        f"{capture} -e -N",
        f"{capture} -P -C",
        f"display-message -p -t {pane_id} '{state_format}'",
    ]


def render_snapshot(results: list[bytes]) -> Snapshot:
    *history, screen, incomplete_sequence, state_line = results
    # A variable that this version of tmux lacks expands to nothing.
    values = (int(value or 0) for value in state_line.split(b","))
    state = dict(zip(_STATE_VARIABLES, values, strict=True))
    rows = screen.decode(errors="replace").split("\n")
    is_alternate_screen = bool(state["alternate_on"])
    parts = [_FULL_RESET if history else "", _SOFT_RESET]
    if is_alternate_screen:
        parts.append(f"{_CSI}?1049h")
    elif history:
        parts.append(_print_lines(history[0], state))
    parts += [
        _erase_screen(state),
        _draw_rows(rows),
        _restore_cursor(state, rows),
        _RESET_ATTRIBUTES,
        *(sequence for (name, value), sequence in _MODE_SEQUENCES.items() if state[name] == value),
        unescape_output(incomplete_sequence).decode(errors="replace"),
    ]
    size = SnapshotSize(column_count=state["pane_width"], row_count=state["pane_height"])
    return Snapshot("".join(parts), size, is_alternate_screen)


def _print_lines(capture: bytes, state: PaneState) -> str:
    """Print history and screen with wrapped lines joined, so that they copy as one line.

    The screen is then drawn again by position, in case the emulator wrapped it differently.
    """
    lines = capture.decode(errors="replace").split("\n")
    # tmux pads lines with spaces. On the screen they stay, because they can occupy a row.
    history_lines = [line.rstrip(" ") for line in lines[: -state["pane_height"]]]
    return "\r\n".join(history_lines + lines[-state["pane_height"] :])


def _erase_screen(state: PaneState) -> str:
    """Erase with ECH, the only erasure that keeps each row's line wrap flag."""
    return _draw_rows([f"{_CSI}{state['pane_width']}X"] * state["pane_height"])


def _draw_rows(rows: list[str]) -> str:
    positioned_rows = (f"{_CSI}{number}H{row}" for number, row in enumerate(rows, start=1))
    return _RESET_ATTRIBUTES + "".join(positioned_rows)


def _restore_cursor(state: PaneState, rows: list[str]) -> str:
    top_row, bottom_row = state["scroll_region_upper"], state["scroll_region_lower"]
    column, row = state["cursor_x"], state["cursor_y"]
    margins = f"{_CSI}{top_row + 1};{bottom_row + 1}r"
    if state["origin_flag"]:
        return f"{margins}{_CSI}?6h{_CSI}{row - top_row + 1};{column + 1}H"
    if column >= state["pane_width"]:
        # Only printing can put the cursor past the last column, where the next character wraps.
        return margins + _draw_rows(rows[: row + 1])
    return f"{margins}{_CSI}{row + 1};{column + 1}H"
