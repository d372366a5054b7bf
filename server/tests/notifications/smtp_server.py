"""A real SMTP server on loopback, with a self-signed certificate and a password."""

import ipaddress
import socket
import ssl
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from moggy.settings import EmailSettings

ADDRESS = "127.0.0.1"
PASSWORD = "correct horse"


def write_certificate(pem_path):
    """Write a private key and its certificate for ADDRESS."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test mail server")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ipaddress.ip_address(ADDRESS))]), False
        )
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_pem = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    pem_path.write_bytes(key_pem + certificate.public_bytes(pem))


def find_free_port():
    with socket.create_server((ADDRESS, 0)) as listener:
        return listener.getsockname()[1]


class SmtpServer:
    def __init__(self, pem_path, security):
        """`security` is "starttls", "tls" or "plaintext"."""
        self.messages = []
        self.received_passwords = []
        self._pem_path = pem_path
        write_certificate(pem_path)
        context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        context.load_cert_chain(pem_path)
        self.controller = Controller(
            self,
            hostname=ADDRESS,
            port=find_free_port(),
            server_hostname="localhost",
            ready_timeout=30,
            authenticator=self._authenticate,
            auth_require_tls=security == "starttls",
            tls_context=context if security == "starttls" else None,
            ssl_context=context if security == "tls" else None,
        )

    def create_settings(self, **overrides):
        values = {
            "host": ADDRESS,
            "port": self.controller.port,
            "username": "sam",
            "password": PASSWORD,
            "ca_file": self._pem_path,
            "sender": "moggy@example.com",
            "recipient": "sam@example.com",
        }
        return EmailSettings(**values | overrides)

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (named by aiosmtpd)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def _authenticate(self, server, session, envelope, mechanism, credentials):
        self.received_passwords.append(credentials.password.decode())
        return AuthResult(success=self.received_passwords[-1] == PASSWORD, handled=False)
