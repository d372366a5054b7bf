"""The tmux session and the files of each run."""

import json
import os
import shlex
import shutil
import sys
from contextlib import suppress
from pathlib import Path

from moggy.agents.driver import AgentDriver, LaunchRequest
from moggy.agents.models import SESSION_NAME_PREFIX, Run
from moggy.agents.screen_text import remove_composer
from moggy.agents.spool import CLAIM_FILE_NAME, LAUNCH_FILE_NAME, RUN_ID_VARIABLE
from moggy.processes import end_process_tree
from moggy.settings import Settings
from moggy.tmux import Pane, TmuxError, TmuxServer

LOG_TAIL_LINE_COUNT = 60
MAX_LOG_TAIL_LENGTH = 8000
# -E and -P keep the user's PYTHONPATH and the project's modules from shadowing Moggy's imports.
_MOGGY_COMMAND = [sys.executable, "-E", "-P", "-m", "moggy"]


class RunPanes:
    def __init__(self, settings: Settings, tmux: TmuxServer) -> None:
        self._settings = settings
        self._tmux = tmux
        self._moggy_path = settings.data_directory / "bin" / "moggy"

    def install_executable(self) -> None:
        """Write the `moggy` that agents find on their PATH, however the host was installed."""
        self._moggy_path.parent.mkdir(exist_ok=True)
        temporary_path = self._moggy_path.with_suffix(".tmp")
        temporary_path.write_text(f'#!/bin/sh\nexec {shlex.join(_MOGGY_COMMAND)} "$@"\n')
        temporary_path.chmod(0o700)
        temporary_path.replace(self._moggy_path)

    def list_panes(self) -> dict[str, Pane]:
        """Return panes by run id. tmux reuses pane ids, so they are never stored."""
        return {
            session_name.removeprefix(SESSION_NAME_PREFIX): pane
            for session_name, pane in self._tmux.list_panes().items()
            if session_name.startswith(SESSION_NAME_PREFIX)
        }

    def is_claimed(self, run: Run) -> bool:
        """Whether a launcher has taken the run, which happens at most once."""
        return (self._get_run_directory(run.id) / CLAIM_FILE_NAME).exists()

    def launch_run(self, run: Run, driver: AgentDriver) -> None:
        run_directory = self._get_run_directory(run.id)
        run_directory.mkdir(exist_ok=True)
        request = LaunchRequest(
            prompt=run.prompt,
            prompt_path=run_directory / "prompt.md",
            conversation_id=run.conversation_id,
            moggy_path=self._moggy_path,
        )
        request.prompt_path.write_bytes(run.prompt.encode())
        launch = {
            "command": driver.build_command(request),
            "working_directory": run.working_directory,
            "environment": self._build_environment(run, request.prompt_path),
        }
        launch_path = run_directory / LAUNCH_FILE_NAME
        launch_path.touch(mode=0o600)
        launch_path.write_text(json.dumps(launch))
        self._tmux.create_session(
            run.session_name, run.agent_id, [*_MOGGY_COMMAND, "exec-run", run.id]
        )

    def capture_screen(self, run: Run) -> str:
        text = self._tmux.capture_text(run.session_name, LOG_TAIL_LINE_COUNT)
        return text[-MAX_LOG_TAIL_LENGTH:]

    def read_log_tail(self, run: Run) -> str:
        """Return the pane's last lines, or the stored ones if the pane is gone."""
        if run.is_open:
            with suppress(TmuxError):
                return remove_composer(self.capture_screen(run))
        return run.log_tail

    def remove_run(self, run_id: str) -> None:
        """End the run's process tree, then remove its session and files."""
        if pane := self.list_panes().get(run_id):
            if not pane.is_dead:
                end_process_tree(pane.process_id)
            self._tmux.kill_session(SESSION_NAME_PREFIX + run_id)
        self.remove_files(run_id)

    def remove_files(self, run_id: str) -> None:
        shutil.rmtree(self._get_run_directory(run_id), ignore_errors=True)

    def _get_run_directory(self, run_id: str) -> Path:
        return self._settings.runs_directory / run_id

    def _build_environment(self, run: Run, prompt_path: Path) -> dict[str, str]:
        environment = self._tmux.build_environment()
        search_path = environment.get("PATH", os.defpath)
        environment |= {
            "PATH": f"{self._moggy_path.parent}{os.pathsep}{search_path}",
            "PWD": run.working_directory,
            RUN_ID_VARIABLE: run.id,
            "MOGGY_PROMPT_FILE": str(prompt_path),
        }
        if self._settings.database_url is not None:
            environment["MOGGY_DATABASE_URL"] = self._settings.database_url
        return environment
