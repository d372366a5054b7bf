from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, select
from sqlalchemy.orm import Mapped, Session, mapped_column

from moggy.database import Base, generate_id, get_current_time


class FollowUpStatus(StrEnum):
    ANSWERING = "answering"
    ANSWERED = "answered"
    FAILED = "failed"


class FollowUp(Base):
    """The user's question about a blocked card, and its answer."""

    __tablename__ = "follow_ups"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    card_id: Mapped[str] = mapped_column(ForeignKey("cards.id", ondelete="CASCADE"), index=True)
    question: Mapped[str]
    status: Mapped[FollowUpStatus]
    # The card's agent, such as "codex-1", or the CLI that reads the card's records.
    responder_name: Mapped[str]
    is_from_records: Mapped[bool]
    answer: Mapped[str | None]
    failure_reason: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


def list_follow_ups(session: Session, card_id: str) -> list[FollowUp]:
    statement = select(FollowUp).where(FollowUp.card_id == card_id).order_by(FollowUp.created_at)
    return list(session.scalars(statement))
