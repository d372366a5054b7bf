"""Puts text from the records into an answer without its being read as Markdown or math."""

import re

# An underscore between two word characters is already literal.
_SPECIAL_CHARACTER = re.compile(r"[\\`*$~<]|\[(?=.*\]\()|&(?=#?\w+;)|(?<![^\W_])_|_(?![^\W_])")
_BLOCK_MARKER = re.compile(r"^(\d*)([#>+-]|(?<=\d)[.)](?= ))")
MAX_TEXT_LENGTH = 600


def escape_text(text: str) -> str:
    """Return `text` on one line, truncated to MAX_TEXT_LENGTH."""
    line = " ".join(text.split())
    if len(line) > MAX_TEXT_LENGTH:
        line = line[:MAX_TEXT_LENGTH] + "…"
    return _BLOCK_MARKER.sub(r"\1\\\2", _SPECIAL_CHARACTER.sub(r"\\\g<0>", line))


def format_code_block(text: str) -> str:
    longest_run = max(map(len, re.findall("`+", text)), default=0)
    fence = "`" * max(3, longest_run + 1)
    return f"{fence}\n{text}\n{fence}"
