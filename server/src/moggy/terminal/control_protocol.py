"""The text format of tmux control mode. Nothing here does I/O."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

_UNQUOTABLE_BYTE = re.compile(rb"[^\w ]")


@dataclass(frozen=True)
class PaneOutput:
    pane_id: str
    data: bytes


@dataclass(frozen=True)
class CommandResult:
    lines: list[bytes]
    is_error: bool


@dataclass(frozen=True)
class Notification:
    name: str
    arguments: list[str]


ControlEvent = PaneOutput | CommandResult | Notification


def quote_argument(data: bytes) -> str:
    """Return `data` as one literal argument, in which tmux expands and separates nothing."""
    return '"' + _UNQUOTABLE_BYTE.sub(lambda match: b"\\%03o" % ord(match[0]), data).decode() + '"'


def unescape_output(data: bytes) -> bytes:
    """Decode the octal escapes that tmux writes for control characters and backslashes."""
    return data.decode("unicode_escape").encode("latin-1")


class ControlParser:
    def __init__(self) -> None:
        self._incomplete_line = b""
        self._result_lines: list[bytes] = []
        # The lines that end the current result. They repeat the arguments of its %begin line, so
        # captured text that merely starts with %end is not taken for one.
        self._terminators: tuple[bytes, ...] = ()

    def parse_chunk(self, chunk: bytes) -> Iterator[ControlEvent]:
        *lines, self._incomplete_line = (self._incomplete_line + chunk).split(b"\n")
        for line in lines:
            if line in self._terminators:
                self._terminators = ()
                yield CommandResult(self._result_lines, is_error=line.startswith(b"%error"))
            elif self._terminators:
                self._result_lines.append(line)
            elif line.startswith(b"%begin "):
                arguments = line.removeprefix(b"%begin")
                self._terminators = (b"%end" + arguments, b"%error" + arguments)
                self._result_lines = []
            elif line.startswith(b"%extended-output "):
                header, _, data = line.partition(b" : ")
                yield PaneOutput(header.split()[1].decode(), unescape_output(data))
            else:
                name, *words = line.decode(errors="replace").split(" ")
                yield Notification(name, words)
