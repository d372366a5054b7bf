"""Holds off idle sleep on macOS, where a sleeping computer stops the agents and the host."""

import os
import subprocess
from collections.abc import Callable, Sequence

import psutil

from moggy.agents.queries import list_busy_runs
from moggy.database import Database

UPDATE_INTERVAL_SECONDS = 10
# -i prevents idle sleep only. -w releases it if the host is killed.
CAFFEINATE_COMMAND = ("/usr/bin/caffeinate", "-i", "-w")


def is_on_mains_power() -> bool:
    battery = psutil.sensors_battery()
    return battery is None or bool(battery.power_plugged)


class SleepGuard:
    def __init__(
        self,
        database: Database,
        command: Sequence[str] = CAFFEINATE_COMMAND,
        is_on_mains_power: Callable[[], bool] = is_on_mains_power,
    ) -> None:
        self._database = database
        self._command = command
        self._is_on_mains_power = is_on_mains_power
        self._process: subprocess.Popen[bytes] | None = None

    @property
    def is_active(self) -> bool:
        return self._process is not None and self._process.poll() is None

    def update_assertion(self) -> None:
        """Keep the computer awake exactly while a card runs or it is on mains power."""
        with self._database.begin() as session:
            has_busy_run = bool(list_busy_runs(session))
        if not (has_busy_run or self._is_on_mains_power()):
            self.release_assertion()
        elif not self.is_active:
            self._process = subprocess.Popen([*self._command, str(os.getpid())], env={})

    def release_assertion(self) -> None:
        if self._process is not None:
            self._process.terminate()
            self._process.wait()
            self._process = None
