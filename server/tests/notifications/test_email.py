from datetime import timedelta

import pytest
from aiosmtplib import SMTPException

from moggy.database import get_current_time
from moggy.notifications.mailer import Mailer
from moggy.notifications.schemas import EmailStatus
from moggy.notifications.smtp import send_email
from tests.notifications.smtp_server import PASSWORD, SmtpServer
from tests.notifications.support import acknowledge_entries, propose_card, read_outbox
from tests.support.polling import wait_until


@pytest.fixture
def start_server(tmp_path):
    servers = []

    def start(security="starttls"):
        servers.append(SmtpServer(tmp_path / "smtp.pem", security))
        servers[-1].controller.start()
        return servers[-1]

    yield start
    for started_server in servers:
        started_server.controller.stop()


@pytest.fixture
def server(start_server):
    return start_server()


@pytest.fixture
def mailer(host, server):
    """A mailer that no scheduler runs, so that a test chooses the time."""
    return Mailer(server.create_settings(), host.core.database)


def send_after(mailer, minutes):
    mailer.send_due_emails(get_current_time() + timedelta(minutes=minutes))


def test_no_reminder_is_sent_before_5_minutes(host, project_id, mailer, server):
    propose_card(host, project_id)

    send_after(mailer, minutes=4)

    assert server.messages == []


def test_one_reminder_without_card_text_covers_all_notifications(host, project_id, mailer, server):
    propose_card(host, project_id, "Rotate the key")
    propose_card(host, project_id, "Count retries")

    send_after(mailer, minutes=5)
    send_after(mailer, minutes=60)

    [message] = server.messages
    assert (message["To"], message["Subject"]) == (
        "sam@example.com",
        "Moggy: Update from your computer",
    )
    assert message.get_content().strip() == (
        "A notification hasn’t reached your phone. Open Moggy to see it."
    )


@pytest.mark.parametrize(("minutes", "expected_count"), [(34, 1), (36, 2)])
def test_reminders_are_30_minutes_apart_across_a_restart(
    host, project_id, mailer, server, minutes, expected_count
):
    propose_card(host, project_id)
    send_after(mailer, minutes=5)
    propose_card(host, project_id)

    send_after(Mailer(server.create_settings(), host.core.database), minutes)

    assert len(server.messages) == expected_count


def test_no_reminder_is_sent_once_any_device_has_acknowledged(host, project_id, mailer, server):
    host.pair_device("Unused tablet")
    propose_card(host, project_id)
    acknowledge_entries(host, read_outbox(host)["activeIds"])

    send_after(mailer, minutes=5)

    assert server.messages == []


def test_no_reminder_is_sent_for_a_card_that_has_moved_on(host, project_id, mailer, server):
    host.post_action(propose_card(host, project_id), "reject")

    send_after(mailer, minutes=5)

    assert server.messages == []


def test_a_pairing_is_announced_by_email(start_host, server):
    host = start_host(email=server.create_settings())

    [message] = wait_until(lambda: server.messages)

    assert message["Subject"] == "Moggy: A new device was paired"
    assert "“Test phone”" in message.get_content()
    assert host.client.get("/notifications/settings").json()["emailStatus"] == "on"


def test_an_announcement_that_failed_is_sent_later(start_host, server, caplog):
    host = start_host(email=server.create_settings(password="wrong"))
    wait_until(lambda: "Cannot send email through 127.0.0.1" in caplog.text)
    email_status = host.client.get("/notifications/settings").json()["emailStatus"]

    Mailer(server.create_settings(), host.core.database).send_due_emails()

    assert email_status == "failing"
    assert [message["Subject"] for message in server.messages] == ["Moggy: A new device was paired"]


def test_a_failure_is_not_retried_at_once(host, project_id, server):
    mailer = Mailer(server.create_settings(password="wrong"), host.core.database)
    propose_card(host, project_id)
    send_after(mailer, minutes=5)
    server.received_passwords.clear()

    send_after(mailer, minutes=6)

    assert (mailer.status, server.received_passwords) == (EmailStatus.FAILING, [])


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_a_message_is_sent_with_the_password_over_tls(start_server, security):
    server = start_server(security)

    send_email(server.create_settings(security=security), "Subject", "Body")

    assert (len(server.messages), server.received_passwords) == (1, [PASSWORD])


def test_a_server_without_starttls_receives_no_password(start_server):
    server = start_server("plaintext")

    with pytest.raises(SMTPException, match="STARTTLS"):
        send_email(server.create_settings(), "Subject", "Body")

    assert server.received_passwords == []


def test_a_server_with_an_untrusted_certificate_receives_no_password(server):
    with pytest.raises(OSError, match="CERTIFICATE_VERIFY_FAILED"):
        send_email(server.create_settings(ca_file=None), "Subject", "Body")

    assert server.received_passwords == []
