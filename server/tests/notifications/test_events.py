"""Which events notify, and what they say."""

import pytest

from moggy.cards.schemas import CardCreate
from moggy.cards.states import CardAction, CardCreator
from tests.notifications.support import (
    create_headers,
    end_new_card,
    list_entries,
    propose_card,
    read_payloads,
    set_waiting_reason,
)


def wait_in_new_card(host, project_id):
    card = host.wait_for_card(host.approve_new_card(project_id), state="in_progress")
    set_waiting_reason(host, card, "Allow npm install?")
    return card


EVENTS_BY_PREFERENCE = {
    "proposals": propose_card,
    "blocked": lambda host, project_id: end_new_card(host, project_id, CardAction.BLOCK, "No key"),
    "finished": lambda host, project_id: end_new_card(host, project_id, CardAction.FINISH, "Done"),
    "waiting": wait_in_new_card,
}


def test_a_blocked_card_names_the_card_the_project_and_the_reason(host, project_id):
    card = end_new_card(host, project_id, CardAction.BLOCK, "The key is missing.")

    [payload] = read_payloads(host)

    assert payload["title"] == "Blocked: Fix the rounding"
    assert payload["subtitle"] == "billing-api"
    assert payload["body"] == "The key is missing."
    assert payload["card"] == {key: card[key] for key in ("id", "projectId", "title", "updatedAt")}


def test_a_finished_card_shows_its_summary(host, project_id):
    end_new_card(host, project_id, CardAction.FINISH, "Tests pass.")

    [payload] = read_payloads(host)

    assert (payload["title"], payload["body"]) == ("Finished: Fix the rounding", "Tests pass.")


def test_a_waiting_agent_shows_its_question(host, project_id):
    wait_in_new_card(host, project_id)

    [payload] = read_payloads(host)

    assert payload["title"] == "Waiting for you: Fix the rounding"
    assert payload["body"] == "Allow npm install?"


def test_an_agent_that_resumes_withdraws_its_notification(host, project_id):
    card = wait_in_new_card(host, project_id)

    set_waiting_reason(host, card, None)

    assert read_payloads(host) == []


@pytest.mark.parametrize(
    ("description", "expected_body"),
    [
        ("", "From codex-1"),
        ("Add a counter." + "\n" * 500 + "Then push.", "From codex-1: Add a counter. Then push."),
        ("退" * 4000, "From codex-1: " + "退" * 115 + "…"),
    ],
    ids=["empty", "blank lines", "long"],
)
def test_a_proposal_shows_its_origin_and_the_start_of_its_description(
    host, project_id, description, expected_body
):
    propose_card(host, project_id, "Count retries", description)

    [payload] = read_payloads(host)

    assert (payload["title"], payload["body"]) == ("Proposed: Count retries", expected_body)


def test_the_users_own_proposal_does_not_notify(host, project_id):
    host.create_card(project_id)

    assert read_payloads(host) == []


def test_a_rolled_back_card_leaves_no_notification(host, project_id):
    with host.core.database.begin() as session:
        request = CardCreate(title="Never saved")
        host.core.cards.create_card(session, project_id, request, CardCreator.AGENT)
        session.flush()
        session.rollback()

    assert list_entries(host) == []


@pytest.mark.parametrize("name", EVENTS_BY_PREFERENCE)
def test_a_preference_silences_its_kind_on_that_device_only(host, project_id, name):
    other_pairing = host.pair_device("Tablet")
    host.client.patch("/notifications/preferences", json={name: False}).raise_for_status()

    EVENTS_BY_PREFERENCE[name](host, project_id)

    assert [payload["kind"] for payload in read_payloads(host)] == ["pairing"]
    assert len(read_payloads(host, other_pairing)) == 1


def test_a_preference_update_keeps_the_other_preferences(host):
    host.client.patch("/notifications/preferences", json={"finished": False})
    host.client.patch("/notifications/preferences", json={"waiting": False})

    assert host.client.get("/notifications/settings").json() == {
        "preferences": {"proposals": True, "blocked": True, "finished": False, "waiting": False},
        "emailStatus": "off",
    }


def test_a_pairing_is_announced_to_the_devices_already_paired(host):
    new_pairing = host.pair_device("Pixel 9")

    [payload] = read_payloads(host)

    assert "“Pixel 9”" in payload["body"]
    assert f"moggy device revoke {new_pairing['deviceId'][:8]}" in payload["body"]
    assert read_payloads(host, new_pairing) == []


def test_a_test_notification_goes_to_the_calling_device_only(host):
    other_pairing = host.pair_device("Tablet")

    host.client.post("/notifications/test", headers=create_headers(other_pairing))

    assert [payload["kind"] for payload in read_payloads(host, other_pairing)] == ["test"]
    assert [payload["kind"] for payload in read_payloads(host)] == ["pairing"]
