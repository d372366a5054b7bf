from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI
from sqlalchemy.orm import Session
from starlette.datastructures import State

from moggy.database import call_after_commit
from moggy.dependencies import depend_on_state
from moggy.devices.dependencies import DeviceIdDependency
from moggy.devices.models import Device
from moggy.notifications.gateway import PushGateway
from moggy.notifications.mailer import Mailer
from moggy.notifications.schemas import (
    EmailStatus,
    NotificationPreferences,
    NotificationPreferencesUpdate,
    NotificationSettings,
)
from moggy.notifications.service import NotificationService

EMAIL_CHECK_INTERVAL_SECONDS = 30

NotificationServiceDependency = Annotated[NotificationService, depend_on_state("notifications")]


def _start_gateway(state: State) -> PushGateway:
    gateway = PushGateway(state.database, state.event_hub)
    state.notifications.outbox_listeners.append(gateway.publish_changes)
    state.dispatcher.database_change_listeners.append(lambda _: gateway.publish_changes())
    state.scheduler.add_job(gateway.delete_expired_entries, "interval", hours=1)
    return gateway


def _start_mailer(state: State) -> Mailer:
    mailer = Mailer(state.settings.email, state.database)

    def announce_pairing(session: Session, device: Device) -> None:
        mailer.queue_pairing_email(session, device)
        call_after_commit(session, lambda: state.scheduler.add_job(mailer.send_due_emails))

    state.devices.pairing_listeners.append(announce_pairing)
    state.scheduler.add_job(
        mailer.send_due_emails, "interval", seconds=EMAIL_CHECK_INTERVAL_SECONDS
    )
    return mailer


@asynccontextmanager
async def _run_delivery(app: FastAPI) -> AsyncIterator[None]:
    app.state.push_gateway = _start_gateway(app.state)
    app.state.mailer = _start_mailer(app.state) if app.state.settings.email else None
    yield


router = APIRouter(prefix="/notifications", lifespan=_run_delivery)


@router.get("/settings")
def get_notification_settings(
    device_id: DeviceIdDependency,
    notifications: NotificationServiceDependency,
    mailer: Annotated[Mailer | None, depend_on_state("mailer")],
) -> NotificationSettings:
    return NotificationSettings(
        preferences=notifications.get_preferences(device_id),
        email_status=mailer.status if mailer else EmailStatus.OFF,
    )


@router.patch("/preferences")
def update_notification_preferences(
    body: NotificationPreferencesUpdate,
    device_id: DeviceIdDependency,
    notifications: NotificationServiceDependency,
) -> NotificationPreferences:
    return notifications.update_preferences(device_id, body)


@router.post("/test", status_code=204)
def send_test_notification(
    device_id: DeviceIdDependency, notifications: NotificationServiceDependency
) -> None:
    notifications.add_test_notification(device_id)
