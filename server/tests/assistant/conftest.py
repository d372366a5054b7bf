import subprocess

import pytest

from tests.assistant.support import StewardClient


@pytest.fixture
def run_git(project_directory, environment):
    """Makes the project a repository, and returns a function that runs git in it."""

    def run(*arguments):
        return subprocess.check_output(
            ["git", *arguments], cwd=project_directory, env=environment, text=True
        ).strip()

    run("init", "--quiet", "--initial-branch=main")
    return run


@pytest.fixture
def steward(host, project_id):
    """On a host without an agent that can answer."""
    return StewardClient(host, project_id)


@pytest.fixture
def codex_steward(codex, start_host, project_directory):
    """On a host with the real Codex CLI, which talks to `model_server`."""
    host = start_host({"codex": codex})
    return StewardClient(host, host.add_project(project_directory))
