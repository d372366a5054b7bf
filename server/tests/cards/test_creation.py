import pytest

from moggy.cards.schemas import CardCreate
from moggy.cards.service import MAX_AGENT_PROPOSAL_COUNT
from moggy.cards.states import CardCreator
from moggy.errors import ConflictError


def post_card(host, project_id, **fields):
    return host.client.post("/cards", params={"projectId": project_id}, json=fields)


@pytest.mark.parametrize(
    "text",
    [
        "-rf \"a\" 'b' $(reboot) `id`",
        "first\r\nsecond\n\tthird",
        "👩‍👩‍👧 ❤️ 🏴󠁧󠁢󠁳󠁣󠁴󠁿 می‌خواهم 日本語",
        "🐈" * 120,
    ],
)
def test_text_is_stored_unchanged(host, project_id, text):
    card = host.get_card(host.create_card(project_id, text, description=text))

    assert (card["title"], card["description"]) == (text, text)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"title": "   "}, "title: must not be blank"),
        ({"title": "x" * 121}, "title: String should have at most 120 characters"),
        ({"description": "x" * 4001}, "description: String should have at most 4000 characters"),
        ({"title": "a\u202eb"}, "title: contains the invisible control character U+202E"),
        ({"title": "a\x00"}, "title: contains the invisible control character U+0000"),
        (
            {"description": "\x1b[2J"},
            "description: contains the invisible control character U+001B",
        ),
        ({"title": "a\U000e0041"}, "title: contains the invisible control character U+E0041"),
        ({"title": "a\ufe01\ufe02"}, "title: contains the invisible control character U+FE01"),
        ({"agentName": "nobody"}, "No agent is named 'nobody'."),
    ],
)
def test_invalid_card_is_refused_with_its_cause(host, project_id, fields, expected_message):
    response = post_card(host, project_id, **{"title": "Valid"} | fields)

    assert (response.status_code, response.json()["message"]) == (422, expected_message)


def test_lone_surrogate_is_refused(host, project_id):
    response = host.client.post(
        "/cards",
        params={"projectId": project_id},
        content=b'{"title": "\\ud800"}',
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422


def test_client_cannot_claim_that_an_agent_proposed(host, project_id):
    assert post_card(host, project_id, title="Valid", createdBy="agent").status_code == 422


def test_unknown_project_is_named(host):
    assert post_card(host, "missing", title="Valid").json()["code"] == "project_not_found"


def test_repeated_request_creates_one_card(host, project_id):
    for _ in range(2):
        host.create_card(project_id, requestId="a" * 32)

    assert len(host.client.get("/cards", params={"projectId": project_id}).json()["cards"]) == 1


def test_proposals_from_agents_are_limited(host, project_id):
    request = CardCreate(title="An idea")
    with host.core.database.begin() as session:
        for _ in range(MAX_AGENT_PROPOSAL_COUNT):
            host.core.cards.create_card(session, project_id, request, CardCreator.AGENT)

        with pytest.raises(ConflictError, match="100 open proposals"):
            host.core.cards.create_card(session, project_id, request, CardCreator.AGENT)
