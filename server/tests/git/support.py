"""A real repository as the user sees it at the desk, and the git routes of its project."""

import os
import subprocess

NUMBERED_LINES = "".join(f"line {number}\n" for number in range(1, 41))
TWO_HUNK_LINES = NUMBERED_LINES.replace("line 2\n", "second\n").replace("line 38\n", "last\n")


class Desk:
    def __init__(self, directory, environment):
        self.directory = directory
        self.environment = environment

    def run_git(self, *arguments, check=True, standard_input=None):
        return subprocess.run(
            ["git", "--literal-pathspecs", *arguments],
            cwd=self.directory,
            env=self.environment,
            input=standard_input,
            capture_output=True,
            check=check,
        ).stdout

    def read_git_text(self, *arguments):
        return self.run_git(*arguments).decode().strip()

    def initialize(self, *options):
        self.directory.mkdir(parents=True, exist_ok=True)
        self.run_git("init", "--initial-branch=main", *options)
        return self

    def write_files(self, files):
        for path, content in files.items():
            file_path = self.directory / path
            file_path.parent.mkdir(parents=True, exist_ok=True)
            file_path.write_bytes(os.fsencode(content))

    def stage_files(self, files):
        self.write_files(files)
        self.run_git("add", "--", *files)

    def commit_files(self, files, message="Update files", *options):
        self.stage_files(files)
        self.run_git("commit", "--message", message, *options)
        return self.read_git_text("rev-parse", "HEAD")

    def import_commits(self, commits):
        """Append `(author, message, fast-import file commands)` commits to main, one a second."""
        has_parent = bool(self.run_git("rev-parse", "-q", "--verify", "main", check=False))
        stream = "reset refs/heads/main\nfrom refs/heads/main^0\n" if has_parent else ""
        for index, (author, message, file_commands) in enumerate(commits):
            stream += (
                "commit refs/heads/main\n"
                f"committer {author} <a@example.com> {10**9 + index} +0000\n"
                f"data <<END\n{message}\nEND\n{file_commands}\n"
            )
        self.run_git("fast-import", standard_input=stream.encode())

    def read_index(self):
        return self.run_git("ls-files", "--stage", "-z")

    def read_staged_content(self, path):
        return self.run_git("cat-file", "blob", f":0:{path}")

    def count_commits(self):
        return int(self.read_git_text("rev-list", "--count", "--all"))

    def install_hook(self, name, script):
        hook_path = self.directory / ".git" / "hooks" / name
        hook_path.parent.mkdir(exist_ok=True)
        hook_path.write_text(f"#!/bin/sh\n{script}\n")
        hook_path.chmod(0o755)

    def create_diverged_branch(self):
        """Leave main checked out, with a change to a.txt that conflicts with `topic`."""
        self.commit_files({"a.txt": "base\n"})
        self.run_git("switch", "--create", "topic")
        self.commit_files({"a.txt": "theirs\n"}, "Change on topic")
        self.run_git("switch", "main")
        self.commit_files({"a.txt": "ours\n"})

    def start_conflicted_merge(self):
        self.create_diverged_branch()
        self.run_git("merge", "topic", check=False)


class GitApi:
    def __init__(self, host, project_id):
        self.client = host.client
        self.project_id = project_id

    def get(self, route, **parameters):
        return self.client.get(f"/git/{route}", params={"projectId": self.project_id, **parameters})

    def post(self, route, **body):
        return self.client.post(f"/git/{route}", params={"projectId": self.project_id}, json=body)

    def read(self, route, **parameters):
        return _parse_success(self.get(route, **parameters))

    def write(self, route, **body):
        return _parse_success(self.post(route, **body))

    def list_entries(self):
        return summarize_entries(self.read("status"))

    def apply_hunk(self, path, hunk_index, staged=False):
        revision = self.read("diff", path=path, staged=staged)["revision"]
        route = "unstage-hunk" if staged else "stage-hunk"
        return self.write(route, path=path, revision=revision, hunkIndex=hunk_index)

    def list_all_commits(self, **parameters):
        page = self.read("log", **parameters)
        commits = page["commits"]
        while page["nextCursor"]:
            page = self.read("log", **parameters | {"cursor": page["nextCursor"]})
            commits += page["commits"]
        return commits


def summarize_entries(status):
    return [(entry["path"], entry["change"], entry["staged"]) for entry in status["entries"]]


def get_error(response):
    return response.status_code, response.json().get("code")


def select_fields(value, *names):
    return tuple(value[name] for name in names)


def _parse_success(response):
    assert response.status_code == 200, response.text
    return response.json()
