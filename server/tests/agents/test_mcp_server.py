"""`moggy mcp`, as an agent that the user started at the desk sees it."""

import asyncio
import sys

import pytest
from mcp import ClientSession, StdioServerParameters, stdio_client


@pytest.fixture
def call_server(moggy_environment):
    def call(directory, send_request):
        async def run_session():
            parameters = StdioServerParameters(
                command=sys.executable,
                args=["-P", "-m", "moggy", "mcp"],
                cwd=directory,
                env=moggy_environment,
            )
            async with (
                stdio_client(parameters, errlog=sys.__stderr__) as streams,
                ClientSession(*streams) as session,
            ):
                await session.initialize()
                return await send_request(session)

        return asyncio.run(run_session())

    return call


def propose_card(session):
    return session.call_tool("propose_card", {"title": "Add an index"})


def test_desk_agent_can_only_propose(call_server, tmp_path):
    result = call_server(tmp_path, lambda session: session.list_tools())

    assert [tool.name for tool in result.tools] == ["propose_card"]


def test_proposal_joins_the_project_of_the_directory(call_server, board, project_directory):
    call_server(project_directory, propose_card)

    (card,) = board.host.client.get("/projects").json()["attentionCards"]
    assert (card["title"], card["state"], card["createdBy"]) == (
        "Add an index",
        "proposed",
        "agent",
    )


def test_model_is_told_why_a_proposal_failed(call_server, tmp_path):
    result = call_server(tmp_path, propose_card)

    assert result.is_error
    assert "moggy project add" in result.content[0].text
