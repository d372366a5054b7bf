"""Produces one answer, through the user's agent CLI or from the records alone."""

import asyncio
from collections.abc import Callable

from moggy.agents.driver import Drivers
from moggy.agents.questions import Question, QuestionDriver, ask_question, choose_question_driver
from moggy.assistant.attachments import AttachmentStore
from moggy.assistant.prompt import build_prompt
from moggy.assistant.record_answers import answer_from_records
from moggy.assistant.records import RecordReader
from moggy.assistant.schemas import AnswerSource, AssistantMessage, StewardInfo
from moggy.assistant.sources import find_sources
from moggy.assistant.thread import ThreadStore
from moggy.settings import StewardSettings

MAX_RUNNING_CLI_COUNT = 3

Agent = tuple[str, QuestionDriver]


class Answerer:
    def __init__(
        self,
        settings: StewardSettings,
        drivers: Drivers,
        records: RecordReader,
        thread: ThreadStore,
        attachments: AttachmentStore,
    ) -> None:
        self._settings = settings
        self._drivers = drivers
        self._records = records
        self._thread = thread
        self._attachments = attachments
        self._cli_slots = asyncio.Semaphore(MAX_RUNNING_CLI_COUNT)

    def choose_agent(self) -> Agent | None:
        """A configured agent is never replaced by another, which would send data elsewhere."""
        configured_name = self._settings.agent
        variables = self._records.user_environment.variables
        agent = choose_question_driver(self._drivers, variables, configured_name)
        return agent if agent and configured_name in (None, agent[0]) else None

    def get_info(self) -> StewardInfo:
        if agent := self.choose_agent():
            return StewardInfo(agent_name=agent[0], problem=None)
        name = self._settings.agent
        problem = f"config.toml names “{name}”, which isn’t installed or can’t answer questions."
        return StewardInfo(agent_name=None, problem=problem if name else None)

    async def compose_answer(
        self, answer: AssistantMessage, agent: Agent | None, on_text: Callable[[str], None]
    ) -> tuple[str, list[AnswerSource]]:
        """Return the final text and its sources. `on_text` gets the text so far."""
        question, focus = await asyncio.to_thread(self._thread.get_question, answer)
        records = await self._records.gather_records(answer.project_id, question.text, focus)
        if agent is None:
            return answer_from_records(question, records)
        earlier_page = await asyncio.to_thread(
            self._thread.list_messages, answer.project_id, question.sequence_number
        )
        request = Question(
            prompt=build_prompt(question, earlier_page.messages, records),
            directory=records.directory,
            image_paths=[self._attachments.get_path(photo) for photo in question.attachments],
        )
        variables = self._records.user_environment.variables
        async with self._cli_slots:
            text = await ask_question(
                agent[1], request, variables, self._settings.timeout_seconds, on_text
            )
        return text, await asyncio.to_thread(find_sources, text, question, records)
