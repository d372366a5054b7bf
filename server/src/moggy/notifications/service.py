"""Writes to the outbox, inside the transaction of the event that a notification announces."""

from collections.abc import Callable

from sqlalchemy import ColumnElement, delete, select, true
from sqlalchemy.orm import Session

from moggy.cards.models import Card
from moggy.cards.states import CardCreator, CardState
from moggy.database import Database, call_after_commit, generate_id
from moggy.devices.host_keys import HostKeys
from moggy.devices.models import Device
from moggy.errors import UnauthorizedError
from moggy.notifications import payloads
from moggy.notifications.envelope import create_envelope, wrap_content_key
from moggy.notifications.models import OutboxEntry, Subscription
from moggy.notifications.schemas import (
    NotificationKind,
    NotificationPayload,
    NotificationPreferences,
    NotificationPreferencesUpdate,
)

_KINDS_BY_STATE = {
    CardState.PROPOSED: NotificationKind.PROPOSAL,
    CardState.BLOCKED: NotificationKind.BLOCKED,
    CardState.DONE: NotificationKind.FINISHED,
}
_ALL_DEVICES = true()


class NotificationService:
    def __init__(self, database: Database, host_keys: HostKeys) -> None:
        # Called after a commit that added or withdrew an entry.
        self.outbox_listeners: list[Callable[[], None]] = []
        self._database = database
        self._host_keys = host_keys

    def handle_pairing(self, session: Session, device: Device) -> None:
        # The new device has no subscription yet, so only the others are notified.
        self._add_entries(session, payloads.create_pairing_payload(device))
        wrapped_key = wrap_content_key(self._host_keys, device)
        session.add(Subscription(device_id=device.id, wrapped_key=wrapped_key))

    def handle_state_change(self, session: Session, card: Card) -> None:
        self._withdraw_entries(session, OutboxEntry.card_id == card.id)
        # The user has just submitted every proposal that is not an agent's.
        is_own_proposal = card.state is CardState.PROPOSED and card.created_by != CardCreator.AGENT
        if card.state in _KINDS_BY_STATE and not is_own_proposal:
            kind = _KINDS_BY_STATE[card.state]
            self._add_entries(session, payloads.create_card_payload(card, kind))

    def handle_waiting_change(self, session: Session, card: Card) -> None:
        kind = NotificationKind.WAITING
        self._withdraw_entries(session, OutboxEntry.card_id == card.id, OutboxEntry.kind == kind)
        if card.waiting_reason is not None:
            self._add_entries(session, payloads.create_card_payload(card, kind))

    def add_test_notification(self, device_id: str) -> None:
        with self._database.begin() as session:
            payload = payloads.create_test_payload()
            self._add_entries(session, payload, Subscription.device_id == device_id)

    def get_preferences(self, device_id: str) -> NotificationPreferences:
        with self._database.begin() as session:
            return NotificationPreferences.model_validate(_get_subscription(session, device_id))

    def update_preferences(
        self, device_id: str, update: NotificationPreferencesUpdate
    ) -> NotificationPreferences:
        with self._database.begin() as session:
            subscription = _get_subscription(session, device_id)
            for name, is_enabled in update.model_dump(exclude_none=True).items():
                setattr(subscription, name, is_enabled)
            return NotificationPreferences.model_validate(subscription)

    def _add_entries(
        self,
        session: Session,
        payload: NotificationPayload,
        recipient_filter: ColumnElement[bool] = _ALL_DEVICES,
    ) -> None:
        event_id = generate_id()
        # The lock keeps a concurrent revocation from failing the caller's transaction.
        query = select(Subscription).where(recipient_filter)
        for subscription in session.scalars(query.with_for_update(read=True, key_share=True)).all():
            if not subscription.accepts_kind(payload.kind):
                continue
            device_id = subscription.device_id
            envelope = create_envelope(
                self._host_keys, device_id, subscription.wrapped_key, payload
            )
            session.add(
                OutboxEntry(
                    id=envelope.id,
                    device_id=device_id,
                    event_id=event_id,
                    card_id=payload.card.id if payload.card else None,
                    kind=payload.kind,
                    envelope_json=envelope.model_dump_json(),
                    needs_reminder=payload.card is not None,
                    created_at=payload.created_at,
                )
            )
        self._announce_change(session)

    def _withdraw_entries(self, session: Session, *conditions: ColumnElement[bool]) -> None:
        if session.scalars(delete(OutboxEntry).where(*conditions).returning(OutboxEntry.id)).all():
            self._announce_change(session)

    def _announce_change(self, session: Session) -> None:
        for listener in self.outbox_listeners:
            call_after_commit(session, listener)


def _get_subscription(session: Session, device_id: str) -> Subscription:
    subscription = session.get(Subscription, device_id)
    if subscription is None:
        raise UnauthorizedError("unauthorized", "The device token was revoked.")
    return subscription
