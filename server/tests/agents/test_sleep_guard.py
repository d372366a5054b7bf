"""The sleep guard, with a shell script in place of macOS's caffeinate."""

import os

import pytest

from moggy.agents.sleep_guard import SleepGuard
from tests.agents.support import is_process_alive

CAFFEINATE_SCRIPT = 'echo $1 > "$0/watched"; echo $$ > "$0/caffeinate"; exec /bin/sleep 600'


@pytest.fixture
def create_guard(board, project_directory):
    guards = []

    def create(is_on_mains_power):
        command = ["/bin/sh", "-c", CAFFEINATE_SCRIPT, str(project_directory)]
        guards.append(SleepGuard(board.host.core.database, command, lambda: is_on_mains_power))
        return guards[-1]

    yield create
    for guard in guards:
        guard.release_assertion()


def test_mains_power_keeps_the_computer_awake_while_the_host_lives(board, create_guard):
    create_guard(is_on_mains_power=True).update_assertion()

    assert is_process_alive(board.read_process_id("caffeinate"))
    assert board.read_process_id("watched") == os.getpid()


def test_battery_keeps_the_computer_awake_only_while_a_card_runs(board, create_guard):
    guard = create_guard(is_on_mains_power=False)
    card = board.start_interactive_card()
    guard.update_assertion()
    process_id = board.read_process_id("caffeinate")
    board.apply_action(card, "cancel")
    board.synchronize_runs()

    guard.update_assertion()

    assert not is_process_alive(process_id)
