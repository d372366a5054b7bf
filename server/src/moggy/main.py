"""Entry point of the `moggy` command."""

import sys


def main() -> None:
    # Agents run these three commands many times a turn, so they bypass Typer and its imports.
    match sys.argv[1:]:
        case ["hook"]:
            from moggy.agents.hook import receive_hook

            receive_hook()
        case ["report", "done" | "blocked" as outcome, text] if text != "--help":
            from moggy.agents.report import run_report_command

            run_report_command(outcome, text)
        case ["exec-run", run_id] if run_id != "--help":
            from moggy.agents.launcher import execute_run

            execute_run(run_id)
        case _:
            from moggy.cli.app import run_cli

            run_cli()
