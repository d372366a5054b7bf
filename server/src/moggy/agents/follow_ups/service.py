"""Answers questions about blocked cards. Neither the card nor its agent's pane changes."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

from sqlalchemy import update
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from moggy.agents.driver import Drivers
from moggy.agents.follow_ups.models import FollowUp, FollowUpStatus, list_follow_ups
from moggy.agents.follow_ups.schemas import FollowUpList, FollowUpRead, FollowUpUpdatedFrame
from moggy.agents.prompts import build_follow_up_prompt
from moggy.agents.queries import find_latest_run
from moggy.agents.questions import (
    Question,
    QuestionDriver,
    QuestionError,
    ask_question,
    choose_question_driver,
)
from moggy.cards.models import Card
from moggy.cards.queries import get_card
from moggy.cards.service import StaleCardError
from moggy.cards.states import CardState
from moggy.database import Database
from moggy.errors import ConflictError, NotFoundError, UnavailableError
from moggy.events.hub import EventHub
from moggy.settings import StewardSettings
from moggy.user_environment import UserEnvironment

STORE_RETRY_SECONDS = 5
UNAVAILABLE_REASON = (
    "Follow-ups need Claude Code or Codex on your computer, and neither is installed. "
    "You can still redispatch with a note."
)


@dataclass(frozen=True)
class _AnswerJob:
    follow_up: FollowUpRead
    driver: QuestionDriver
    question: Question


class FollowUpService:
    def __init__(
        self,
        database: Database,
        event_hub: EventHub,
        drivers: Drivers,
        user_environment: UserEnvironment,
        settings: StewardSettings,
    ) -> None:
        self._database = database
        self._event_hub = event_hub
        self._drivers = drivers
        self._user_environment = user_environment
        self._settings = settings
        self._start_lock = asyncio.Lock()
        self._tasks: set[asyncio.Task[None]] = set()

    def read_follow_ups(self, card_id: str) -> FollowUpList:
        with self._database.begin() as session:
            follow_ups = list_follow_ups(session, get_card(session, card_id).id)
        can_answer = choose_question_driver(self._drivers, self._user_environment.variables)
        return FollowUpList(
            follow_ups=[FollowUpRead.model_validate(follow_up) for follow_up in follow_ups],
            unavailable_reason=None if can_answer else UNAVAILABLE_REASON,
        )

    async def ask_follow_up(self, card_id: str, text: str, updated_at: datetime) -> FollowUpRead:
        async with self._start_lock:
            job = await asyncio.to_thread(self._store_question, card_id, text, updated_at)
        return self._start_job(job)

    async def retry_follow_up(self, follow_up_id: str) -> FollowUpRead:
        async with self._start_lock:
            job = await asyncio.to_thread(self._reopen_question, follow_up_id)
        return self._start_job(job)

    def fail_interrupted_follow_ups(self) -> None:
        reason = "The host stopped before the answer arrived."
        with self._database.begin() as session:
            session.execute(
                update(FollowUp)
                .where(FollowUp.status == FollowUpStatus.ANSWERING)
                .values(status=FollowUpStatus.FAILED, failure_reason=reason)
            )

    async def cancel_jobs(self) -> None:
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)

    def _store_question(self, card_id: str, text: str, updated_at: datetime) -> _AnswerJob:
        with self._database.begin() as session:
            card = get_card(session, card_id)
            if card.updated_at != updated_at:
                raise StaleCardError(card)
            return self._prepare_job(session, card, FollowUp(card_id=card_id, question=text))

    def _reopen_question(self, follow_up_id: str) -> _AnswerJob:
        with self._database.begin() as session:
            follow_up = session.get(FollowUp, follow_up_id)
            if follow_up is None:
                message = f"No follow-up has the id {follow_up_id!r}."
                raise NotFoundError("follow_up_not_found", message)
            if follow_up.status is not FollowUpStatus.FAILED:
                raise ConflictError(
                    "follow_up_not_failed", "Only a failed question can be retried."
                )
            return self._prepare_job(session, get_card(session, follow_up.card_id), follow_up)

    def _prepare_job(self, session: Session, card: Card, follow_up: FollowUp) -> _AnswerJob:
        earlier_follow_ups = list_follow_ups(session, card.id)
        run = find_latest_run(session, card.id)
        if card.state is not CardState.BLOCKED or run is None:
            raise ConflictError("card_not_blocked", "Only a blocked card takes a follow-up.")
        if any(earlier.status is FollowUpStatus.ANSWERING for earlier in earlier_follow_ups):
            raise ConflictError("follow_up_pending", "Wait for the answer to your last question.")
        preferred_name = run.agent_name if run.has_conversation else self._settings.agent
        choice = choose_question_driver(
            self._drivers, self._user_environment.variables, preferred_name
        )
        if choice is None:
            raise UnavailableError("follow_up_unavailable", UNAVAILABLE_REASON)
        driver_name, driver = choice
        is_fork = run.has_conversation and driver_name == run.agent_name
        question = Question(
            build_follow_up_prompt(run, earlier_follow_ups, follow_up.question, is_fork=is_fork),
            Path(run.working_directory),
            conversation_id=run.conversation_id if is_fork else None,
        )
        follow_up.status = FollowUpStatus.ANSWERING
        follow_up.failure_reason = None
        follow_up.responder_name = run.agent_id if is_fork else driver_name
        follow_up.is_from_records = not is_fork
        session.add(follow_up)
        session.flush()
        return _AnswerJob(FollowUpRead.model_validate(follow_up), driver, question)

    def _start_job(self, job: _AnswerJob) -> FollowUpRead:
        task = asyncio.create_task(self._run_job(job))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)
        self._event_hub.publish_frame(FollowUpUpdatedFrame(follow_up=job.follow_up))
        return job.follow_up

    async def _run_job(self, job: _AnswerJob) -> None:
        variables = self._user_environment.variables
        follow_up = job.follow_up.model_copy()
        try:
            follow_up.answer = await ask_question(
                job.driver, job.question, variables, self._settings.timeout_seconds
            )
            follow_up.status = FollowUpStatus.ANSWERED
        except QuestionError as error:
            follow_up.failure_reason = error.message
            follow_up.status = FollowUpStatus.FAILED
        # A full disk must not lose the answer or leave the question pending for good.
        while not await asyncio.to_thread(self._store_result, follow_up):  # noqa: ASYNC110
            await asyncio.sleep(STORE_RETRY_SECONDS)
        self._event_hub.publish_frame(FollowUpUpdatedFrame(follow_up=follow_up))

    def _store_result(self, follow_up: FollowUpRead) -> bool:
        values = follow_up.model_dump(
            include={"status", "answer", "failure_reason"}, by_alias=False
        )
        with suppress(OperationalError):
            with self._database.begin() as session:
                session.execute(update(FollowUp).where(FollowUp.id == follow_up.id).values(values))
            return True
        return False
