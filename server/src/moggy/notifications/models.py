from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from moggy.database import Base, generate_id, get_current_time
from moggy.notifications.schemas import NotificationKind


class Subscription(Base):
    """A paired device's content key, encrypted to its public key, and its preferences."""

    __tablename__ = "subscriptions"

    device_id: Mapped[str] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
    )
    wrapped_key: Mapped[str]
    proposals: Mapped[bool] = mapped_column(default=True)
    blocked: Mapped[bool] = mapped_column(default=True)
    finished: Mapped[bool] = mapped_column(default=True)
    waiting: Mapped[bool] = mapped_column(default=True)

    def accepts_kind(self, kind: NotificationKind) -> bool:
        preferences = {
            NotificationKind.PROPOSAL: self.proposals,
            NotificationKind.BLOCKED: self.blocked,
            NotificationKind.FINISHED: self.finished,
            NotificationKind.WAITING: self.waiting,
        }
        return preferences.get(kind, True)


class OutboxEntry(Base):
    """One notification for one device. It lasts until its card moves on or it expires."""

    __tablename__ = "outbox_entries"

    id: Mapped[str] = mapped_column(primary_key=True)
    device_id: Mapped[str] = mapped_column(
        ForeignKey("subscriptions.device_id", ondelete="CASCADE"), index=True
    )
    # The entries that announce one event to several devices share it.
    event_id: Mapped[str]
    card_id: Mapped[str | None] = mapped_column(
        ForeignKey("cards.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[NotificationKind]
    # None once the device has acknowledged the entry.
    envelope_json: Mapped[str | None]
    # False once any device has acknowledged the event, or an email has covered it.
    needs_reminder: Mapped[bool]
    created_at: Mapped[datetime]


class PendingEmail(Base):
    """An announcement that the SMTP server has not accepted yet."""

    __tablename__ = "pending_emails"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    subject: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class LastReminder(Base):
    """Keeps the reminder rate limit across restarts. The table holds at most one row."""

    __tablename__ = "last_reminder"

    sent_at: Mapped[datetime] = mapped_column(primary_key=True)
