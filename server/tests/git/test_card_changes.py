import os
from contextlib import contextmanager

import pytest
from sqlalchemy import select

from moggy.agents.command_driver import CommandDriver
from moggy.agents.models import Run, RunStatus
from moggy.git.snapshots import MAX_SNAPSHOT_BYTES
from tests.git.support import NUMBERED_LINES, GitApi, get_error, select_fields
from tests.support.polling import wait_until


@pytest.fixture
def host(start_host, tmp_path):
    return start_host({"shell": CommandDriver(["sh", str(tmp_path / "agent.sh")])})


@pytest.fixture
def run_card(host, project_id, tmp_path):
    """Return a function that runs a card whose agent is `script`, and returns the card."""

    def run(script, final_state="done", project_id=project_id):
        (tmp_path / "agent.sh").write_text(script)
        return wait_for_end(host, host.approve_new_card(project_id), state=final_state)

    return run


@contextmanager
def open_run(host):
    """Yield a transaction and the host's only run."""
    with host.core.database.begin() as session:
        yield session, session.scalars(select(Run)).one()


def list_runs(host, card):
    return host.client.get(f"/cards/{card['id']}/changes").raise_for_status().json()["runs"]


def wait_for_end(host, card, **expected_fields):
    host.wait_for_card(card, **expected_fields)
    wait_until(lambda: all(run["state"] != "running" for run in list_runs(host, card)))
    return host.get_card(card)


def list_changed_paths(run):
    return [file["path"] for file in run["files"]]


def test_card_lists_what_its_run_changed_committed_or_not(desk, host, run_card):
    desk.commit_files(dict.fromkeys(["committed", "untouched", "touched"], "1\n"))
    desk.write_files({"untouched": "2\n", "touched": "2\n", ".gitignore": "*.log\n"})

    card = run_card(
        "echo 3 > committed; git commit -m Edit committed; echo 3 | tee -a touched new out.log"
    )

    [run] = list_runs(host, card)
    assert list_changed_paths(run) == ["committed", "new", "touched"]
    counts = select_fields(card, "changedFileCount", "addedLineCount", "deletedLineCount")
    assert counts == (3, 3, 1)


def test_diff_stays_right_after_the_next_card_and_pruning(desk, host, api, run_card):
    desk.stage_files({"src/a.txt": NUMBERED_LINES, "docs/b.txt": "1\n"})
    [run] = list_runs(host, run_card("echo first >> src/a.txt"))
    run_card("echo second > src/a.txt; git rm -rf docs; git add -A; git commit -m Replace")
    desk.run_git("gc", "--prune=now")

    diff = api.read("diff", snapshotId=run["snapshotId"], path="src/a.txt")
    context = api.read(
        "diff/context",
        snapshotId=run["snapshotId"],
        path="src/a.txt",
        revision=diff["revision"],
        lineCount=1,
    )

    assert diff["hunks"] == ["@@ -38,3 +38,4 @@ line 37\n line 38\n line 39\n line 40\n+first"]
    assert context["lines"] == ["line 1"]


def test_each_attempt_has_its_own_files_and_the_count_spans_them(desk, host, run_card, tmp_path):
    card = run_card("echo 1 | tee a b; exit 1", final_state="blocked")
    desk.write_files({"between": "1\n"})
    (tmp_path / "agent.sh").write_text("echo 2 | tee b c")

    host.post_action(card, "redispatch").raise_for_status()

    card = wait_for_end(host, card, state="done")
    assert list(map(list_changed_paths, list_runs(host, card))) == [["a", "b"], ["b", "c"]]
    assert card["changedFileCount"] == 3


def test_snapshots_add_nothing_to_the_git_directory(desk, run_card):
    desk.run_git("config", "core.splitIndex", "true")
    desk.commit_files({"a.txt": "1\n"})
    expected_paths = set((desk.directory / ".git").rglob("*"))

    card = run_card("echo 2 | tee a.txt new")

    assert card["changedFileCount"] == 2
    assert set((desk.directory / ".git").rglob("*")) == expected_paths


def test_subdirectory_project_lists_only_its_own_files(desk, host, run_card):
    desk.commit_files({"app/old": NUMBERED_LINES})
    project_id = host.add_project(desk.directory / "app")

    card = run_card("mv old new; echo 1 > ../other; git add ../other", project_id=project_id)

    [run] = list_runs(host, card)
    assert list_changed_paths(run) == ["new"]
    diff = GitApi(host, project_id).read("diff", snapshotId=run["snapshotId"], path="new")
    assert diff["oldPath"] == "old"


def test_too_large_snapshot_does_not_stop_the_dispatch(desk, host, run_card):
    desk.write_files({"dump.sql": ""})
    os.truncate(desk.directory / "dump.sql", MAX_SNAPSHOT_BYTES + 1)

    card = run_card("true")

    assert [run["state"] for run in list_runs(host, card)] == ["too_large"]
    assert card["changedFileCount"] is None


def test_failed_snapshot_does_not_stop_the_dispatch(desk, host, run_card):
    desk.write_files({".git/index": "corrupt"})

    assert [run["state"] for run in list_runs(host, run_card("true"))] == ["failed"]


def test_project_without_a_repository_has_no_runs(host, run_card):
    assert list_runs(host, run_card("echo 1 > a.txt")) == []


def test_unknown_snapshot_has_a_clear_error(api):
    assert get_error(api.get("diff", snapshotId="missing", path="a")) == (404, "snapshot_not_found")


@pytest.mark.usefixtures("desk")
def test_objects_of_a_deleted_card_are_removed_at_the_next_run(host, run_card, settings):
    card = run_card("echo 1 > a.txt")
    host.client.delete(f"/cards/{card['id']}", params={"updatedAt": card["updatedAt"]})

    [run] = list_runs(host, run_card("true"))

    assert os.listdir(settings.data_directory / "snapshots") == [run["snapshotId"]]


def test_run_resumed_in_its_terminal_records_another_attempt(desk, host, project_id, tmp_path):
    (tmp_path / "agent.sh").write_text("echo 1 > first; exec sleep 600")
    card = host.approve_new_card(project_id)
    wait_until((desk.directory / "first").exists)
    lifecycle = host.app.state.dispatcher.lifecycle
    with open_run(host) as (session, run):
        lifecycle.fail_turn(session, run, "Needs a decision.")
    desk.write_files({"between": "1\n"})

    with open_run(host) as (session, run):
        lifecycle.resume_card(session, run)
        lifecycle.set_status(session, run, RunStatus.WORKING)
    desk.write_files({"second": "1\n"})
    with open_run(host) as (session, run):
        lifecycle.fail_turn(session, run, "Needs another decision.")

    assert list(map(list_changed_paths, list_runs(host, card))) == [["first"], ["second"]]


@pytest.mark.usefixtures("desk")
def test_turn_that_ended_as_the_host_stopped_is_recorded_at_start(
    host, project_id, start_host, tmp_path
):
    host.app.state.dispatcher.lifecycle.turn_end_listeners.clear()
    (tmp_path / "agent.sh").write_text("echo 1 > a.txt")
    card = host.wait_for_card(host.approve_new_card(project_id), state="done")
    host.stop()

    restarted_host = start_host()

    assert list(map(list_changed_paths, list_runs(restarted_host, card))) == [["a.txt"]]


def test_lost_opening_snapshot_is_a_failure_and_lists_no_files(desk, host, run_card, settings):
    desk.commit_files({"untouched": "1\n"})

    card = run_card(f"rm '{settings.data_directory}'/snapshots/*/start.index")

    assert [(run["state"], run["files"]) for run in list_runs(host, card)] == [("failed", [])]


def test_run_that_resolves_a_conflict_lists_the_file(desk, host, run_card):
    desk.start_conflicted_merge()

    [run] = list_runs(host, run_card("echo resolved > a.txt"))

    assert list_changed_paths(run) == ["a.txt"]
