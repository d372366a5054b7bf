"""`moggy doctor` and `moggy attach`."""

import os
import pty
import subprocess
import sys
from pathlib import Path

import pytest

from tests.support.polling import wait_until


@pytest.fixture
def run_doctor(run_moggy, settings, environment):
    """/etc/profile may extend PATH, so the profile resets it to programs of this test."""

    def run(profile_text="", config_text='agents.shell.command = ["/bin/sh"]'):
        settings.create_directories()
        settings.config_path.write_text(config_text)
        profile_path = Path(environment["HOME"], ".bashrc")
        profile_path.write_text(f"export PATH=$HOME/bin\n{profile_text}")
        return run_moggy("doctor")

    return run


def test_doctor_passes_a_working_installation(run_doctor):
    result = run_doctor()

    assert (result.returncode, "FAIL" in result.stdout) == (0, False)
    assert "note  codex     codex is not on the PATH." in result.stdout


def test_doctor_reports_a_profile_that_prints_text(run_doctor):
    result = run_doctor("echo Welcome")

    assert result.returncode == 0
    assert "prints text, which Moggy ignores: 'Welcome'" in result.stdout


def test_doctor_reports_missing_programs(run_doctor):
    result = run_doctor("export PATH=$HOME", config_text="")

    failed_subjects = [line.split()[1] for line in result.stdout.splitlines() if "FAIL" in line]
    assert (result.returncode, failed_subjects) == (1, ["git", "tmux", "agents"])


def test_doctor_reports_a_profile_that_runs_no_command(run_doctor):
    assert "FAIL  shell" in run_doctor("exit").stdout


def test_doctor_reports_a_deleted_project(run_doctor, board, project_directory):
    project_directory.rmdir()

    assert f"FAIL  project   {project_directory} no longer exists." in run_doctor().stdout


def test_attach_without_a_pane_says_how_to_get_one(run_moggy):
    assert "Approve a card to start one" in run_moggy("attach").stderr


def test_attach_opens_the_named_agents_pane(start_board, moggy_environment):
    board = start_board(max_running_cards=2)
    first_card, _ = board.start_interactive_card("First"), board.start_interactive_card("Second")
    controller_descriptor, terminal_descriptor = pty.openpty()

    with subprocess.Popen(
        [sys.executable, "-P", "-m", "moggy", "attach", "agent-1"],
        env=moggy_environment | {"TERM": "xterm"},
        stdin=terminal_descriptor,
        stdout=terminal_descriptor,
    ) as process:
        try:
            session_name = wait_until(
                lambda: board.tmux.run_command("list-clients", "-F", "#{session_name}").strip()
            )
        finally:
            process.kill()
    os.close(controller_descriptor)
    os.close(terminal_descriptor)

    assert session_name == board.get_run(first_card).session_name
