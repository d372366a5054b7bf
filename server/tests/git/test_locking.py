"""Moggy beside an agent that runs git in the same repository."""

import os
import subprocess
from concurrent.futures import ThreadPoolExecutor

import pytest

from moggy.git import writer
from tests.git.support import get_error
from tests.support.polling import wait_until


@pytest.fixture
def lock_path(desk):
    desk.stage_files({"staged": "1\n"})
    desk.write_files({"unstaged": "1\n"})
    path = desk.directory / ".git" / "index.lock"
    path.touch()
    return path


@pytest.fixture
def trace_path(environment, tmp_path):
    """A file in which git logs the start and exit of each command."""
    environment["GIT_TRACE2"] = str(tmp_path / "trace")
    (tmp_path / "trace").touch()
    return tmp_path / "trace"


def test_reads_never_take_the_index_lock(desk, api):
    desk.commit_files({"touched": "1\n", "edited": "1\n"})
    desk.write_files({"edited": "2\n", "untracked": "1\n"})
    # A stale timestamp makes a plain `git status` or `git diff` rewrite the index.
    os.utime(desk.directory / "touched", (1, 1))
    # Creating index.lock would change the directory's mtime.
    os.utime(desk.directory / ".git", (1, 1))

    for route in ("status", "branch", "line-counts", "log"):
        api.read(route)
    for path in ("touched", "edited", "untracked"):
        api.read("diff", path=path)

    assert (desk.directory / ".git").stat().st_mtime == 1


@pytest.mark.parametrize("route", ["stage", "unstage", "commit"])
def test_write_waits_for_the_agents_lock(api, lock_path, trace_path, route):
    with ThreadPoolExecutor() as executor:
        request = executor.submit(api.post, route, paths=["staged", "unstaged"], message="Add")
        wait_until(lambda: "index.lock" in trace_path.read_text())
        lock_path.unlink()

    assert request.result().status_code == 200


def test_lock_that_stays_is_reported_and_kept(api, lock_path, monkeypatch):
    monkeypatch.setattr(writer, "LOCK_TIMEOUT_SECONDS", 0.1)

    assert get_error(api.post("stage", paths=["unstaged"])) == (409, "git_locked")
    assert lock_path.exists()


def test_staged_set_is_checked_again_after_waiting(desk, api, lock_path, trace_path):
    staged_revision = api.read("status")["stagedRevision"]
    # The agent writes its new index to the lock file, then renames it, as git does.
    lock_path.write_bytes(lock_path.with_name("index").read_bytes())
    variables = desk.environment | {"GIT_INDEX_FILE": str(lock_path)}
    subprocess.run(["git", "add", "unstaged"], cwd=desk.directory, env=variables, check=True)

    with ThreadPoolExecutor() as executor:
        request = executor.submit(api.post, "commit", message="Add", stagedRevision=staged_revision)
        wait_until(lambda: "Unable to create" in trace_path.read_text())
        lock_path.rename(lock_path.with_name("index"))

    assert get_error(request.result()) == (409, "staged_changed")
