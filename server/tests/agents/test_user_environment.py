"""The variables of the user's shell profile, as launchd and systemd need them."""

from pathlib import Path

import pytest

from moggy.errors import UnavailableError
from moggy.user_environment import UserEnvironment, load_shell_profile
from tests.agents.support import create_shell_driver


def write_profile(environment, text, file_name=".bashrc"):
    Path(environment["HOME"], file_name).write_text(text)


@pytest.mark.parametrize("file_name", [".bashrc", ".bash_profile"])
def test_variables_come_from_a_profile_that_prints_text(environment, file_name):
    write_profile(environment, 'echo Welcome; export API_KEY="a\nb" PATH=/tools:$PATH', file_name)

    profile = load_shell_profile(environment)

    assert (profile.variables["API_KEY"], profile.output) == ("a\nb", "Welcome")
    assert profile.variables["PATH"].startswith("/tools:")


@pytest.mark.parametrize(
    ("text", "timeout_seconds", "expected_message"),
    [("sleep 600", 0.5, r"did not finish within 0\.5 seconds"), ("exec true", 30, "did not run")],
)
def test_broken_profile_is_named(environment, text, timeout_seconds, expected_message):
    write_profile(environment, text)

    with pytest.raises(UnavailableError, match=expected_message):
        load_shell_profile(environment, timeout_seconds)


def test_hanging_profile_keeps_the_current_variables(environment):
    write_profile(environment, "sleep 600")
    user_environment = UserEnvironment(
        environment, lambda: load_shell_profile(environment, timeout_seconds=0.5).variables
    )

    user_environment.refresh_variables()

    assert user_environment.variables == environment


def test_redispatch_gets_a_key_that_was_added_to_the_profile(environment, start_board, monkeypatch):
    board = start_board(create_shell_driver('moggy report done "$API_KEY"'))
    user_environment = board.host.app.state.user_environment
    monkeypatch.setattr(
        user_environment, "_load", lambda: load_shell_profile(environment).variables
    )
    card = board.wait_for_card(board.approve_card(), state="blocked")
    write_profile(environment, "export API_KEY=secret")

    board.apply_action(card, "redispatch")

    assert board.wait_for_card(card, state="done")["summary"] == "secret"
