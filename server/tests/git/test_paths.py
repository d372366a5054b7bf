import os

import pytest
from hypothesis import given, settings, strategies

from moggy.errors import ForbiddenError
from moggy.paths import decode_path, encode_path, resolve_project_path

NAME_PARTS = [b"a", b"/", b"\xff", b"\xee", b"\xbe\x80", "é".encode(), "\uef80".encode()]


@settings(derandomize=True, database=None, deadline=None)
@given(strategies.lists(strategies.sampled_from(NAME_PARTS)).map(b"".join))
def test_any_name_survives_utf8_transport(name):
    transported_name = encode_path(name).encode().decode()

    assert os.fsencode(decode_path(transported_name)) == name


@pytest.mark.parametrize(
    "client_path",
    ["../x", "a/../../x", "/etc/passwd", ".git", ".GIT/config", "a/.git/x", ".g\u200cit/config"],
)
def test_path_outside_the_project_or_inside_git_is_refused(project_directory, client_path):
    with pytest.raises(ForbiddenError):
        resolve_project_path(project_directory, client_path)


@pytest.mark.parametrize("target", ["..", ".git"])
@pytest.mark.parametrize("follow_final_symlink", [True, False])
def test_symlinked_parent_cannot_escape(project_directory, target, follow_final_symlink):
    (project_directory / "link").symlink_to(target)

    with pytest.raises(ForbiddenError):
        resolve_project_path(project_directory, "link/x", follow_final_symlink=follow_final_symlink)


def test_final_symlink_cannot_escape(project_directory):
    (project_directory / "link").symlink_to("..")

    with pytest.raises(ForbiddenError):
        resolve_project_path(project_directory, "link")


def test_final_symlink_resolves_to_itself_when_not_followed(project_directory):
    (project_directory / "link").symlink_to("..")

    path = resolve_project_path(project_directory, "link", follow_final_symlink=False)

    assert path == project_directory / "link"
