from functools import lru_cache
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from moggy.database import Database
from moggy.errors import InvalidInputError, NotFoundError
from moggy.projects.models import Project


def _create_not_found_error(project_id: str) -> NotFoundError:
    return NotFoundError("project_not_found", f"No project has the id {project_id!r}.")


def get_project(session: Session, project_id: str) -> Project:
    project = session.get(Project, project_id)
    if project is None:
        raise _create_not_found_error(project_id)
    return project


def get_project_directory(database: Database, project_id: str) -> Path:
    """Return the project's existing directory."""
    directory = _read_project_directory(database, project_id)
    if not directory.is_dir():
        raise NotFoundError(
            "project_directory_missing", f"The project directory {directory} no longer exists."
        )
    return directory


def clear_project_directory_cache() -> None:
    """Call after another process may have removed a project."""
    _read_project_directory.cache_clear()


# Every git and files request needs the directory, which never changes for a project's id.
@lru_cache
def _read_project_directory(database: Database, project_id: str) -> Path:
    with database.begin() as session:
        return Path(get_project(session, project_id).root_path)


def list_projects(session: Session) -> list[Project]:
    return list(session.scalars(select(Project).order_by(Project.last_activity_at.desc())))


def add_project(session: Session, directory: Path, agent_name: str | None = None) -> Project:
    """Register `directory`. For a registered directory, only change its agent."""
    root_directory = directory.expanduser().resolve()
    if not root_directory.is_dir():
        raise InvalidInputError("not_a_directory", f"{root_directory} is not a directory.")
    root_path = str(root_directory)
    project = session.scalar(select(Project).where(Project.root_path == root_path))
    if project is None:
        project = Project(name=root_directory.name or root_path, root_path=root_path)
        session.add(project)
    project.agent_name = agent_name or project.agent_name
    session.flush()
    return project


def find_project(session: Session, reference: str) -> Project:
    """Return the one project whose id, name or path is `reference`."""
    root_path = str(Path(reference).expanduser().resolve())
    projects = [
        project
        for project in list_projects(session)
        if reference in (project.id, project.name) or project.root_path == root_path
    ]
    if not projects:
        raise NotFoundError(
            "project_not_found", f"No project matches {reference!r}. See `moggy project list`."
        )
    if len(projects) > 1:
        paths = ", ".join(project.root_path for project in projects)
        raise InvalidInputError("project_ambiguous", f"{reference!r} matches {paths}. Pass a path.")
    return projects[0]


def find_enclosing_project(session: Session, directory: Path) -> Project:
    """Return the innermost project that contains `directory`."""
    resolved_directory = directory.resolve()
    projects = [
        project
        for project in list_projects(session)
        if resolved_directory.is_relative_to(project.root_path)
    ]
    if not projects:
        raise NotFoundError(
            "project_not_found",
            f"{directory} is not inside a project. Register it with `moggy project add PATH`.",
        )
    return max(projects, key=lambda project: len(project.root_path))
