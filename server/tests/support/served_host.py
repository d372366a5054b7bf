"""`moggy serve` as a process, reached over loopback."""

import json
import subprocess
from contextlib import contextmanager, suppress

import httpx2

from tests.support.host import create_pair_request
from tests.support.polling import wait_until


@contextmanager
def serve_host(moggy_command, environment, *serve_arguments):
    """Yield a paired HTTP client. `environment` must name the data directory."""
    command = [*moggy_command, "serve", "--port", "0", *serve_arguments]
    with subprocess.Popen(command, env=environment, cwd=environment["HOME"]) as process:
        try:
            url = wait_until(lambda: _find_healthy_url(environment["MOGGY_DATA_DIRECTORY"]), 60)
            output = subprocess.check_output([*moggy_command, "pair", "--json"], env=environment)
            with httpx2.Client(base_url=url, trust_env=False, timeout=30) as client:
                response = client.post(
                    "/pair", json=create_pair_request(json.loads(output)["code"])
                )
                client.headers["Authorization"] = f"Bearer {response.json()['deviceToken']}"
                yield client
        finally:
            process.terminate()


def _find_healthy_url(data_directory):
    with suppress(OSError, httpx2.TransportError), open(f"{data_directory}/host.json") as file:
        url = f"http://127.0.0.1:{json.load(file)['port']}"
        httpx2.get(f"{url}/health", trust_env=False).raise_for_status()
        return url
    return None
