import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI

from moggy.agents.dispatcher import Dispatcher
from moggy.agents.driver import Drivers, choose_default_agent, is_installed
from moggy.agents.follow_ups import router as follow_ups
from moggy.agents.queries import find_latest_run
from moggy.agents.schemas import AgentOption, AgentOptionList, CardLog
from moggy.agents.sleep_guard import UPDATE_INTERVAL_SECONDS, SleepGuard
from moggy.cards.queries import get_card
from moggy.cards.router import CardIdPath
from moggy.dependencies import DatabaseDependency, UserEnvironmentDependency, depend_on_state
from moggy.projects.dependencies import ProjectIdQuery
from moggy.projects.service import get_project

DispatcherDependency = Annotated[Dispatcher, depend_on_state("dispatcher")]
DriversDependency = Annotated[Drivers, depend_on_state("drivers")]


@asynccontextmanager
async def _prevent_sleep(app: FastAPI) -> AsyncIterator[None]:
    guard = SleepGuard(app.state.database)
    if sys.platform == "darwin" and app.state.settings.prevent_sleep:
        app.state.scheduler.add_job(
            guard.update_assertion, "interval", seconds=UPDATE_INTERVAL_SECONDS
        )
    try:
        yield
    finally:
        guard.release_assertion()


router = APIRouter(lifespan=_prevent_sleep)
router.include_router(follow_ups.router)


@router.get("/agents/options")
def list_agent_options(
    project_id: ProjectIdQuery,
    database: DatabaseDependency,
    drivers: DriversDependency,
    user_environment: UserEnvironmentDependency,
) -> AgentOptionList:
    """The agents that a new card of the project can name."""
    with database.begin() as session:
        project = get_project(session, project_id)
    variables = user_environment.variables
    default_name = project.agent_name or choose_default_agent(drivers, variables)
    options = [
        AgentOption(
            name=name, is_installed=is_installed(driver, variables), is_default=name == default_name
        )
        for name, driver in drivers.items()
    ]
    return AgentOptionList(options=options)


@router.get("/cards/{cardId}/log")
def get_card_log(
    card_id: CardIdPath, database: DatabaseDependency, dispatcher: DispatcherDependency
) -> CardLog:
    """The last lines that the card's latest run printed, as plain text."""
    with database.begin() as session:
        run = find_latest_run(session, get_card(session, card_id).id)
    return CardLog(text=dispatcher.panes.read_log_tail(run) if run else "")
