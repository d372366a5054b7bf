"""Rules for text that becomes an agent's prompt."""

import re
import unicodedata

# Joiners and direction marks are ordinary parts of emoji and of many scripts.
_ALLOWED_CHARACTERS = frozenset("\n\t\u200c\u200d\u200e\u200f")
# CRLF, and subdivision flags such as Scotland's, which are spelled with tag characters.
_ALLOWED_SEQUENCE = re.compile("\r\n|\U0001f3f4[\U000e0061-\U000e007a]{5}\U000e007f")
# One variation selector picks a glyph; a run of them encodes hidden data.
_REPEATED_VARIATION_SELECTOR = re.compile("[\ufe00-\ufe0f\U000e0100-\U000e01ef]{2}")


def reject_invisible_characters(text: str) -> str:
    """Refuse characters that an agent would read but the approving user would not see."""
    remaining_text = _ALLOWED_SEQUENCE.sub(" ", text)
    invisible_characters = [
        character
        for character in remaining_text
        if unicodedata.category(character) in ("Cc", "Cf", "Cs")
        and character not in _ALLOWED_CHARACTERS
    ] + _REPEATED_VARIATION_SELECTOR.findall(remaining_text)
    if invisible_characters:
        code_point = ord(invisible_characters[0][0])
        raise ValueError(f"contains the invisible control character U+{code_point:04X}")
    return text


def reject_blank_text(text: str) -> str:
    if not text.strip():
        raise ValueError("must not be blank")
    return text
