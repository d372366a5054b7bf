from sqlalchemy import select
from sqlalchemy.orm import Session

from moggy.agents.models import BUSY_STATUSES, Run
from moggy.cards.models import Card


def list_open_runs(session: Session, project_id: str | None = None) -> list[Run]:
    statement = select(Run).where(Run.is_open).order_by(Run.started_at)
    if project_id is not None:
        statement = statement.join(Run.card).where(Card.project_id == project_id)
    return list(session.scalars(statement))


def list_busy_runs(session: Session) -> list[Run]:
    """Return the runs that hold a slot."""
    return list(session.scalars(select(Run).where(Run.is_open, Run.status.in_(BUSY_STATUSES))))


def find_latest_run(session: Session, card_id: str) -> Run | None:
    statement = select(Run).where(Run.card_id == card_id).order_by(Run.attempt_number.desc())
    return session.scalar(statement.limit(1))
