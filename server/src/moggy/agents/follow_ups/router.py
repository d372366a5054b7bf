from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Path

from moggy.agents.follow_ups.schemas import FollowUpList, FollowUpRead, FollowUpRequest
from moggy.agents.follow_ups.service import FollowUpService
from moggy.cards.router import CardIdPath
from moggy.dependencies import depend_on_state
from moggy.schemas import StorableText

FollowUpServiceDependency = Annotated[FollowUpService, depend_on_state("follow_ups")]


@asynccontextmanager
async def _run_service(app: FastAPI) -> AsyncIterator[None]:
    state = app.state
    state.follow_ups = service = FollowUpService(
        state.database,
        state.event_hub,
        state.drivers,
        state.user_environment,
        state.settings.steward,
    )
    service.fail_interrupted_follow_ups()
    try:
        yield
    finally:
        await service.cancel_jobs()


router = APIRouter(lifespan=_run_service)


@router.get("/cards/{cardId}/follow-ups")
def list_follow_ups(card_id: CardIdPath, service: FollowUpServiceDependency) -> FollowUpList:
    return service.read_follow_ups(card_id)


@router.post("/cards/{cardId}/follow-up")
async def ask_follow_up(
    card_id: CardIdPath, body: FollowUpRequest, service: FollowUpServiceDependency
) -> FollowUpRead:
    """Store a question about a blocked card. A `follow_up.updated` frame announces the answer."""
    return await service.ask_follow_up(card_id, body.question, body.updated_at)


@router.post("/follow-ups/{followUpId}/retry")
async def retry_follow_up(
    follow_up_id: Annotated[StorableText, Path(alias="followUpId")],
    service: FollowUpServiceDependency,
) -> FollowUpRead:
    return await service.retry_follow_up(follow_up_id)
