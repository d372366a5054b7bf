"""A device that watches a tab through the event socket."""

from tests.support.host import receive_frame

FULL_RESET = "\x1bc"
PROMPT = "prompt> "


class Viewer:
    def __init__(self, socket):
        self.socket = socket
        self.tab_id = None
        self.size = None
        # The latest snapshot with history, and the output after it.
        self.text = ""

    def send_frame(self, frame_type, **fields):
        self.socket.send_json({"type": f"terminal.{frame_type}", "tabId": self.tab_id, **fields})

    def request_watch(self, tab_id, column_count=50, row_count=20):
        self.tab_id = tab_id
        self.text = ""
        self.send_frame("watch", size={"columnCount": column_count, "rowCount": row_count})

    def watch_tab(self, tab_id, column_count=50, row_count=20):
        self.request_watch(tab_id, column_count, row_count)
        self.receive_output()

    def type_text(self, text):
        self.send_frame("input", data=text)

    def paste_text(self, text):
        self.send_frame("input", data=text, isPaste=True)

    def receive_output(self):
        frame = receive_frame(self.socket, "terminal.output")
        self.send_frame("acknowledge", sequence=frame["sequence"])
        self.text = frame["data"] if FULL_RESET in frame["data"] else self.text + frame["data"]
        if size := frame["snapshotSize"]:
            self.size = (size["columnCount"], size["rowCount"])
        return frame

    def wait_for_text(self, expected_text):
        while expected_text not in self.text:
            self.receive_output()

    def wait_for_size(self, expected_size):
        while self.size != expected_size:
            self.receive_output()

    def list_frames_before_heartbeat(self):
        """Return the frames that the host sent before it had handled this device's last frame."""
        self.socket.send_json({"type": "ping"})
        frames = []
        while (frame := self.socket.receive_json())["type"] != "heartbeat":
            frames.append(frame)
        return frames

    def wait_for_tabs(self, is_expected):
        while not is_expected(tabs := receive_frame(self.socket, "terminal.tabs")["tabs"]):
            pass
        return tabs
