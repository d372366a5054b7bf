import os
from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError

from moggy.agents.models import Run
from moggy.agents.spool import RUN_ID_VARIABLE
from moggy.cards.models import Card
from moggy.cards.schemas import CardCreate
from moggy.cards.states import CardCreator
from moggy.core_services import create_core_services
from moggy.errors import InvalidInputError
from moggy.projects.service import find_enclosing_project
from moggy.schemas import describe_validation_errors
from moggy.settings import load_settings

app = typer.Typer(help="Propose cards.", no_args_is_help=True)


def create_proposal(title: str, description: str) -> Card:
    """Propose a card in this run's project, or else in the current directory's project."""
    try:
        request = CardCreate(title=title, description=description)
    except ValidationError as error:
        message = describe_validation_errors(error.errors())
        raise InvalidInputError("invalid_request", message) from error
    core = create_core_services(load_settings())
    with core.database.begin() as session:
        run = session.get(Run, os.environ.get(RUN_ID_VARIABLE, ""))
        project = run.card.project if run else find_enclosing_project(session, Path.cwd())
        card = core.cards.create_card(
            session, project.id, request, CardCreator.AGENT, run.agent_id if run else None
        )
    core.notify_host(card.id)
    core.database.close()
    return card


@app.command("propose", context_settings={"ignore_unknown_options": True})
def propose_card(
    title: Annotated[str, typer.Argument(help="What to do, in 1 to 120 characters.")],
    description: Annotated[str, typer.Option(help="Details, in up to 4,000 characters.")] = "",
) -> None:
    """Propose a card for the project of the current directory."""
    card = create_proposal(title, description)
    typer.echo(f"Proposed card {card.id}.")
