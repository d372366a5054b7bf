from datetime import datetime
from enum import StrEnum
from typing import Literal

from pydantic import Field

from moggy.events.schemas import ClientFrame, ServerFrame
from moggy.schemas import ApiModel, StorableText


class NotificationKind(StrEnum):
    PROPOSAL = "proposal"
    BLOCKED = "blocked"
    FINISHED = "finished"
    WAITING = "waiting"
    PAIRING = "pairing"
    TEST = "test"


class CardReference(ApiModel):
    id: str
    project_id: str
    title: str
    updated_at: datetime


class NotificationPayload(ApiModel):
    """The plaintext. The host words it, so that the app and the iOS extension show the same."""

    kind: NotificationKind
    title: str
    subtitle: str | None = None
    body: str
    card: CardReference | None = None
    created_at: datetime


class Envelope(ApiModel):
    """An encrypted and signed `NotificationPayload`. Every field but `id` is base64."""

    id: str
    wrapped_key: str
    nonce: str
    ciphertext: str
    signature: str


class NotificationPreferences(ApiModel):
    proposals: bool
    blocked: bool
    finished: bool
    waiting: bool


class NotificationPreferencesUpdate(ApiModel):
    """An absent field keeps its value."""

    proposals: bool | None = None
    blocked: bool | None = None
    finished: bool | None = None
    waiting: bool | None = None


class EmailStatus(StrEnum):
    OFF = "off"
    ON = "on"
    FAILING = "failing"


class NotificationSettings(ApiModel):
    preferences: NotificationPreferences
    email_status: EmailStatus


class OutboxFrame(ServerFrame):
    """A device's outbox, sent on request and after every change."""

    type: Literal["notifications.outbox"] = "notifications.outbox"
    envelopes: list[Envelope] = Field(
        description="Unacknowledged envelopes that this connection has not received, oldest first."
    )
    active_ids: list[str] = Field(
        description="Every notification that still applies. The device withdraws all others."
    )


class SubscribeFrame(ClientFrame):
    """Requests the outbox now, and its changes for as long as the connection lasts."""

    type: Literal["notifications.subscribe"] = "notifications.subscribe"


class AcknowledgeFrame(ClientFrame):
    type: Literal["notifications.acknowledge"] = "notifications.acknowledge"
    ids: list[StorableText] = Field(max_length=1000)
