"""The cards that bear on a question. Their number is fixed, whatever the project's age."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.orm import Session, selectinload

from moggy.cards.models import Card
from moggy.cards.queries import read_project
from moggy.cards.schemas import CardRead, ProjectRead
from moggy.cards.states import CardState
from moggy.projects.service import get_project

MAX_CARDS_PER_STATE = 8
MAX_MATCHING_CARD_COUNT = 5
# Titles are searched in all cards, and the much longer texts only in this many recent ones.
FULL_TEXT_CARD_COUNT = 500
BOARD_STATES = (
    CardState.BLOCKED,
    CardState.IN_PROGRESS,
    CardState.APPROVED,
    CardState.PROPOSED,
    CardState.DONE,
)


@dataclass(frozen=True)
class CardRecords:
    project: ProjectRead
    focused_card: CardRead | None
    matching_cards: list[CardRead]
    # The newest cards of each of BOARD_STATES.
    cards_by_state: dict[CardState, list[CardRead]]

    def list_cards(self) -> list[CardRead]:
        """Return each card once, the most relevant first."""
        cards = [self.focused_card, *self.cards_by_state[CardState.BLOCKED], *self.matching_cards]
        cards += [card for state in BOARD_STATES for card in self.cards_by_state[state]]
        return list({card.id: card for card in cards if card}.values())


def read_card_records(
    session: Session, project_id: str, focused_card_id: str | None, search_terms: Sequence[str]
) -> CardRecords:
    project = read_project(session, get_project(session, project_id))
    ids_by_state = {state: _list_newest_ids(session, project_id, state) for state in BOARD_STATES}
    matching_ids = _list_matching_ids(session, project_id, search_terms) if search_terms else []
    card_ids = {focused_card_id, *matching_ids}.union(*ids_by_state.values())
    cards = {
        card.id: CardRead.model_validate(card)
        for card in session.scalars(
            select(Card).where(Card.id.in_(card_ids)).options(selectinload(Card.history))
        )
        if card.project_id == project_id
    }

    def get_cards(ids: Sequence[str]) -> list[CardRead]:
        # A card may have been deleted since its id was read.
        return [cards[card_id] for card_id in ids if card_id in cards]

    return CardRecords(
        project=project,
        focused_card=cards.get(focused_card_id or ""),
        matching_cards=get_cards(matching_ids),
        cards_by_state={state: get_cards(ids) for state, ids in ids_by_state.items()},
    )


def _list_newest_ids(session: Session, project_id: str, state: CardState) -> Sequence[str]:
    statement = select(Card.id).filter_by(project_id=project_id, state=state)
    statement = statement.order_by(Card.updated_at.desc()).limit(MAX_CARDS_PER_STATE)
    return session.scalars(statement).all()


def _list_matching_ids(session: Session, project_id: str, search_terms: Sequence[str]) -> list[str]:
    """Return the best matches, newest first among equals. A term in a title counts twice.

    Matching in Python is faster than LIKE, and unlike SQLite it folds case beyond ASCII.
    """
    # The connection skips the ORM's per-row work.
    titles = (
        session.connection()
        .execute(
            select(Card.id, Card.title)
            .filter_by(project_id=project_id)
            .order_by(Card.updated_at.desc())
        )
        .all()
    )
    recent_ids = [card_id for card_id, _ in titles[:FULL_TEXT_CARD_COUNT]]
    full_text = Card.description + " " + func.coalesce(Card.blocked_reason, Card.summary, "")
    texts = session.execute(select(Card.id, full_text).where(Card.id.in_(recent_ids))).all()
    scores = Counter({card_id: 0 for card_id, _ in titles})
    for rows, weight in ((titles, 2), (texts, 1)):
        for card_id, text in rows:
            lowercase_text = text.lower()
            for term in search_terms:
                if term in lowercase_text:
                    scores[card_id] += weight
    return [card_id for card_id, score in scores.most_common(MAX_MATCHING_CARD_COUNT) if score > 0]
