from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Form, Path, Query, UploadFile

from moggy.assistant.answerer import Answerer
from moggy.assistant.attachments import AttachmentStore
from moggy.assistant.records import RecordReader
from moggy.assistant.schemas import (
    ID_PATTERN,
    AnswerRetryRequest,
    AssistantMessage,
    AttachmentRead,
    Exchange,
    MessagePage,
    QuestionCreate,
    StewardInfo,
)
from moggy.assistant.service import Steward
from moggy.assistant.thread import ThreadStore
from moggy.dependencies import depend_on_state
from moggy.projects.dependencies import ProjectIdQuery

MAX_THUMBNAIL_LENGTH = 32_000
MAX_SEQUENCE_NUMBER = 2**31 - 1

StewardDependency = Annotated[Steward, depend_on_state("steward")]
AnswererDependency = Annotated[Answerer, depend_on_state("steward_answerer")]
ThreadDependency = Annotated[ThreadStore, depend_on_state("steward_thread")]
AttachmentsDependency = Annotated[AttachmentStore, depend_on_state("steward_attachments")]
AnswerIdPath = Annotated[str, Path(alias="answerId", pattern=ID_PATTERN)]
ThumbnailField = Annotated[
    str | None,
    Form(
        alias="thumbnailUri",
        max_length=MAX_THUMBNAIL_LENGTH,
        pattern=r"^data:image/jpeg;base64,[A-Za-z0-9+/=]+$",
    ),
]


@asynccontextmanager
async def _run_steward(app: FastAPI) -> AsyncIterator[None]:
    state = app.state
    attachments = AttachmentStore(state.database, state.settings.data_directory / "attachments")
    attachments.delete_unused_photos()
    thread = ThreadStore(state.database, state.event_hub)
    records = RecordReader(state.database, state.dispatcher.panes, state.user_environment)
    answerer = Answerer(state.settings.steward, state.drivers, records, thread, attachments)
    state.steward_attachments = attachments
    state.steward_thread = thread
    state.steward_answerer = answerer
    state.steward = Steward(thread, answerer)
    async with state.steward.run():
        yield


router = APIRouter(prefix="/assistant", lifespan=_run_steward)


@router.get("")
def get_steward_info(answerer: AnswererDependency) -> StewardInfo:
    """The agent CLI that answers questions."""
    return answerer.get_info()


@router.get("/messages")
def list_assistant_messages(
    project_id: ProjectIdQuery,
    thread: ThreadDependency,
    before: Annotated[int | None, Query(ge=0, le=MAX_SEQUENCE_NUMBER)] = None,
) -> MessagePage:
    """The newest page of the thread, or the page that precedes the sequenceNumber `before`."""
    return thread.list_messages(project_id, before)


@router.post("/messages")
async def ask_steward(
    project_id: ProjectIdQuery, body: QuestionCreate, steward: StewardDependency
) -> Exchange:
    """Returns at once. The answer's text follows in `assistant.message` frames."""
    return await steward.ask_question(project_id, body)


@router.get("/answers/{answerId}")
def get_answer(answer_id: AnswerIdPath, thread: ThreadDependency) -> AssistantMessage:
    return thread.get_answer(answer_id)


@router.post("/answers/{answerId}/stop")
async def stop_answer(answer_id: AnswerIdPath, steward: StewardDependency) -> AssistantMessage:
    return await steward.stop_answer(answer_id)


@router.post("/answers/{answerId}/retry")
async def retry_answer(
    answer_id: AnswerIdPath, body: AnswerRetryRequest, steward: StewardDependency
) -> AssistantMessage:
    """Answers the same question again, in place of a failed or stopped answer."""
    return await steward.retry_answer(answer_id, body.revision)


@router.put("/attachments/{attachmentId}")
def upload_attachment(
    project_id: ProjectIdQuery,
    attachment_id: Annotated[str, Path(alias="attachmentId", pattern=ID_PATTERN)],
    photo: UploadFile,
    attachments: AttachmentsDependency,
    thumbnail_uri: ThumbnailField = None,
) -> AttachmentRead:
    """Stores one JPEG or PNG of at most 2 MB, for a question's `attachmentIds`."""
    content = photo.file.read()
    return attachments.save_photo(project_id, attachment_id, content, thumbnail_uri)
