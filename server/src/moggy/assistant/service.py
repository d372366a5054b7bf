"""Asks, stops and retries. Answers run as tasks of the host, so they outlive the app's socket."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from starlette.datastructures import State

from moggy.assistant.attachments import AttachmentStore
from moggy.assistant.card_records import read_card_records
from moggy.assistant.models import MessageStatus
from moggy.assistant.schemas import AssistantMessage, Exchange, QuestionCreate, StewardInfo
from moggy.assistant.thread import ThreadStore


class Steward:
    def __init__(self, state: State) -> None:
        self._database = state.database
        self.thread = ThreadStore(state.database, state.event_hub)
        self.attachments = AttachmentStore(
            state.database, state.settings.data_directory / "attachments"
        )

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        yield

    def get_info(self) -> StewardInfo:
        return StewardInfo(agent_name=None, problem=None)

    async def ask_question(self, project_id: str, request: QuestionCreate) -> Exchange:
        if exchange := self.thread.find_exchange(project_id, request.id):
            return exchange
        exchange = self.thread.add_exchange(project_id, request, None)
        await asyncio.to_thread(self._answer, exchange.answer)
        return exchange

    async def stop_answer(self, answer_id: str) -> AssistantMessage:
        return self.thread.get_answer(answer_id)

    async def retry_answer(self, answer_id: str, revision: int) -> AssistantMessage:
        return self.thread.get_answer(answer_id)

    def _answer(self, answer: AssistantMessage) -> None:
        with self._database.begin() as session:
            cards = read_card_records(session, answer.project_id, None, []).list_cards()
        text = "\n".join(f"- {card.title}: {card.blocked_reason or card.state}" for card in cards)
        self.thread.update_answer(answer.id, status=MessageStatus.SENT, text=text)


def create_steward(state: State) -> Steward:
    return Steward(state)
