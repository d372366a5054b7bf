"""The bounded queue between a pane and one device."""

import asyncio
import codecs

MAX_BUFFERED_BYTES = 32 * 1024


class OutputBuffer:
    """Holds the output that follows the latest snapshot."""

    def __init__(self) -> None:
        # Set when there is more to read, or when the buffer becomes stale.
        self.changed = asyncio.Event()
        # True while only a new snapshot can bring the device up to date.
        self.is_stale = True
        self.received_byte_count = 0
        self._data = bytearray()
        self._decoder = codecs.getincrementaldecoder("utf-8")(errors="replace")
        self._last_character = ""

    @property
    def is_empty(self) -> bool:
        return not self._data

    def append_data(self, data: bytes) -> None:
        self.received_byte_count += len(data)
        if self.is_stale or len(self._data) + len(data) > MAX_BUFFERED_BYTES:
            self.mark_stale()
        else:
            self._data += data
            self.changed.set()

    def read_text(self, max_byte_count: int) -> str:
        text = self._last_character + self._decoder.decode(self._data[:max_byte_count])
        del self._data[:max_byte_count]
        # xterm.js prints the text of tmux's title sequence, ESC k, but ignores that of ESC _.
        result = text.replace("\x1bk", "\x1b_")[len(self._last_character) :]
        self._last_character = text[-1:]
        return result

    def mark_stale(self) -> None:
        self.is_stale = True
        self._data.clear()
        self.changed.set()

    def reset(self) -> None:
        """Start again, at the position in the output where a snapshot was captured."""
        self.is_stale = False
        self._data.clear()
        self._decoder.reset()
        self._last_character = ""
