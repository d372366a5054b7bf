import pytest

from moggy.terminal.schemas import MAX_INPUT_LENGTH
from tests.support.host import receive_frame
from tests.support.polling import wait_until


@pytest.fixture
def start_recording(viewer, project_directory):
    """Return a function that starts recording raw input, and returns the function to read it."""

    def start(byte_count, setup_command="true"):
        record_command = f"head -c {byte_count} > partial; mv partial input"
        viewer.type_text(f"{setup_command}; stty raw; echo $((6*7))x; {record_command}\r")
        viewer.wait_for_text("42x")
        input_path = project_directory / "input"
        return lambda: wait_until(input_path.exists) and input_path.read_bytes()

    return start


@pytest.mark.parametrize("text", ["\x00\x03\x1b[A ; kill-server\n#{x}한🐈", "a" * 10_000], ids=len)
def test_keys_arrive_unchanged(viewer, start_recording, text):
    read_input = start_recording(len(text.encode()))

    viewer.type_text(text)

    assert read_input() == text.encode()


def test_a_paste_is_bracketed_and_cannot_end_its_brackets(viewer, start_recording):
    expected_input = '\x1b[200~-a;\r$HOME ~ \\ "#{x}"[201~\r한\x1b[201~'.encode()
    read_input = start_recording(len(expected_input), "printf '\\e[?2004h'")

    viewer.paste_text('-a;\r\n$HOME ~ \\ "#{x}"\x1b[201~\n한')

    assert read_input() == expected_input


def test_the_longest_paste_arrives_whole(viewer, start_recording):
    text = "한" * MAX_INPUT_LENGTH
    read_input = start_recording(len(text.encode()))

    viewer.paste_text(text)

    assert read_input() == text.encode()


def test_a_paste_into_an_exited_pane_leaves_tmux_running(viewer, tmux, read_format):
    tmux.run_command("set-option", "-w", "-t", f"={viewer.tab_id}:", "remain-on-exit", "on")
    viewer.type_text("exit\r")
    wait_until(lambda: read_format("#{pane_dead}") == "1")

    viewer.paste_text("text")
    viewer.send_frame("resize", size={"columnCount": 40, "rowCount": 10})

    viewer.wait_for_size((40, 10))
    assert tmux.run_command("list-buffers") == ""


def test_input_reaches_a_pane_that_the_desk_left_in_copy_mode(viewer, tmux, start_recording):
    read_input = start_recording(2)
    tmux.run_command("copy-mode", "-t", f"={viewer.tab_id}:")

    viewer.type_text("ok")

    assert read_input() == b"ok"


def test_input_for_a_tab_that_is_not_watched_is_refused(viewer):
    viewer.send_frame("unwatch")

    viewer.type_text("ls\r")

    assert receive_frame(viewer.socket, "error")["code"] == "terminal_not_watched"
