"""Projects that are not the root of an ordinary repository, and users' configurations."""

import pytest

from tests.git.support import (
    NUMBERED_LINES,
    TWO_HUNK_LINES,
    Desk,
    GitApi,
    get_error,
    select_fields,
)

DISPLAY_CONFIGURATION = """
[color]
ui = always
[core]
abbrev = 5
quotePath = false
pager = false
[diff]
algorithm = patience
context = 9
interHunkContext = 99
external = false
noprefix = true
mnemonicPrefix = true
orderFile = .git/order
relative = true
renames = false
renameLimit = 1
submodule = log
suppressBlankEmpty = true
indentHeuristic = false
colorMoved = zebra
[diff "upper"]
textconv = tr a-z A-Z <
[format]
pretty = oneline
[grep]
patternType = perl
[i18n]
logOutputEncoding = UTF-16
[log]
abbrevCommit = true
date = relative
decorate = short
excludeDecoration = refs/tags
follow = true
showRoot = false
showSignature = true
diffMerges = combined
[status]
aheadBehind = false
renames = false
short = true
showStash = true
showUntrackedFiles = no
"""


@pytest.fixture
def subdirectory_api(desk, host):
    desk.commit_files({"app/a.txt": NUMBERED_LINES, "docs/b.txt": "1\n", "docs/c.txt": "1\n"})
    return GitApi(host, host.add_project(desk.directory / "app"))


def read_every_view(api, commit_hashes):
    return [
        api.read("status"),
        api.read("line-counts"),
        api.read("log"),
        api.read("log", query="("),
        api.read("log", path="new"),
        api.read("diff", path="a.txt"),
        api.read("diff", path="untracked"),
        api.read("diff", path="new", staged=True),
        api.read("diff", path="a.txt", commit=commit_hashes[0]),
        *(api.read(f"commits/{commit_hash}") for commit_hash in commit_hashes),
    ]


def test_display_options_change_no_result(desk, api, environment):
    root_hash = desk.commit_files(
        {"a.txt": "\n" + NUMBERED_LINES, "older": "old\n" * 9}, "Café (1)"
    )
    desk.run_git("tag", "v1")
    desk.run_git("branch", "base")
    desk.run_git("branch", "--set-upstream-to=base")
    desk.run_git("mv", "older", "old")
    rename_hash = desk.commit_files({"z.txt": "1\n"})
    desk.run_git("notes", "add", "--message=A note (2)")
    desk.run_git("mv", "old", "new")
    desk.write_files({"a.txt": "\n" + TWO_HUNK_LINES, "untracked": "text\n"})
    expected_views = read_every_view(api, [root_hash, rename_hash])
    desk.write_files({".git/order": "z*\n", ".git/info/attributes": "* diff=upper\n"})
    with (desk.directory / ".git" / "config").open("a") as config_file:
        config_file.write(DISPLAY_CONFIGURATION)
    environment["GIT_DIFF_OPTS"] = "--unified=0"

    assert read_every_view(api, [root_hash, rename_hash]) == expected_views


def test_subdirectory_lists_its_own_changes_and_all_staged_ones(desk, subdirectory_api):
    desk.stage_files({"docs/b.txt": "2\n"})
    desk.write_files(dict.fromkeys(["app/a.txt", "app/new", "docs/c.txt", "docs/new"], "3\n"))

    entries = subdirectory_api.read("status")["entries"]

    assert [select_fields(entry, "path", "isOutsideProject") for entry in entries] == [
        ("../docs/b.txt", True),
        ("a.txt", False),
        ("new", False),
    ]


def test_subdirectory_stages_and_commits_by_project_path(desk, subdirectory_api):
    desk.write_files({"app/a.txt": TWO_HUNK_LINES, "app/new": "1\n"})

    subdirectory_api.apply_hunk("a.txt", 0)
    subdirectory_api.apply_hunk("new", 0)
    subdirectory_api.write("commit", message="Edit")

    assert desk.read_git_text("show", "--format=", "--numstat") == "1\t1\tapp/a.txt\n1\t0\tapp/new"


def test_subdirectory_cannot_stage_outside_itself(desk, subdirectory_api):
    desk.write_files({"docs/b.txt": "2\n"})

    response = subdirectory_api.post("stage", paths=["../docs/b.txt"])

    assert get_error(response) == (403, "path_outside_project")


def test_repository_created_in_a_subdirectory_takes_over(desk, subdirectory_api):
    subdirectory_api.read("status")

    Desk(desk.directory / "app", desk.environment).initialize()

    assert subdirectory_api.list_entries() == [("a.txt", "added", False)]


def test_linked_worktree_commits_to_its_own_branch(desk, host, tmp_path):
    desk.start_conflicted_merge()
    desk.run_git("worktree", "add", str(tmp_path / "linked"), "topic")
    api = GitApi(host, host.add_project(tmp_path / "linked"))
    (tmp_path / "linked" / "new").write_text("1\n")

    status = api.apply_hunk("new", 0)
    commit = api.write("commit", message="Add")

    assert select_fields(status["branch"], "name", "operation") == ("topic", None)
    assert desk.read_git_text("rev-parse", "topic") == commit["hash"]


def test_sha256_repository_with_a_split_version_4_index_works(host, environment, tmp_path):
    desk = Desk(tmp_path / "modern", environment).initialize("--object-format=sha256")
    desk.run_git("config", "index.version", "4")
    desk.run_git("config", "core.splitIndex", "true")
    desk.commit_files({"a.txt": "1\n"})
    desk.write_files({"new": "1\n"})
    api = GitApi(host, host.add_project(desk.directory))

    api.apply_hunk("new", 0)
    commit = api.write("commit", message="Add")

    assert len(commit["hash"]) == 64
    assert api.list_entries() == []
