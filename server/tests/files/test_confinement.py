import pytest

from tests.files.conftest import FileClient

ESCAPING_PATHS = [
    "../outside/secret.txt",
    "{outside_directory}/secret.txt",
    "file-link",
    "directory-link/secret.txt",
    "directory-link",
    ".git/config",
    ".GIT/config",
    "git-link/config",
]


@pytest.fixture(autouse=True)
def outside_directory(files, run_git, tmp_path):
    directory = tmp_path / "outside"
    directory.mkdir()
    (directory / "secret.txt").write_text("secret")
    (files.directory / "file-link").symlink_to(directory / "secret.txt")
    (files.directory / "directory-link").symlink_to(directory)
    (files.directory / "git-link").symlink_to(".git")
    files.write_file(".git/secret.txt", b"secret")
    return directory


@pytest.mark.parametrize("path_template", ESCAPING_PATHS)
def test_no_route_leaves_the_project(files, outside_directory, path_template):
    path = path_template.format(outside_directory=outside_directory)

    responses = [files.get(url, path=path) for url in ("/files", "/files/content", "/files/data")]
    responses.append(files.save_text(path, "changed", None))

    assert [response.status_code for response in responses] == [403] * 4


def test_a_listing_reveals_nothing_about_a_target_outside(files):
    nodes = files.list_nodes()

    assert {(node["kind"], node["size"]) for node in nodes.values()} == {("file", 0)}


def test_search_follows_no_symlink_and_skips_the_git_directory(files):
    assert files.search_text("secret") == {"paths": [], "matches": [], "isTruncated": False}


@pytest.mark.parametrize("query", ["sibling", "/../sibling", "/../../"])
def test_search_stays_in_a_project_that_is_a_subdirectory(host, files, query):
    files.write_file("sibling.txt", b"sibling")
    directory = files.write_file("package/main.py").parent
    package_files = FileClient(host.client, host.add_project(directory), directory)

    assert package_files.search_text(query) == {"paths": [], "matches": [], "isTruncated": False}
