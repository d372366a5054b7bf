import pytest

from tests.git.support import NUMBERED_LINES, get_error, select_fields


def list_messages(commits):
    return [commit["message"] for commit in commits]


def create_edit_command(path, index):
    return f"M 644 inline {path}\ndata <<END\n{NUMBERED_LINES}{index}\nEND\n"


def test_unborn_head_has_an_empty_history(api):
    assert api.read("log") == {"commits": [], "nextCursor": None}


def test_commit_has_its_author_time_and_labels(desk, api):
    desk.environment = desk.environment | {"GIT_COMMITTER_DATE": "2025-01-05T11:00:00+01:00"}
    commit_hash = desk.commit_files({"a.txt": "1\n"}, "Fix retry\n\nThe body.")
    desk.run_git("tag", "--annotate", "--message=Release", "v1,0")
    desk.run_git("update-ref", "refs/remotes/origin/main", "HEAD")
    desk.run_git("symbolic-ref", "refs/remotes/origin/HEAD", "refs/remotes/origin/main")

    [commit] = api.read("log")["commits"]

    assert select_fields(commit, "hash", "message", "author") == (commit_hash, "Fix retry", "Sam")
    assert commit["at"] == "2025-01-05T10:00:00Z"
    assert {tuple(ref.values()) for ref in commit["refs"]} == {
        ("main", "branch", True),
        ("origin/main", "remote", False),
        ("v1,0", "tag", False),
    }


@pytest.mark.parametrize("parameters", [{}, {"query": "change"}])
def test_paging_neither_skips_nor_repeats_when_commits_arrive(desk, api, parameters):
    desk.import_commits([("Sam", f"Change {index}", "") for index in range(120)])
    first_page = api.read("log", **parameters)
    desk.import_commits([("Sam", "Change later", "")] * 3)

    later_commits = api.list_all_commits(cursor=first_page["nextCursor"], **parameters)

    assert len(first_page["commits"]) == 50
    assert list_messages(first_page["commits"] + later_commits) == [
        f"Change {index}" for index in reversed(range(120))
    ]


def test_search_matches_a_message_or_an_author_once_each(desk, api):
    commits = [("Zoë", "Fix"), ("Sam", "Thank ZOË"), ("Sam", "Other"), ("Zoë", "For zoë")] * 30
    desk.import_commits([(author, message, "") for author, message in commits])

    matches = api.list_all_commits(query="zoë")

    assert list_messages(matches) == ["For zoë", "Thank ZOË", "Fix"] * 30


@pytest.mark.parametrize("query", ["a.*[", "--all"])
def test_search_text_is_literal(desk, api, query):
    desk.import_commits([("Sam", "abc", ""), ("Sam", f"Use {query}", "")])

    assert list_messages(api.list_all_commits(query=query)) == [f"Use {query}"]


def test_file_history_follows_a_rename_across_pages(desk, api):
    old_commits = [("Sam", "Edit", create_edit_command("old", index)) for index in range(60)]
    other_commits = [("Sam", "Other", create_edit_command("other", index)) for index in range(60)]
    desk.import_commits([*old_commits, *other_commits, ("Sam", "Rename", "R old new\n")])

    commits = api.list_all_commits(path="new")

    assert [commit["path"] for commit in commits] == ["new"] + ["old"] * 60


def test_detail_has_the_full_message_parents_and_counts(desk, api):
    parent_hash = desk.commit_files({"old": NUMBERED_LINES})
    desk.run_git("mv", "old", "new")
    files = {"new": NUMBERED_LINES + "41\n", "logo.png": b"\0"}
    commit_hash = desk.commit_files(files, "Rename\n\nThe body.")

    detail = api.read(f"commits/{commit_hash[:8]}")

    assert detail["fullMessage"] == "Rename\n\nThe body."
    assert detail["parentHashes"] == [parent_hash]
    assert [
        select_fields(file, "path", "oldPath", "addedLineCount") for file in detail["files"]
    ] == [
        ("logo.png", None, None),
        ("new", "old", 1),
    ]
    assert api.read("diff", path="new", commit=commit_hash)["oldPath"] == "old"


def test_root_commit_adds_its_files(desk, api):
    commit_hash = desk.commit_files({"a.txt": "1\n"})

    assert api.read(f"commits/{commit_hash}")["files"][0]["change"] == "added"
    assert api.read("diff", path="a.txt", commit=commit_hash)["hunks"] == ["@@ -0,0 +1 @@\n+1"]


def test_merge_is_compared_with_its_first_parent(desk, api):
    desk.start_conflicted_merge()
    commit_hash = desk.commit_files({"a.txt": "both\n"})

    detail = api.read(f"commits/{commit_hash}")

    assert (len(detail["parentHashes"]), len(detail["files"])) == (2, 1)
    assert api.read("diff", path="a.txt", commit=commit_hash)["hunks"] == [
        "@@ -1 +1 @@\n-ours\n+both"
    ]


def test_empty_commit_with_undecodable_text_is_listed(desk, api):
    stream = b"commit refs/heads/main\ncommitter Ren\xe9 <a@b> 0 +0000\ndata 4\ncaf\xe9\n"
    desk.run_git("fast-import", standard_input=stream)

    [commit] = api.read("log")["commits"]

    assert select_fields(commit, "author", "message") == ("Ren\ufffd", "caf\ufffd")
    assert api.read(f"commits/{commit['hash']}")["files"] == []


@pytest.mark.parametrize(
    ("route", "parameters", "expected_error"),
    [
        ("commits/--all", {}, (422, "invalid_request")),
        ("commits/abcdef12", {}, (404, "commit_not_found")),
        ("diff", {"path": "a.txt", "commit": "abcdef12"}, (404, "commit_not_found")),
        ("log", {"cursor": "--all"}, (422, "invalid_cursor")),
        ("log", {"cursor": "a" * 40 + "-50"}, (404, "commit_not_found")),
    ],
)
def test_bad_revision_has_a_clear_error(desk, api, route, parameters, expected_error):
    desk.commit_files({"a.txt": "1\n"})

    assert get_error(api.get(route, **parameters)) == expected_error
