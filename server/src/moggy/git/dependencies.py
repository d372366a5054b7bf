import asyncio
from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated, Concatenate, ParamSpec, TypeVar

from fastapi import Depends, Query
from fastapi.requests import HTTPConnection

from moggy.dependencies import depend_on_state
from moggy.errors import InvalidInputError
from moggy.git.card_changes import CardChangeService
from moggy.git.changed_files import STAGED, UNSTAGED, Comparison, compare_with_parent
from moggy.git.errors import GitCommandError
from moggy.git.history import check_commit_exists
from moggy.git.repository import Repository, get_cached_repository, open_repository
from moggy.git.schemas import CommitHash
from moggy.git.writer import RepositoryWriter
from moggy.paths import ClientPath
from moggy.projects.dependencies import ProjectIdQuery
from moggy.projects.service import get_project_directory
from moggy.schemas import StorableText

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


async def get_repository(connection: HTTPConnection, project_id: ProjectIdQuery) -> Repository:
    state = connection.app.state
    directory = get_project_directory(state.database, project_id)
    variables = state.user_environment.variables
    # A cached repository spares each request one switch of threads.
    return get_cached_repository(directory, variables) or await asyncio.to_thread(
        open_repository, directory, variables
    )


@dataclass(frozen=True)
class DiffTarget:
    repository: Repository
    comparison: Comparison
    path: str
    commit_hash: str | None = None

    async def read(
        self,
        reader: Callable[Concatenate[Repository, Comparison, str, Parameters], Result],
        *arguments: Parameters.args,
        **keyword_arguments: Parameters.kwargs,
    ) -> Result:
        try:
            return await asyncio.to_thread(
                reader, self.repository, self.comparison, self.path, *arguments, **keyword_arguments
            )
        except GitCommandError:
            if self.commit_hash is not None:
                await asyncio.to_thread(check_commit_exists, self.repository, self.commit_hash)
            raise


async def get_diff_target(
    connection: HTTPConnection,
    project_id: ProjectIdQuery,
    path: ClientPath,
    staged: bool = False,
    commit: CommitHash | None = None,
    snapshot_id: Annotated[StorableText | None, Query(alias="snapshotId")] = None,
) -> DiffTarget:
    if sum((staged, commit is not None, snapshot_id is not None)) > 1:
        raise InvalidInputError(
            "invalid_request", "Pass only one of staged, commit and snapshotId."
        )
    if snapshot_id is not None:
        card_changes: CardChangeService = connection.app.state.card_changes
        source = await asyncio.to_thread(card_changes.open_comparison, project_id, snapshot_id)
        return DiffTarget(*source, path)
    repository = await get_repository(connection, project_id)
    if commit is not None:
        return DiffTarget(repository, compare_with_parent(commit), path, commit)
    return DiffTarget(repository, STAGED if staged else UNSTAGED, path)


RepositoryDependency = Annotated[Repository, Depends(get_repository)]
DiffTargetDependency = Annotated[DiffTarget, Depends(get_diff_target)]
WriterDependency = Annotated[RepositoryWriter, depend_on_state("git_writer")]
CardChangesDependency = Annotated[CardChangeService, depend_on_state("card_changes")]
