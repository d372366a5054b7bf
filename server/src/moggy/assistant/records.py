"""Gathers everything that the host knows about a question."""

import asyncio
from dataclasses import dataclass
from pathlib import Path

from moggy.agents.follow_ups.models import FollowUp, list_follow_ups
from moggy.agents.queries import find_latest_run
from moggy.agents.run_panes import RunPanes
from moggy.assistant.card_records import CardRecords, read_card_records
from moggy.assistant.git_records import GitRecords, read_git_records
from moggy.assistant.schemas import ScreenFocus
from moggy.assistant.search_terms import extract_search_terms
from moggy.database import Database
from moggy.projects.service import get_project_directory
from moggy.user_environment import UserEnvironment

# Each log tail of an open run costs a tmux process.
MAX_LOG_COUNT = 4
MAX_FOLLOW_UP_CARD_COUNT = 8
MAX_FOLLOW_UPS_PER_CARD = 3


@dataclass(frozen=True)
class ProjectRecords:
    directory: Path
    focus: ScreenFocus
    search_terms: list[str]
    cards: CardRecords
    # Both by card id, for the most relevant cards only.
    log_tails: dict[str, str]
    follow_ups: dict[str, list[FollowUp]]
    git: GitRecords


@dataclass(frozen=True)
class RecordReader:
    database: Database
    panes: RunPanes
    user_environment: UserEnvironment

    async def gather_records(
        self, project_id: str, question_text: str, focus: ScreenFocus
    ) -> ProjectRecords:
        directory = get_project_directory(self.database, project_id)
        terms = extract_search_terms(question_text)
        (cards, log_tails, follow_ups), git = await asyncio.gather(
            asyncio.to_thread(self._read_cards, project_id, focus, terms),
            asyncio.to_thread(
                read_git_records, directory, self.user_environment.variables, focus, terms
            ),
        )
        return ProjectRecords(directory, focus, terms, cards, log_tails, follow_ups, git)

    def _read_cards(
        self, project_id: str, focus: ScreenFocus, search_terms: list[str]
    ) -> tuple[CardRecords, dict[str, str], dict[str, list[FollowUp]]]:
        with self.database.begin() as session:
            cards = read_card_records(session, project_id, focus.card_id, search_terms)
            started_ids = [card.id for card in cards.list_cards() if card.attempt_count > 0]
            runs = [find_latest_run(session, card_id) for card_id in started_ids[:MAX_LOG_COUNT]]
            follow_ups = {
                card.id: list_follow_ups(session, card.id)[-MAX_FOLLOW_UPS_PER_CARD:]
                for card in cards.list_cards()[:MAX_FOLLOW_UP_CARD_COUNT]
            }
        log_tails = {run.card_id: self.panes.read_log_tail(run) for run in runs if run}
        return cards, log_tails, follow_ups
