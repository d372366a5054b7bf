"""Every write to a run, and its effect on the run's card."""

import logging
from collections.abc import Callable
from functools import partial

from sqlalchemy.orm import Session

from moggy.agents.driver import Drivers
from moggy.agents.models import Run, RunStatus, WaitingCause
from moggy.agents.run_panes import RunPanes
from moggy.agents.screen_text import get_last_lines
from moggy.cards.service import CardService
from moggy.cards.states import CardAction, CardState
from moggy.database import call_after_commit, get_current_time
from moggy.tmux import TmuxError

logger = logging.getLogger(__name__)

LAST_OUTPUT_LINE_COUNT = 6
TERMINAL_REDISPATCH_NOTE = "Continued from the terminal."

RunListener = Callable[[Run], None]


class RunLifecycle:
    def __init__(self, cards: CardService, panes: RunPanes, drivers: Drivers) -> None:
        # Listeners run outside any transaction, and their exceptions are only logged.
        # Before the agent's process starts:
        self.launch_listeners: list[RunListener] = []
        # After the run has given up its slot, before another run takes it:
        self.turn_end_listeners: list[RunListener] = []
        # After the run has opened, closed or changed its status:
        self.status_listeners: list[RunListener] = []
        self._cards = cards
        self._panes = panes
        self._drivers = drivers

    def launch_run(self, run: Run) -> str | None:
        """Start the run's process. Return the reason if that fails."""
        driver = self._drivers.get(run.agent_name)
        if driver is None:
            return f"The agent {run.agent_name} is not in config.toml. Add it, then redispatch."
        _notify_listeners(self.launch_listeners, run)
        try:
            self._panes.launch_run(run, driver)
        except TmuxError as error:
            return f"{run.agent_name} could not start. {error.message} Fix that, then redispatch."
        except OSError as error:
            return f"{run.agent_name} could not start: {error.strerror}. Fix that, then redispatch."
        _notify_listeners(self.status_listeners, run)
        return None

    def fail_launch(self, session: Session, run: Run, reason: str) -> None:
        """Block the card of a run that got no pane. tmux is not asked: it may be missing."""
        run.is_open = False
        self._panes.remove_files(run.id)
        self.fail_run(session, run, reason)

    def fail_run(self, session: Session, run: Run, reason: str) -> None:
        """Record that the process is gone, and block the card unless it has moved on."""
        if last_output := get_last_lines(self._panes.read_log_tail(run), LAST_OUTPUT_LINE_COUNT):
            reason = f"{reason}\n\nLast output:\n{last_output}"
        self.move_card(session, run, CardAction.BLOCK, reason)
        self.set_status(session, run, RunStatus.EXITED)

    def fail_turn(self, session: Session, run: Run, reason: str) -> None:
        """Block the card of an agent whose process lives on, and free its slot."""
        self.move_card(session, run, CardAction.BLOCK, reason)
        self.set_status(session, run, RunStatus.IDLE)

    def close_run(self, session: Session, run: Run) -> None:
        """End the run's processes and remove its pane, keeping the log tail."""
        run.log_tail = self._panes.read_log_tail(run)
        self._panes.remove_run(run.id)
        run.is_open = False
        self.set_status(session, run, RunStatus.EXITED)

    def move_card(self, session: Session, run: Run, action: CardAction, note: str | None) -> None:
        if run.controls_card:
            run.log_tail = self._panes.read_log_tail(run)
            self._cards.apply_action(session, run.card, action, note)

    def resume_card(self, session: Session, run: Run) -> None:
        """Move a Blocked or redispatched card to In progress: its agent has gone on in its pane."""
        card = run.card
        if card.state is CardState.BLOCKED:
            self._cards.apply_action(session, card, CardAction.REDISPATCH, TERMINAL_REDISPATCH_NOTE)
        self._cards.apply_action(session, card, CardAction.START, run.agent_id)
        card.attempt_count += 1
        run.attempt_number = card.attempt_count
        session.flush()

    def set_waiting(self, session: Session, run: Run, cause: WaitingCause, reason: str) -> None:
        self._update_status(session, run, RunStatus.WAITING, cause, reason)

    def set_status(self, session: Session, run: Run, status: RunStatus) -> None:
        self._update_status(session, run, status, None, None)

    def _update_status(
        self,
        session: Session,
        run: Run,
        status: RunStatus,
        waiting_cause: WaitingCause | None,
        waiting_reason: str | None,
    ) -> None:
        held_slot = run.holds_slot
        is_repeated_progress = run.status is status is RunStatus.WORKING
        run.status = status
        run.status_updated_at = get_current_time()
        run.waiting_cause = waiting_cause
        run.waiting_reason = waiting_reason
        if run.controls_card:
            self._cards.update_details(session, run.card, waiting_reason=waiting_reason)
        if held_slot and not run.holds_slot:
            run.log_tail = self._panes.read_log_tail(run)
            call_after_commit(session, partial(_notify_listeners, self.turn_end_listeners, run))
        if not is_repeated_progress:
            call_after_commit(session, partial(_notify_listeners, self.status_listeners, run))


def _notify_listeners(listeners: list[RunListener], run: Run) -> None:
    for listener in listeners:
        try:
            listener(run)
        except Exception:
            logger.exception("A listener failed for run_id=%s", run.id)
