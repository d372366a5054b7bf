import os
from contextlib import contextmanager

import pytest

from moggy.git import watched_paths, watcher
from moggy.git.repository import open_repository
from moggy.user_environment import UserEnvironment
from tests.support.host import receive_frame
from tests.support.polling import wait_until


@contextmanager
def watch_project(host, project_id):
    """Yield a socket once its watcher has reported that it is in place."""
    with host.client.websocket_connect("/events") as socket:
        socket.send_json({"type": "git.watch", "projectId": project_id})
        receive_frame(socket, "git.changed")
        yield socket


@pytest.fixture
def repository(desk):
    desk.commit_files({"src/a.txt": "1\n", ".gitignore": "node_modules/\n*.log\n"})
    desk.write_files({"node_modules/left-pad/index.js": "", "logs/old.log": "", "new.txt": ""})
    return open_repository(desk.directory, desk.environment)


@pytest.mark.usefixtures("repository")
@pytest.mark.parametrize("path", ["src/a.txt", "logs/new.txt", "new/directory/a.txt"])
def test_edit_is_reported(desk, host, project_id, path):
    with watch_project(host, project_id) as socket:
        desk.write_files({path: "2\n"})

        assert receive_frame(socket, "git.changed")["projectId"] == project_id


@pytest.mark.usefixtures("repository")
@pytest.mark.parametrize(
    "command", ["add new.txt", "commit --allow-empty -m Empty", "tag v1", "switch -c topic"]
)
def test_git_command_is_reported(desk, host, project_id, command):
    with watch_project(host, project_id) as socket:
        desk.run_git(*command.split())

        assert receive_frame(socket, "git.changed")["projectId"] == project_id


@pytest.mark.usefixtures("repository")
def test_name_that_is_not_utf8_does_not_end_the_reports(desk, host, project_id, monkeypatch):
    monkeypatch.setattr(watcher, "POLL_INTERVAL_SECONDS", 0.05)
    with watch_project(host, project_id) as socket:
        desk.write_files({"caf\udce9/a.txt": "1\n"})
        receive_frame(socket, "git.changed")
        desk.write_files({"caf\udce9/a.txt": "2\n"})

        assert receive_frame(socket, "git.changed")["projectId"] == project_id


def test_ignored_directories_are_not_watched(desk, repository):
    directories = watched_paths.list_watched_directories(repository)

    relative_paths = {os.path.relpath(directory, desk.directory) for directory in directories}
    assert {path for path in relative_paths if not path.startswith(".git")} == {".", "src", "logs"}


def test_ignored_files_and_lock_files_are_not_reported(desk, repository):
    names = [
        "dev.log",
        "node_modules",
        ".git/index.lock",
        ".git/lfs/tmp/1",
        ".git/index",
        "src/a.txt",
    ]

    paths = watched_paths.select_relevant_paths(
        repository, [f"{desk.directory}/{n}" for n in names]
    )

    assert paths == {f"{desk.directory}/.git/index", f"{desk.directory}/src/a.txt"}


@pytest.mark.usefixtures("repository")
def test_watching_ends_with_the_last_socket(host, project_id):
    watching = host.app.state.git_watching
    with watch_project(host, project_id):
        with watch_project(host, project_id):
            pass
        ids_while_open = watching.watched_project_ids

    assert ids_while_open == {project_id}
    assert wait_until(lambda: not watching.watched_project_ids)


def test_unknown_project_is_refused(host):
    with host.client.websocket_connect("/events") as socket:
        socket.send_json({"type": "git.watch", "projectId": "missing"})

        assert receive_frame(socket, "error")["code"] == "project_not_found"


def test_new_directory_is_watched(desk, repository):
    file_path = desk.directory / "created" / "deep" / "a.txt"
    reported_contents = []
    repository_watcher = watcher.RepositoryWatcher(
        desk.directory,
        UserEnvironment(desk.environment),
        lambda: reported_contents.append(file_path.exists() and file_path.read_text()),
    )
    repository_watcher.start()
    wait_until(lambda: reported_contents)

    for content in "1234":
        desk.write_files({file_path: content})
        wait_until(lambda content=content: content in reported_contents)

    repository_watcher.stop()
    assert reported_contents[-1] == "4"
