import base64
import uuid

from moggy.cards.schemas import CardCreate
from moggy.cards.states import CardAction, CardCreator
from tests.support.polling import wait_until

BLOCKED_REASON = "The contract tests need PAYMENTS_TEST_KEY."
# One red pixel.
PNG_BYTES = base64.b64decode(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4z8AAAAMBAQDJ/pLvAAAAAElFTkSuQmCC"
)
QUOTE = {"path": "client.py", "startLine": 12, "endLine": 13, "text": "retry_limit = 5\nsend()"}


class StewardClient:
    """One project's steward, through the HTTP API."""

    def __init__(self, host, project_id):
        self.host = host
        self.project_id = project_id
        self._params = {"projectId": project_id}

    def add_ended_card(self, title, action=CardAction.BLOCK, note=BLOCKED_REASON, description=""):
        """Return the id of a card that `action` has ended, without running an agent."""
        cards = self.host.core.cards
        request = CardCreate(title=title, description=description)
        with self.host.core.database.begin() as session:
            card = cards.create_card(session, self.project_id, request, CardCreator.USER)
            cards.apply_action(session, card, CardAction.APPROVE)
            cards.apply_action(session, card, CardAction.START)
            cards.apply_action(session, card, action, note)
        return card.id

    def upload_photo(self, content=PNG_BYTES, attachment_id=None, **form_fields):
        return self.host.client.put(
            f"/assistant/attachments/{attachment_id or uuid.uuid4().hex}",
            params=self._params,
            files={"photo": ("photo.png", content, "image/png")},
            data=form_fields,
        )

    def post_question(self, text, **fields):
        body = {"id": uuid.uuid4().hex, "text": text, **fields}
        return self.host.client.post("/assistant/messages", params=self._params, json=body)

    def start_answer(self, text, **fields):
        return self.post_question(text, **fields).raise_for_status().json()["answer"]

    def get_answer(self, answer):
        return self.host.client.get(f"/assistant/answers/{answer['id']}").raise_for_status().json()

    def wait_for_answer(self, answer):
        wait_until(lambda: self.get_answer(answer)["status"] != "answering")
        return self.get_answer(answer)

    def ask_question(self, text, **fields):
        return self.wait_for_answer(self.start_answer(text, **fields))

    def post_action(self, answer, action):
        url = f"/assistant/answers/{answer['id']}/{action}"
        response = self.host.client.post(url, json={"revision": answer["revision"]})
        return response.raise_for_status().json()

    def get_page(self, **params):
        response = self.host.client.get("/assistant/messages", params=self._params | params)
        return response.raise_for_status().json()


def list_references(answer):
    return [source["reference"] for source in answer["sources"]]
