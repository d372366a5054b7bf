"""A real `moggy serve` on a temporary data directory, and the ways to kill its processes."""

import json
import os
import random
import subprocess
import sys
import time
from contextlib import suppress
from pathlib import Path
from typing import Any

import httpx2
import psutil
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa

from moggy.core_services import create_core_services
from moggy.host_record import read_host_record
from moggy.projects.service import add_project
from moggy.settings import Settings
from moggy.tmux import TmuxError, TmuxServer
from moggy.user_environment import UserEnvironment

AGENT_PATH = Path(__file__).with_name("agent.py")
START_TIMEOUT_SECONDS = 60


class FaultHost:
    def __init__(self, root_directory: Path, seed: int) -> None:
        self._settings = Settings(data_directory=root_directory / "data")
        self._core = create_core_services(self._settings)
        self._environment = {
            "HOME": str(root_directory),
            "PATH": os.environ["PATH"],
            "SHELL": "/bin/sh",
            "MOGGY_DATA_DIRECTORY": str(self._settings.data_directory),
        }
        self._tmux = TmuxServer(self._settings, UserEnvironment(self._environment))
        self._client = httpx2.Client(trust_env=False, timeout=30)
        command = json.dumps([sys.executable, str(AGENT_PATH), str(seed), "{prompt}"])
        self._settings.config_path.write_text(
            f"max_running_cards = 2\nprevent_sleep = false\nagents.faulty.command = {command}\n"
        )
        self._start_process()
        self._pair_client()

    def add_project(self, directory: Path) -> str:
        with self._core.database.begin() as session:
            return add_project(session, directory).id

    def send_request(self, method: str, path: str, **options: Any) -> httpx2.Response:
        """Send a request, and send it again after a restart if the host is killed meanwhile."""
        while True:
            try:
                response = self._client.request(method, path, **options)
            except httpx2.TransportError:
                self.kill_host()
                self._start_process()
                continue
            return response if response.status_code == 409 else response.raise_for_status()

    def kill_host(self) -> None:
        self._process.kill()
        self._process.wait()

    def kill_pane_process(self, generator: random.Random) -> bool:
        """Kill a random launcher or agent. Return whether there was one."""
        with suppress(TmuxError, psutil.NoSuchProcess, IndexError):
            panes = [pane for pane in self._tmux.list_panes().values() if not pane.is_dead]
            launcher = psutil.Process(generator.choice(panes).process_id)
            generator.choice([launcher, *launcher.children()]).kill()
            return True
        return False

    def kill_tmux(self) -> None:
        with suppress(TmuxError):
            self._tmux.run_command("kill-server")

    def _start_process(self) -> None:
        (self._settings.data_directory / "host.json").unlink(missing_ok=True)
        command = [sys.executable, "-P", "-m", "moggy", "serve", "--port", "0"]
        with (self._settings.data_directory / "host.log").open("a") as log_file:
            self._process = subprocess.Popen(command, env=self._environment, stderr=log_file)
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while self._process.poll() is None and time.monotonic() < deadline:
            if record := read_host_record(self._settings.data_directory):
                self._client.base_url = f"http://127.0.0.1:{record.port}"
                return
            time.sleep(0.05)
        if self._process.returncode is None or self._process.returncode >= 0:
            raise RuntimeError(f"The host did not start (returncode={self._process.returncode}).")

    def _pair_client(self) -> None:
        public_key = rsa.generate_private_key(public_exponent=65537, key_size=2048).public_key()
        pem = public_key.public_bytes(
            serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
        )
        code = self._core.devices.create_pairing_code().code
        body = {"code": code, "deviceName": "Fault run", "devicePublicKey": pem.decode()}
        token = self.send_request("POST", "/pair", json=body).json()["deviceToken"]
        self._client.headers["Authorization"] = f"Bearer {token}"
