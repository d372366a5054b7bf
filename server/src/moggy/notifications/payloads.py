"""The wording of each notification."""

import re

from moggy.cards.models import Card
from moggy.database import get_current_time
from moggy.devices.models import Device
from moggy.notifications.schemas import CardReference, NotificationKind, NotificationPayload

# With a title of 120 characters, these limits keep an envelope under 4 KB.
_MAX_SUBTITLE_BYTES = 80
_MAX_BODY_BYTES = 360
_WHITESPACE_OR_CONTROL = re.compile(r"[\s\x00-\x1f\x7f-\x9f]+")


def create_card_payload(card: Card, kind: NotificationKind) -> NotificationPayload:
    label, body = {
        NotificationKind.PROPOSAL: ("Proposed", _describe_proposal(card)),
        NotificationKind.BLOCKED: ("Blocked", card.blocked_reason),
        NotificationKind.FINISHED: ("Finished", card.summary),
        NotificationKind.WAITING: ("Waiting for you", card.waiting_reason),
    }[kind]
    title = _flatten_text(card.title)
    return NotificationPayload(
        kind=kind,
        title=f"{label}: {title}",
        subtitle=_shorten_text(card.project.name, _MAX_SUBTITLE_BYTES),
        body=_shorten_text(body or "", _MAX_BODY_BYTES),
        card=CardReference(
            id=card.id, project_id=card.project_id, title=title, updated_at=card.updated_at
        ),
        created_at=get_current_time(),
    )


def create_pairing_payload(device: Device) -> NotificationPayload:
    return NotificationPayload(
        kind=NotificationKind.PAIRING,
        title="A new device was paired",
        body=(
            f"“{device.name}” can now control your computer. If that wasn’t you, "
            f"run “moggy device revoke {device.short_id}” there."
        ),
        created_at=get_current_time(),
    )


def create_test_payload() -> NotificationPayload:
    return NotificationPayload(
        kind=NotificationKind.TEST,
        title="Notifications work",
        body="Your computer encrypted this, and only this device can read it.",
        created_at=get_current_time(),
    )


def _describe_proposal(card: Card) -> str:
    origin = f"From {card.proposer_name or 'an agent'}"
    return f"{origin}: {card.description}" if card.description.strip() else origin


def _flatten_text(text: str) -> str:
    """Collapse white space, so that blank lines cannot push text out of a notification."""
    return _WHITESPACE_OR_CONTROL.sub(" ", text).strip()


def _shorten_text(text: str, max_bytes: int) -> str:
    flat_text = _flatten_text(text)
    prefix = flat_text.encode()[:max_bytes].decode(errors="ignore")
    return flat_text if prefix == flat_text else f"{prefix}…"
