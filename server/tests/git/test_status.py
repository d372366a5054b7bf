import shutil

import pytest

from moggy.git import status as status_module
from moggy.git.schemas import MAX_ENTRY_COUNT
from tests.git.support import NUMBERED_LINES, GitApi, get_error, select_fields


def test_status_lists_each_kind_of_change(desk, api):
    desk.commit_files({"edited": "1\n", "deleted": "2\n", "old": NUMBERED_LINES})
    desk.run_git("mv", "old", "new")
    desk.write_files({"edited": "3\n", "src/untracked": "4\n"})
    (desk.directory / "deleted").unlink()

    assert api.list_entries() == [
        ("new", "renamed", True),
        ("deleted", "deleted", False),
        ("edited", "modified", False),
        ("src/untracked", "added", False),
    ]
    assert api.read("status")["entries"][0]["oldPath"] == "old"


def test_partly_staged_file_has_two_entries(desk, api):
    desk.stage_files({"a.txt": "1\n"})
    desk.write_files({"a.txt": "2\n"})

    assert api.list_entries() == [("a.txt", "added", True), ("a.txt", "modified", False)]


def test_line_counts_cover_staged_unstaged_and_untracked_text(desk, api):
    desk.commit_files({"old": NUMBERED_LINES})
    desk.run_git("mv", "old", "new")
    desk.stage_files({"new": NUMBERED_LINES + "41\n"})
    desk.write_files({"new": "1\n", "untracked": "1\n2", "binary": b"\0"})

    entries = api.read("line-counts")["entries"]

    assert [tuple(entry.values()) for entry in entries] == [
        ("new", True, 1, 0),
        ("new", False, 1, 41),
        ("untracked", False, 2, 0),
    ]


def test_branch_counts_commits_ahead_of_and_behind_its_upstream(desk, api):
    desk.create_diverged_branch()
    desk.commit_files({"b.txt": "1\n"})
    desk.run_git("branch", "--set-upstream-to=topic")

    branch = api.read("branch")

    assert select_fields(branch, "name", "upstream") == ("main", "topic")
    assert select_fields(branch, "aheadCount", "behindCount") == (2, 1)
    assert branch == api.read("status")["branch"]


def test_unborn_head_has_a_name_and_no_hash(api):
    assert select_fields(api.read("branch"), "name", "headHash") == ("main", None)


def test_detached_head_has_a_hash_and_no_name(desk, api):
    commit_hash = desk.commit_files({"a.txt": "1\n"})
    desk.run_git("switch", "--detach")

    branch = api.read("branch")

    assert select_fields(branch, "name", "headHash", "isDetached") == (None, commit_hash, True)


@pytest.mark.parametrize(
    ("subcommand", "operation"),
    [
        ("merge", "merge"),
        ("rebase", "rebase"),
        ("cherry-pick", "cherry_pick"),
        ("revert", "revert"),
    ],
)
def test_operation_in_progress_is_reported_with_its_conflict(desk, api, subcommand, operation):
    desk.create_diverged_branch()
    desk.run_git(subcommand, "topic", check=False)

    status = api.read("status")

    assert select_fields(status["branch"], "name", "operation") == ("main", operation)
    assert [select_fields(entry, "path", "change", "conflict") for entry in status["entries"]] == [
        ("a.txt", "conflicted", "both_modified")
    ]


def test_merge_proposes_its_message_without_comments(desk, api):
    desk.start_conflicted_merge()

    assert api.read("status")["preparedMessage"] == "Merge branch 'topic'"


def test_huge_untracked_tree_is_truncated_after_the_tracked_changes(desk, api):
    desk.stage_files({"z.txt": "1\n"})
    desk.write_files({f"build/{index}": "" for index in range(MAX_ENTRY_COUNT + 1)})

    status = api.read("status")

    assert (status["isTruncated"], len(status["entries"])) == (True, MAX_ENTRY_COUNT)
    assert status["entries"][0]["path"] == "z.txt"


def test_untracked_scan_that_times_out_leaves_the_tracked_changes(desk, api, monkeypatch):
    desk.stage_files({"staged": "1\n"})
    desk.write_files({"untracked": "1\n"})
    monkeypatch.setattr(status_module, "UNTRACKED_TIMEOUT_SECONDS", 0)

    assert api.read("status")["isTruncated"]
    assert api.list_entries() == [("staged", "added", True)]


def test_directory_without_a_repository_has_its_own_error(desk, api):
    api.read("status")
    shutil.rmtree(desk.directory / ".git")

    assert get_error(api.get("status")) == (404, "not_a_repository")


def test_missing_git_has_its_own_error(desk, environment, start_host, tmp_path):
    environment["PATH"] = str(tmp_path / "empty")
    host = start_host()

    response = GitApi(host, host.add_project(desk.directory)).get("status")

    assert get_error(response) == (503, "git_missing")
