"""Polls the panes of busy runs, for their log tails and for the states that emit no event."""

import time
from datetime import timedelta
from pathlib import Path

from sqlalchemy.orm import Session

from moggy.agents.driver import BuiltInDriver, Drivers
from moggy.agents.models import Run, RunStatus, WaitingCause
from moggy.agents.queries import list_busy_runs
from moggy.agents.run_events import describe_model_error
from moggy.agents.run_lifecycle import RunLifecycle
from moggy.agents.run_panes import RunPanes
from moggy.agents.screen_text import get_dialog_text, has_composer, has_dialog, remove_composer
from moggy.database import Database, get_current_time
from moggy.tmux import TmuxError

# Start-up dialogs emit no hook event. Without one, a prompt is submitted within seconds.
STARTUP_TIMEOUT = timedelta(seconds=20)
# A hook event can precede the redraw and the transcript entry that belong to it.
OUTPUT_DELAY = timedelta(seconds=2)
MIN_POLL_INTERVAL_SECONDS = 1


class RunMonitor:
    def __init__(
        self, database: Database, panes: RunPanes, lifecycle: RunLifecycle, drivers: Drivers
    ) -> None:
        self._database = database
        self._panes = panes
        self._lifecycle = lifecycle
        self._drivers = drivers
        self._next_poll_time = 0.0

    def poll_runs(self) -> None:
        if time.monotonic() < self._next_poll_time:
            return
        self._next_poll_time = time.monotonic() + MIN_POLL_INTERVAL_SECONDS
        with self._database.begin() as session:
            busy_runs = list_busy_runs(session)
        for run in busy_runs:
            try:
                screen_text = self._panes.capture_screen(run)
            except TmuxError:
                continue  # The next reconciliation handles a pane that is gone.
            with self._database.begin() as session:
                session.add(run)
                # Stored on every poll, because a pane can vanish without notice.
                run.log_tail = remove_composer(screen_text)
                driver = self._drivers.get(run.agent_name)
                if isinstance(driver, BuiltInDriver):
                    self._inspect_run(session, run, driver, screen_text)

    def _inspect_run(
        self, session: Session, run: Run, driver: BuiltInDriver, screen_text: str
    ) -> None:
        # A clock that has gone back must not suspend the checks.
        status_age = abs(get_current_time() - run.status_updated_at)
        if run.status is RunStatus.STARTING:
            if status_age > STARTUP_TIMEOUT:
                self._inspect_startup(session, run, driver, screen_text)
        elif run.waiting_cause is WaitingCause.STARTUP:
            if not has_composer(screen_text):  # One dialog can follow another.
                self._inspect_startup(session, run, driver, screen_text)
        elif status_age > OUTPUT_DELAY:
            self._inspect_turn(session, run, driver, screen_text)

    def _inspect_startup(
        self, session: Session, run: Run, driver: BuiltInDriver, screen_text: str
    ) -> None:
        if driver.login_screen_text in screen_text:
            reason = f"{run.agent_name} is not logged in. Log in from its terminal or redispatch."
            self._lifecycle.fail_turn(session, run, reason)
            return
        reason = f"Waits at a start-up question:\n{get_dialog_text(screen_text)}"
        if reason != run.waiting_reason:
            self._lifecycle.set_waiting(session, run, WaitingCause.STARTUP, reason)

    def _inspect_turn(
        self, session: Session, run: Run, driver: BuiltInDriver, screen_text: str
    ) -> None:
        if run.transcript_path and (error := driver.find_turn_error(Path(run.transcript_path))):
            self._lifecycle.fail_turn(session, run, describe_model_error(run, error))
        elif run.status is RunStatus.WORKING and has_dialog(screen_text):
            reason = f"Asks in its terminal:\n{get_dialog_text(screen_text)}"
            self._lifecycle.set_waiting(session, run, WaitingCause.DIALOG, reason)
        elif run.waiting_cause is WaitingCause.DIALOG and has_composer(screen_text):
            # An approved command emits no event until it ends, which can take minutes.
            self._lifecycle.set_status(session, run, RunStatus.WORKING)
