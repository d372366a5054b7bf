from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.host import receive_frame


def test_approve_answers_with_the_approved_card(host, project_id):
    card = host.create_card(project_id)

    response = host.post_action(card, "approve")

    assert (response.status_code, response.json()["state"]) == (200, "approved")


def test_history_records_each_transition(host, project_id):
    card = host.wait_for_card(host.approve_new_card(project_id), state="in_progress")

    history = host.post_action(card, "cancel").json()["history"]

    assert [(event["from"], event["to"]) for event in history] == [
        (None, "proposed"),
        ("proposed", "approved"),
        ("approved", "in_progress"),
        ("in_progress", "cancelled"),
    ]


def test_action_with_an_old_updated_at_is_stale(host, project_id):
    card = host.create_card(project_id)
    host.post_action(card, "reject")

    response = host.post_action(card, "approve")

    assert (response.status_code, response.json()["code"]) == (409, "card_stale")


@pytest.mark.parametrize("action", ["redispatch", "cancel"])
def test_proposed_card_refuses_actions_of_other_states(host, project_id, action):
    response = host.post_action(host.create_card(project_id), action)

    assert (response.status_code, response.json()["code"]) == (409, "invalid_transition")


@pytest.mark.parametrize("action", ["approve", "reject", "redispatch", "cancel"])
def test_rejected_card_refuses_every_action(host, project_id, action):
    card = host.post_action(host.create_card(project_id), "reject").json()

    assert host.post_action(card, action).status_code == 409


def test_only_one_of_simultaneous_approvals_succeeds(host, project_id):
    card = host.create_card(project_id)

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: host.post_action(card, "approve"), range(8)))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_transition_is_published_with_the_project_counts(host, project_id):
    card = host.create_card(project_id)

    with host.client.websocket_connect("/events") as socket:
        host.post_action(card, "reject")
        frame = receive_frame(socket, "card.updated")

    assert (frame["card"]["state"], frame["project"]["counts"]["proposed"]) == ("rejected", 0)


def delete_card(host, card):
    return host.client.delete(f"/cards/{card['id']}", params={"updatedAt": card["updatedAt"]})


def test_user_can_delete_their_own_proposal(host, project_id):
    card = host.create_card(project_id)

    delete_card(host, card)

    assert host.client.get(f"/cards/{card['id']}").status_code == 404


def test_card_from_the_assistant_is_not_deletable(host, project_id):
    card = host.create_card(project_id, createdBy="assistant")

    assert delete_card(host, card).json()["code"] == "card_not_deletable"


def test_running_card_is_not_deletable(host, project_id):
    card = host.wait_for_card(host.approve_new_card(project_id), state="in_progress")

    assert delete_card(host, card).json()["code"] == "card_not_deletable"


def test_stale_delete_is_refused(host, project_id):
    card = host.create_card(project_id)
    host.post_action(card, "approve")

    assert delete_card(host, card).json()["code"] == "card_stale"
