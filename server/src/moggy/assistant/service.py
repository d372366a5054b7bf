"""Asks, stops and retries. Answers run as tasks of the host, so they outlive the app's socket."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from moggy.assistant.answerer import Agent, Answerer
from moggy.assistant.models import MessageStatus
from moggy.assistant.schemas import AssistantMessage, Exchange, QuestionCreate
from moggy.assistant.thread import ThreadStore
from moggy.errors import MoggyError

logger = logging.getLogger(__name__)

STREAM_INTERVAL_SECONDS = 0.1
INTERRUPTED_REASON = "Moggy on your computer stopped before the answer was finished."
UNEXPECTED_REASON = "Something went wrong on your computer. The log of “moggy serve” has details."


class Steward:
    def __init__(self, thread: ThreadStore, answerer: Answerer) -> None:
        self._thread = thread
        self._answerer = answerer
        self._tasks: dict[str, asyncio.Task[None]] = {}
        # Makes each request's check and write one step, so that a repeated request asks once.
        self._lock = asyncio.Lock()

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        await asyncio.to_thread(self._thread.fail_unfinished_answers, INTERRUPTED_REASON)
        try:
            yield
        finally:
            await asyncio.gather(*map(self._cancel_task, list(self._tasks)))

    async def ask_question(self, project_id: str, request: QuestionCreate) -> Exchange:
        async with self._lock:
            exchange = await asyncio.to_thread(self._thread.find_exchange, project_id, request.id)
            if exchange is None:
                agent = self._answerer.choose_agent()
                exchange = await asyncio.to_thread(
                    self._thread.add_exchange, project_id, request, agent[0] if agent else None
                )
                self._start_task(exchange.answer, agent)
            return exchange

    async def stop_answer(self, answer_id: str) -> AssistantMessage:
        """Keep the text so far. A finished answer stays as it is."""
        async with self._lock:
            await self._update_answer(answer_id, status=MessageStatus.STOPPED)
            await self._cancel_task(answer_id)
            return await asyncio.to_thread(self._thread.get_answer, answer_id)

    async def retry_answer(self, answer_id: str, revision: int) -> AssistantMessage:
        async with self._lock:
            answer = await asyncio.to_thread(self._thread.get_answer, answer_id)
            is_retryable = answer.status in (MessageStatus.FAILED, MessageStatus.STOPPED)
            if is_retryable and answer.revision == revision:
                agent = self._answerer.choose_agent()
                answer = await asyncio.to_thread(
                    self._thread.reset_answer, answer, agent[0] if agent else None
                )
                self._start_task(answer, agent)
            return answer

    def _start_task(self, answer: AssistantMessage, agent: Agent | None) -> None:
        def forget_task(task: asyncio.Task[None]) -> None:
            # A retry may already have replaced the task.
            if self._tasks.get(answer.id) is task:
                del self._tasks[answer.id]

        self._tasks[answer.id] = asyncio.create_task(self._finish_answer(answer, agent))
        self._tasks[answer.id].add_done_callback(forget_task)

    async def _cancel_task(self, answer_id: str) -> None:
        if task := self._tasks.get(answer_id):
            task.cancel()
            await asyncio.wait([task])

    async def _finish_answer(self, answer: AssistantMessage, agent: Agent | None) -> None:
        partial_texts: asyncio.Queue[str] = asyncio.Queue()
        streaming = asyncio.create_task(self._stream_texts(answer.id, partial_texts))
        try:
            text, sources = await self._answerer.compose_answer(
                answer, agent, partial_texts.put_nowait
            )
            source_values = [source.model_dump() for source in sources]
            await self._update_answer(
                answer.id, status=MessageStatus.SENT, text=text, sources=source_values
            )
        except MoggyError as error:
            await self._fail_answer(answer.id, error.message)
        except Exception:
            logger.exception("The answer %s failed", answer.id)
            await self._fail_answer(answer.id, UNEXPECTED_REASON)
        finally:
            streaming.cancel()

    async def _stream_texts(self, answer_id: str, partial_texts: asyncio.Queue[str]) -> None:
        """Publish the newest of `partial_texts` at most once every STREAM_INTERVAL_SECONDS."""
        while True:
            text = await partial_texts.get()
            if partial_texts.empty():
                await self._update_answer(answer_id, text=text)
                await asyncio.sleep(STREAM_INTERVAL_SECONDS)

    async def _fail_answer(self, answer_id: str, reason: str) -> None:
        await self._update_answer(answer_id, status=MessageStatus.FAILED, failure_reason=reason)

    async def _update_answer(self, answer_id: str, **values: object) -> None:
        await asyncio.to_thread(self._thread.update_unfinished_answer, answer_id, **values)
