"""Questions about blocked cards."""

from dataclasses import replace
from pathlib import Path

import pytest

from moggy.agents.claude import ClaudeDriver
from moggy.agents.codex import CodexDriver
from moggy.agents.models import RunStatus
from tests.agents.support import Board, create_shell_driver
from tests.support.host import receive_frame
from tests.support.model_server_protocols import (
    CallMoggyTool,
    Failure,
    Pause,
    RunCommand,
    Say,
    WriteFile,
)
from tests.support.polling import wait_until

BLOCKING_DRIVER = create_shell_driver('echo "KeyError: TEST_KEY"; moggy report blocked "No key"')
WRITABLE_ARGUMENTS = {
    CodexDriver: ["-s", "danger-full-access"],
    ClaudeDriver: ["--permission-mode", "acceptEdits"],
}


@pytest.fixture
def start_records_board(codex, start_host, project_directory):
    """Cards run on a command agent, and Codex is installed to answer from their records."""
    return lambda: Board(start_host({"agent": BLOCKING_DRIVER, "codex": codex}), project_directory)


@pytest.fixture
def board(start_records_board):
    return start_records_board()


@pytest.fixture
def card(board):
    return board.wait_for_card(board.approve_card(description="Round half up."), state="blocked")


def post_question(board, card, question="Which key?"):
    return board.host.post_action(card, "follow-up", question=question)


def test_read_only_fork_answers_after_the_agent_is_gone(
    built_in_driver, start_board, model_server, project_directory
):
    board = start_board(
        replace(built_in_driver, arguments=WRITABLE_ARGUMENTS[type(built_in_driver)])
    )
    model_server.add_steps(
        CallMoggyTool("report_blocked", {"reason": "No key"}), Say("I am stuck.")
    )
    card = board.wait_for_card(board.approve_card(), state="blocked")
    board.wait_for_run_status(card, RunStatus.IDLE)
    transcript_path = Path(board.get_run(card).transcript_path)
    wait_until(lambda: "I am stuck." in transcript_path.read_text())
    board.host.app.state.dispatcher.close_run(board.get_run(card).id, "Closed")
    model_server.add_steps(
        WriteFile(project_directory / "key.txt", "key"),
        RunCommand("touch touched.txt"),
        CallMoggyTool("propose_card", {"title": "Add a key"}),
        Say("The test key."),
    )

    post_question(board, card).raise_for_status()

    follow_up = board.wait_for_follow_up(card)
    assert (follow_up["answer"], follow_up["responderName"]) == ("The test key.", "agent-1")
    assert "I am stuck." in model_server.requests[-1].text
    assert len(board.host.client.get("/projects").json()["attentionCards"]) == 1
    assert "Which key?" not in transcript_path.read_text()
    assert list(project_directory.iterdir()) == []
    assert board.get_card(card)["updatedAt"] == card["updatedAt"]


def test_card_without_a_conversation_is_answered_from_its_records(board, card, model_server):
    model_server.add_steps(Say("TEST_KEY."))

    post_question(board, card)

    follow_up = board.wait_for_follow_up(card)
    assert (follow_up["answer"], follow_up["isFromRecords"]) == ("TEST_KEY.", True)
    records = ("Round half up.", "No key", "KeyError: TEST_KEY", "Which key?")
    assert all(record in model_server.requests[0].text for record in records)


def test_answer_is_announced_on_the_event_socket(board, card, model_server):
    with board.host.client.websocket_connect("/events") as socket:
        post_question(board, card)

        frames = [receive_frame(socket, "follow_up.updated") for _ in range(2)]

    assert [frame["followUp"]["status"] for frame in frames] == ["answering", "answered"]


def test_redispatch_passes_the_exchange_to_the_agent(board, card, model_server):
    model_server.add_steps(Say("TEST_KEY."))
    post_question(board, card)
    board.wait_for_follow_up(card)

    board.apply_action(card, "redispatch")

    board.wait_for_card(card, attemptCount=2)
    assert "Which key?\nThe answer was:\nTEST_KEY." in board.get_run(card).prompt


def test_failed_question_is_retried_in_place(board, card, model_server):
    model_server.add_steps(Failure("Overloaded"))
    post_question(board, card)
    failed_follow_up = board.wait_for_follow_up(card)
    assert failed_follow_up["failureReason"].endswith("Overloaded")
    model_server.add_steps(Say("TEST_KEY."))

    board.host.client.post(f"/follow-ups/{failed_follow_up['id']}/retry").raise_for_status()

    expected_changes = {"status": "answered", "answer": "TEST_KEY.", "failureReason": None}
    assert board.wait_for_follow_up(card) == failed_follow_up | expected_changes


def test_question_interrupted_by_a_restart_fails(board, card, model_server, start_records_board):
    model_server.add_steps(Pause())
    post_question(board, card)
    board.host.stop()

    follow_up = start_records_board().wait_for_follow_up(card)

    assert (follow_up["status"], follow_up["question"]) == ("failed", "Which key?")


def test_second_question_waits_for_the_first_answer(board, card, model_server):
    model_server.add_steps(Pause())
    post_question(board, card)

    assert post_question(board, card).json()["code"] == "follow_up_pending"


def test_follow_up_is_unavailable_without_a_built_in_cli(start_board):
    board = start_board(BLOCKING_DRIVER)
    card = board.wait_for_card(board.approve_card(), state="blocked")

    response = post_question(board, card)

    assert (response.status_code, response.json()["code"]) == (503, "follow_up_unavailable")
    assert "neither is installed" in board.get_follow_up_list(card)["unavailableReason"]


def test_only_a_blocked_card_takes_a_follow_up(board):
    proposed_card = board.host.create_card(board.project_id)

    assert post_question(board, proposed_card).json()["code"] == "card_not_blocked"


def test_stale_card_is_refused(board, card):
    board.apply_action(card, "cancel")

    assert post_question(board, card).json()["code"] == "card_stale"


@pytest.mark.parametrize("question", [" \n", "a\u202eb", "a" * 4001], ids=["blank", "bidi", "long"])
def test_invalid_question_is_refused(host, project_id, question):
    response = host.post_action(host.create_card(project_id), "follow-up", question=question)

    assert (response.status_code, response.json()["message"][:9]) == (422, "question:")
