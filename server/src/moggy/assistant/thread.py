"""Every read and write of a project's thread, and the events that announce the writes."""

from collections.abc import Mapping, Sequence

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from moggy.assistant.attachments import get_unused_attachments
from moggy.assistant.models import Message, MessageRole, MessageStatus
from moggy.assistant.schemas import (
    AssistantMessage,
    AssistantMessageFrame,
    Exchange,
    MessagePage,
    QuestionCreate,
    ScreenFocus,
)
from moggy.database import Database, generate_id
from moggy.errors import ConflictError, NotFoundError
from moggy.events.hub import EventHub
from moggy.projects.service import get_project

# An even size keeps each question on the same page as its answer.
PAGE_SIZE = 30


class ThreadStore:
    def __init__(self, database: Database, event_hub: EventHub) -> None:
        self._database = database
        self._event_hub = event_hub

    def list_messages(self, project_id: str, before: int | None = None) -> MessagePage:
        """Return the newest page of the messages whose sequence_number is less than `before`."""
        statement = select(Message).where(Message.project_id == project_id)
        if before is not None:
            statement = statement.where(Message.sequence_number < before)
        statement = statement.order_by(Message.sequence_number.desc()).limit(PAGE_SIZE + 1)
        with self._database.begin() as session:
            get_project(session, project_id)
            messages = [AssistantMessage.model_validate(row) for row in session.scalars(statement)]
        return MessagePage(messages=messages[:PAGE_SIZE][::-1], has_older=len(messages) > PAGE_SIZE)

    def get_answer(self, answer_id: str) -> AssistantMessage:
        with self._database.begin() as session:
            return AssistantMessage.model_validate(_get_answer_row(session, answer_id))

    def get_question(self, answer: AssistantMessage) -> tuple[AssistantMessage, ScreenFocus]:
        with self._database.begin() as session:
            question = session.scalars(select(Message).filter_by(id=answer.question_id)).one()
            focus = ScreenFocus.model_validate(question.focus)
            return AssistantMessage.model_validate(question), focus

    def find_exchange(self, project_id: str, question_id: str) -> Exchange | None:
        with self._database.begin() as session:
            question = session.scalar(select(Message).filter_by(id=question_id))
            if question is None:
                return None
            if question.project_id != project_id or question.role is not MessageRole.USER:
                raise ConflictError("message_id_in_use", "id belongs to another message.")
            answer = session.scalars(select(Message).filter_by(question_id=question_id)).one()
            return _read_exchange(question, answer)

    def add_exchange(
        self, project_id: str, request: QuestionCreate, agent_name: str | None
    ) -> Exchange:
        """Store the question and its empty answer."""
        with self._database.begin() as session:
            get_project(session, project_id)
            question = Message(
                id=request.id,
                project_id=project_id,
                role=MessageRole.USER,
                status=MessageStatus.SENT,
                text=request.text,
                quotes=[quote.model_dump() for quote in request.quotes],
                focus=request.focus.model_dump(),
                attachments=get_unused_attachments(session, project_id, request.attachment_ids),
            )
            answer = Message(
                id=generate_id(),
                project_id=project_id,
                role=MessageRole.STEWARD,
                status=MessageStatus.ANSWERING,
                question_id=question.id,
                agent_name=agent_name,
            )
            session.add_all([question, answer])
            session.flush()
            exchange = _read_exchange(question, answer)
        self._publish_messages([exchange.question, exchange.answer])
        return exchange

    def update_unfinished_answer(self, answer_id: str, **values: object) -> None:
        """Do nothing once the answer has ended, so that a late write cannot follow a stop."""
        self._update_answer(answer_id, MessageStatus.ANSWERING, values)

    def reset_answer(self, answer: AssistantMessage, agent_name: str | None) -> AssistantMessage:
        values = {
            "status": MessageStatus.ANSWERING,
            "text": "",
            "failure_reason": None,
            "agent_name": agent_name,
        }
        self._update_answer(answer.id, answer.status, values)
        return self.get_answer(answer.id)

    def fail_unfinished_answers(self, failure_reason: str) -> None:
        """Publishes nothing, because it runs before the host accepts connections."""
        with self._database.begin() as session:
            session.execute(
                update(Message)
                .filter_by(status=MessageStatus.ANSWERING)
                .values(
                    status=MessageStatus.FAILED,
                    failure_reason=failure_reason,
                    revision=Message.revision + 1,
                )
            )

    def _update_answer(
        self, answer_id: str, expected_status: MessageStatus, values: Mapping[str, object]
    ) -> None:
        statement = update(Message).filter_by(id=answer_id, status=expected_status)
        statement = statement.values(revision=Message.revision + 1, **values)
        with self._database.begin() as session:
            rows = session.scalars(statement.returning(Message))
            updated_answers = [AssistantMessage.model_validate(row) for row in rows]
        self._publish_messages(updated_answers)

    def _publish_messages(self, messages: Sequence[AssistantMessage]) -> None:
        for message in messages:
            self._event_hub.publish_frame(AssistantMessageFrame(message=message))


def _get_answer_row(session: Session, answer_id: str) -> Message:
    answer = session.scalar(select(Message).filter_by(id=answer_id, role=MessageRole.STEWARD))
    if answer is None:
        raise NotFoundError("answer_not_found", f"No answer has the id {answer_id!r}.")
    return answer


def _read_exchange(question: Message, answer: Message) -> Exchange:
    return Exchange.model_validate({"question": question, "answer": answer})
