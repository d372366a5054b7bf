import subprocess

import pytest


class FileClient:
    """The file routes of one project, and its directory."""

    def __init__(self, client, project_id, directory):
        self.client = client
        self.project_id = project_id
        self.directory = directory

    def write_file(self, relative_path, content=b""):
        path = self.directory / relative_path
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)
        return path

    def get(self, url, **params):
        return self.client.get(url, params={"projectId": self.project_id, **params})

    def list_nodes(self, path=""):
        nodes = self.get("/files", path=path).raise_for_status().json()["nodes"]
        return {node["path"]: node for node in nodes}

    def read_content(self, path):
        return self.get("/files/content", path=path).raise_for_status().json()

    def search_text(self, query):
        return self.get("/files/search", query=query).raise_for_status().json()

    def save_text(self, path, text, base_revision):
        return self.client.put(
            "/files/content",
            params={"projectId": self.project_id, "path": path},
            json={"text": text, "baseRevision": base_revision},
        )

    def replace_text(self, path, text):
        return self.save_text(path, text, self.read_content(path)["revision"])


@pytest.fixture
def files(host, project_id, project_directory):
    return FileClient(host.client, project_id, project_directory)


@pytest.fixture
def run_git(project_directory, environment):
    """Make the project a repository, and return a function that runs git in it."""

    def run(*arguments):
        subprocess.run(["git", *arguments], cwd=project_directory, env=environment, check=True)

    run("init", "--quiet")
    return run
