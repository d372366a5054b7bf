import asyncio
import base64
import threading
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Request, Response

from moggy.dependencies import UserEnvironmentDependency, depend_on_state
from moggy.files.listing import list_directory
from moggy.files.reading import read_preview_file, read_text_file
from moggy.files.saving import FileSaver
from moggy.files.schemas import (
    FileContent,
    FileData,
    FileListing,
    FileSave,
    SavedFile,
    SearchQuery,
    SearchResults,
)
from moggy.files.search import search_project
from moggy.paths import ClientPath
from moggy.projects.dependencies import ProjectDirectoryDependency


@asynccontextmanager
async def provide_file_saver(app: FastAPI) -> AsyncIterator[None]:
    app.state.file_saver = FileSaver()
    yield


router = APIRouter(prefix="/files", lifespan=provide_file_saver)


@router.get("")
def list_files(
    directory: ProjectDirectoryDependency,
    environment: UserEnvironmentDependency,
    path: ClientPath = "",
) -> FileListing:
    return FileListing(nodes=list_directory(directory, path, environment.variables))


@router.get("/content")
async def get_file_content(directory: ProjectDirectoryDependency, path: ClientPath) -> FileContent:
    return await read_text_file(directory, path)


@router.put("/content")
async def save_file_content(
    directory: ProjectDirectoryDependency,
    saver: Annotated[FileSaver, depend_on_state("file_saver")],
    path: ClientPath,
    body: FileSave,
) -> SavedFile:
    return await saver.save_file(directory, path, body)


@router.get("/data")
async def get_file_data(
    directory: ProjectDirectoryDependency, path: ClientPath, response: Response
) -> FileData:
    """Return the bytes for a preview in base64, the form in which a WebView receives them."""
    content = await read_preview_file(directory, path)
    # Without gzip, Content-Length tells the app the total for its progress bar.
    response.headers["Content-Encoding"] = "identity"
    return FileData(base64=base64.b64encode(content).decode())


@router.get("/search")
async def search_files(
    request: Request,
    directory: ProjectDirectoryDependency,
    environment: UserEnvironmentDependency,
    query: SearchQuery,
) -> SearchResults:
    """Search names and contents. Aborting the request ends the search."""
    cancellation = threading.Event()
    disconnection = asyncio.create_task(_wait_for_disconnection(request))
    disconnection.add_done_callback(lambda _: cancellation.set())
    try:
        return await search_project(directory, query, environment.variables, cancellation)
    finally:
        disconnection.cancel()


async def _wait_for_disconnection(request: Request) -> None:
    while (await request.receive())["type"] != "http.disconnect":
        pass
