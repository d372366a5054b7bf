from sqlalchemy import update

from moggy.cards.states import CardAction
from moggy.database import get_current_time
from moggy.notifications.gateway import ENTRY_LIFETIME
from moggy.notifications.models import OutboxEntry
from tests.notifications.support import (
    acknowledge_entries,
    decrypt_outbox,
    end_new_card,
    list_entries,
    propose_card,
    read_outbox,
    read_payloads,
    receive_outbox,
    subscribe_device,
)


def list_titles(payloads):
    return [payload["card"]["title"] for payload in payloads]


def test_a_connection_receives_each_envelope_once(host, project_id):
    with subscribe_device(host) as (socket, _):
        propose_card(host, project_id, "First")
        propose_card(host, project_id, "Second")
        outboxes = [receive_outbox(socket), receive_outbox(socket)]

    titles = [list_titles(decrypt_outbox(host, outbox)) for outbox in outboxes]
    assert titles == [["First"], ["Second"]]


def test_a_proposal_from_another_process_arrives_live(
    host, project_id, project_directory, run_moggy
):
    with subscribe_device(host) as (socket, _):
        run_moggy("card", "propose", "From the shell", cwd=project_directory)
        outbox = receive_outbox(socket)

    assert list_titles(decrypt_outbox(host, outbox)) == ["From the shell"]


def test_unacknowledged_envelopes_survive_a_restart_in_order(host, start_host, project_id):
    propose_card(host, project_id, "First")
    propose_card(host, project_id, "Second")
    read_outbox(host)
    host.stop()

    # Starting a test host pairs a device, whose announcement comes last.
    *payloads, _ = read_payloads(start_host(), host.pairing)

    assert list_titles(payloads) == ["First", "Second"]


def test_an_acknowledged_envelope_stays_active_and_is_not_sent_again(host, project_id):
    propose_card(host, project_id)
    entry_ids = read_outbox(host)["activeIds"]

    acknowledge_entries(host, entry_ids)

    outbox = read_outbox(host)
    assert (outbox["envelopes"], outbox["activeIds"]) == ([], entry_ids)


def test_a_device_cannot_acknowledge_another_devices_envelope(host):
    other_pairing = host.pair_device("Tablet")
    outbox = read_outbox(host)

    acknowledge_entries(host, outbox["activeIds"], other_pairing)

    assert read_outbox(host) == outbox


def test_an_undelivered_notification_is_dropped_when_its_card_moves_on(host, project_id):
    card = propose_card(host, project_id)

    host.post_action(card, "reject").raise_for_status()

    assert read_outbox(host)["envelopes"] == []


def test_a_delivered_notification_is_withdrawn_when_its_card_moves_on(host, project_id):
    card = end_new_card(host, project_id, CardAction.BLOCK, "No key")
    acknowledge_entries(host, read_outbox(host)["activeIds"])

    with subscribe_device(host) as (socket, _):
        host.post_action(card, "cancel").raise_for_status()
        outbox = receive_outbox(socket)

    assert outbox["activeIds"] == []


def test_a_deleted_card_loses_its_notification(host, project_id):
    card = end_new_card(host, project_id, CardAction.FINISH, "Done")

    host.client.delete(f"/cards/{card['id']}", params={"updatedAt": card["updatedAt"]})

    assert list_entries(host) == []


def test_an_expired_entry_is_not_sent_and_is_deleted(host, project_id):
    propose_card(host, project_id)
    with host.core.database.begin() as session:
        session.execute(update(OutboxEntry).values(created_at=get_current_time() - ENTRY_LIFETIME))

    outbox = read_outbox(host)
    host.app.state.push_gateway.delete_expired_entries()

    assert outbox["envelopes"] == []
    assert list_entries(host) == []


def test_unpairing_deletes_the_devices_outbox(host, project_id):
    propose_card(host, project_id)

    host.client.delete("/device").raise_for_status()

    assert list_entries(host) == []
