"""The tools that agents get. None of them approves a card."""

import os
from collections.abc import Iterator
from contextlib import contextmanager

from mcp.server import MCPServer
from mcp.server.mcpserver.exceptions import ToolError

from moggy.agents.report import write_report
from moggy.agents.spool import RUN_ID_VARIABLE
from moggy.cli.cards import create_proposal
from moggy.errors import MoggyError


@contextmanager
def _expose_errors() -> Iterator[None]:
    """The model sees an exception's message only if it is a `ToolError`."""
    try:
        yield
    except (MoggyError, OSError) as error:
        raise ToolError(str(error)) from error


def report_done(summary: str) -> str:
    """Mark your Moggy card as done. The user reads `summary` on their phone, so keep it short."""
    with _expose_errors():
        write_report("done", summary)
    return "Reported. End your turn."


def report_blocked(reason: str) -> str:
    """Mark your Moggy card as blocked. In `reason`, say what the user must do or decide."""
    with _expose_errors():
        write_report("blocked", reason)
    return "Reported. End your turn; the user will redispatch the card."


def propose_card(title: str, description: str = "") -> str:
    """Suggest separate work on the user's Moggy board. It starts only if the user approves it.

    `title` has at most 120 characters and `description` at most 4,000.
    """
    with _expose_errors():
        card = create_proposal(title, description)
    return f"Proposed card {card.id}."


def create_mcp_server() -> MCPServer[None]:
    server: MCPServer[None] = MCPServer("moggy", log_level="WARNING")
    server.add_tool(propose_card)
    if os.environ.get(RUN_ID_VARIABLE):
        server.add_tool(report_done)
        server.add_tool(report_blocked)
    return server
