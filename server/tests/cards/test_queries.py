from datetime import UTC, datetime

from moggy.cards.models import Card
from moggy.cards.queries import PAGE_SIZE
from moggy.cards.states import CardCreator, CardState

FIXED_TIME = datetime(2027, 1, 5, tzinfo=UTC)


def insert_cards(host, project_id, state, card_count=1, **fields):
    """Insert cards with equal times, so that only the id orders them."""
    with host.core.database.begin() as session:
        session.add_all(
            Card(
                project_id=project_id,
                title=state,
                description="",
                state=state,
                created_by=CardCreator.USER,
                created_at=FIXED_TIME,
                updated_at=FIXED_TIME,
                **fields,
            )
            for _ in range(card_count)
        )


def get_page(host, project_id, **parameters):
    return host.client.get("/cards", params={"projectId": project_id, **parameters}).json()


def test_board_has_all_open_cards_and_one_page_of_done_cards(host, project_id):
    insert_cards(host, project_id, CardState.PROPOSED, PAGE_SIZE + 5)
    insert_cards(host, project_id, CardState.DONE, PAGE_SIZE + 5)

    states = [card["state"] for card in get_page(host, project_id)["cards"]]

    assert (states.count("proposed"), states.count("done")) == (PAGE_SIZE + 5, PAGE_SIZE)


def test_paging_neither_skips_nor_repeats(host, project_id):
    insert_cards(host, project_id, CardState.DONE, PAGE_SIZE + 5)

    first_page = get_page(host, project_id)
    second_page = get_page(host, project_id, state="done", cursor=first_page["nextCursor"])

    card_ids = [card["id"] for card in first_page["cards"] + second_page["cards"]]
    assert len(card_ids) == len(set(card_ids)) == PAGE_SIZE + 5
    assert second_page["nextCursor"] is None


def test_closed_cards_leave_the_board(host, project_id):
    insert_cards(host, project_id, CardState.REJECTED)

    assert get_page(host, project_id)["cards"] == []


def test_closed_cards_are_listed_by_state(host, project_id):
    insert_cards(host, project_id, CardState.REJECTED)
    insert_cards(host, project_id, CardState.CANCELLED)

    assert len(get_page(host, project_id, state=["rejected", "cancelled"])["cards"]) == 2


def test_malformed_cursor_is_named(host, project_id):
    assert get_page(host, project_id, cursor="page-2")["code"] == "invalid_cursor"


def test_project_counts_each_column(host, project_id):
    insert_cards(host, project_id, CardState.BLOCKED, 2)
    insert_cards(host, project_id, CardState.DONE, 3)
    insert_cards(host, project_id, CardState.REJECTED)

    counts = host.client.get("/projects").json()["projects"][0]["counts"]

    assert counts == {"proposed": 0, "approved": 0, "inProgress": 0, "blocked": 2, "done": 3}


def test_attention_cards_are_the_blocked_waiting_and_proposed_ones(host, project_id):
    for state in (CardState.PROPOSED, CardState.IN_PROGRESS, CardState.BLOCKED, CardState.DONE):
        insert_cards(host, project_id, state)
    insert_cards(host, project_id, CardState.IN_PROGRESS, waiting_reason="May I?")

    cards = host.client.get("/projects").json()["attentionCards"]

    assert sorted(card["state"] for card in cards) == ["blocked", "in_progress", "proposed"]


def test_times_are_utc(host, project_id):
    insert_cards(host, project_id, CardState.DONE)

    assert get_page(host, project_id)["cards"][0]["updatedAt"] == "2027-01-05T00:00:00Z"
