"""Reads the built-in CLIs' screens, for the states that no hook event announces."""

import re

# The input box: a prompt between two horizontal rules, then a few status lines.
_COMPOSER_PATTERN = re.compile(r"^─{3}.*\n[›❯].*\n(?: .*\n|\n)*─{3}.*(?:\n.*){0,8}\Z", re.MULTILINE)
# A dialog replaces the input box and ends with its key hints.
_DIALOG_HINT_PATTERN = re.compile(r"esc\s+to\s+cancel|enter\s+to\s+submit", re.IGNORECASE)
_DIALOG_HINT_LINE_COUNT = 3
_DIALOG_LINE_COUNT = 10
_RULE_CHARACTERS = "─╌ "


def has_composer(screen_text: str) -> bool:
    return _COMPOSER_PATTERN.search(screen_text) is not None


def remove_composer(screen_text: str) -> str:
    return _COMPOSER_PATTERN.sub("", screen_text).rstrip()


def has_dialog(screen_text: str) -> bool:
    hint_text = get_last_lines(screen_text, _DIALOG_HINT_LINE_COUNT)
    return _DIALOG_HINT_PATTERN.search(hint_text) is not None and not has_composer(screen_text)


def get_dialog_text(screen_text: str) -> str:
    return get_last_lines(remove_composer(screen_text), _DIALOG_LINE_COUNT)


def get_last_lines(screen_text: str, line_count: int) -> str:
    """Return the last `line_count` lines that are neither blank nor a horizontal rule."""
    lines = [line.strip() for line in screen_text.split("\n") if line.strip(_RULE_CHARACTERS)]
    return "\n".join(lines[-line_count:])
