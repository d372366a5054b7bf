"""A device's side of the envelope format and of the outbox protocol."""

import json
from base64 import b64decode
from contextlib import contextmanager

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import padding
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.serialization import load_pem_public_key
from sqlalchemy import select

from moggy.cards.models import Card
from moggy.cards.schemas import CardCreate
from moggy.cards.states import CardAction, CardCreator
from moggy.notifications.models import OutboxEntry
from tests.support.host import get_device_private_key, receive_frame


def decrypt_envelope(envelope, host_public_key_pem, device_private_key):
    """Verify and decrypt `envelope` as docs/notifications.md describes."""
    sha256 = hashes.SHA256()
    signed_text = "moggy-notification-v1.{id}.{wrappedKey}.{nonce}.{ciphertext}".format(**envelope)
    load_pem_public_key(host_public_key_pem.encode()).verify(
        b64decode(envelope["signature"]),
        signed_text.encode(),
        padding.PSS(padding.MGF1(sha256), 32),
        sha256,
    )
    oaep = padding.OAEP(padding.MGF1(sha256), sha256, None)
    cipher = AESGCM(device_private_key.decrypt(b64decode(envelope["wrappedKey"]), oaep))
    nonce, ciphertext = b64decode(envelope["nonce"]), b64decode(envelope["ciphertext"])
    return json.loads(cipher.decrypt(nonce, ciphertext, None))


def decrypt_outbox(host, outbox):
    return [
        decrypt_envelope(envelope, host.pairing["hostPublicKey"], get_device_private_key())
        for envelope in outbox["envelopes"]
    ]


def create_headers(pairing):
    return {"Authorization": f"Bearer {pairing['deviceToken']}"}


def receive_outbox(socket):
    return receive_frame(socket, "notifications.outbox")


@contextmanager
def subscribe_device(host, pairing=None):
    """Yield a subscribed socket and its first outbox."""
    headers = create_headers(pairing or host.pairing)
    with host.client.websocket_connect("/events", headers=headers) as socket:
        socket.send_json({"type": "notifications.subscribe"})
        yield socket, receive_outbox(socket)


def read_outbox(host, pairing=None):
    with subscribe_device(host, pairing) as (_, outbox):
        return outbox


def read_payloads(host, pairing=None):
    return decrypt_outbox(host, read_outbox(host, pairing))


def acknowledge_entries(host, entry_ids, pairing=None):
    with subscribe_device(host, pairing) as (socket, _):
        socket.send_json({"type": "notifications.acknowledge", "ids": entry_ids})
        # Frames are handled in order, so the heartbeat confirms the acknowledgement.
        socket.send_json({"type": "ping"})
        receive_frame(socket, "heartbeat")


def list_entries(host):
    with host.core.database.begin() as session:
        return session.scalars(select(OutboxEntry)).all()


def propose_card(host, project_id, title="Count retries", description=""):
    request = CardCreate(title=title, description=description)
    with host.core.database.begin() as session:
        card = host.core.cards.create_card(
            session, project_id, request, CardCreator.AGENT, "codex-1"
        )
    return host.get_card({"id": card.id})


def end_new_card(host, project_id, action, note):
    """Take a card to Blocked or Done in one transaction, so that no agent starts."""
    cards = host.core.cards
    request = CardCreate(title="Fix the rounding")
    with host.core.database.begin() as session:
        card = cards.create_card(session, project_id, request, CardCreator.USER)
        cards.apply_action(session, card, CardAction.APPROVE)
        cards.apply_action(session, card, CardAction.START)
        cards.apply_action(session, card, action, note)
    return host.get_card({"id": card.id})


def set_waiting_reason(host, card, waiting_reason):
    with host.core.database.begin() as session:
        stored_card = session.get_one(Card, card["id"])
        host.core.cards.update_details(session, stored_card, waiting_reason=waiting_reason)
