"""Command agents in real tmux: launch, outcome, cancel and redispatch."""

import errno
import os
from concurrent.futures import ThreadPoolExecutor

import pytest

from moggy.agents.claude import ClaudeDriver
from moggy.agents.command_driver import CommandDriver
from tests.agents.support import create_shell_driver, is_process_alive, list_states
from tests.support.polling import wait_until

HOSTILE_TEXT = "-rf \"a\" 'b' $(touch injected) `touch injected` #{pane_id} {prompt_file} 🐈;"


def test_reported_summary_finishes_the_card(start_board):
    board = start_board(create_shell_driver('moggy report done "-Fixed 🐈"; exit 1'))

    card = board.wait_for_card(board.approve_card(), state="done")

    assert (card["summary"], card["agentId"]) == ("-Fixed 🐈", "agent-1")


def test_reported_reason_wins_over_exit_status_zero(start_board):
    board = start_board(create_shell_driver('moggy report blocked "Need a key"'))

    card = board.wait_for_card(board.approve_card(), state="blocked")
    wait_until(lambda: not board.get_run(card).holds_slot)

    assert board.get_card(card)["blockedReason"] == "Need a key"


def test_exit_status_zero_finishes_the_card(start_board):
    board = start_board(create_shell_driver("true"))

    card = board.wait_for_card(board.approve_card(), state="done")

    assert list_states(card) == ["proposed", "approved", "in_progress", "done"]


def test_failure_blocks_the_card_with_status_and_output(start_board):
    board = start_board(create_shell_driver(r"printf '\033[31mboom\033[0m\n'; exit 3"))

    card = board.wait_for_card(board.approve_card(), state="blocked")

    assert "exited with status 3" in card["blockedReason"]
    assert "Last output:\nboom" in card["blockedReason"]


def test_clean_exit_after_ctrl_c_does_not_finish_the_card(start_board):
    board = start_board(create_shell_driver("trap 'exit 0' INT; echo ready; sleep 600"))
    card = board.start_interactive_card()

    board.press_key(card, "C-c")

    assert "signal 2" in board.wait_for_card(card, state="blocked")["blockedReason"]


@pytest.mark.parametrize(
    "command",
    [
        ["sh", "-c", 'printf %s "$0" > prompt.txt', "{prompt}"],
        ["cp", "{prompt_file}", "prompt.txt"],
    ],
)
def test_card_text_reaches_the_agent_unchanged(start_board, project_directory, command):
    board = start_board(CommandDriver(command))
    description = f"{HOSTILE_TEXT}\r\n\n\t!touch injected"

    board.wait_for_card(board.approve_card(HOSTILE_TEXT, description=description), state="done")

    prompt = (project_directory / "prompt.txt").read_bytes().decode()
    assert f"Title: {HOSTILE_TEXT}\n\nDescription:\n{description}\n" in prompt
    assert "Never revert, stash, stage or commit" in prompt
    assert [path.name for path in project_directory.iterdir()] == ["prompt.txt"]


def test_simultaneous_approvals_start_one_process(start_board, project_directory):
    board = start_board(create_shell_driver("echo started >> starts.txt"))
    card = board.host.create_card(board.project_id)

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: board.host.post_action(card, "approve"), range(4)))
    board.wait_for_card(card, state="done")

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert (project_directory / "starts.txt").read_text() == "started\n"


def test_default_agent_is_the_installed_one(start_host, project_directory):
    host = start_host({"claude": ClaudeDriver(), "other": create_shell_driver("true")})

    card = host.approve_new_card(host.add_project(project_directory))

    assert host.wait_for_card(card, state="done")["agentId"] == "other-1"


def test_cancel_ends_the_whole_process_tree(board):
    card = board.start_interactive_card()
    board.run_in_pane(card, "nohup sh -c 'trap \"\" TERM; echo $$ > child; exec sleep 600' &")
    process_id = board.read_process_id("child")

    board.apply_action(card, "cancel")

    wait_until(lambda: board.count_panes() == 0)
    assert not is_process_alive(process_id)


def test_redispatch_replaces_the_process_and_passes_reason_and_note(board):
    card = board.start_interactive_card()
    board.run_in_pane(card, 'echo $$ > first; moggy report blocked "Need a key"')
    board.wait_for_card(card, state="blocked")

    board.apply_action(card, "redispatch", note="Use the recordings")

    board.wait_for_card(card, state="in_progress", attemptCount=2, agentId="agent-1")
    assert not is_process_alive(board.read_process_id("first"))
    assert "blocked:\nNeed a key\n\nNote from the user:\nUse the rec" in board.get_run(card).prompt


def test_blocked_command_agent_that_goes_on_finishes_its_card(board):
    card = board.start_interactive_card()
    board.run_in_pane(card, 'moggy report blocked "Which one?"')
    board.wait_for_card(card, state="blocked")

    board.run_in_pane(card, 'moggy report done "Took the first"')

    card = board.wait_for_card(card, state="done")
    assert list_states(card)[-4:] == ["blocked", "approved", "in_progress", "done"]


def test_report_from_an_older_run_is_ignored(board, run_moggy):
    card = board.start_interactive_card()
    first_run_id = board.get_run(card).id
    board.run_in_pane(card, 'moggy report blocked "Need a key"')
    board.apply_action(board.wait_for_card(card, state="blocked"), "redispatch")
    board.wait_for_card(card, attemptCount=2)
    (board.host.settings.runs_directory / first_run_id).mkdir()

    run_moggy("report", "done", "Late", MOGGY_RUN_ID=first_run_id).check_returncode()
    board.synchronize_runs()

    assert board.get_card(card)["state"] == "in_progress"


def test_missing_agent_blocks_the_card(start_board):
    board = start_board(CommandDriver(["absent-agent"]))

    card = board.wait_for_card(board.approve_card(), state="blocked")

    assert card["blockedReason"].startswith("absent-agent is not installed")


def test_deleted_project_directory_blocks_the_card(board, project_directory):
    project_directory.rmdir()

    card = board.wait_for_card(board.approve_card(), state="blocked")

    assert f"{project_directory} no longer exists" in card["blockedReason"]


def test_missing_tmux_blocks_the_card_on_every_attempt(environment, start_board):
    board = start_board()
    environment["PATH"] = environment["HOME"]
    card = board.wait_for_card(board.approve_card(), state="blocked")

    board.apply_action(card, "redispatch")

    card = board.wait_for_card(card, state="blocked", attemptCount=2)
    assert "tmux is not installed" in card["blockedReason"]


def test_redispatch_waits_while_tmux_cannot_end_the_previous_run(environment, board):
    card = board.start_interactive_card()
    board.run_in_pane(card, 'moggy report blocked "Need a key"')
    board.wait_for_card(card, state="blocked")
    environment["PATH"] = environment["HOME"]

    board.apply_action(card, "redispatch")

    assert "tmux is not installed" in wait_until(lambda: board.get_card(card)["queueReason"])


class FullDiskDriver(CommandDriver):
    """Fails at the point where the run's files are written."""

    def build_command(self, request):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))


def test_full_disk_at_launch_blocks_the_card(start_board):
    board = start_board(FullDiskDriver(["true"]))

    card = board.wait_for_card(board.approve_card(), state="blocked")

    assert card["blockedReason"].startswith("agent could not start: No space left on device.")
