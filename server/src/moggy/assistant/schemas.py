from datetime import datetime
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, model_validator

from moggy.assistant.models import MessageRole, MessageStatus
from moggy.cards.states import CardState
from moggy.events.schemas import ServerFrame
from moggy.git.schemas import CommitHash
from moggy.schemas import ApiModel, reject_unstorable_characters

MAX_PHOTO_COUNT = 4
MAX_QUOTE_COUNT = 4
ID_PATTERN = r"^[0-9a-f]{32}$"

_STORABLE = AfterValidator(reject_unstorable_characters)
ClientId = Annotated[str, Field(pattern=ID_PATTERN)]
ShortText = Annotated[str, Field(min_length=1, max_length=1000), _STORABLE]
LongText = Annotated[str, Field(max_length=8000), _STORABLE]


class CodeQuote(ApiModel):
    path: ShortText
    start_line: int = Field(ge=1)
    end_line: int = Field(ge=1)
    text: LongText

    @model_validator(mode="after")
    def check_line_order(self) -> Self:
        if self.end_line < self.start_line:
            raise ValueError("endLine must not be less than startLine")
        return self


class ScreenFocus(ApiModel):
    """What the user has open, which "this" in a question refers to."""

    card_id: ShortText | None = None
    path: ShortText | None = None
    commit_hash: CommitHash | None = None


class QuestionCreate(ApiModel):
    id: ClientId = Field(description="Chosen by the client, so that a repeated request asks once.")
    text: LongText = ""
    quotes: list[CodeQuote] = Field(default=[], max_length=MAX_QUOTE_COUNT)
    attachment_ids: list[ClientId] = Field(default=[], max_length=MAX_PHOTO_COUNT)
    focus: ScreenFocus = ScreenFocus()

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if not (self.text.strip() or self.quotes or self.attachment_ids):
            raise ValueError("A question needs text, a quote or a photo")
        return self


class AnswerRetryRequest(ApiModel):
    revision: int = Field(description="The failed revision. A repeated request restarts nothing.")


class AnswerSource(ApiModel):
    kind: Literal["card", "commit", "file"]
    reference: str = Field(description="A card id, a commit hash or a project-relative path.")
    label: str
    line_number: int | None = None
    card_state: CardState | None = None


class AttachmentRead(ApiModel):
    id: str
    mime: str
    byte_count: int = Field(alias="bytes")
    thumbnail_uri: str | None


class AssistantMessage(ApiModel):
    id: str
    sequence_number: int
    project_id: str
    role: MessageRole
    status: MessageStatus
    text: str
    revision: int
    created_at: datetime
    quotes: list[CodeQuote]
    attachments: list[AttachmentRead]
    question_id: str | None
    agent_name: str | None = Field(description="Null for an answer from the records alone.")
    sources: list[AnswerSource]
    failure_reason: str | None


class MessagePage(ApiModel):
    messages: list[AssistantMessage] = Field(description="Oldest first.")
    has_older: bool


class Exchange(ApiModel):
    question: AssistantMessage
    answer: AssistantMessage


class StewardInfo(ApiModel):
    agent_name: str | None = Field(description="Null if answers come from the records alone.")
    problem: str | None = Field(description="Why the agent named in config.toml cannot answer.")


class AssistantMessageFrame(ServerFrame):
    """A new or changed message. While an answer streams, `text` is all of it so far."""

    type: Literal["assistant.message"] = "assistant.message"
    message: AssistantMessage
