"""The command tree."""

import sys
from importlib.metadata import version
from typing import Annotated

import typer
from sqlalchemy.exc import OperationalError

from moggy.cli import attach, cards, devices, doctor, projects, runs, serve
from moggy.errors import MoggyError

app = typer.Typer(
    help="Follow and steer the AI coding agents on this computer from your phone.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
    rich_markup_mode=None,
)
app.command("serve", short_help="Run the host that the app connects to.")(serve.serve_host)
app.command("pair", short_help="Show the code that pairs a phone.")(devices.create_pairing_code)
app.add_typer(projects.app, name="project")
app.add_typer(devices.app, name="device")
app.add_typer(cards.app, name="card")
app.command("attach")(attach.attach_to_panes)
app.command("doctor", short_help="Check this computer's set-up.")(doctor.check_installation)
app.add_typer(runs.report_app, name="report")
app.command("mcp", short_help="For agents: serve the report and propose tools.")(runs.serve_mcp)
app.command("hook", short_help="For agents: receive a lifecycle event.")(runs.run_hook)
app.command("exec-run", hidden=True)(runs.run_launcher)


def _print_version(is_requested: bool) -> None:
    if is_requested:
        typer.echo(f"moggy {version('moggy')}")
        raise typer.Exit


@app.callback()
def read_global_options(
    _: Annotated[
        bool, typer.Option("--version", callback=_print_version, help="Print the version.")
    ] = False,
) -> None:
    pass


def run_cli() -> None:
    try:
        app(prog_name="moggy")
    except (MoggyError, OSError) as error:
        sys.exit(f"Error: {error}")
    except OperationalError as error:
        sys.exit(f"Error: the database failed: {error.orig}")
