import pytest

from tests.git.support import Desk, GitApi


@pytest.fixture
def desk(project_directory, environment):
    return Desk(project_directory, environment).initialize()


@pytest.fixture
def api(host, project_id, desk):
    return GitApi(host, project_id)
