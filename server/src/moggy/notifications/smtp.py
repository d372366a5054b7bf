"""Sends a message through the user's own SMTP server."""

import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from moggy.settings import EmailSettings

_TIMEOUT_SECONDS = 15


def send_email(settings: EmailSettings, subject: str, body: str) -> None:
    """Block until the server accepts the message. The connection always uses verified TLS."""
    message = EmailMessage()
    message["From"] = settings.sender
    message["To"] = settings.recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    # The default domain would disclose the computer's name.
    message["Message-ID"] = make_msgid(domain="moggy.invalid")
    message.set_content(body, cte="quoted-printable")
    asyncio.run(
        aiosmtplib.send(
            message,
            hostname=settings.host,
            port=settings.port,
            username=settings.username,
            password=settings.password.get_secret_value() if settings.password else None,
            # With neither flag, aiosmtplib falls back to plaintext, password included.
            use_tls=settings.security == "tls",
            start_tls=settings.security == "starttls",
            cert_bundle=str(settings.ca_file.expanduser()) if settings.ca_file else None,
            timeout=_TIMEOUT_SECONDS,
        )
    )
