"""Email about new pairings, and about notifications that no device has received."""

import logging
import threading
from datetime import datetime, timedelta

from aiosmtplib import SMTPException
from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from moggy.database import Database, get_current_time
from moggy.devices.models import Device
from moggy.notifications.models import LastReminder, OutboxEntry, PendingEmail
from moggy.notifications.payloads import create_pairing_payload
from moggy.notifications.schemas import EmailStatus
from moggy.notifications.smtp import send_email
from moggy.settings import EmailSettings

REMINDER_DELAY = timedelta(minutes=5)
MIN_REMINDER_INTERVAL = timedelta(minutes=30)
RETRY_DELAY = timedelta(minutes=5)
_REMINDER_SUBJECT = "Update from your computer"
_REMINDER_BODY = "A notification hasn’t reached your phone. Open Moggy to see it."

logger = logging.getLogger(__name__)


class Mailer:
    def __init__(self, settings: EmailSettings, database: Database) -> None:
        self._settings = settings
        self._database = database
        self._failed_at: datetime | None = None
        # A pairing starts a pass besides the periodic one.
        self._lock = threading.Lock()

    @property
    def status(self) -> EmailStatus:
        return EmailStatus.FAILING if self._failed_at else EmailStatus.ON

    def queue_pairing_email(self, session: Session, device: Device) -> None:
        payload = create_pairing_payload(device)
        session.add(PendingEmail(subject=payload.title, body=payload.body))

    def send_due_emails(self, now: datetime | None = None) -> None:
        now = now or get_current_time()
        with self._lock:
            # Rapid retries with a wrong password could lock the user's mail account.
            if self._failed_at and now < self._failed_at + RETRY_DELAY:
                return
            try:
                self._send_pending_emails()
                self._send_due_reminder(now)
            except (SMTPException, OSError, ValueError) as error:
                self._failed_at = now
                logger.warning("Cannot send email through %s: %s", self._settings.host, error)

    def _send_pending_emails(self) -> None:
        with self._database.begin() as session:
            emails = session.scalars(select(PendingEmail).order_by(PendingEmail.created_at)).all()
        for email in emails:
            self._send_email(email.subject, email.body)
            with self._database.begin() as session:
                session.execute(delete(PendingEmail).where(PendingEmail.id == email.id))

    def _send_due_reminder(self, now: datetime) -> None:
        is_due = OutboxEntry.needs_reminder & (OutboxEntry.created_at <= now - REMINDER_DELAY)
        is_recent = LastReminder.sent_at > now - MIN_REMINDER_INTERVAL
        with self._database.begin() as session:
            has_due_entry = session.scalar(select(OutboxEntry.id).where(is_due).limit(1))
            has_recent_reminder = session.scalar(select(LastReminder).where(is_recent))
        if not has_due_entry or has_recent_reminder:
            return
        self._send_email(_REMINDER_SUBJECT, _REMINDER_BODY)
        with self._database.begin() as session:
            is_covered = OutboxEntry.created_at <= now
            session.execute(update(OutboxEntry).where(is_covered).values(needs_reminder=False))
            session.execute(delete(LastReminder))
            session.add(LastReminder(sent_at=now))

    def _send_email(self, subject: str, body: str) -> None:
        send_email(self._settings, f"Moggy: {subject}", body)
        self._failed_at = None
