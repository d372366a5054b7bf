import os
from typing import Annotated

import typer

from moggy.agents.queries import list_open_runs
from moggy.core_services import create_core_services
from moggy.errors import NotFoundError
from moggy.projects.service import find_project
from moggy.settings import load_settings
from moggy.tmux import TmuxServer
from moggy.user_environment import UserEnvironment


def attach_to_panes(
    agent: Annotated[
        str | None,
        typer.Argument(help="An agent such as codex-1.", show_default="one that is waiting"),
    ] = None,
    project: Annotated[str | None, typer.Option(help="A project's name, path or id.")] = None,
) -> None:
    """Open an agent's pane in this terminal. Ctrl-b w lists the others; Ctrl-b d leaves."""
    core = create_core_services(load_settings())
    with core.database.begin() as session:
        project_id = find_project(session, project).id if project else None
        runs = [run for run in list_open_runs(session, project_id) if agent in (None, run.agent_id)]
    if not runs:
        subject = f"The agent {agent!r} has no" if agent else "No agent has an"
        raise NotFoundError("pane_not_found", f"{subject} open pane. Approve a card to start one.")
    run = max(runs, key=lambda run: (bool(run.card.waiting_reason), run.holds_slot, run.started_at))
    tmux = TmuxServer(core.settings, UserEnvironment(os.environ))
    tmux.run_command("has-session", "-t", f"={run.session_name}")
    command = tmux.build_command("attach-session", "-t", f"={run.session_name}")
    os.execvpe(command[0], command, tmux.build_environment())
