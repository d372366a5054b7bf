"""Slots, the order of approved cards, and the reuse of agents and panes."""

from moggy.agents.models import RunStatus
from tests.agents.support import create_shell_driver
from tests.support.polling import wait_until


def test_queued_cards_say_why_and_start_in_order(board):
    first_card = board.start_interactive_card("First")
    second_card, third_card = board.approve_card("Second"), board.approve_card("Third")
    board.wait_for_card(second_card, queueReason="Next in line, after agent-1")
    board.wait_for_card(third_card, queueReason="Queued behind earlier cards")

    board.run_in_pane(first_card, "exit")

    board.wait_for_card(second_card, state="in_progress", queueReason=None)
    assert board.get_card(third_card)["state"] == "approved"


def test_agent_holds_its_slot_until_its_turn_ends(board):
    first_card = board.start_interactive_card("First")
    board.run_in_pane(first_card, 'moggy report done "Fixed"')
    board.wait_for_card(first_card, state="done")

    second_card = board.approve_card("Second")
    board.synchronize_runs()

    assert board.get_card(second_card)["queueReason"] == "Next in line, after agent-1"


def test_max_running_cards_admits_a_second_agent(start_board):
    board = start_board(max_running_cards=2)

    cards = [board.start_interactive_card(title) for title in ("First", "Second")]

    assert [card["agentId"] for card in cards] == ["agent-1", "agent-2"]


def test_done_cards_share_one_pane_and_keep_their_logs(start_board):
    board = start_board(create_shell_driver(r'printf "\033[32m%s\033[0m\n" "$0" | grep Title'))

    cards = [board.wait_for_card(board.approve_card(title), state="done") for title in "ABC"]

    assert {card["agentId"] for card in cards} == {"agent-1"}
    assert board.count_panes() == 1
    assert board.get_log(cards[0]).split("\n")[0] == "Title: A"


def test_blocked_cards_pane_is_not_reused(board):
    blocked_card = board.start_interactive_card("First")
    board.run_in_pane(blocked_card, "exit 1")
    board.wait_for_run_status(blocked_card, RunStatus.EXITED)

    second_card = board.start_interactive_card("Second")

    assert second_card["agentId"] == "agent-2"
    assert board.get_pane(blocked_card) is not None


def test_deleting_a_done_card_removes_its_pane(start_board):
    board = start_board(create_shell_driver("true"))
    card = board.wait_for_card(board.approve_card(), state="done")

    response = board.host.client.delete(
        f"/cards/{card['id']}", params={"updatedAt": card["updatedAt"]}
    )

    assert response.status_code == 200
    wait_until(lambda: board.count_panes() == 0)
