import errno
import os
import shutil
import stat
from concurrent.futures import ThreadPoolExecutor

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from moggy.files.reading import MAX_EDITABLE_BYTES

CHARACTERS = st.characters(codec="utf-8", exclude_characters="\0")
FRAGMENTS = st.sampled_from(["\ufeff", "\r\n", "\n", "\r", "\t", " ", "\u2028"]) | CHARACTERS


@pytest.fixture
def path(files):
    return files.write_file("src/a.txt", b"original")


@pytest.fixture
def revision(files, path):
    return files.read_content("src/a.txt")["revision"]


@seed(15)
@settings(deadline=None, database=None, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(before=st.lists(FRAGMENTS), after=st.lists(FRAGMENTS), character=CHARACTERS)
def test_inserting_a_character_leaves_every_other_byte(files, before, after, character):
    prefix, suffix = "".join(before), "".join(after)
    path = files.write_file("a.txt", (prefix + suffix).encode())
    text = files.read_content("a.txt")["text"]

    files.replace_text("a.txt", text[: len(prefix)] + character + text[len(prefix) :])

    assert path.read_bytes() == prefix.encode() + character.encode() + suffix.encode()


def test_a_save_returns_the_base_of_the_next_save(files, path, revision):
    saved_file = files.save_text("src/a.txt", "second", revision).json()

    files.save_text("src/a.txt", "third", saved_file["revision"])

    assert path.read_text() == "third"


def test_a_change_on_the_host_is_a_conflict(files, path, revision):
    path.write_text("by agent")

    response = files.save_text("src/a.txt", "mine", revision)

    assert (response.status_code, response.json()["code"]) == (409, "file_conflict")
    assert path.read_text() == "by agent"


def test_a_change_during_the_save_is_a_conflict(files, path, revision, monkeypatch):
    monkeypatch.setattr(os, "fsync", lambda _: path.write_text("by agent"))

    response = files.save_text("src/a.txt", "mine", revision)

    assert (response.status_code, path.read_text()) == (409, "by agent")


def test_a_deleted_file_is_a_conflict(files, path, revision):
    path.unlink()

    assert files.save_text("src/a.txt", "mine", revision).status_code == 409
    assert not path.exists()


def test_a_null_base_revision_restores_a_deleted_file_and_its_directory(files, path):
    shutil.rmtree(path.parent)

    files.save_text("src/a.txt", "mine", None)

    assert path.read_text() == "mine"


def test_a_null_base_revision_conflicts_with_an_existing_file(files, path):
    assert files.save_text("src/a.txt", "mine", None).status_code == 409


def test_repeating_a_save_succeeds(files, revision):
    files.save_text("src/a.txt", "mine", revision)

    assert files.save_text("src/a.txt", "mine", revision).status_code == 200


def test_one_of_several_simultaneous_saves_succeeds(files, revision):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda text: files.save_text("src/a.txt", text, revision), "abcd")

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.mark.parametrize("mode", [0o755, 0o600])
def test_a_save_keeps_the_mode(files, path, mode):
    path.chmod(mode)

    files.replace_text("src/a.txt", "mine").raise_for_status()

    assert stat.S_IMODE(path.stat().st_mode) == mode


def test_a_save_through_a_symlink_changes_its_target(files, path):
    link = files.directory / "link.txt"
    link.symlink_to("src/a.txt")

    files.replace_text("link.txt", "mine")

    assert (os.readlink(link), path.read_text()) == ("src/a.txt", "mine")


def test_a_full_disk_leaves_the_original_and_no_temporary_file(files, path, monkeypatch):
    def fail_sync(_):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(os, "fsync", fail_sync)

    response = files.replace_text("src/a.txt", "mine")

    assert "No space left" in response.json()["message"]
    assert (os.listdir(path.parent), path.read_text()) == (["a.txt"], "original")


@pytest.mark.parametrize(
    "content",
    [b"caf\xe9", "café".encode("utf-16"), b"\0\1", b"a" * (MAX_EDITABLE_BYTES + 1)],
    ids=["latin-1", "utf-16", "binary", "large"],
)
def test_a_read_only_file_is_never_rewritten(files, content):
    path = files.write_file("a.txt", content)

    assert files.replace_text("a.txt", "mine").json()["code"] == "file_read_only"
    assert path.read_bytes() == content


def test_text_over_the_limit_is_refused(files, path):
    response = files.replace_text("src/a.txt", "a" * (MAX_EDITABLE_BYTES + 1))

    assert response.json()["code"] == "text_too_large"


def test_an_unpaired_surrogate_is_refused(files):
    response = files.client.put(
        "/files/content",
        params={"projectId": files.project_id, "path": "a.txt"},
        content=rb'{"text": "\ud800", "baseRevision": null}',
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422
