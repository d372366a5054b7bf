import subprocess
import sys
from contextlib import suppress

import httpx2
import pytest

from moggy.host_record import read_host_record
from moggy.network import format_url
from tests.support.polling import wait_until

# Linux routes all of 127.0.0.0/8 to loopback, so a second address stands in for a mesh interface.
MESH_ADDRESS = "127.0.0.2" if sys.platform == "linux" else "::1"
HOST_SCRIPT = """
import sys
from pathlib import Path
from moggy import serving
from moggy.app import create_app
from moggy.core_services import create_core_services
from moggy.settings import load_settings
from moggy.user_environment import UserEnvironment

serving.MESH_POLL_INTERVAL_SECONDS = 0.05
app = create_app(create_core_services(load_settings()), {}, UserEnvironment({}))
serving.serve_app(app, 0, list_additional_addresses=lambda: Path(sys.argv[1]).read_text().split())
"""


@pytest.fixture
def addresses_path(tmp_path, moggy_environment):
    """Starts a host whose mesh addresses are the content of this file."""
    path = tmp_path / "addresses"
    path.touch()
    with subprocess.Popen([sys.executable, "-c", HOST_SCRIPT, path], env=moggy_environment) as host:
        yield path
        host.terminate()


def is_healthy(address, port):
    with suppress(httpx2.TransportError):
        return httpx2.get(f"{format_url(address, port)}/health", trust_env=False).is_success
    return False


def test_mesh_address_that_appears_later_is_served(addresses_path, settings):
    port = wait_until(lambda: read_host_record(settings.data_directory)).port
    wait_until(lambda: is_healthy("127.0.0.1", port))
    was_served = is_healthy(MESH_ADDRESS, port)

    addresses_path.write_text(MESH_ADDRESS)

    assert not was_served
    assert wait_until(lambda: is_healthy(MESH_ADDRESS, port))
