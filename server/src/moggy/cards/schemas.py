from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, AwareDatetime, Field

from moggy.cards.states import CardCreator, CardState
from moggy.cards.text import reject_blank_text, reject_invisible_characters
from moggy.events.schemas import ServerFrame
from moggy.schemas import ApiModel, StorableText

CardTitle = Annotated[
    str,
    Field(min_length=1, max_length=120),
    AfterValidator(reject_invisible_characters),
    AfterValidator(reject_blank_text),
]
PromptText = Annotated[str, Field(max_length=4000), AfterValidator(reject_invisible_characters)]


class CardEventRead(ApiModel):
    at: datetime
    from_state: CardState | None = Field(alias="from")
    to_state: CardState = Field(alias="to")
    note: str | None


class CardRead(ApiModel):
    id: str
    project_id: str
    title: str
    description: str
    state: CardState
    created_by: CardCreator
    proposer_name: str | None
    agent_name: str | None
    agent_id: str | None
    attempt_count: int
    queue_reason: str | None
    waiting_reason: str | None
    blocked_reason: str | None
    summary: str | None
    changed_file_count: int | None
    added_line_count: int | None
    deleted_line_count: int | None
    revision: int
    created_at: datetime
    updated_at: datetime
    history: list[CardEventRead]


class CardPage(ApiModel):
    cards: list[CardRead]
    next_cursor: str | None


class CardCreate(ApiModel):
    title: CardTitle
    description: PromptText = ""
    agent_name: StorableText | None = None
    created_by: Literal["user", "assistant"] = "user"
    request_id: str | None = Field(
        default=None,
        pattern=r"^[0-9a-f]{32}$",
        description="Becomes the card's id, so that a repeated request creates no second card.",
    )


class CardActionRequest(ApiModel):
    updated_at: AwareDatetime


class RedispatchRequest(CardActionRequest):
    note: PromptText | None = None


class CardCounts(ApiModel):
    proposed: int = 0
    approved: int = 0
    in_progress: int = 0
    blocked: int = 0
    done: int = 0


class ProjectRead(ApiModel):
    id: str
    name: str
    root_path: str
    counts: CardCounts
    last_activity_at: datetime


class ProjectList(ApiModel):
    projects: list[ProjectRead]
    attention_cards: list[CardRead] = Field(
        description="The newest blocked, waiting and proposed cards of all projects."
    )


class CardUpdatedFrame(ServerFrame):
    type: Literal["card.updated"] = "card.updated"
    card: CardRead
    project: ProjectRead


class CardDeletedFrame(ServerFrame):
    type: Literal["card.deleted"] = "card.deleted"
    card_id: str
    project: ProjectRead


class ProjectsChangedFrame(ServerFrame):
    """A project was added or removed."""

    type: Literal["projects.changed"] = "projects.changed"
