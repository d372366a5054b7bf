"""A real `moggy serve` with the few variables that launchd and systemd give it."""

import sys
from pathlib import Path

import pytest

from tests.support.polling import wait_until
from tests.support.served_host import serve_host

MOGGY_COMMAND = [sys.executable, "-P", "-m", "moggy"]
AGENT_SCRIPT = '#!/bin/sh\nuntil [ -e finish ]; do sleep 0.1; done\nmoggy report done "$API_KEY"\n'


@pytest.fixture
def profile_agent(settings, environment):
    """An agent whose program and key only .bashrc provides."""
    home_directory = Path(environment["HOME"])
    (home_directory / "tools").mkdir()
    (home_directory / "tools" / "my-agent").write_text(AGENT_SCRIPT)
    (home_directory / "tools" / "my-agent").chmod(0o700)
    profile_text = f"echo Welcome\nexport API_KEY=secret PATH=~/tools:{environment['PATH']}\n"
    (home_directory / ".bashrc").write_text(profile_text)
    settings.create_directories()
    settings.config_path.write_text('agents.mine.command = ["my-agent"]')


@pytest.mark.usefixtures("profile_agent")
def test_agent_gets_the_profile_and_outlives_a_restart(
    moggy_environment, run_moggy, project_directory
):
    run_moggy("project", "add", project_directory).check_returncode()
    with serve_host(MOGGY_COMMAND, moggy_environment) as client:
        params = {"projectId": client.get("/projects").json()["projects"][0]["id"]}
        card = client.post("/cards", params=params, json={"title": "Fix it"}).json()
        card_url = f"/cards/{card['id']}"
        client.post(f"{card_url}/approve", json={"updatedAt": card["updatedAt"]})
        wait_until(lambda: client.get(card_url).json()["state"] == "in_progress")

    with serve_host(MOGGY_COMMAND, moggy_environment) as client:
        (project_directory / "finish").touch()

        assert wait_until(lambda: client.get(card_url).json()["summary"]) == "secret"
        assert client.get(card_url).json()["attemptCount"] == 1


def test_second_host_on_a_data_directory_refuses_to_start(moggy_environment, run_moggy):
    with serve_host(MOGGY_COMMAND, moggy_environment):
        result = run_moggy("serve", "--port", "0")

    assert result.returncode == 1
    assert "Another `moggy serve` is using" in result.stderr
