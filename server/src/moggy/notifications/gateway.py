"""Delivers each device's outbox over its event socket."""

import asyncio
import threading
from datetime import datetime, timedelta

from sqlalchemy import delete, select, update

from moggy.database import Database, get_current_time
from moggy.events.hub import Connection, EventHub
from moggy.notifications.models import OutboxEntry
from moggy.notifications.schemas import AcknowledgeFrame, Envelope, OutboxFrame, SubscribeFrame

ENTRY_LIFETIME = timedelta(days=7)
MAX_ACTIVE_ENTRY_COUNT = 200


class PushGateway:
    def __init__(self, database: Database, event_hub: EventHub) -> None:
        self._database = database
        # For each subscribed connection, the active ids of the last frame that it was sent.
        self._sent_ids: dict[Connection, set[str]] = {}
        # Reading under the lock keeps frames in order when several threads commit at once.
        self._lock = threading.Lock()
        event_hub.add_handler(SubscribeFrame, self._handle_subscription)
        event_hub.add_handler(AcknowledgeFrame, self._handle_acknowledgement)
        event_hub.disconnect_listeners.append(self._handle_disconnection)

    def publish_changes(self) -> None:
        """Send its outbox to each subscribed connection whose outbox has changed."""
        with self._lock:
            for connection, sent_ids in self._sent_ids.items():
                frame = self._read_outbox(connection.device_id, sent_ids)
                if set(frame.active_ids) != sent_ids:
                    self._send_outbox(connection, frame)

    def delete_expired_entries(self) -> None:
        with self._database.begin() as session:
            session.execute(delete(OutboxEntry).where(OutboxEntry.created_at < _get_expiry_time()))
        self.publish_changes()

    async def _handle_subscription(self, connection: Connection, _: SubscribeFrame) -> None:
        await asyncio.to_thread(self._add_subscriber, connection)

    async def _handle_acknowledgement(
        self, connection: Connection, frame: AcknowledgeFrame
    ) -> None:
        await asyncio.to_thread(self._acknowledge_entries, connection.device_id, frame.ids)

    async def _handle_disconnection(self, connection: Connection) -> None:
        await asyncio.to_thread(self._remove_subscriber, connection)

    def _add_subscriber(self, connection: Connection) -> None:
        with self._lock:
            # The connection may have closed while this call waited for the lock.
            if not connection.close_requested.is_set():
                self._send_outbox(connection, self._read_outbox(connection.device_id, set()))

    def _remove_subscriber(self, connection: Connection) -> None:
        with self._lock:
            self._sent_ids.pop(connection, None)

    def _send_outbox(self, connection: Connection, frame: OutboxFrame) -> None:
        self._sent_ids[connection] = set(frame.active_ids)
        connection.send(frame)

    def _read_outbox(self, device_id: str, sent_ids: set[str]) -> OutboxFrame:
        with self._database.begin() as session:
            newest_entries = session.execute(
                select(OutboxEntry.id, OutboxEntry.envelope_json)
                .where(OutboxEntry.device_id == device_id)
                .where(OutboxEntry.created_at >= _get_expiry_time())
                .order_by(OutboxEntry.created_at.desc())
                .limit(MAX_ACTIVE_ENTRY_COUNT)
            ).all()
        envelopes = [
            Envelope.model_validate_json(envelope_json)
            for entry_id, envelope_json in reversed(newest_entries)
            if envelope_json is not None and entry_id not in sent_ids
        ]
        return OutboxFrame(envelopes=envelopes, active_ids=[entry.id for entry in newest_entries])

    def _acknowledge_entries(self, device_id: str, entry_ids: list[str]) -> None:
        is_acknowledged = (OutboxEntry.device_id == device_id) & OutboxEntry.id.in_(entry_ids)
        with self._database.begin() as session:
            event_ids = session.scalars(
                update(OutboxEntry)
                .where(is_acknowledged)
                .values(envelope_json=None)
                .returning(OutboxEntry.event_id)
            ).all()
        # Two devices that acknowledge one event would deadlock in a single transaction.
        with self._database.begin() as session:
            session.execute(
                update(OutboxEntry)
                .where(OutboxEntry.event_id.in_(event_ids))
                .values(needs_reminder=False)
            )


def _get_expiry_time() -> datetime:
    return get_current_time() - ENTRY_LIFETIME
