from moggy.terminal.control_protocol import CommandResult, ControlParser, PaneOutput
from moggy.terminal.output_buffer import OutputBuffer


def read_bytewise(data):
    buffer = OutputBuffer()
    buffer.reset()
    buffer.append_data(data)
    return "".join(buffer.read_text(1) for _ in data)


def test_captured_text_that_resembles_the_protocol_stays_in_its_result():
    chunk = b"%begin 10 7 1\n%end 10 6 1\n%exit\n%end 10 7 1\n"

    events = list(ControlParser().parse_chunk(chunk))

    assert events == [CommandResult([b"%end 10 6 1", b"%exit"], is_error=False)]


def test_output_that_is_split_across_chunks_is_unescaped():
    parser = ControlParser()

    events = [
        *parser.parse_chunk(b"%extended-output %3 0 : a : \\03"),
        *parser.parse_chunk(b"3\\134n\xed\xff\n"),
    ]

    assert events == [PaneOutput("%3", b"a : \x1b\\n\xed\xff")]


def test_a_character_that_is_split_across_frames_stays_whole():
    assert read_bytewise("한🐈".encode()) == "한🐈"


def test_a_title_that_is_split_across_frames_is_not_printed():
    assert read_bytewise(b"ok\x1bktitle\x1b\\") == "ok\x1b_title\x1b\\"
