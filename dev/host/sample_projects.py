"""Creates git repositories from dev/sample_projects, and cards in every column."""

import shutil
import subprocess
from collections.abc import Mapping
from pathlib import Path

from moggy.cards.schemas import CardCreate
from moggy.cards.states import CardAction, CardCreator
from moggy.core_services import CoreServices
from moggy.projects.service import add_project

TEMPLATES_DIRECTORY = Path(__file__).parents[1] / "sample_projects"

# The scripted agent takes the approved cards to Done or Blocked after the host starts.
APPROVED_CARDS = {
    "billing-api": [
        ("Fix rounding in credit notes", "Totals can be one cent off. Round half to even."),
        ("Upgrade the payments client", "Move to version 9 and keep the contract tests green."),
    ],
    "docs-site": [("Document the refund flow", "Support gets this question every week.")],
}
PROPOSED_CARDS = {
    "billing-api": [
        ("Add an index on invoices.customer_id", "The customer page scans the whole table."),
        (
            "Retry webhook delivery with backoff",
            "A timeout drops the event today. Retry five times and log each attempt.",
        ),
    ],
}


def create_sample_projects(
    core: CoreServices, output_directory: Path, environment: Mapping[str, str]
) -> None:
    for template_directory in sorted(TEMPLATES_DIRECTORY.iterdir(), reverse=True):
        directory = output_directory / template_directory.name
        shutil.copytree(template_directory, directory)
        _commit_files(directory, environment)
        _create_cards(core, directory)


def _commit_files(directory: Path, environment: Mapping[str, str]) -> None:
    """Commit each top-level entry separately, so that the project has a history."""
    entry_names = sorted(entry.name for entry in directory.iterdir())
    commands = [["init", "--quiet", "--initial-branch=main"]]
    for name in entry_names:
        commands += [["add", name], ["commit", "--quiet", "--message", f"Add {name}"]]
    for arguments in commands:
        subprocess.run(["git", *arguments], cwd=directory, env=environment, check=True)


def _create_cards(core: CoreServices, directory: Path) -> None:
    with core.database.begin() as session:
        project_id = add_project(session, directory).id
        for title, description in APPROVED_CARDS.get(directory.name, []):
            request = CardCreate(title=title, description=description)
            card = core.cards.create_card(session, project_id, request, CardCreator.USER)
            core.cards.apply_action(session, card, CardAction.APPROVE)
        for title, description in PROPOSED_CARDS.get(directory.name, []):
            request = CardCreate(title=title, description=description)
            core.cards.create_card(session, project_id, request, CardCreator.AGENT, "scripted-1")
