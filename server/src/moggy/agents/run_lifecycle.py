"""How a run's events change the run and its card."""

import logging
from collections.abc import Callable
from functools import partial

from sqlalchemy.orm import Session

from moggy.agents.driver import Drivers
from moggy.agents.models import Run, RunStatus
from moggy.agents.run_panes import RunPanes
from moggy.agents.spool_events import (
    ExitEvent,
    HookEvent,
    LaunchFailureEvent,
    ReportEvent,
    RunEvent,
)
from moggy.cards.service import CardService
from moggy.cards.states import CardAction
from moggy.database import call_after_commit
from moggy.tmux import TmuxError

logger = logging.getLogger(__name__)

LAST_OUTPUT_LINE_COUNT = 6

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
            self._panes.launch(run, driver)
        except (TmuxError, OSError) as error:
            return f"{run.agent_name} could not start. {error}"
        _notify_listeners(self.status_listeners, run)
        return None

    def apply_event(self, session: Session, run: Run, event: RunEvent) -> None:
        match event:
            case ReportEvent(outcome=outcome, text=text):
                action = CardAction.FINISH if outcome == "done" else CardAction.BLOCK
                self._move_card(session, run, action, text)
            case HookEvent():
                self._apply_hook(session, run, event)
            case ExitEvent(exit_status=exit_status):
                self._apply_exit(session, run, exit_status)
            case LaunchFailureEvent(reason=reason):
                self.fail_run(session, run, reason)

    def fail_run(self, session: Session, run: Run, reason: str) -> None:
        """Record that the process is gone, and block the card unless it has moved on."""
        run.log_tail = self._panes.read_log_tail(run)
        if last_output := _get_last_output(run):
            reason = f"{reason}\n\nLast output:\n{last_output}"
        self._move_card(session, run, CardAction.BLOCK, reason)
        self.set_status(session, run, RunStatus.EXITED)

    def close_run(self, session: Session, run: Run) -> None:
        """End the run's processes and remove its pane, keeping the log tail."""
        run.log_tail = self._panes.read_log_tail(run)
        self._panes.remove(run.id)
        run.is_open = False
        self.set_status(session, run, RunStatus.EXITED)

    def set_status(
        self, session: Session, run: Run, status: RunStatus, waiting_reason: str | None = None
    ) -> None:
        held_slot = run.holds_slot
        run.status = status
        if run.controls_card:
            self._cards.update_details(session, run.card, waiting_reason=waiting_reason)
        if held_slot and not run.holds_slot:
            call_after_commit(session, partial(_notify_listeners, self.turn_end_listeners, run))
        call_after_commit(session, partial(_notify_listeners, self.status_listeners, run))

    def _move_card(self, session: Session, run: Run, action: CardAction, note: str | None) -> None:
        if run.controls_card:
            run.log_tail = self._panes.read_log_tail(run)
            self._cards.apply_action(session, run.card, action, note)

    def _apply_hook(self, session: Session, run: Run, event: HookEvent) -> None:
        match event.name:
            case "UserPromptSubmit":
                run.conversation_id = event.conversation_id
                self.set_status(session, run, RunStatus.WORKING)
            case "PostToolUse":
                self.set_status(session, run, RunStatus.WORKING)
            case "PermissionRequest":
                reason = f"Asks for permission: {event.detail}"
                self.set_status(session, run, RunStatus.WAITING, reason)
            case "Stop" | "Interrupt" if run.controls_card:
                reason = event.detail or "Stopped without a report."
                self.set_status(session, run, RunStatus.WAITING, reason)
            case "Stop" | "Interrupt":
                self.set_status(session, run, RunStatus.IDLE)

    def _apply_exit(self, session: Session, run: Run, exit_status: int) -> None:
        driver = self._drivers.get(run.agent_name)
        if exit_status == 0 and driver is not None and not driver.is_interactive:
            run.log_tail = self._panes.read_log_tail(run)
            self._move_card(session, run, CardAction.FINISH, None)
            self.set_status(session, run, RunStatus.EXITED)
        elif exit_status < 0:
            self.fail_run(session, run, f"{run.agent_id} was ended by signal {-exit_status}.")
        else:
            reason = f"{run.agent_id} exited with status {exit_status} before it reported."
            self.fail_run(session, run, reason)


def _get_last_output(run: Run) -> str:
    lines = [line for line in run.log_tail.split("\n") if line]
    return "\n".join(lines[-LAST_OUTPUT_LINE_COUNT:])


def _notify_listeners(listeners: list[RunListener], run: Run) -> None:
    for listener in listeners:
        try:
            listener(run)
        except Exception:
            logger.exception("A listener failed for run_id=%s", run.id)
