"""Parses every Swift, Kotlin and Android resource file. A parser finds no type error."""

import re
import subprocess
from collections.abc import Iterator
from pathlib import Path
from xml.etree import ElementTree

import pytest
import tree_sitter_kotlin
import tree_sitter_swift
from tree_sitter import Language, Node, Parser

ROOT_DIRECTORY = Path(__file__).parents[1]
RESOURCE_DIRECTORY = ROOT_DIRECTORY / "android/app/src/main/res"
GRAMMARS = {".swift": tree_sitter_swift, ".kt": tree_sitter_kotlin}


def list_tracked_files(*patterns: str) -> list[str]:
    output = subprocess.check_output(["git", "ls-files", *patterns], cwd=ROOT_DIRECTORY, text=True)
    return output.splitlines()


def find_error_lines(node: Node) -> Iterator[int]:
    invalid_children = [child for child in node.children if child.has_error]
    if node.has_error and not invalid_children:
        yield node.start_point.row + 1
    for child in invalid_children:
        yield from find_error_lines(child)


def parse_source(source: bytes, suffix: str) -> Node:
    return Parser(Language(GRAMMARS[suffix].language())).parse(source).root_node


def list_android_resources() -> set[str]:
    """Return each resource as "type/name"."""
    paths = list(RESOURCE_DIRECTORY.glob("*/*"))
    value_paths = list(RESOURCE_DIRECTORY.glob("values/*.xml"))
    values = [value for path in value_paths for value in ElementTree.parse(path).getroot()]
    return {f"{path.parent.name.split('-')[0]}/{path.stem}" for path in paths} | {
        f"{value.tag}/{value.get('name')}" for value in values
    }


@pytest.mark.parametrize("suffix", GRAMMARS)
def test_parser_reports_an_unclosed_call(suffix: str) -> None:
    assert list(find_error_lines(parse_source(b"class A {\n  var b = c(\n}\n", suffix)))


@pytest.mark.parametrize("file_name", list_tracked_files("*.swift", "*.kt"))
def test_source_has_no_syntax_error(file_name: str) -> None:
    path = ROOT_DIRECTORY / file_name

    assert list(find_error_lines(parse_source(path.read_bytes(), path.suffix))) == []


@pytest.mark.parametrize("file_name", list_tracked_files("android/app/src/*.xml"))
def test_android_xml_refers_to_existing_resources(file_name: str) -> None:
    text = ElementTree.tostring(ElementTree.parse(ROOT_DIRECTORY / file_name).getroot(), "unicode")

    # Names that start with abc_ belong to AppCompat.
    assert set(re.findall(r"@(\w+/(?!abc_)\w+)", text)) <= list_android_resources()
