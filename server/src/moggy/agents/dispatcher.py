"""Keeps the database, the spool and tmux in agreement."""

import logging
import threading
from collections.abc import Callable
from datetime import timedelta
from pathlib import Path

from moggy.agents.card_queue import CardQueue
from moggy.agents.models import Run, RunStatus
from moggy.agents.queries import list_open_runs
from moggy.agents.run_lifecycle import RunLifecycle
from moggy.agents.run_panes import RunPanes
from moggy.agents.spool_events import DatabaseChangeEvent, consume_spool_events
from moggy.cards.service import StaleCardError
from moggy.cards.states import CardState
from moggy.database import Database, get_current_time
from moggy.tmux import Pane, TmuxError

logger = logging.getLogger(__name__)

# Start-up dialogs emit no hook event. Without one, a prompt is submitted within seconds.
STARTUP_TIMEOUT = timedelta(seconds=20)


class Dispatcher:
    def __init__(
        self,
        database: Database,
        spool_directory: Path,
        panes: RunPanes,
        lifecycle: RunLifecycle,
        queue: CardQueue,
    ) -> None:
        # Called with the card's id, or None, after another process wrote to the database.
        self.database_change_listeners: list[Callable[[str | None], None]] = []
        self.panes = panes
        self.lifecycle = lifecycle
        self._database = database
        self._spool_directory = spool_directory
        self._queue = queue
        self._lock = threading.Lock()
        self._may_have_panes = True

    def synchronize(self) -> None:
        """Apply spooled events, reconcile runs with tmux, then start approved cards."""
        with self._lock:
            # Panes are listed first: the last events of a pane that is dead now are in the spool.
            panes = self._list_panes()
            try:
                self._apply_spool_events()
                if panes is not None:
                    self._reconcile_runs(panes)
            except StaleCardError:
                # The user's concurrent action has scheduled another pass, which repeats this step.
                return
            self._queue.drain()

    def close_run(self, run_id: str, blocked_reason: str) -> None:
        """End a run at the user's request. A card that it was working on becomes Blocked."""
        with self._lock:
            self._apply_spool_events()
            with self._database.begin() as session:
                run = session.get(Run, run_id)
                if run is None or not run.is_open:
                    return
                self.lifecycle.fail_run(session, run, blocked_reason)
            with self._database.begin() as session:
                self.lifecycle.close_run(session, session.get_one(Run, run_id))
        self.synchronize()

    def _list_panes(self) -> dict[str, Pane] | None:
        """Return None if tmux does not answer, which says nothing about its panes."""
        with self._database.begin() as session:
            has_open_runs = bool(list_open_runs(session))
        if not has_open_runs and not self._may_have_panes:
            return {}
        try:
            panes = self.panes.list_panes()
        except TmuxError as error:
            logger.warning("Cannot list panes: %s", error.message)
            self._may_have_panes = False
            return None
        self._may_have_panes = has_open_runs or bool(panes)
        return panes

    def _apply_spool_events(self) -> None:
        for event in consume_spool_events(self._spool_directory):
            if isinstance(event, DatabaseChangeEvent):
                for listener in self.database_change_listeners:
                    listener(event.card_id)
                continue
            with self._database.begin() as session:
                run = session.get(Run, event.run_id)
                if run is not None and run.status is not RunStatus.EXITED:
                    self.lifecycle.apply_event(session, run, event)

    def _reconcile_runs(self, panes: dict[str, Pane]) -> None:
        with self._database.begin() as session:
            open_runs = list_open_runs(session)
        for run in open_runs:
            self._reconcile_run(run, panes.get(run.id))
        # These runs were deleted with their card or project.
        for run_id in panes.keys() - {run.id for run in open_runs}:
            self.panes.remove(run_id)

    def _reconcile_run(self, run: Run, pane: Pane | None) -> None:
        is_running = run.status is not RunStatus.EXITED
        failure_reason = None
        if is_running and pane is None and run.controls_card and not self.panes.is_claimed(run):
            # The host stopped between recording the run and launching it.
            failure_reason = self.lifecycle.launch_run(run)
            if failure_reason is None:
                return
        with self._database.begin() as session:
            session.add(run)
            if is_running and (pane is None or pane.is_dead):
                reason = failure_reason or f"The terminal of {run.agent_id} closed unexpectedly."
                self.lifecycle.fail_run(session, run, reason)
            elif pane is None or run.card.state is CardState.CANCELLED:
                self.lifecycle.close_run(session, run)
            elif _is_held_at_startup(run):
                reason = "Is held at a start-up question in its terminal."
                self.lifecycle.set_status(session, run, RunStatus.WAITING, reason)


def _is_held_at_startup(run: Run) -> bool:
    is_starting = run.status is RunStatus.STARTING
    return is_starting and get_current_time() - run.started_at > STARTUP_TIMEOUT
