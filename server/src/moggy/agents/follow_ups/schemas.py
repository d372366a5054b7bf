from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from moggy.agents.follow_ups.models import FollowUpStatus
from moggy.cards.schemas import CardActionRequest, PromptText
from moggy.cards.text import reject_blank_text
from moggy.events.schemas import ServerFrame
from moggy.schemas import ApiModel


class FollowUpRequest(CardActionRequest):
    question: Annotated[PromptText, AfterValidator(reject_blank_text)]


class FollowUpRead(ApiModel):
    id: str
    card_id: str
    question: str
    status: FollowUpStatus
    responder_name: str
    is_from_records: bool
    answer: str | None
    failure_reason: str | None
    created_at: datetime


class FollowUpList(ApiModel):
    follow_ups: list[FollowUpRead]
    unavailable_reason: str | None = Field(description="Why no question can be answered, if so.")


class FollowUpUpdatedFrame(ServerFrame):
    type: Literal["follow_up.updated"] = "follow_up.updated"
    follow_up: FollowUpRead
