"""Encrypts a notification to one device and signs it. docs/notifications.md has the format."""

import os
from base64 import b64encode

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import padding, rsa
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from cryptography.hazmat.primitives.serialization import load_pem_public_key

from moggy.database import generate_id
from moggy.devices.host_keys import HostKeys
from moggy.devices.models import Device
from moggy.notifications.schemas import Envelope, NotificationPayload

FORMAT_NAME = "moggy-notification-v1"
_KEY_SIZE_BYTES = 32
_NONCE_SIZE_BYTES = 12
_OAEP = padding.OAEP(padding.MGF1(hashes.SHA256()), hashes.SHA256(), label=None)
# Apple's Security framework verifies only a salt as long as the digest.
_PSS = padding.PSS(padding.MGF1(hashes.SHA256()), padding.PSS.DIGEST_LENGTH)


def wrap_content_key(host_keys: HostKeys, device: Device) -> str:
    """Return the content key of `device`, encrypted to its public key."""
    public_key = load_pem_public_key(device.public_key.encode())
    assert isinstance(public_key, rsa.RSAPublicKey), "Pairing accepts only RSA keys"
    return b64encode(public_key.encrypt(_derive_content_key(host_keys, device.id), _OAEP)).decode()


def create_envelope(
    host_keys: HostKeys, device_id: str, wrapped_key: str, payload: NotificationPayload
) -> Envelope:
    nonce = os.urandom(_NONCE_SIZE_BYTES)
    cipher = AESGCM(_derive_content_key(host_keys, device_id))
    ciphertext = cipher.encrypt(nonce, payload.model_dump_json().encode(), None)
    signed_fields = {
        "id": generate_id(),
        "wrapped_key": wrapped_key,
        "nonce": b64encode(nonce).decode(),
        "ciphertext": b64encode(ciphertext).decode(),
    }
    signed_text = ".".join([FORMAT_NAME, *signed_fields.values()])
    signature = host_keys.private_key.sign(signed_text.encode(), _PSS, hashes.SHA256())
    return Envelope(**signed_fields, signature=b64encode(signature).decode())


def _derive_content_key(host_keys: HostKeys, device_id: str) -> bytes:
    # A derived key is the same in every process and after a restart, yet is never stored. So a
    # device needs one RSA decryption, however many processes wrote to its outbox.
    info = f"{FORMAT_NAME}.{device_id}".encode()
    derivation = HKDF(hashes.SHA256(), _KEY_SIZE_BYTES, salt=None, info=info)
    return derivation.derive(host_keys.token_secret.encode())
