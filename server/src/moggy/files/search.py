"""Searches names and contents with `git grep`, which also works outside a repository."""

import asyncio
import re
import threading
import uuid
from collections.abc import Mapping
from itertools import islice
from pathlib import Path

from moggy.errors import InvalidInputError
from moggy.files.schemas import ContentMatch, SearchResults
from moggy.git.process_output import ProcessOutput
from moggy.git.runner import GitRunner
from moggy.paths import encode_path

MAX_RESULT_COUNT = 200
MAX_PATH_COUNT = 50
MAX_OUTPUT_BYTES = 4 * 1024 * 1024
# A phone shows about 45 characters, and the match must be among them.
_CHARACTERS_BEFORE_MATCH = 24
_CHARACTERS_AFTER_MATCH = 160

# --no-index walks the directory, so it finds untracked files and follows no symlink.
_GREP = ("grep", "--no-index", "--exclude-standard", "--fixed-strings", "--null", "--no-color")
# Every file, also an empty one, lacks a random string. One thread leaves the other cores to the
# content search.
_LIST_FILES = ("--threads=1", "--files-without-match", "-e", uuid.uuid4().hex)
_GREP_CONFIG = ("grep.fullName=false", "grep.column=false", "submodule.recurse=false")
_MATCH_RECORD = re.compile(rb"([^\0]+)\0(\d+)\0([^\n]*)\n?")
# The dot is escaped too, because git resolves "/../" inside a pathspec.
_GLOB_CHARACTER = re.compile(r"[\\*?\[.]")


async def search_project(
    directory: Path, query: str, user_variables: Mapping[str, str], cancellation: threading.Event
) -> SearchResults:
    """Find `query` as literal text in any case. Setting `cancellation` terminates git."""
    if "\n" in query:
        raise InvalidInputError("invalid_query", "query must be a single line.")
    # In the C locale git folds the case of ASCII letters only.
    git = GitRunner(directory, user_variables).override_variables(
        GIT_LITERAL_PATHSPECS=None, LC_ALL="C" if query.isascii() else "C.UTF-8"
    )

    def run_grep(*arguments: str) -> ProcessOutput:
        return git.run(
            *_GREP,
            *arguments,
            config=_GREP_CONFIG,
            allowed_exit_statuses=(0, 1),
            max_output_bytes=MAX_OUTPUT_BYTES,
            cancellation=cancellation,
        )

    content_arguments = ("-I", "--ignore-case", "--line-number", "-e", query)
    name_arguments = (*_LIST_FILES, "--", _create_glob(query))
    content_output, name_output = await asyncio.gather(
        asyncio.to_thread(run_grep, *content_arguments),
        asyncio.to_thread(run_grep, *name_arguments),
    )
    paths = sorted(name_output.stdout.split(b"\0")[:-1], key=len)
    match_limit = MAX_RESULT_COUNT - min(len(paths), MAX_PATH_COUNT)
    records = list(islice(_MATCH_RECORD.finditer(content_output.stdout), match_limit + 1))
    return SearchResults(
        paths=[encode_path(path) for path in paths[:MAX_PATH_COUNT]],
        matches=[_create_match(record, query) for record in records[:match_limit]],
        is_truncated=(
            content_output.is_truncated or len(paths) > MAX_PATH_COUNT or len(records) > match_limit
        ),
    )


def _create_glob(query: str) -> str:
    """A query with a slash matches anywhere in the path, and any other only in the file name."""
    literal = _GLOB_CHARACTER.sub(r"\\\g<0>", query)
    return f":(icase)*{literal}*" if "/" in query else f":(icase,glob)**/*{literal}*"


def _create_match(record: re.Match[bytes], query: str) -> ContentMatch:
    path, line_number, line = record.groups()
    text = line.decode("utf-8-sig", errors="replace")
    occurrence = re.search(re.escape(query), text, re.IGNORECASE)
    # There is none if the output limit cut the line before the match.
    start, end = occurrence.span() if occurrence else (0, 0)
    before = text[:start].lstrip()
    if len(before) > _CHARACTERS_BEFORE_MATCH:
        before = f"…{before[-_CHARACTERS_BEFORE_MATCH:]}"
    return ContentMatch(
        path=encode_path(path),
        line=int(line_number),
        before=before,
        match=text[start:end],
        after=text[end : end + _CHARACTERS_AFTER_MATCH].rstrip(),
    )
