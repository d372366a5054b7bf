"""Built-in CLIs that never submit their prompt."""

from pathlib import Path

from tests.support.model_server_protocols import Pause


def test_trust_dialog_waits_until_it_is_answered(claude, start_board, environment, model_server):
    state_path = Path(environment["HOME"], ".claude.json")
    state_path.write_text(state_path.read_text().replace('Accepted": true', 'Accepted": false'))
    model_server.add_steps(Pause())
    board = start_board(claude)
    card = board.approve_card()
    board.wait_for_log(card, "Trust this folder?")
    board.backdate_run(card, minutes=1)
    assert board.wait_for_waiting_reason(card, "Trust this folder?")["state"] == "in_progress"

    board.press_key(card, "Down")
    board.wait_for_screen(card, "❯ Yes")
    board.answer_dialog(card)

    board.wait_for_card(card, state="in_progress", waitingReason=None)


def test_model_upgrade_offer_waits(codex, start_board, environment):
    config_path = Path(environment["HOME"], ".codex", "config.toml")
    config_path.write_text(config_path.read_text().replace("notice.", "# notice."))
    board = start_board(codex)
    card = board.approve_card()
    board.wait_for_log(card, "Try new model")

    board.backdate_run(card, minutes=1)

    assert board.wait_for_waiting_reason(card, "Try new model")["state"] == "in_progress"


def test_logged_out_codex_blocks_the_card(codex, start_board, environment):
    config_path = Path(environment["HOME"], ".codex", "config.toml")
    key_setting = 'env_key = "SCRIPTED_MODEL_KEY"'
    config_path.write_text(
        config_path.read_text().replace(key_setting, "requires_openai_auth=true")
    )
    board = start_board(codex)
    card = board.approve_card()
    board.wait_for_log(card, "Sign in")

    board.backdate_run(card, minutes=1)

    assert "is not logged in" in board.wait_for_card(card, state="blocked")["blockedReason"]


def test_logged_out_claude_blocks_the_card(claude, start_board, environment):
    del environment["ANTHROPIC_API_KEY"]
    board = start_board(claude)

    card = board.wait_for_card(board.approve_card(), state="blocked")

    assert "Not logged in" in card["blockedReason"]
