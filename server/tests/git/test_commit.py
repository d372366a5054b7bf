from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.git.support import get_error, select_fields
from tests.support.host import receive_frame
from tests.support.polling import wait_until

WAIT_FOR_RELEASE = "echo run >> ../hook-runs; until [ -e ../release ]; do sleep 0.02; done"


@pytest.fixture(autouse=True)
def _stage_file(desk):
    desk.stage_files({"staged.py": "1\n"})


@pytest.fixture
def release_hook(desk, api, tmp_path):
    """Start the commit `first`, and return a function that lets its pre-commit hook end."""
    desk.install_hook("pre-commit", WAIT_FOR_RELEASE)
    with ThreadPoolExecutor() as executor:
        executor.submit(api.post, "commit", message="Slow", requestId="first")
        wait_until((tmp_path / "hook-runs").exists)
        yield (tmp_path / "release").touch
        (tmp_path / "release").touch()


def test_acceptance_10_commit_appears_at_the_top_of_history(desk, api):
    desk.commit_files({"a.txt": "1\n"})
    desk.write_files({"a.txt": "2\n", "b.txt": "3\n"})
    api.write("stage", paths=["a.txt"])

    commit = api.write("commit", message="Fix retry")

    assert select_fields(commit, "message", "author") == ("Fix retry", "Sam")
    assert api.read("log")["commits"][0] == commit
    assert api.list_entries() == [("b.txt", "added", False)]


@pytest.mark.parametrize(
    "message", ["#12 fix", "--amend $(id) `id`", "🐈" * 500, "A\n\nB"], ids=len
)
def test_message_is_stored_verbatim(desk, api, message):
    desk.run_git("config", "commit.cleanup", "strip")

    api.write("commit", message=message)

    assert desk.read_git_text("log", "--format=%B") == message


@pytest.mark.parametrize("message", ["", " \n", "x" * 501, "a\0b"], ids=len)
def test_invalid_message_is_refused(api, message):
    assert get_error(api.post("commit", message=message)) == (422, "invalid_request")


def test_commit_with_nothing_staged_is_refused(desk, api):
    desk.run_git("reset")

    assert get_error(api.post("commit", message="Empty")) == (409, "nothing_staged")


@pytest.mark.parametrize("files", [{"other.py": "1\n"}, {"staged.py": "2\n"}], ids=str)
def test_commit_is_refused_when_the_staged_set_changed(desk, api, files):
    staged_revision = api.read("status")["stagedRevision"]
    desk.stage_files(files)

    response = api.post("commit", message="Add", stagedRevision=staged_revision)

    assert get_error(response) == (409, "staged_changed")
    assert desk.count_commits() == 0


def test_unstaged_edit_does_not_invalidate_the_staged_set(desk, api):
    staged_revision = api.read("status")["stagedRevision"]
    desk.write_files({"staged.py": "2\n", "other.py": "1\n"})

    api.write("commit", message="Add", stagedRevision=staged_revision)

    assert desk.read_git_text("show", "HEAD:staged.py") == "1"


def test_hooks_run_with_the_users_variables_and_globs(desk, api):
    script = 'echo "$LANG ${LC_ALL-unset} $(git diff --cached --name-only -- "*.py")" >> "$1"'
    desk.install_hook("prepare-commit-msg", script)

    api.write("commit", message="Add")

    assert desk.read_git_text("log", "--format=%B") == "Add\nC.UTF-8 unset staged.py"


def test_refusing_hook_shows_its_output(desk, api):
    desk.install_hook("pre-commit", r"printf '\033[31mlint failed\033[0m\n'; exit 1")

    response = api.post("commit", message="Add")

    assert response.json() == {"code": "commit_rejected", "message": "lint failed"}
    assert api.list_entries() == [("staged.py", "added", True)]


def test_background_process_of_a_hook_does_not_hold_the_commit(desk, api, tmp_path):
    desk.install_hook("post-commit", f"({WAIT_FOR_RELEASE}) &")

    response = api.post("commit", message="Add")

    (tmp_path / "release").touch()
    assert response.status_code == 200


def test_commit_is_signed_with_the_configured_program(desk, api, tmp_path):
    program_path = tmp_path / "sign"
    program_path.write_text(
        "#!/bin/sh\ncat > /dev/null\nprintf '\\n[GNUPG:] SIG_CREATED \\n' >&2\necho signature\n"
    )
    program_path.chmod(0o755)
    desk.run_git("config", "commit.gpgSign", "true")
    desk.run_git("config", "gpg.program", str(program_path))

    api.write("commit", message="Add")

    assert "gpgsig signature" in desk.read_git_text("cat-file", "commit", "HEAD")


def test_failed_signature_is_not_blamed_on_a_hook(desk, api):
    desk.run_git("config", "commit.gpgSign", "true")
    desk.run_git("config", "gpg.program", "false")

    assert get_error(api.post("commit", message="Add")) == (409, "commit_failed")


def test_missing_identity_has_its_own_error(desk, api, tmp_path):
    (tmp_path / "home" / ".gitconfig").write_text("[user]\nuseConfigOnly = true\n")

    assert get_error(api.post("commit", message="Add")) == (409, "identity_missing")
    assert api.read("identity") == {"email": None}


def test_identity_is_the_authors_address(api):
    assert api.read("identity") == {"email": "sam@example.com"}


def test_unresolved_conflict_has_its_own_error(desk, api):
    desk.start_conflicted_merge()

    assert get_error(api.post("commit", message="Merge")) == (409, "unresolved_conflicts")


@pytest.mark.parametrize("resolution", ["both\n", "ours\n"])
def test_merge_commit_has_both_parents(desk, api, resolution):
    desk.start_conflicted_merge()
    expected_parents = desk.read_git_text("rev-parse", "main", "topic").split()
    desk.write_files({"a.txt": resolution})
    api.write("stage", paths=["a.txt"])

    assert api.write("commit", message="Merge")["parentHashes"] == expected_parents


def test_repeated_request_commits_exactly_once(desk, api, release_hook, tmp_path):
    running_attempt = api.read("commit-attempts/first")
    release_hook()

    commit = api.write("commit", message="Slow", requestId="first")

    assert running_attempt["state"] == "running"
    assert api.read("commit-attempts/first")["commit"] == commit
    assert (desk.count_commits(), (tmp_path / "hook-runs").read_text()) == (1, "run\n")


@pytest.mark.parametrize("route", ["commit", "unstage"])
def test_other_writes_are_refused_while_hooks_run(api, release_hook, route):
    response = api.post(route, message="Second", paths=["staged.py"])

    assert get_error(response) == (409, "commit_in_progress")


def test_socket_reports_how_a_commit_ended(host, release_hook):
    with host.client.websocket_connect("/events") as socket:
        release_hook()

        attempt = receive_frame(socket, "git.commit_finished")["attempt"]

    assert select_fields(attempt, "requestId", "state") == ("first", "succeeded")


def test_failed_attempt_keeps_its_error(desk, api):
    desk.install_hook("commit-msg", "echo 'no ticket'; exit 1")
    api.post("commit", message="Add", requestId="first")

    attempt = api.read("commit-attempts/first")

    assert attempt["state"] == "failed"
    assert attempt["error"] == {"code": "commit_rejected", "message": "no ticket"}


def test_unknown_attempt_is_not_found(api):
    assert get_error(api.get("commit-attempts/other")) == (404, "commit_attempt_not_found")
