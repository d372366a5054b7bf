"""A host that stops, and agents, launchers and tmux servers that are killed."""

import os
import signal
import sqlite3

import pytest
from sqlalchemy.exc import OperationalError

from moggy.agents.spool import CLAIM_FILE_NAME
from moggy.cards.queries import get_card
from moggy.cards.states import CardAction
from tests.agents.support import create_shell_driver, is_process_alive, list_states
from tests.support.polling import wait_until


class SimulatedCrash(BaseException):
    """Passes through the handlers that contain a listener's exceptions."""


def apply_action_while_stopped(board, card, action):
    with board.host.core.database.begin() as session:
        board.host.core.cards.apply_action(session, get_card(session, card["id"]), action)


def test_restarted_host_reattaches_to_a_live_run(board, start_board):
    card = board.start_interactive_card()
    process_id = board.get_pane(card).process_id
    board.host.stop()

    restarted_board = start_board()
    restarted_board.synchronize_runs()

    assert restarted_board.get_pane(card).process_id == process_id
    restarted_board.run_in_pane(card, 'moggy report done "Fixed"')
    assert restarted_board.wait_for_card(card, state="done")["attemptCount"] == 1


def test_report_made_while_the_host_was_down_wins_over_the_exit(board, start_board):
    card = board.start_interactive_card()
    board.host.stop()
    board.run_in_pane(card, 'moggy report blocked "Need a key"; exit 0')
    wait_until(lambda: board.get_pane(card).is_dead)

    card = start_board().wait_for_card(card, state="blocked")

    assert card["blockedReason"] == "Need a key"


def test_card_whose_pane_is_gone_is_blocked_and_keeps_its_log(board, start_board):
    card = board.start_interactive_card()
    wait_until(lambda: board.get_run(card).log_tail == "ready")
    board.host.stop()
    board.tmux.run_command("kill-server")

    restarted_board = start_board()

    card = restarted_board.wait_for_card(card, state="blocked")
    assert "closed unexpectedly" in card["blockedReason"]
    assert restarted_board.get_log(card) == "ready"


def test_card_approved_before_a_stop_is_dispatched_once(start_board, project_directory):
    driver = create_shell_driver("echo started >> starts.txt")
    board = start_board(driver)
    card = board.host.create_card(board.project_id)
    board.host.stop()
    apply_action_while_stopped(board, card, CardAction.APPROVE)

    start_board(driver).wait_for_card(card, state="done")

    assert (project_directory / "starts.txt").read_text() == "started\n"


def test_run_recorded_but_never_launched_is_launched(board, start_board):
    def crash(_):
        raise SimulatedCrash

    card = board.host.create_card(board.project_id)
    board.host.stop()
    apply_action_while_stopped(board, card, CardAction.APPROVE)
    board.host.app.state.dispatcher.lifecycle.launch_listeners.append(crash)
    with pytest.raises(SimulatedCrash):
        board.synchronize_runs()

    restarted_board = start_board()

    restarted_board.wait_for_log(card, "ready")
    assert list_states(restarted_board.get_card(card))[-2:] == ["approved", "in_progress"]


def test_run_is_claimed_by_one_launcher_only(board, run_moggy):
    run_id = board.get_run(board.start_interactive_card()).id

    result = run_moggy("exec-run", run_id)

    assert (board.host.settings.runs_directory / run_id / CLAIM_FILE_NAME).exists()
    assert "has already started" in result.stderr


def test_cancel_interrupted_by_a_stop_is_completed(board, start_board):
    card = board.start_interactive_card()
    process_id = board.get_pane(card).process_id
    board.host.stop()
    apply_action_while_stopped(board, card, CardAction.CANCEL)

    start_board().synchronize_runs()

    assert not is_process_alive(process_id)


def test_killed_agent_blocks_its_card(board):
    card = board.start_interactive_card()

    board.run_in_pane(card, "kill -9 $$")

    assert "signal 9" in board.wait_for_card(card, state="blocked")["blockedReason"]


def test_killed_launcher_blocks_the_card_and_ends_the_agent(board):
    card = board.start_interactive_card()
    board.run_in_pane(card, "echo $$ > agent; exec sleep 600")
    agent_process_id = board.read_process_id("agent")

    os.kill(board.get_pane(card).process_id, signal.SIGKILL)

    assert "closed unexpectedly" in board.wait_for_card(card, state="blocked")["blockedReason"]
    assert not is_process_alive(agent_process_id)


@pytest.mark.parametrize("day_count", [3, -3])
def test_clock_jump_starts_no_second_process(board, day_count):
    card = board.start_interactive_card()
    process_id = board.get_pane(card).process_id

    board.backdate_run(card, days=day_count)
    board.synchronize_runs()

    assert (board.count_panes(), board.get_pane(card).process_id) == (1, process_id)
    assert board.get_card(card)["updatedAt"] == card["updatedAt"]


def test_report_survives_a_full_database(board, caplog):
    def fail_write(*_):
        raise OperationalError("INSERT", {}, sqlite3.OperationalError("database or disk is full"))

    card = board.start_interactive_card()
    board.host.core.cards.state_listeners.append(fail_write)
    board.run_in_pane(card, 'moggy report done "Fixed"')
    wait_until(lambda: "database or disk is full" in caplog.text)

    board.host.core.cards.state_listeners.remove(fail_write)

    assert board.wait_for_card(card, state="done")["summary"] == "Fixed"


def test_malformed_spool_file_is_discarded(board):
    path = board.host.settings.spool_directory / "0.json"
    path.write_bytes(b'{"type": "rep')

    board.synchronize_runs()

    assert not path.exists()
