"""Fixtures for the pinned CLIs. They change `environment`, so request them before a host starts."""

import pytest

from tests.support.model_server import ModelServer
from tests.support.model_server_clients import set_up_claude, set_up_codex


@pytest.fixture
def model_server():
    server = ModelServer()
    yield server
    server.close()


@pytest.fixture
def codex(environment, model_server, project_directory):
    return set_up_codex(environment, model_server, project_directory)


@pytest.fixture
def claude(environment, model_server, project_directory):
    return set_up_claude(environment, model_server, project_directory)


@pytest.fixture(params=["codex", "claude"])
def built_in_driver(request):
    """Runs the test once with each built-in CLI."""
    return request.getfixturevalue(request.param)
