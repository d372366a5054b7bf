import shutil

import pytest

from moggy.paths import encode_path
from tests.git.support import NUMBERED_LINES, TWO_HUNK_LINES, get_error, summarize_entries

UNUSUAL_NAMES = [
    "[id].ts",
    "*",
    ":(top)i.ts",
    "-",
    "--all",
    ' quote" tab\t back\\slash ',
    "line\nbreak",
    "diff --git a",
    "日本語 🐈.md",
    "caf\udce9.txt",
]
UNUSUAL_CONTENTS = {
    "crlf": (b"a\r\nb\r\n", b"a\r\nc\r\n"),
    "no final newline": (b"a\nb", b"a\nc"),
    "latin-1": (b"caf\xe9\n", b"caf\xe9\nth\xe9\n"),
    "emptied": (b"a\n", b""),
    "filled": (b"", b"a\n"),
}


def test_staging_returns_the_new_status(desk, api):
    desk.write_files({"a.txt": "1\n", "b.txt": "2\n"})

    status = api.write("stage", paths=["a.txt"])

    assert summarize_entries(status) == [("a.txt", "added", True), ("b.txt", "added", False)]


def test_staging_all_entries_equals_git_add(desk, api):
    desk.commit_files({"edited": "1\n", "deleted": "2\n", "file": "3\n", "directory/a": "4\n"})
    shutil.rmtree(desk.directory / "directory")
    (desk.directory / "directory").symlink_to("..")
    (desk.directory / "deleted").unlink()
    (desk.directory / "file").unlink()
    desk.write_files({"edited": "5\n", "file/a": "6\n"})

    api.write("stage", paths=[path for path, _, _ in api.list_entries()])

    actual_index = desk.read_index()
    desk.run_git("add", "--all")
    assert actual_index == desk.read_index()


def test_unstaging_works_before_the_first_commit(desk, api):
    desk.stage_files({"a.txt": "1\n"})

    assert summarize_entries(api.write("unstage", paths=["a.txt"])) == [("a.txt", "added", False)]


def test_unstaging_a_rename_restores_both_paths(desk, api):
    desk.commit_files({"old": NUMBERED_LINES})
    expected_index = desk.read_index()
    desk.run_git("mv", "old", "new")

    api.write("unstage", paths=["new"])

    assert desk.read_index() == expected_index


def test_staging_an_intent_to_add_rename_stages_both_paths(desk, api):
    desk.commit_files({"old": NUMBERED_LINES})
    (desk.directory / "old").rename(desk.directory / "new")
    desk.run_git("add", "--intent-to-add", "new")

    assert summarize_entries(api.write("stage", paths=["new"])) == [("new", "renamed", True)]


def test_staging_a_conflicted_file_resolves_it(desk, api):
    desk.start_conflicted_merge()
    desk.write_files({"a.txt": "both\n"})
    revision = api.read("diff", path="a.txt")["revision"]

    status = api.write("stage", paths=["a.txt"], revision=revision)

    assert summarize_entries(status) == [("a.txt", "modified", True)]


def test_unstaging_leaves_a_conflict_in_place(desk, api):
    desk.start_conflicted_merge()

    status = api.write("unstage", paths=["a.txt"])

    assert summarize_entries(status) == [("a.txt", "conflicted", False)]


@pytest.mark.parametrize("path", ["ignored", "missing", "src"])
def test_path_without_a_change_stages_nothing(desk, api, path):
    desk.write_files({".gitignore": "ignored\n", "ignored": "secret\n", "src/a.txt": "1\n"})

    response = api.post("stage", paths=[".gitignore", path])

    assert get_error(response) == (409, "file_not_changed")
    assert desk.read_index() == b""


@pytest.mark.parametrize("content", ["shown\n", b"\0shown"], ids=["text", "binary"])
@pytest.mark.parametrize("route", ["stage", "stage-hunk"])
def test_file_that_changed_after_its_diff_is_not_staged(desk, api, route, content):
    desk.write_files({"a": content})
    revision = api.read("diff", path="a")["revision"]
    desk.write_files({"a": content * 2})

    response = api.post(route, paths=["a"], path="a", revision=revision, hunkIndex=0)

    assert get_error(response) == (409, "diff_stale")
    assert desk.read_index() == b""


def test_staging_a_hunk_leaves_the_other_unstaged(desk, api):
    desk.commit_files({"a.txt": NUMBERED_LINES})
    desk.write_files({"a.txt": TWO_HUNK_LINES})

    api.apply_hunk("a.txt", 1)

    assert desk.read_staged_content("a.txt").decode() == NUMBERED_LINES.replace("line 38", "last")


def test_hunk_in_repeated_lines_is_staged_at_its_own_position(desk, api):
    desk.commit_files({"a.txt": "start\n" + "x\n" * 30 + "end\n"})
    desk.write_files({"a.txt": "1\n2\n3\nstart\n" + "x\n" * 15 + "new\n" + "x\n" * 15 + "end\n"})

    api.apply_hunk("a.txt", 1)

    expected_content = "start\n" + "x\n" * 15 + "new\n" + "x\n" * 15 + "end\n"
    assert desk.read_staged_content("a.txt").decode() == expected_content


def test_unstaging_a_hunk_of_a_rename_keeps_the_rename(desk, api):
    desk.commit_files({"old": NUMBERED_LINES})
    desk.run_git("mv", "old", "new")
    desk.stage_files({"new": NUMBERED_LINES + "41\n"})

    status = api.apply_hunk("new", 0, staged=True)

    assert summarize_entries(status) == [("new", "renamed", True), ("new", "modified", False)]


def test_hunk_index_beyond_the_diff_is_refused(desk, api):
    desk.write_files({"a.txt": "1\n"})
    revision = api.read("diff", path="a.txt")["revision"]

    response = api.post("stage-hunk", path="a.txt", revision=revision, hunkIndex=1)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("name", UNUSUAL_NAMES, ids=ascii)
def test_file_name_round_trips_and_affects_only_its_file(desk, api, name):
    desk.write_files({name: NUMBERED_LINES, "i.ts": "1\n"})
    path = encode_path(name)

    revision = api.read("diff", path=path)["revision"]
    api.write("stage", paths=[path], revision=revision)
    api.write("unstage", paths=[path])
    api.write("stage", paths=[path])
    api.write("commit", message="Add")
    desk.write_files({name: TWO_HUNK_LINES})
    api.apply_hunk(path, 0)
    commit = api.write("commit", message="Edit")

    assert api.list_entries() == [(path, "modified", False), ("i.ts", "added", False)]
    assert [file["path"] for file in api.read(f"commits/{commit['hash']}")["files"]] == [path]
    assert api.read("diff", path=path, commit=commit["hash"])["addedLineCount"] == 1
    assert [commit["path"] for commit in api.list_all_commits(path=path)] == [path, path]


@pytest.mark.parametrize(("old", "new"), UNUSUAL_CONTENTS.values(), ids=UNUSUAL_CONTENTS)
def test_hunk_stages_the_exact_bytes(desk, api, old, new):
    desk.commit_files({"a.txt": old})
    desk.write_files({"a.txt": new})

    api.apply_hunk("a.txt", 0)

    assert desk.read_staged_content("a.txt") == new


def test_clean_filter_and_line_ending_rule_apply(desk, api):
    desk.run_git("config", "filter.upper.clean", "tr a-z A-Z")
    desk.commit_files({".gitattributes": "*.txt text filter=upper\n", "hunk.txt": "a\r\n"})
    desk.write_files(dict.fromkeys(["hunk.txt", "file.txt", "shown.txt"], "a\r\nb\r\n"))

    api.apply_hunk("hunk.txt", 0)
    api.write("stage", paths=["file.txt"])
    api.apply_hunk("shown.txt", 0)

    contents = {desk.read_staged_content(path) for path in ["hunk.txt", "file.txt", "shown.txt"]}
    assert contents == {b"A\nB\n"}
