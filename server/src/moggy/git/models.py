from typing import Any

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from moggy.database import Base
from moggy.git.schemas import SnapshotState


class RunSnapshot(Base):
    """The files that one attempt of a run changed, as they were at its start and at its end."""

    __tablename__ = "run_snapshots"

    id: Mapped[str] = mapped_column(primary_key=True)
    run_id: Mapped[str] = mapped_column(ForeignKey("runs.id", ondelete="CASCADE"), index=True)
    # A run makes another attempt when the user answers its blocked agent in the terminal.
    attempt_number: Mapped[int]
    state: Mapped[SnapshotState]
    start_tree_id: Mapped[str | None]
    end_tree_id: Mapped[str | None]
    # Serialized `ChangedFile` models.
    files: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
