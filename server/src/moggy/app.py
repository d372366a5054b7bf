"""Assembles the HTTP application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from importlib.metadata import version

from fastapi import APIRouter, Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from moggy.agents import router as agents
from moggy.agents.driver import Drivers
from moggy.agents.factory import create_dispatcher
from moggy.agents.scheduling import create_scheduler, run_dispatcher
from moggy.assistant import router as assistant
from moggy.cards import router as cards
from moggy.cards.schemas import ProjectsChangedFrame
from moggy.core_services import CoreServices
from moggy.devices import router as devices
from moggy.devices.dependencies import authenticate_device
from moggy.events import router as events
from moggy.exception_handlers import add_exception_handlers
from moggy.files import router as files
from moggy.git import router as git
from moggy.notifications import router as notifications
from moggy.projects.service import clear_project_directory_cache
from moggy.request_limits import RequestSizeMiddleware
from moggy.schemas import ErrorBody
from moggy.terminal import router as terminal
from moggy.tmux import TmuxServer
from moggy.user_environment import UserEnvironment

# Routes are tried in order, and the app makes git and files requests most often.
AUTHENTICATED_ROUTERS = (
    git.router,
    files.router,
    devices.router,
    events.router,
    cards.router,
    agents.router,
    terminal.router,
    assistant.router,
    notifications.router,
)


def create_api() -> FastAPI:
    """Return the routes and middleware, without the state that serving them needs."""
    app = FastAPI(
        title="Moggy",
        version=version("moggy"),
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody}},
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(RequestSizeMiddleware)
    add_exception_handlers(app)
    app.include_router(devices.public_router)
    for router in AUTHENTICATED_ROUTERS:
        app.include_router(router, dependencies=[Depends(authenticate_device)])
    # Included last, so that other routers' lifespans add their listeners before the first dispatch.
    app.include_router(APIRouter(lifespan=_run_background_jobs))
    return app


def create_app(core: CoreServices, drivers: Drivers, user_environment: UserEnvironment) -> FastAPI:
    app = create_api()
    app.state.settings = core.settings
    app.state.database = core.database
    app.state.event_hub = core.event_hub
    app.state.devices = core.devices
    app.state.cards = core.cards
    app.state.notifications = core.notifications
    app.state.drivers = drivers
    app.state.user_environment = user_environment
    app.state.tmux = TmuxServer(core.settings, user_environment)
    app.state.scheduler = create_scheduler()
    app.state.dispatcher = create_dispatcher(
        core.settings, core.database, core.cards, drivers, user_environment
    )
    app.state.dispatcher.database_change_listeners.append(partial(_publish_database_change, core))
    return app


@asynccontextmanager
async def _run_background_jobs(app: FastAPI) -> AsyncIterator[None]:
    state = app.state
    async with run_dispatcher(
        state.dispatcher, state.scheduler, state.cards, state.settings.spool_directory
    ):
        yield


def _publish_database_change(core: CoreServices, card_id: str | None) -> None:
    if card_id is None:
        clear_project_directory_cache()
        core.devices.close_revoked_connections()
        core.event_hub.publish_frame(ProjectsChangedFrame())
    else:
        core.cards.publish_card(card_id)
