from pathlib import Path
from typing import Annotated

import typer

from moggy.agents.registry import create_drivers
from moggy.cards.queries import read_project
from moggy.cli.tables import print_table
from moggy.core_services import create_core_services
from moggy.errors import ConflictError, InvalidInputError
from moggy.projects import service
from moggy.settings import load_settings

app = typer.Typer(help="Add, list and remove projects.", no_args_is_help=True)


@app.command("add")
def add_project(
    path: Annotated[Path, typer.Argument(help="The directory that agents work in.")],
    agent: Annotated[
        str | None, typer.Option(help="The default agent.", show_default="the first installed")
    ] = None,
) -> None:
    """Register a directory as a project, or change a project's default agent."""
    settings = load_settings()
    agent_names = list(create_drivers(settings))
    if agent is not None and agent not in agent_names:
        raise InvalidInputError(
            "unknown_agent",
            f"No agent is named {agent!r}. Choose one of {', '.join(agent_names)}, "
            f"or define it in {settings.config_path}.",
        )
    core = create_core_services(settings)
    with core.database.begin() as session:
        project = service.add_project(session, path, agent)
    core.notify_host()
    typer.echo(f"Added {project.name} ({project.root_path}).")


@app.command("list")
def list_projects() -> None:
    """List the projects."""
    with create_core_services(load_settings()).database.begin() as session:
        projects = service.list_projects(session)
    if not projects:
        typer.echo("There are no projects. Add one with `moggy project add PATH`.")
        return
    rows = [
        (project.name, project.agent_name or "(default)", project.root_path, project.id)
        for project in projects
    ]
    print_table(("NAME", "AGENT", "PATH", "ID"), rows)


@app.command("remove")
def remove_project(
    project: Annotated[str, typer.Argument(help="A name, path or id from `moggy project list`.")],
    is_confirmed: Annotated[
        bool, typer.Option("--yes", "-y", help="Delete the project's cards without asking.")
    ] = False,
) -> None:
    """Remove a project and its cards. The directory is not touched."""
    core = create_core_services(load_settings())
    with core.database.begin() as session:
        stored_project = service.find_project(session, project)
        counts = read_project(session, stored_project).counts
    if counts.in_progress:
        raise ConflictError(
            "project_busy", f"{stored_project.name} has a card in progress. Cancel it first."
        )
    card_count = sum(counts.model_dump().values())
    if card_count and not is_confirmed:
        typer.confirm(f"Remove {stored_project.name} and its {card_count} card(s)?", abort=True)
    with core.database.begin() as session:
        session.delete(stored_project)
    core.notify_host()
    typer.echo(f"Removed {stored_project.name}.")
