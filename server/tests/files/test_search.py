import asyncio
import os
from pathlib import Path

import psutil
import pytest

from tests.support.polling import wait_until


def get_match_paths(results):
    return [match["path"] for match in results["matches"]]


def test_a_match_has_its_line_outside_a_repository(files):
    files.write_file("src/a.py", b"first\r\n    log.Warning(text)\r\n")

    assert files.search_text("warning")["matches"] == [
        {"path": "src/a.py", "line": 2, "before": "log.", "match": "Warning", "after": "(text)"}
    ]


def test_names_match_in_any_case_with_the_shortest_path_first(files):
    for path in ("docs/deep/Refund.md", "refunds.py", "refund/other.py"):
        files.write_file(path)

    assert files.search_text("REFUND")["paths"] == ["refunds.py", "docs/deep/Refund.md"]


def test_a_query_with_a_slash_matches_the_path(files):
    files.write_file("billing/webhooks/delivery.py")

    assert files.search_text("hooks/del")["paths"] == ["billing/webhooks/delivery.py"]


def test_content_beyond_ascii_matches_in_any_case(files):
    files.write_file("a.txt", "ÉCOLE".encode())

    assert files.search_text("école")["matches"][0]["match"] == "ÉCOLE"


@pytest.mark.parametrize("query", ["a.c", "a*", "[abc]", "--help", "a\\b", "$(id)", ":!a", " c"])
def test_the_query_is_literal_text(files, query):
    files.write_file("abc", b"abc")
    files.write_file(f"x{query}x", query.encode())

    results = files.search_text(query)

    assert results["paths"] == get_match_paths(results) == [f"x{query}x"]


def test_ignored_files_and_binary_content_are_skipped(files, run_git):
    files.write_file(".gitignore", b"build/\n")
    files.write_file("build/term.js", b"term")
    files.write_file("image.bin", b"\0term")
    files.write_file("untracked.txt", b"term")

    results = files.search_text("term")

    assert (results["paths"], get_match_paths(results)) == ([], ["untracked.txt"])


def test_display_settings_do_not_change_the_results(files, run_git):
    for setting in ("color.grep=always", "grep.column=true", "submodule.recurse=true"):
        run_git("config", *setting.split("="))
    files.write_file("line\nbreak é.txt", b"term")

    assert files.search_text("term")["matches"] == [
        {"path": "line\nbreak é.txt", "line": 1, "before": "", "match": "term", "after": ""}
    ]


def test_a_fifo_does_not_block_the_search(files):
    os.mkfifo(files.directory / "term.pipe")
    files.write_file("a.txt", b"term")

    assert get_match_paths(files.search_text("term")) == ["a.txt"]


def test_a_long_line_is_shortened_around_the_match(files):
    files.write_file("bundle.js", b"a" * 50_000 + b"term" + b"z" * 50_000)

    [match] = files.search_text("term")["matches"]

    assert (match["before"], match["match"], match["after"]) == ("…" + "a" * 24, "term", "z" * 160)


@pytest.mark.parametrize(("line_count", "is_truncated"), [(200, False), (201, True)])
def test_results_end_at_200(files, line_count, is_truncated):
    files.write_file("a.txt", b"term\n" * line_count)

    results = files.search_text("term")

    assert (len(results["matches"]), results["isTruncated"]) == (200, is_truncated)


@pytest.mark.parametrize("query", ["", "a\nb", "a\0", "a" * 201])
def test_an_invalid_query_is_refused(files, query):
    assert files.get("/files/search", query=query).status_code == 422


def test_a_disconnection_terminates_git(host, files, environment, tmp_path):
    process_id_path = tmp_path / "process_ids"
    git_path = Path(environment["HOME"], "bin/git")
    git_path.unlink()
    git_path.write_text(f"#!/bin/sh\necho $$ >> {process_id_path}\nexec sleep 600\n")
    git_path.chmod(0o755)
    scope = {
        "type": "http",
        "method": "GET",
        "path": "/files/search",
        "query_string": f"projectId={files.project_id}&query=term".encode(),
        "headers": [(b"authorization", host.client.headers["Authorization"].encode())],
    }

    async def receive_disconnection():
        await asyncio.to_thread(wait_until, process_id_path.exists)
        return {"type": "http.disconnect"}

    responses = asyncio.Queue()
    # The bound is below git's own timeout, which would also terminate it.
    asyncio.run(asyncio.wait_for(host.app(scope, receive_disconnection, responses.put), 10))

    process_ids = map(int, process_id_path.read_text().split())
    assert not any(map(psutil.pid_exists, process_ids))
