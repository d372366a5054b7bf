"""The files that changed during each attempt of a card."""

import logging
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from moggy.agents.models import Run
from moggy.cards.models import Card
from moggy.cards.queries import get_card
from moggy.cards.service import CardService
from moggy.database import Database, generate_id
from moggy.errors import MoggyError, NotFoundError, TooLargeError
from moggy.events.hub import EventHub
from moggy.git.changed_files import Comparison, compare_trees
from moggy.git.errors import GitTimeoutError, NotARepositoryError
from moggy.git.models import RunSnapshot
from moggy.git.repository import Repository, open_repository
from moggy.git.schemas import (
    CardChanges,
    CardChangesRecordedFrame,
    ChangedFile,
    RunChanges,
    SnapshotState,
)
from moggy.git.snapshots import store_difference, use_object_directory, write_snapshot
from moggy.user_environment import UserEnvironment

logger = logging.getLogger(__name__)

_IS_RUNNING = RunSnapshot.state == SnapshotState.RUNNING


class CardChangeService:
    def __init__(
        self,
        database: Database,
        cards: CardService,
        event_hub: EventHub,
        user_environment: UserEnvironment,
        snapshots_directory: Path,
    ) -> None:
        self._database = database
        self._cards = cards
        self._event_hub = event_hub
        self._user_environment = user_environment
        # Has one git object directory for each snapshot, named by the snapshot's id.
        self._snapshots_directory = snapshots_directory

    def record_start(self, run: Run) -> None:
        """Take the first snapshot of the run's current attempt, unless that has been done."""
        # A turn that the user starts after the card is done is not the card's work.
        if not (run.holds_slot and run.controls_card) or self._has_current_snapshot(run):
            return
        self._delete_unused_objects()
        snapshot = RunSnapshot(
            id=generate_id(),
            run_id=run.id,
            attempt_number=run.attempt_number,
            state=SnapshotState.RUNNING,
        )
        with self._record_failure(snapshot):
            try:
                repository = self._open_repository(run)
            except NotARepositoryError:
                return
            write_snapshot(repository, self._get_directory(snapshot), "start")
        with self._database.begin() as session:
            session.add(snapshot)

    def record_end(self, run: Run) -> None:
        with self._database.begin() as session:
            snapshot = session.scalar(
                select(RunSnapshot).where(RunSnapshot.run_id == run.id, _IS_RUNNING)
            )
        if snapshot is None:
            return
        with self._record_failure(snapshot):
            repository = self._open_repository(run)
            directory = self._get_directory(snapshot)
            write_snapshot(repository, directory, "end")
            difference = store_difference(repository, directory)
            snapshot.start_tree_id = difference.start_tree_id
            snapshot.end_tree_id = difference.end_tree_id
            snapshot.files = [file.model_dump(mode="json") for file in difference.files]
            snapshot.state = SnapshotState.RECORDED
        with self._database.begin() as session:
            session.add(snapshot)
            self._update_counts(session, get_card(session, run.card_id))
        self._event_hub.publish_frame(CardChangesRecordedFrame(card_id=run.card_id))

    def read_changes(self, card_id: str) -> CardChanges:
        with self._database.begin() as session:
            return CardChanges(runs=_list_run_changes(session, get_card(session, card_id)))

    def open_comparison(self, project_id: str, snapshot_id: str) -> tuple[Repository, Comparison]:
        with self._database.begin() as session:
            row = session.execute(
                select(RunSnapshot, Run)
                .join_from(RunSnapshot, Run)
                .join(Run.card)
                .where(RunSnapshot.id == snapshot_id, Card.project_id == project_id)
                .where(RunSnapshot.state == SnapshotState.RECORDED)
            ).one_or_none()
        if row is None:
            message = f"The project has no recorded snapshot with the id {snapshot_id!r}."
            raise NotFoundError("snapshot_not_found", message)
        snapshot, run = row
        repository = use_object_directory(self._open_repository(run), self._get_directory(snapshot))
        return repository, compare_trees(str(snapshot.start_tree_id), str(snapshot.end_tree_id))

    def recover_snapshots(self) -> None:
        """Complete the snapshots whose turn ended just before the host stopped. Call at start."""
        with self._database.begin() as session:
            runs = session.scalars(select(Run).join(RunSnapshot).where(_IS_RUNNING)).all()
        for run in runs:
            if not run.holds_slot:
                self.record_end(run)
        self._delete_unused_objects()

    def _has_current_snapshot(self, run: Run) -> bool:
        is_current = or_(_IS_RUNNING, RunSnapshot.attempt_number == run.attempt_number)
        statement = select(RunSnapshot.id).where(RunSnapshot.run_id == run.id, is_current)
        with self._database.begin() as session:
            return session.scalar(statement) is not None

    def _delete_unused_objects(self) -> None:
        """Delete the objects of snapshots that were deleted with their card or project."""
        with self._database.begin() as session:
            snapshot_ids = set(session.scalars(select(RunSnapshot.id)))
        for directory in self._snapshots_directory.glob("*"):
            if directory.name not in snapshot_ids:
                shutil.rmtree(directory, ignore_errors=True)

    def _get_directory(self, snapshot: RunSnapshot) -> Path:
        return self._snapshots_directory / snapshot.id

    def _open_repository(self, run: Run) -> Repository:
        return open_repository(Path(run.working_directory), self._user_environment.variables)

    @contextmanager
    def _record_failure(self, snapshot: RunSnapshot) -> Iterator[None]:
        try:
            yield
        except (MoggyError, OSError) as error:
            logger.warning("No snapshot for run_id=%s: %s", snapshot.run_id, error)
            is_too_large = isinstance(error, TooLargeError | GitTimeoutError)
            snapshot.state = SnapshotState.TOO_LARGE if is_too_large else SnapshotState.FAILED
            shutil.rmtree(self._get_directory(snapshot), ignore_errors=True)

    def _update_counts(self, session: Session, card: Card) -> None:
        runs = [
            run for run in _list_run_changes(session, card) if run.state is SnapshotState.RECORDED
        ]
        files = [file for run in runs for file in run.files]
        if runs:
            self._cards.update_details(
                session,
                card,
                changed_file_count=len({file.path for file in files}),
                added_line_count=sum(file.added_line_count or 0 for file in files),
                deleted_line_count=sum(file.deleted_line_count or 0 for file in files),
            )


def _list_run_changes(session: Session, card: Card) -> list[RunChanges]:
    snapshots = session.scalars(
        select(RunSnapshot)
        .join(Run)
        .where(Run.card_id == card.id)
        .order_by(RunSnapshot.attempt_number)
    )
    return [
        RunChanges(
            snapshot_id=snapshot.id,
            attempt_number=snapshot.attempt_number,
            state=snapshot.state,
            files=[ChangedFile.model_validate(file) for file in snapshot.files],
        )
        for snapshot in snapshots
    ]
