"""The files that changed while each of a card's runs had its turn."""

import logging
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from moggy.agents.models import Run
from moggy.cards.models import Card
from moggy.cards.queries import get_card
from moggy.cards.service import CardService
from moggy.database import Database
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
        # Has one git object directory for each run, named by the run's id.
        self._snapshots_directory = snapshots_directory

    def record_start(self, run: Run) -> None:
        self.delete_unused_objects()
        snapshot = RunSnapshot(run_id=run.id, state=SnapshotState.RUNNING)
        with self._record_failure(snapshot):
            try:
                repository = self._open_repository(run)
            except NotARepositoryError:
                return
            snapshot.start_tree_id = write_snapshot(repository, self._snapshots_directory / run.id)
        with self._database.begin() as session:
            # After a crash, a run that never started is launched a second time.
            session.merge(snapshot)

    def record_end(self, run: Run) -> None:
        """Record the run's first turn. Other cards may have run before the user starts another."""
        with self._database.begin() as session:
            snapshot = session.get(RunSnapshot, run.id)
        if snapshot is None or snapshot.state is not SnapshotState.RUNNING:
            return
        assert snapshot.start_tree_id is not None
        with self._record_failure(snapshot):
            repository = self._open_repository(run)
            directory = self._snapshots_directory / run.id
            end_tree_id = write_snapshot(repository, directory)
            files = store_difference(repository, directory, snapshot.start_tree_id, end_tree_id)
            snapshot.end_tree_id = end_tree_id
            snapshot.files = [file.model_dump(mode="json") for file in files]
            snapshot.state = SnapshotState.RECORDED
        with self._database.begin() as session:
            session.merge(snapshot)
            self._update_counts(session, get_card(session, run.card_id))
        self._event_hub.publish(CardChangesRecordedFrame(card_id=run.card_id))

    def read_changes(self, card_id: str) -> CardChanges:
        with self._database.begin() as session:
            return CardChanges(runs=_list_run_changes(session, get_card(session, card_id)))

    def open_comparison(self, project_id: str, run_id: str) -> tuple[Repository, Comparison]:
        with self._database.begin() as session:
            run, snapshot = session.get(Run, run_id), session.get(RunSnapshot, run_id)
        is_in_project = run is not None and run.card.project_id == project_id
        if not (
            run and is_in_project and snapshot and snapshot.start_tree_id and snapshot.end_tree_id
        ):
            raise NotFoundError("snapshot_not_found", f"The run {run_id!r} has no snapshot.")
        directory = self._snapshots_directory / run.id
        comparison = compare_trees(snapshot.start_tree_id, snapshot.end_tree_id)
        return use_object_directory(self._open_repository(run), directory), comparison

    def delete_unused_objects(self) -> None:
        """Delete the objects of runs that were deleted with their card or project."""
        with self._database.begin() as session:
            run_ids = set(session.scalars(select(RunSnapshot.run_id)))
        for directory in self._snapshots_directory.glob("*"):
            if directory.name not in run_ids:
                shutil.rmtree(directory, ignore_errors=True)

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
            shutil.rmtree(self._snapshots_directory / snapshot.run_id, ignore_errors=True)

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
    rows = session.execute(
        select(RunSnapshot, Run.attempt_number)
        .join(Run)
        .where(Run.card_id == card.id)
        .order_by(Run.attempt_number)
    )
    return [
        RunChanges(
            run_id=snapshot.run_id,
            attempt_number=attempt_number,
            state=snapshot.state,
            files=[ChangedFile.model_validate(file) for file in snapshot.files],
        )
        for snapshot, attempt_number in rows
    ]
