from pathlib import Path
from typing import Annotated

from fastapi import Depends, Query
from fastapi.requests import HTTPConnection

from moggy.projects.service import get_project_directory
from moggy.schemas import StorableText

ProjectIdQuery = Annotated[StorableText, Query(alias="projectId")]


async def resolve_project_directory(connection: HTTPConnection, project_id: ProjectIdQuery) -> Path:
    return get_project_directory(connection.app.state.database, project_id)


ProjectDirectoryDependency = Annotated[Path, Depends(resolve_project_directory)]
