"""Random edits, staged and unstaged hunk by hunk in random order. Each seed is reproducible."""

import random
import re

import pytest

from moggy.git import staging
from moggy.git.changed_files import STAGED, UNSTAGED
from moggy.git.file_patch import read_file_patch
from moggy.git.repository import open_repository
from moggy.git.schemas import HunkRequest

PATH = "a.txt"
# Few distinct lines make a hunk's context ambiguous. Some imitate the syntax of a patch.
LINES = [b"x", b"x", b"x", b"", b"caf\xe9", b"tail  ", b"-- a", b"@@ -1 +1 @@", b"\\ n", b"a\rb"]


def generate_versions(generator):
    vocabulary = generator.sample(LINES, generator.randint(2, len(LINES)))
    old_lines = generator.choices(vocabulary, k=generator.choice([0, 5, 60, 120, 120]))
    new_lines = list(old_lines)
    for edit_index in range(generator.randint(1, 8)):
        start = generator.randint(0, len(new_lines))
        inserted_lines = generator.choices(
            [*LINES, b"new %d" % edit_index], k=generator.randrange(5)
        )
        new_lines[start : start + generator.randrange(4)] = inserted_lines
    newline = generator.choice([b"\n", b"\r\n"])
    return [
        newline.join(lines) + generator.choice([newline, b""]) for lines in (old_lines, new_lines)
    ]


def apply_hunk_by_position(content, hunk, is_reversed):
    """The expected result, computed from the hunk's line numbers alone."""
    header, *body = hunk.replace(b"\n\\ No newline at end of file", b"\0").split(b"\n")
    old_start, new_start = map(int, re.match(rb"@@ -(\d+)\S* \+(\d+)", header).groups())
    old_text, new_text = (
        b"".join(line[1:] + b"\n" for line in body if line[:1] != other_marker).replace(
            b"\0\n", b""
        )
        for other_marker in (b"+", b"-")
    )
    start, removed_text, added_text = (
        (new_start, new_text, old_text) if is_reversed else (old_start, old_text, new_text)
    )
    offset = sum(len(line) + 1 for line in content.split(b"\n")[: max(start - 1, 0)])
    return content[:offset] + added_text + content[offset + len(removed_text) :]


def apply_all_hunks(desk, generator, is_reversed):
    repository = open_repository(desk.directory, desk.environment)
    comparison = STAGED if is_reversed else UNSTAGED
    while (patch := read_file_patch(repository, comparison, PATH)) and patch.hunks:
        hunk_index = generator.randrange(len(patch.hunks))
        content = desk.read_staged_content(PATH)
        request = HunkRequest(path=PATH, revision=patch.revision, hunk_index=hunk_index)
        staging.apply_hunk(repository, request, is_reversed)
        expected_content = apply_hunk_by_position(content, patch.hunks[hunk_index], is_reversed)
        assert desk.read_staged_content(PATH) == expected_content


@pytest.mark.parametrize("seed", range(40))
def test_staging_all_hunks_equals_git_add_and_unstaging_restores_the_index(desk, seed):
    generator = random.Random(seed)
    old_content, new_content = generate_versions(generator)
    desk.run_git("config", "core.autocrlf", generator.choice(["false", "false", "true", "input"]))
    desk.commit_files({PATH: old_content})
    original_index = desk.read_index()
    desk.stage_files({PATH: new_content})
    expected_index = desk.read_index()
    desk.run_git("reset")

    apply_all_hunks(desk, generator, is_reversed=False)
    staged_index = desk.read_index()
    apply_all_hunks(desk, generator, is_reversed=True)

    assert staged_index == expected_index
    assert desk.read_index() == original_index
    assert (desk.directory / PATH).read_bytes() == new_content
