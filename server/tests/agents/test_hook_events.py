"""`moggy hook` and `moggy report`, with payloads that the scripted CLIs cannot produce."""

import json
import subprocess
import sys

import pytest


@pytest.fixture
def card(board):
    return board.start_interactive_card()


@pytest.fixture
def send_hook(board, card, run_moggy):
    def send(event_name, **fields):
        payload = json.dumps({"hook_event_name": event_name, **fields})
        result = run_moggy("hook", standard_input=payload, MOGGY_RUN_ID=board.get_run(card).id)
        result.check_returncode()
        board.synchronize_runs()
        return result.stdout

    return send


def test_parallel_tool_result_does_not_clear_an_open_prompt(board, card, send_hook):
    send_hook("PermissionRequest", tool_name="Bash", tool_input={"command": "make deploy"})

    send_hook("PostToolUse", tool_name="Read", tool_input={"file_path": "Makefile"})

    assert board.get_card(card)["waitingReason"] == "Asks for permission to run: make deploy"


def test_result_of_the_approved_call_clears_its_prompt(board, card, send_hook):
    tool_call = {"tool_name": "WebFetch", "tool_input": {"url": "https://example.com"}}
    send_hook("PermissionRequest", **tool_call)

    send_hook("PostToolUseFailure", **tool_call)

    assert board.get_card(card)["waitingReason"] is None


def test_subagents_stop_is_not_the_runs(board, card, send_hook):
    output = send_hook("Stop", agent_id="helper", last_assistant_message="Finished my part")

    assert (output, board.get_card(card)["waitingReason"]) == ("", None)


def test_unstorable_characters_are_replaced(board, card, send_hook):
    send_hook("Stop", stop_hook_active=True, last_assistant_message="a\x00b\ud800")

    assert board.get_card(card)["waitingReason"] == "ab?"


@pytest.mark.parametrize("standard_input", ["", "[]", "{}"])
def test_malformed_payload_is_a_clear_error(run_moggy, standard_input):
    result = run_moggy("hook", standard_input=standard_input, MOGGY_RUN_ID="run")

    assert result.returncode == 1
    assert result.stderr.startswith("Error: standard input must be a JSON object")


@pytest.mark.parametrize(
    ("arguments", "run_id", "expected_message"),
    [
        (["hook"], "", "only a dispatched agent runs this hook"),
        (["report", "done", "Fixed"], "", "only a dispatched agent can report"),
        (["report", "blocked", " "], "run", "must not be blank"),
        (["report", "done", "Fixed"], "closed", "has ended"),
    ],
)
def test_misuse_is_a_clear_error(run_moggy, arguments, run_id, expected_message):
    result = run_moggy(*arguments, MOGGY_RUN_ID=run_id)

    assert (result.returncode, expected_message in result.stderr) == (1, True)


def test_hook_and_report_import_only_the_standard_library():
    script = "import sys, moggy.main, moggy.agents.hook, moggy.agents.report; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    assert {"pydantic", "sqlalchemy", "typer", "psutil"}.isdisjoint(module_names)
