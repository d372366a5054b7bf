import os


def test_one_directory_is_listed_with_directories_first_in_natural_order(files):
    for path in ("b10.txt", "B2.txt", "a.txt", "src/deep/main.py"):
        files.write_file(path)

    assert list(files.list_nodes()) == ["src", "a.txt", "B2.txt", "b10.txt"]
    assert list(files.list_nodes("src")) == ["src/deep"]


def test_a_node_has_its_kind_and_size(files):
    files.write_file("src/main.py", b"12345")

    assert files.list_nodes()["src"]["kind"] == "dir"
    assert files.list_nodes("src")["src/main.py"].items() >= {"kind": "file", "size": 5}.items()


def test_ignored_entries_are_marked_and_the_git_directory_is_hidden(files, run_git):
    files.write_file(".gitignore", b"build/\n*.log\n")
    for path in ("build/app.js", ":(top)[1].log", "main.py"):
        files.write_file(path)

    marks = {path: node["isIgnored"] for path, node in files.list_nodes().items()}

    assert marks == {"build": True, ".gitignore": False, ":(top)[1].log": True, "main.py": False}
    assert files.list_nodes("build")["build/app.js"]["isIgnored"]


def test_a_committed_file_is_not_marked_although_a_rule_matches_it(files, run_git):
    files.write_file(".gitignore", b"*.log\n")
    files.write_file("logs/kept.log")
    run_git("add", "--force", ".")
    run_git("commit", "--quiet", "--message", "Add a log")

    assert not files.list_nodes("logs")["logs/kept.log"]["isIgnored"]


def test_a_symlink_has_the_kind_of_its_target(files):
    files.write_file("src/main.py")
    (files.directory / "alias").symlink_to("src")
    (files.directory / "loop").symlink_to("loop")

    nodes = files.list_nodes()

    assert (nodes["alias"]["kind"], nodes["alias"]["isSymlink"]) == ("dir", True)
    assert nodes["loop"]["kind"] == "file"
    assert list(files.list_nodes("alias")) == ["alias/main.py"]


def test_each_listed_name_opens_its_own_file(files):
    names = ["a", " a", "a ", "a\n", "a\\b", "a%20b", "a+b", "#?&", "\u00e9", "e\u0301"]
    names.append(os.fsdecode(b"latin-\xe9"))
    for index, name in enumerate(names):
        files.write_file(name, str(index).encode())

    texts = {files.read_content(path)["text"] for path in files.list_nodes()}

    assert texts == {str(index) for index in range(len(names))}


def test_a_missing_directory_is_not_found(files):
    assert files.get("/files", path="missing").json()["code"] == "file_not_found"
