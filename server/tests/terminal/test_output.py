import re

from moggy.terminal.output_stream import MAX_FRAME_BYTES, MAX_UNACKNOWLEDGED_LENGTH
from tests.support.polling import wait_until
from tests.terminal.viewer import FULL_RESET


def list_line_numbers(text):
    """Return the numbers of the lines that scrolled by, without the screen's second drawing."""
    return [int(number) for number in re.findall(r"(?<=\n)line(\d+) *\r", text)]


def test_output_keeps_colours_and_wide_characters(viewer):
    viewer.type_text("printf '\\e[31m%s\\e[0m\\n' 한글🐈\r")

    viewer.wait_for_text("\x1b[0m\r\n")
    assert "\x1b[31m한글🐈\x1b[0m" in viewer.text


def test_a_new_viewer_gets_the_last_5000_lines(viewer, connect_viewer):
    viewer.type_text("seq -f line%g 20000\r")
    viewer.wait_for_text("line20000")
    new_viewer = connect_viewer()

    new_viewer.watch_tab(viewer.tab_id)

    assert list_line_numbers(new_viewer.text)[-5000:] == list(range(15001, 20001))


def test_watching_during_output_has_no_gap_or_duplicate(viewer, connect_viewer):
    viewer.type_text("for i in {1..500}; do printf '\\nline%s\\r' $i; sleep 0.001; done; echo\r")
    viewer.wait_for_text("line30\r")
    new_viewer = connect_viewer()

    new_viewer.watch_tab(viewer.tab_id)
    snapshot_numbers = [int(number) for number in re.findall(r"\nline(\d+)", new_viewer.text)]
    # printf writes the line feed separately, so the snapshot can fall between it and its line.
    new_viewer.text = "\n"
    new_viewer.wait_for_text("line500\r")

    assert snapshot_numbers + list_line_numbers(new_viewer.text) == list(range(1, 501))


def test_history_is_complete_after_skipped_output(viewer):
    viewer.type_text("seq -f line%g 300000\r")
    viewer.wait_for_text("line300000")

    while FULL_RESET not in viewer.receive_output()["data"]:
        pass

    assert list_line_numbers(viewer.text)[-5000:] == list(range(295001, 300001))


def test_a_stalled_device_neither_blocks_the_program_nor_builds_a_queue(viewer, project_directory):
    viewer.type_text("seq 1000000; touch finished\r")

    wait_until((project_directory / "finished").exists)

    queued_length = sum(len(frame["data"]) for frame in viewer.list_frames_before_heartbeat())
    assert queued_length <= MAX_UNACKNOWLEDGED_LENGTH + MAX_FRAME_BYTES


def test_output_goes_only_to_devices_that_watch_the_tab(viewer, connect_viewer):
    other_viewer = connect_viewer()
    other_viewer.watch_tab(viewer.tab_id)
    other_viewer.send_frame("unwatch")
    other_viewer.list_frames_before_heartbeat()

    viewer.type_text("echo $((6*7))done\r")

    viewer.wait_for_text("42done")
    assert other_viewer.list_frames_before_heartbeat() == []


def test_a_snapshot_restores_the_modes_of_a_full_screen_program(viewer, connect_viewer):
    viewer.type_text("printf '\\e[?1049h\\e[?1h\\e[?25l\\e[2;9r\\e[4;5H%s' $((6*7))x; cat\r")
    viewer.wait_for_text("42x")
    new_viewer = connect_viewer()

    new_viewer.watch_tab(viewer.tab_id)

    sequences = set(re.findall(r"\x1b\[([\d;?]*\w)", new_viewer.text))
    assert {"?1049h", "?1h", "?25l", "2;9r", "4;8H"} <= sequences


def test_history_returns_when_a_full_screen_program_exits(viewer, connect_viewer):
    viewer.type_text("seq -f line%g 99; tput smcup; echo $((6*7))x; read; tput rmcup\r")
    viewer.wait_for_text("42x")
    new_viewer = connect_viewer()
    new_viewer.watch_tab(viewer.tab_id)

    new_viewer.type_text("\r")

    new_viewer.wait_for_text("line1\r")
    assert list_line_numbers(new_viewer.text)[-50:] == list(range(50, 100))
