"""Access to the collaborators that `create_app` stores on the application."""

from typing import Annotated, Any

from fastapi import Depends
from fastapi.requests import HTTPConnection

from moggy.database import Database
from moggy.events.hub import EventHub
from moggy.settings import Settings
from moggy.user_environment import UserEnvironment


def depend_on_state(attribute_name: str) -> Any:
    """Return a dependency on `app.state.<attribute_name>`, for requests and WebSockets."""

    async def get_state_attribute(connection: HTTPConnection) -> Any:
        return getattr(connection.app.state, attribute_name)

    return Depends(get_state_attribute)


SettingsDependency = Annotated[Settings, depend_on_state("settings")]
DatabaseDependency = Annotated[Database, depend_on_state("database")]
EventHubDependency = Annotated[EventHub, depend_on_state("event_hub")]
UserEnvironmentDependency = Annotated[UserEnvironment, depend_on_state("user_environment")]
