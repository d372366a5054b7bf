from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from moggy.database import Base, get_current_time


class MessageRole(StrEnum):
    USER = "user"
    STEWARD = "steward"


class MessageStatus(StrEnum):
    ANSWERING = "answering"
    SENT = "sent"
    STOPPED = "stopped"
    FAILED = "failed"


class Attachment(Base):
    """An uploaded photo. Its bytes are in the attachments directory."""

    __tablename__ = "assistant_attachments"

    id: Mapped[str] = mapped_column(primary_key=True)
    project_id: Mapped[str] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    # None until a question refers to the upload.
    message_id: Mapped[str | None] = mapped_column(
        ForeignKey("assistant_messages.id", ondelete="CASCADE"), index=True
    )
    mime: Mapped[str]
    byte_count: Mapped[int]
    thumbnail_uri: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Message(Base):
    __tablename__ = "assistant_messages"
    __table_args__ = (Index(None, "project_id", "sequence_number"),)

    sequence_number: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(unique=True)
    project_id: Mapped[str] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    role: Mapped[MessageRole]
    status: Mapped[MessageStatus] = mapped_column(index=True)
    text: Mapped[str] = mapped_column(default="")
    # Increases with every change, so that the app can order responses and events.
    revision: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # Questions only.
    quotes: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    focus: Mapped[dict[str, Any]] = mapped_column(JSON, default=dict)
    attachments: Mapped[list[Attachment]] = relationship(
        order_by=Attachment.created_at, lazy="selectin"
    )

    # Answers only.
    question_id: Mapped[str | None] = mapped_column(unique=True)
    # None marks an answer from the records alone.
    agent_name: Mapped[str | None]
    sources: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    failure_reason: Mapped[str | None]
