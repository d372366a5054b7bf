from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI

from moggy.dependencies import depend_on_state
from moggy.projects.dependencies import ProjectIdQuery
from moggy.terminal.bridge import TerminalBridge
from moggy.terminal.schemas import TerminalTabList
from moggy.terminal.service import TabService

TabServiceDependency = Annotated[TabService, depend_on_state("terminal_tabs")]


@asynccontextmanager
async def _create_services(app: FastAPI) -> AsyncIterator[None]:
    state = app.state
    tabs = TabService(state.database, state.tmux, state.dispatcher, state.event_hub)
    state.terminal_tabs = tabs
    state.dispatcher.lifecycle.status_listeners.append(
        lambda run: tabs.publish_tabs(run.card.project_id)
    )
    TerminalBridge(state.tmux, tabs).add_handlers(state.event_hub)
    yield


router = APIRouter(prefix="/terminal", lifespan=_create_services)


@router.get("/tabs")
def list_terminal_tabs(project_id: ProjectIdQuery, tabs: TabServiceDependency) -> TerminalTabList:
    """The main tab, which may be closed, and one tab for each agent pane."""
    return TerminalTabList(tabs=tabs.list_tabs(project_id))


@router.post("/main")
def reopen_main_terminal(project_id: ProjectIdQuery, tabs: TabServiceDependency) -> TerminalTabList:
    tabs.reopen_main_tab(project_id)
    return TerminalTabList(tabs=tabs.list_tabs(project_id))
