"""The per-install secrets, created on first use."""

import os
import secrets
from collections.abc import Callable
from contextlib import suppress
from functools import cached_property
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import cast

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa


class HostKeys:
    def __init__(self, data_directory: Path) -> None:
        self._data_directory = data_directory

    @cached_property
    def token_secret(self) -> str:
        path = self._data_directory / "token_secret"
        return _read_or_create_secret(path, lambda: secrets.token_hex(32).encode()).decode()

    @cached_property
    def private_key(self) -> rsa.RSAPrivateKey:
        pem = _read_or_create_secret(self._data_directory / "host_key.pem", _generate_private_key)
        return cast(rsa.RSAPrivateKey, serialization.load_pem_private_key(pem, password=None))

    @property
    def public_key_pem(self) -> str:
        public_key = self.private_key.public_key()
        return public_key.public_bytes(
            serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
        ).decode()


def _generate_private_key() -> bytes:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048).private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )


def _read_or_create_secret(path: Path, generate_secret: Callable[[], bytes]) -> bytes:
    if not path.exists():
        # A hard link publishes the complete file, and fails if another process was first.
        with NamedTemporaryFile(dir=path.parent) as file, suppress(FileExistsError):
            file.write(generate_secret())
            file.flush()
            os.link(file.name, path)
    return path.read_bytes()
