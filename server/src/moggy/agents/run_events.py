"""What each spooled event means for its run. A crash can repeat the last event."""

from sqlalchemy.orm import Session

from moggy.agents.driver import Drivers
from moggy.agents.models import Run, RunStatus, WaitingCause
from moggy.agents.run_lifecycle import RunLifecycle
from moggy.agents.spool_events import (
    ExitEvent,
    HookEvent,
    LaunchFailureEvent,
    ReportEvent,
    RunEvent,
)
from moggy.cards.states import CardAction, CardState


class RunEventHandler:
    def __init__(self, lifecycle: RunLifecycle, drivers: Drivers) -> None:
        self._lifecycle = lifecycle
        self._drivers = drivers

    def apply_event(self, session: Session, event: RunEvent) -> None:
        run = session.get(Run, event.run_id)
        # Redispatch ends a card's previous run, so this also ignores events from older runs.
        if run is None or run.status is RunStatus.EXITED:
            return
        match event:
            case ReportEvent():
                self._apply_report(session, run, event)
            case HookEvent():
                self._apply_hook(session, run, event)
            case ExitEvent(exit_status=exit_status):
                self._apply_exit(session, run, exit_status)
            case LaunchFailureEvent(reason=reason):
                self._lifecycle.fail_run(session, run, reason)

    def _apply_report(self, session: Session, run: Run, event: ReportEvent) -> None:
        if event.outcome == "done" and run.card.state is CardState.BLOCKED:
            # A command agent has no event for the answer that it got in its pane.
            self._lifecycle.resume_card(session, run)
        action = CardAction.FINISH if event.outcome == "done" else CardAction.BLOCK
        self._lifecycle.move_card(session, run, action, event.text)

    def _apply_hook(self, session: Session, run: Run, event: HookEvent) -> None:
        lifecycle = self._lifecycle
        match event.name:
            case "UserPromptSubmit":
                self._apply_prompt(session, run, event)
            case "PostToolUse" | "PostToolUseFailure":
                # A parallel call can finish while another call's dialog is still open.
                if (
                    run.waiting_cause is not WaitingCause.DIALOG
                    or run.waiting_reason == event.detail
                ):
                    lifecycle.set_status(session, run, RunStatus.WORKING)
            case "PermissionRequest":
                lifecycle.set_waiting(session, run, WaitingCause.DIALOG, event.detail)
            case "StopFailure":
                lifecycle.fail_turn(session, run, describe_model_error(run, event.detail))
            case "Stop" | "Interrupt" if not run.controls_card:
                lifecycle.set_status(session, run, RunStatus.IDLE)
            case "Stop":
                reason = event.detail or "Ended its turn without a report."
                lifecycle.set_waiting(session, run, WaitingCause.TURN_END, reason)
            case "Interrupt":
                reason = "Was interrupted, and waits for your instructions."
                lifecycle.set_waiting(session, run, WaitingCause.TURN_END, reason)

    def _apply_prompt(self, session: Session, run: Run, event: HookEvent) -> None:
        if run.card.state in (CardState.BLOCKED, CardState.APPROVED):
            self._lifecycle.resume_card(session, run)
        if run.card.state is CardState.DONE:
            run.is_kept_by_user = True
        run.conversation_id = event.conversation_id
        run.transcript_path = event.transcript_path
        self._lifecycle.set_status(session, run, RunStatus.WORKING)

    def _apply_exit(self, session: Session, run: Run, exit_status: int) -> None:
        driver = self._drivers.get(run.agent_name)
        if exit_status == 0 and driver is not None and not driver.is_interactive:
            self._lifecycle.move_card(session, run, CardAction.FINISH, None)
            self._lifecycle.set_status(session, run, RunStatus.EXITED)
        elif exit_status < 0:
            reason = f"{run.agent_id} was ended by signal {-exit_status}."
            self._lifecycle.fail_run(session, run, reason)
        else:
            reason = f"{run.agent_id} exited with status {exit_status} before it reported."
            self._lifecycle.fail_run(session, run, reason)


def describe_model_error(run: Run, message: str) -> str:
    return f"{run.agent_id} could not get an answer from its model.\n\n{message}"
