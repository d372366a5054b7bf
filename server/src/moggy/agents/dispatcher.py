"""Keeps the database, the spool and tmux in agreement."""

import logging
import threading
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path

from moggy.agents.card_queue import CardQueue
from moggy.agents.models import Run, RunStatus
from moggy.agents.queries import list_busy_runs, list_open_runs
from moggy.agents.run_events import RunEventHandler
from moggy.agents.run_lifecycle import RunLifecycle
from moggy.agents.run_monitor import RunMonitor
from moggy.agents.run_panes import RunPanes
from moggy.agents.spool_events import DatabaseChangeEvent, consume_spool_events
from moggy.cards.service import StaleCardError
from moggy.cards.states import CardState
from moggy.database import Database, get_current_time
from moggy.tmux import Pane, TmuxError

logger = logging.getLogger(__name__)


class Dispatcher:
    def __init__(
        self,
        database: Database,
        spool_directory: Path,
        panes: RunPanes,
        lifecycle: RunLifecycle,
        event_handler: RunEventHandler,
        queue: CardQueue,
        monitor: RunMonitor,
    ) -> None:
        # Called with the card's id, or None, after another process wrote to the database.
        self.database_change_listeners: list[Callable[[str | None], None]] = []
        # Whether the last pass completed and left no run that holds a slot.
        self.is_idle = False
        self.panes = panes
        self.lifecycle = lifecycle
        self._database = database
        self._spool_directory = spool_directory
        self._event_handler = event_handler
        self._queue = queue
        self._monitor = monitor
        self._lock = threading.Lock()
        self._may_have_panes = True

    def synchronize_runs(self) -> None:
        """Apply spooled events, reconcile runs with tmux, then start approved cards."""
        # The concurrent action that made a card stale has scheduled a pass that repeats the step.
        with self._lock, suppress(StaleCardError):
            self.is_idle = False
            # Panes are listed first: the last events of a pane that is dead now are in the spool.
            panes = self._list_panes()
            self._apply_spool_events()
            if panes is not None:
                self._reconcile_runs(panes)
            self._queue.start_approved_cards()
            if panes:
                self._monitor.poll_runs()
            with self._database.begin() as session:
                self.is_idle = not list_busy_runs(session)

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
        self.synchronize_runs()

    def _list_panes(self) -> dict[str, Pane] | None:
        """Return None if tmux is not asked or does not answer, which says nothing of its panes."""
        if not self._may_have_panes:
            with self._database.begin() as session:
                if not list_open_runs(session):
                    return None
        try:
            panes = self.panes.list_panes()
        except TmuxError as error:
            logger.warning("Cannot list panes: %s", error.message)
            panes = None
        self._may_have_panes = bool(panes)
        return panes

    def _apply_spool_events(self) -> None:
        for event in consume_spool_events(self._spool_directory):
            if isinstance(event, DatabaseChangeEvent):
                for listener in self.database_change_listeners:
                    listener(event.card_id)
            else:
                with self._database.begin() as session:
                    self._event_handler.apply_event(session, event)

    def _reconcile_runs(self, panes: dict[str, Pane]) -> None:
        with self._database.begin() as session:
            open_runs = list_open_runs(session)
        for run in open_runs:
            self._reconcile_run(run, panes.get(run.id))
        # These runs were deleted with their card or project.
        for run_id in panes.keys() - {run.id for run in open_runs}:
            self.panes.remove_run(run_id)

    def _reconcile_run(self, run: Run, pane: Pane | None) -> None:
        is_running = run.status is not RunStatus.EXITED
        if pane is None and run.controls_card and not self.panes.is_claimed(run):
            self._repeat_launch(run)
        elif is_running and (pane is None or pane.is_dead):
            with self._database.begin() as session:
                session.add(run)
                reason = f"The terminal of {run.agent_id} closed unexpectedly."
                self.lifecycle.fail_run(session, run, reason)
        elif pane is None or run.card.state is CardState.CANCELLED:
            with self._database.begin() as session:
                session.add(run)
                self.lifecycle.close_run(session, run)

    def _repeat_launch(self, run: Run) -> None:
        """Launch a run that was recorded just before the host stopped."""
        failure_reason = self.lifecycle.launch_run(run)
        with self._database.begin() as session:
            session.add(run)
            run.status_updated_at = get_current_time()
            if failure_reason:
                self.lifecycle.fail_launch(session, run, failure_reason)
