"""A project's tabs: its main terminal, and the pane of each open run."""

import threading
from contextlib import suppress

import psutil

from moggy.agents.dispatcher import Dispatcher
from moggy.agents.models import SESSION_NAME_PREFIX, Run, RunStatus
from moggy.agents.queries import list_open_runs
from moggy.cards.states import CardState
from moggy.database import Database
from moggy.errors import NotFoundError
from moggy.events.hub import EventHub
from moggy.processes import end_process_tree
from moggy.projects.service import get_project, get_project_directory
from moggy.terminal.schemas import TerminalStatus, TerminalTab, TerminalTabsFrame
from moggy.tmux import Pane, TmuxServer

MAIN_TAB_PREFIX = "main-"

# The directory is an argument because tmux expands formats in `new-session -c`. Without TMUX, the
# user's `tmux` commands reach their own server instead of the one that holds the agents.
_LOGIN_SHELL_SCRIPT = 'cd "$1" && unset TMUX TMUX_PANE && exec "$2" -l'


class TabService:
    def __init__(
        self, database: Database, tmux: TmuxServer, dispatcher: Dispatcher, event_hub: EventHub
    ) -> None:
        self._database = database
        self._tmux = tmux
        self._dispatcher = dispatcher
        self._event_hub = event_hub
        # Every other project's main tab is open, and its shell starts when it is first watched.
        self._closed_main_project_ids: set[str] = set()
        self._main_session_lock = threading.Lock()
        self._publication_lock = threading.Lock()

    def list_tabs(self, project_id: str) -> list[TerminalTab]:
        with self._database.begin() as session:
            get_project(session, project_id)
            runs = sorted(list_open_runs(session, project_id), key=lambda run: run.agent_id)
        is_open = project_id not in self._closed_main_project_ids
        main_tab = TerminalTab(
            id=MAIN_TAB_PREFIX + project_id, kind="main", title="Main", open=is_open
        )
        return [main_tab, *map(_create_agent_tab, runs)]

    def publish_tabs(self, project_id: str) -> None:
        # The lock keeps an older list from being published after a newer one.
        with self._publication_lock, suppress(NotFoundError):
            if self._event_hub.connections:
                tabs = self.list_tabs(project_id)
                self._event_hub.publish_frame(TerminalTabsFrame(project_id=project_id, tabs=tabs))

    def reopen_main_tab(self, project_id: str) -> None:
        self._closed_main_project_ids.discard(project_id)
        self.publish_tabs(project_id)

    def prepare_pane(self, tab_id: str) -> Pane:
        """Return the tab's pane, starting the shell of a main tab if necessary."""
        if tab_id.startswith(MAIN_TAB_PREFIX):
            pane = self._prepare_main_pane(tab_id)
        else:
            self._get_open_run(tab_id)
            if (pane := self._tmux.list_panes().get(tab_id)) is None:
                # A run is listed before its session exists. This waits for a launch under way.
                self._dispatcher.synchronize_runs()
                pane = self._tmux.list_panes().get(tab_id)
        if pane is None:
            raise _create_not_found_error()
        return pane

    def close_tab(self, tab_id: str) -> None:
        if tab_id.startswith(MAIN_TAB_PREFIX):
            self._close_main_tab(tab_id)
        else:
            run = self._get_open_run(tab_id)
            self._dispatcher.close_run(run.id, f"You closed the terminal tab of {run.agent_id}.")

    def record_typing(self, tab_id: str) -> None:
        """Keep the next card from taking a Done card's pane, and the unsent text in it."""
        with self._database.begin() as session:
            run = session.get(Run, tab_id.removeprefix(SESSION_NAME_PREFIX))
            if run is not None and run.card.state is CardState.DONE:
                run.is_kept_by_user = True

    def handle_pane_exit(self, tab_id: str) -> None:
        """Close the main tab if its shell has exited. The dispatcher closes agents' tabs."""
        if tab_id.startswith(MAIN_TAB_PREFIX) and tab_id not in self._tmux.list_panes():
            self._close_main_tab(tab_id)

    def _get_open_run(self, tab_id: str) -> Run:
        with self._database.begin() as session:
            run = session.get(Run, tab_id.removeprefix(SESSION_NAME_PREFIX))
        if run is None or not run.is_open:
            raise _create_not_found_error()
        return run

    def _prepare_main_pane(self, tab_id: str) -> Pane | None:
        project_id = tab_id.removeprefix(MAIN_TAB_PREFIX)
        with self._main_session_lock:
            pane = self._tmux.list_panes().get(tab_id)
            if pane is not None or project_id in self._closed_main_project_ids:
                return pane
            # The slash keeps a name that ends in ";" from being read as a command separator.
            directory = f"{get_project_directory(self._database, project_id)}/"
            shell = self._tmux.build_environment().get("SHELL", "/bin/sh")
            command = ["/bin/sh", "-c", _LOGIN_SHELL_SCRIPT, "sh", directory, shell]
            self._tmux.create_session(tab_id, "main", command)
            self._tmux.run_command("set-option", "-w", "-t", f"={tab_id}:", "remain-on-exit", "off")
            return self._tmux.list_panes().get(tab_id)

    def _close_main_tab(self, tab_id: str) -> None:
        project_id = tab_id.removeprefix(MAIN_TAB_PREFIX)
        with self._database.begin() as session:
            get_project(session, project_id)
        with self._main_session_lock:
            self._closed_main_project_ids.add(project_id)
            if pane := self._tmux.list_panes().get(tab_id):
                # An interactive shell ignores SIGTERM. It exits on the SIGHUP of `kill-session`.
                job_ids = [] if pane.is_dead else _list_child_process_ids(pane.process_id)
                self._tmux.kill_session(tab_id)
                for process_id in job_ids:
                    end_process_tree(process_id)
        self.publish_tabs(project_id)


def _create_not_found_error() -> NotFoundError:
    return NotFoundError("terminal_not_found", "This terminal has been closed.")


def _list_child_process_ids(process_id: int) -> list[int]:
    try:
        return [child.pid for child in psutil.Process(process_id).children(recursive=True)]
    except psutil.NoSuchProcess:
        return []


def _create_agent_tab(run: Run) -> TerminalTab:
    return TerminalTab(
        id=run.session_name,
        kind="agent",
        title=run.agent_id,
        status=_get_status(run),
        agent_id=run.agent_id,
        card_id=run.card_id,
        card_title=run.card.title,
    )


def _get_status(run: Run) -> TerminalStatus:
    if run.status is RunStatus.WAITING:
        return TerminalStatus.WAITING
    if run.holds_slot:
        return TerminalStatus.WORKING
    statuses = {CardState.BLOCKED: TerminalStatus.BLOCKED, CardState.DONE: TerminalStatus.DONE}
    return statuses.get(run.card.state, TerminalStatus.IDLE)
