"""Sends seeded, generated requests to every operation in openapi.json."""

import json
import socket
import subprocess
from pathlib import Path

import pytest
import schemathesis
import uvicorn
from hypothesis import HealthCheck, given, seed, strategies
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode

DOCUMENT = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
OPERATIONS = [(method, path) for path, item in DOCUMENT["paths"].items() for method in item]
EXAMPLE_COUNT = 25


@pytest.fixture
def known_ids(host, project_id, project_directory, environment):
    """Existing ids, without which almost every request would end at a 404."""
    (project_directory / "README.md").write_text("# billing-api\n")
    for arguments in (["init"], ["add", "."], ["commit", "--message", "Add the README"]):
        subprocess.check_output(["git", *arguments], cwd=project_directory, env=environment)
    return {"projectId": project_id, "cardId": host.create_card(project_id)["id"]}


def replace_known_ids(parameters, known_ids):
    if not isinstance(parameters, dict):
        return parameters
    return {name: known_ids.get(name, value) for name, value in parameters.items()}


@pytest.fixture
def server_url(host):
    """Serves the started application on loopback, where malformed requests can reach it."""
    listener = socket.create_server(("127.0.0.1", 0))
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    server = uvicorn.Server(uvicorn.Config(host.app, lifespan="off", log_config=None))
    serving = host.client.portal.start_task_soon(server.serve, [listener])
    yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    server.should_exit = True
    serving.result()


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_operation_never_fails_with_a_server_error(host, known_ids, server_url, method, path):
    operation = SCHEMA[path][method]
    cases = strategies.one_of(
        operation.as_strategy(generation_mode=mode) for mode in GenerationMode
    )

    @seed(1)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT, deadline=None, database=None, suppress_health_check=HealthCheck
    )
    @given(cases, strategies.sampled_from([known_ids, known_ids, {}]))
    def send_request(case, ids):
        case.query = replace_known_ids(case.query, ids)
        case.path_parameters = replace_known_ids(case.path_parameters, ids)
        headers = {"Authorization": host.client.headers["Authorization"]}
        response = case.call(base_url=server_url, headers=headers)

        assert response.status_code != 500

    send_request()
