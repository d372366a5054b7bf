"""The pinned Codex and Claude Code, interactive in real tmux, against the scripted model."""

from dataclasses import replace
from pathlib import Path

import pytest

from moggy.agents.hook import REPORT_REMINDER
from moggy.agents.models import RunStatus
from tests.agents.support import list_states
from tests.support.model_server_protocols import (
    AskUser,
    CallMoggyTool,
    Failure,
    Pause,
    RunCommand,
    Say,
    WriteFile,
)
from tests.support.polling import wait_until

PHONE_COLUMN_COUNT = 40
REPORT_DONE = (CallMoggyTool("report_done", {"summary": "Fixed"}), Say("All finished."))
REPORT_BLOCKED = (CallMoggyTool("report_blocked", {"reason": "Need a key"}), Say("I am stuck."))


@pytest.fixture
def board(built_in_driver, start_board):
    return start_board(built_in_driver)


def finish_turn(board, model_server, *steps, **card_fields):
    """Approve a card, and return it once the agent has run `steps` and is idle."""
    model_server.add_steps(*steps)
    card = board.wait_for_card(board.approve_card(**card_fields), attemptCount=1)
    board.wait_for_run_status(card, RunStatus.IDLE)
    return board.get_card(card)


def test_edits_proposes_blocks_resumes_and_finishes(board, model_server, project_directory):
    card = finish_turn(
        board,
        model_server,
        WriteFile(project_directory / "fix.py", "ROUNDING = 2"),
        CallMoggyTool("propose_card", {"title": "Add a test"}),
        *REPORT_BLOCKED,
        title="-x $(touch injected) 🐈",
    )
    assert (card["state"], card["blockedReason"]) == ("blocked", "Need a key")
    model_server.add_steps(*REPORT_DONE)

    board.apply_action(card, "redispatch", note="The key is set")

    assert board.wait_for_card(card, state="done")["summary"] == "Fixed"
    assert (project_directory / "fix.py").read_text() == "ROUNDING = 2\n"
    assert not (project_directory / "injected").exists()
    assert "Title: -x $(touch injected) 🐈" in model_server.requests[0].text
    assert "I am stuck." in model_server.requests[-1].text
    assert "The key is set" in model_server.requests[-1].text
    (proposal,) = board.host.client.get("/projects").json()["attentionCards"]
    assert (proposal["title"], proposal["proposerName"]) == ("Add a test", "agent-1")
    board.wait_for_log(card, "All finished.")


def test_permission_prompt_waits_until_the_approved_command_starts(board, model_server):
    command = 'python3 -c "import time; time.sleep(600)"'
    model_server.add_steps(RunCommand(command, needs_permission=True))
    card = board.wait_for_waiting_reason(board.approve_card(), f"permission to run: {command}")
    attention_cards = board.host.client.get("/projects").json()["attentionCards"]
    assert [(each["id"], each["state"]) for each in attention_cards] == [
        (card["id"], "in_progress")
    ]
    board.wait_for_screen(card, "to cancel")
    board.resize_pane(card, PHONE_COLUMN_COUNT)

    board.answer_dialog(card)

    board.wait_for_card(card, state="in_progress", waitingReason=None)


def test_question_waits_until_it_is_answered(built_in_driver, start_board, model_server):
    # Codex offers its question tool outside plan mode only with this feature.
    arguments = {"codex": ["--enable", "default_mode_request_user_input"], "claude": []}
    cli_name = Path(built_in_driver.executable).name
    board = start_board(replace(built_in_driver, arguments=arguments[cli_name]))
    model_server.add_steps(AskUser("Round half up?"), *REPORT_DONE)
    card = board.wait_for_waiting_reason(board.approve_card(), "Round half up?")
    board.wait_for_screen(card, "Skip it")

    board.answer_dialog(card)

    assert board.wait_for_card(card, state="done")["waitingReason"] is None


def test_turn_without_a_report_waits_after_one_reminder(board, model_server):
    model_server.add_steps(Say("Maybe done."), Say("Which currency?"))
    card = board.wait_for_card(board.approve_card(), waitingReason="Which currency?")
    assert model_server.requests[-1].text.count(REPORT_REMINDER) >= 1
    assert (card["state"], len(model_server.requests)) == ("in_progress", 2)
    model_server.add_steps(Pause())

    board.submit_prompt(card, "Use euros")

    board.wait_for_card(card, state="in_progress", waitingReason=None)


def test_interrupted_turn_waits(board, model_server):
    model_server.add_steps(Pause())
    card = board.approve_card()
    wait_until(lambda: model_server.requests)

    board.press_key(card, "Escape")

    assert board.wait_for_waiting_reason(card, "interrupted")["state"] == "in_progress"


def test_model_error_blocks_the_card_until_it_is_redispatched(board, model_server):
    card = finish_turn(board, model_server, Failure("Your credit has run out"))

    assert card["state"] == "blocked"
    assert card["blockedReason"].endswith("Your credit has run out")
    model_server.add_steps(*REPORT_DONE)
    board.apply_action(card, "redispatch")
    assert board.wait_for_card(card, state="done")["attemptCount"] == 2


def test_exit_without_a_report_blocks_the_card(board, model_server):
    card = board.wait_for_waiting_reason(board.approve_card(), "nothing more")

    board.submit_prompt(card, "/exit")

    assert "exited with status 0" in board.wait_for_card(card, state="blocked")["blockedReason"]


def test_answer_in_the_pane_redispatches_a_blocked_card(board, model_server):
    card = finish_turn(board, model_server, *REPORT_BLOCKED)
    process_id = board.get_pane(card).process_id
    model_server.add_steps(Pause(), Say("Thanks."), *REPORT_DONE)

    board.submit_prompt(card, "Use the recordings")

    card = board.wait_for_card(card, state="in_progress", attemptCount=2)
    assert list_states(card)[-3:] == ["blocked", "approved", "in_progress"]
    assert card["history"][-2]["note"] == "Continued from the terminal."
    model_server.resume()
    board.wait_for_card(card, state="done")
    assert board.get_pane(card).process_id == process_id


def test_log_ends_above_the_input_box(board, model_server):
    card = finish_turn(board, model_server, *REPORT_DONE)

    board.wait_for_log(card, "All finished.")

    assert "───" not in board.get_log(card).partition("All finished.")[2]


def test_follow_up_leaves_the_live_agent_alone(board, model_server):
    card = finish_turn(board, model_server, *REPORT_BLOCKED)
    model_server.add_steps(Say("The test key."))

    board.host.post_action(card, "follow-up", question="Which key?").raise_for_status()

    assert board.wait_for_follow_up(card)["answer"] == "The test key."
    assert "Which key?" not in board.get_log(card)
    assert board.get_card(card)["updatedAt"] == card["updatedAt"]


def test_idle_agent_is_reused(codex, start_board, model_server):
    board = start_board(codex)
    finish_turn(board, model_server, *REPORT_DONE)

    second_card = finish_turn(board, model_server, *REPORT_DONE)

    assert (second_card["agentId"], board.count_panes()) == ("agent-1", 1)


def test_agent_that_the_user_talks_to_is_awaited_and_kept(codex, start_board, model_server):
    board = start_board(codex)
    done_card = finish_turn(board, model_server, *REPORT_DONE)
    model_server.add_steps(Pause(), Say("Because of the tax rules."), *REPORT_DONE)
    board.submit_prompt(done_card, "Explain why")
    board.wait_for_run_status(done_card, RunStatus.WORKING)

    next_card = board.approve_card("Next")

    board.wait_for_card(next_card, queueReason="Next in line, after agent-1")
    model_server.resume()
    board.wait_for_card(next_card, state="done", agentId="agent-2")
    assert not board.get_pane(done_card).is_dead
    assert board.get_card(done_card)["updatedAt"] == done_card["updatedAt"]


def test_deleted_conversation_is_redispatched_from_the_card(codex, start_board, model_server):
    board = start_board(codex)
    card = finish_turn(board, model_server, *REPORT_BLOCKED, description="Round half up.")
    Path(board.get_run(card).transcript_path).unlink()
    model_server.add_steps(*REPORT_DONE)

    board.apply_action(card, "redispatch")

    board.wait_for_card(card, state="done")
    assert "Round half up." in board.get_run(card).prompt
