"""Commands that agents run. `moggy.main` dispatches their usual forms without Typer."""

from typing import Annotated

import typer

from moggy.agents.hook import receive_hook
from moggy.agents.launcher import execute_run
from moggy.agents.report import run_report_command

report_app = typer.Typer(help="Report a card's outcome from inside its run.", no_args_is_help=True)


@report_app.command("done")
def report_done(text: Annotated[str, typer.Argument(help="A summary of the work.")]) -> None:
    """Move the card to Done."""
    run_report_command("done", text)


@report_app.command("blocked")
def report_blocked(text: Annotated[str, typer.Argument(help="What is needed to go on.")]) -> None:
    """Move the card to Blocked."""
    run_report_command("blocked", text)


def serve_mcp() -> None:
    """Serve the report and propose tools over MCP on standard input and output."""
    # The mcp package takes 23 MiB, which `moggy serve` must not load.
    from moggy.cli.mcp_server import create_mcp_server

    create_mcp_server().run()


def run_hook() -> None:
    """Receive a built-in agent's lifecycle event as JSON on standard input."""
    receive_hook()


def run_launcher(run_id: str) -> None:
    """Start a run's agent. The host calls this inside a tmux pane."""
    execute_run(run_id)
