"""Tells each socket when the project that it watches has changed."""

import asyncio
from functools import partial
from pathlib import Path

from moggy.database import Database
from moggy.events.hub import Connection, EventHub
from moggy.git.schemas import GitChangedFrame, GitWatchFrame
from moggy.git.watcher import RepositoryWatcher
from moggy.projects.service import get_project_directory
from moggy.user_environment import UserEnvironment


class WatchService:
    def __init__(
        self, database: Database, event_hub: EventHub, user_environment: UserEnvironment
    ) -> None:
        self._database = database
        self._user_environment = user_environment
        self._project_ids: dict[Connection, str] = {}
        self._watchers: dict[str, RepositoryWatcher] = {}
        event_hub.add_handler(GitWatchFrame, self._select_project)
        event_hub.disconnect_listeners.append(self._remove_connection)

    @property
    def watched_project_ids(self) -> set[str]:
        return set(self._watchers)

    async def close(self) -> None:
        self._project_ids.clear()
        await self._stop_unused_watchers()

    async def _select_project(self, connection: Connection, frame: GitWatchFrame) -> None:
        if frame.project_id is None:
            await self._remove_connection(connection)
            return
        directory = get_project_directory(self._database, frame.project_id)
        self._project_ids[connection] = frame.project_id
        if frame.project_id in self._watchers:
            # Like a new watcher, report once: the client's status may predate this frame.
            connection.send(GitChangedFrame(project_id=frame.project_id))
        else:
            self._start_watcher(frame.project_id, directory)
        await self._stop_unused_watchers()

    async def _remove_connection(self, connection: Connection) -> None:
        self._project_ids.pop(connection, None)
        await self._stop_unused_watchers()

    def _start_watcher(self, project_id: str, directory: Path) -> None:
        loop = asyncio.get_running_loop()
        on_change = partial(loop.call_soon_threadsafe, self._send_change, project_id)
        self._watchers[project_id] = RepositoryWatcher(directory, self._user_environment, on_change)
        self._watchers[project_id].start()

    async def _stop_unused_watchers(self) -> None:
        unused_ids = self._watchers.keys() - self._project_ids.values()
        for watcher in [self._watchers.pop(project_id) for project_id in unused_ids]:
            await asyncio.to_thread(watcher.stop)

    def _send_change(self, project_id: str) -> None:
        for connection, watched_project_id in self._project_ids.items():
            if watched_project_id == project_id:
                connection.send(GitChangedFrame(project_id=project_id))
