import base64
import os

import pytest

from moggy.git.changed_files import MAX_FILE_BYTES
from moggy.git.patch import MAX_PATCH_BYTES, MAX_PATCH_LINE_COUNT
from tests.git.support import NUMBERED_LINES, TWO_HUNK_LINES, Desk, get_error, select_fields

OLD_IMAGE, NEW_IMAGE = b"\x89PNG\0old", b"\x89PNG\0newer"


def test_each_hunk_is_one_string(desk, api):
    desk.commit_files({"a.txt": NUMBERED_LINES})
    desk.write_files({"a.txt": TWO_HUNK_LINES})

    diff = api.read("diff", path="a.txt", staged=False)

    assert (
        diff["hunks"][0] == "@@ -1,5 +1,5 @@\n line 1\n-line 2\n+second\n line 3\n line 4\n line 5"
    )
    assert len(diff["hunks"]) == 2
    assert select_fields(diff, "addedLineCount", "deletedLineCount") == (2, 2)


def test_staged_and_unstaged_diffs_are_separate(desk, api):
    desk.stage_files({"a.txt": "1\n"})
    desk.write_files({"a.txt": "2\n"})

    assert api.read("diff", path="a.txt", staged=True)["hunks"] == ["@@ -0,0 +1 @@\n+1"]
    assert api.read("diff", path="a.txt", staged=False)["hunks"] == ["@@ -1 +1 @@\n-1\n+2"]


def test_untracked_file_is_wholly_added(desk, api):
    desk.write_files({"a.txt": "1"})

    diff = api.read("diff", path="a.txt")

    assert select_fields(diff, "change", "oldMode") == ("added", None)
    assert diff["hunks"] == ["@@ -0,0 +1 @@\n+1\n\\ No newline at end of file"]


def test_deleted_file_is_wholly_removed(desk, api):
    desk.commit_files({"a.txt": "1\n"})
    (desk.directory / "a.txt").unlink()

    diff = api.read("diff", path="a.txt")

    assert select_fields(diff, "change", "hunks") == ("deleted", ["@@ -1 +0,0 @@\n-1"])


def test_renamed_and_edited_file_shows_only_the_edits(desk, api):
    desk.commit_files({"old": NUMBERED_LINES})
    desk.run_git("mv", "old", "new")
    desk.stage_files({"new": TWO_HUNK_LINES})

    diff = api.read("diff", path="new", staged=True)

    assert select_fields(diff, "change", "oldPath", "addedLineCount") == ("renamed", "old", 2)


def test_mode_only_change_has_both_modes_and_no_hunks(desk, api):
    desk.commit_files({"run.sh": "true\n"})
    (desk.directory / "run.sh").chmod(0o755)

    diff = api.read("diff", path="run.sh")

    assert select_fields(diff, "oldMode", "newMode", "hunks") == ("100644", "100755", [])


def test_symlink_shows_its_target_and_is_not_followed(desk, api):
    (desk.directory / "link").symlink_to("..")

    diff = api.read("diff", path="link")

    assert select_fields(diff, "kind", "canStageHunks") == ("symlink", False)
    assert diff["hunks"][0].split("\n")[1] == "+.."


def test_file_replaced_by_a_symlink_shows_both(desk, api):
    desk.commit_files({"a.txt": "1\n"})
    (desk.directory / "a.txt").unlink()
    (desk.directory / "a.txt").symlink_to("target")

    hunks = api.read("diff", path="a.txt")["hunks"]

    assert [hunk.split("\n")[1] for hunk in hunks] == ["-1", "+target"]


def test_file_replaced_by_a_directory_shows_only_the_file(desk, api):
    desk.commit_files({"a": "1\n"})
    desk.run_git("rm", "a")
    desk.stage_files({"a/b": "2\n"})

    assert api.read("diff", path="a", staged=True)["hunks"] == ["@@ -1 +0,0 @@\n-1"]


def test_submodule_shows_both_commits(desk, api):
    library = Desk(desk.directory / "library", desk.environment).initialize()
    old_hash = library.commit_files({"a.txt": "1\n"})
    desk.run_git("add", "library")
    new_hash = library.commit_files({"a.txt": "2\n"})

    diff = api.read("diff", path="library")

    assert diff["kind"] == "submodule"
    assert diff["hunks"] == [
        f"@@ -1 +1 @@\n-Subproject commit {old_hash}\n+Subproject commit {new_hash}"
    ]


def test_untracked_nested_repository_is_a_submodule(desk, api):
    Desk(desk.directory / "library", desk.environment).initialize().commit_files({"a.txt": "1\n"})

    assert api.list_entries() == [("library", "added", False)]
    assert api.read("diff", path="library")["kind"] == "submodule"


def test_conflicted_file_shows_its_markers_against_our_version(desk, api):
    desk.start_conflicted_merge()

    diff = api.read("diff", path="a.txt")

    assert select_fields(diff, "change", "conflict") == ("conflicted", "both_modified")
    assert diff["hunks"] == [
        "@@ -1 +1,5 @@\n+<<<<<<< HEAD\n ours\n+=======\n+theirs\n+>>>>>>> topic"
    ]
    assert not diff["canStageHunks"]


@pytest.mark.parametrize(
    ("deleting_branch", "conflict", "hunks"),
    [("main", "deleted_by_us", ["@@ -0,0 +1 @@\n+theirs"]), ("topic", "deleted_by_them", [])],
)
def test_conflict_with_a_deletion_names_the_side(desk, api, deleting_branch, conflict, hunks):
    desk.create_diverged_branch()
    desk.run_git("switch", deleting_branch)
    desk.run_git("rm", "a.txt")
    desk.run_git("commit", "--message=Delete")
    desk.run_git("switch", "main")
    desk.run_git("merge", "topic", check=False)

    assert select_fields(api.read("diff", path="a.txt"), "conflict", "hunks") == (conflict, hunks)


def test_binary_file_has_both_sizes(desk, api):
    desk.commit_files({"data.bin": b"\0"})
    desk.write_files({"data.bin": b"\0\1\2"})

    diff = api.read("diff", path="data.bin")

    assert select_fields(diff, "kind", "oldByteCount", "newByteCount") == ("binary", 1, 3)


@pytest.mark.parametrize(("side", "content"), [("old", OLD_IMAGE), ("new", NEW_IMAGE)])
def test_image_has_a_before_and_an_after(desk, api, side, content):
    desk.commit_files({"logo.PNG": OLD_IMAGE})
    desk.write_files({"logo.PNG": NEW_IMAGE})
    revision = api.read("diff", path="logo.PNG")["revision"]

    image = api.read("diff/image", path="logo.PNG", revision=revision, side=side)

    assert image["dataUri"] == "data:image/png;base64," + base64.b64encode(content).decode()


def test_context_returns_the_lines_between_hunks(desk, api):
    desk.commit_files({"a.txt": NUMBERED_LINES})
    desk.write_files({"a.txt": TWO_HUNK_LINES})
    revision = api.read("diff", path="a.txt")["revision"]

    context = api.read("diff/context", path="a.txt", revision=revision, startLine=6, lineCount=2)

    assert context == {"lines": ["line 6", "line 7"], "totalLineCount": 40}


def test_context_of_an_outdated_diff_is_refused(desk, api):
    desk.commit_files({"a.txt": NUMBERED_LINES})
    desk.write_files({"a.txt": TWO_HUNK_LINES})
    revision = api.read("diff", path="a.txt")["revision"]
    desk.stage_files({"a.txt": "1\n"})

    response = api.get("diff/context", path="a.txt", revision=revision)

    assert get_error(response) == (409, "diff_stale")


@pytest.mark.parametrize("path", ["touched", "ignored", "missing"])
def test_file_without_a_change_is_reported_as_unchanged(desk, api, path):
    desk.commit_files({"touched": "1\n", ".gitignore": "ignored\n"})
    desk.write_files({"ignored": "secret\n"})
    os.utime(desk.directory / "touched", (1, 1))

    assert select_fields(api.read("diff", path=path), "kind", "hunks") == ("unchanged", [])


@pytest.mark.parametrize(
    "content", ["x\n" * 30_000, ("x" * 1000 + "\n") * 3000, "x" * 3_000_000], ids=len
)
def test_long_diff_is_truncated_at_a_whole_line(desk, api, content):
    desk.write_files({"a.txt": content})

    diff = api.read("diff", path="a.txt")

    assert select_fields(diff, "isTruncated", "canStageHunks") == (True, False)
    assert len(diff["hunks"][0]) <= MAX_PATCH_BYTES
    assert diff["hunks"][0].count("\n") <= MAX_PATCH_LINE_COUNT
    assert set(diff["hunks"][0].split("\n")[1:]) <= {"+" + content.split("\n")[0]}


def test_huge_working_file_is_not_read(desk, api):
    desk.write_files({"dump.sql": ""})
    os.truncate(desk.directory / "dump.sql", 64 * 1024**3)

    diff = api.read("diff", path="dump.sql")

    assert select_fields(diff, "kind", "newByteCount") == ("too_large", 64 * 1024**3)
    assert api.read("line-counts")["entries"] == []


def test_huge_tracked_file_does_not_hold_up_other_line_counts(desk, api):
    desk.commit_files({"dump.sql": "1\n", "a.txt": "1\n"})
    desk.write_files({"a.txt": "2\n"})
    os.truncate(desk.directory / "dump.sql", 64 * 1024**3 + 1)

    assert api.read("diff", path="dump.sql")["kind"] == "too_large"
    assert [entry["path"] for entry in api.read("line-counts")["entries"]] == ["a.txt"]


def test_huge_staged_file_is_labelled(desk, api):
    desk.stage_files({"dump.sql": "x" * (MAX_FILE_BYTES + 1)})

    assert api.read("diff", path="dump.sql", staged=True)["kind"] == "too_large"


@pytest.mark.parametrize("path", ["../home/.gitconfig", ".git/config", "link/home/.gitconfig"])
def test_path_outside_the_project_is_refused(desk, api, path):
    (desk.directory / "link").symlink_to("..")

    assert api.get("diff", path=path).status_code == 403


@pytest.mark.parametrize("path", ["new.txt", "-", "[a]*.txt", "a\nb.txt"])
@pytest.mark.parametrize("content", ["1\r\n2", "", "\0"])
def test_untracked_file_has_the_same_diff_with_its_listing(desk, api, path, content):
    desk.commit_files({".gitattributes": "* text=auto\n"})
    desk.write_files({path: content})

    diff = api.read("diff", path=path, listedAs="untracked")

    assert diff == api.read("diff", path=path)
    assert diff["change"] == "added"


def test_untracked_file_is_shown_as_git_add_would_store_it(desk, api):
    desk.run_git("config", "filter.upper.clean", "tr a-z A-Z")
    desk.write_files({".gitattributes": "*.txt text filter=upper\n", "new.txt": "one\r\n"})

    assert api.read("diff", path="new.txt", listedAs="untracked")["hunks"] == [
        "@@ -0,0 +1 @@\n+ONE"
    ]


def test_renamed_file_has_the_same_diff_with_its_listing(desk, api):
    desk.commit_files({"old.txt": NUMBERED_LINES})
    desk.run_git("mv", "old.txt", "new.txt")
    desk.stage_files({"new.txt": TWO_HUNK_LINES})

    diff = api.read("diff", path="new.txt", staged=True, oldPath="old.txt")

    assert diff == api.read("diff", path="new.txt", staged=True)


@pytest.mark.parametrize("listing", [{"listedAs": "added"}, {"oldPath": "missing.txt"}])
def test_outdated_listing_is_ignored(desk, api, listing):
    desk.commit_files({"a.txt": "1\n"})
    desk.stage_files({"a.txt": "2\n"})

    assert api.read("diff", path="a.txt", staged=True, **listing)["change"] == "modified"


def test_listing_does_not_open_a_file_outside_the_project(desk, api, tmp_path):
    (tmp_path / "private.txt").write_text("1\n")
    (desk.directory / "link").symlink_to(tmp_path)

    assert api.get("diff", path="link/private.txt", listedAs="untracked").status_code == 403
