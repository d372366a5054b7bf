"""The words of a question that are worth looking for in the records."""

import re

MAX_TERM_COUNT = 6
_WORD = re.compile(r"\w{3,40}")
_ENGLISH_SUFFIX = re.compile(r"(?<=[a-z]{4})(?:ing|ies|ed|es|s|y)$")
# Function words, and the words with which a question asks for a kind of record.
_STOP_WORDS_TEXT = """
    about after again agent agents all already also and any anyone anything approval approve
    approved are been before being block blocked blocker blockers blocking board branch but can card
    cards change changed changes commit commits committed complete completed could current currently
    did diff does doing don done everything explain failed failing far file files finish finished
    for from get give going got had happen happened happening has have here how into its just last
    lately latest left list long look many mean means moment more morning much need needs new next
    not now one open our overview photo picture please progress project proposal proposals proposed
    queued recent recently right run running screenshot see should show since some something status
    stalled still stopped stuck summarise summarize summary task tasks tell than that the their them
    then there these they thing things this those today uncommitted wait waiting was week were what
    whats when where which who why will with work working would wrong yesterday yet you your
"""
_STOP_WORDS = frozenset(_STOP_WORDS_TEXT.split())


def extract_search_terms(question_text: str) -> list[str]:
    """Return lowercase stems, so that "retries" also finds "Retry"."""
    words = [word for word in _WORD.findall(question_text.lower()) if word not in _STOP_WORDS]
    stems = dict.fromkeys(_ENGLISH_SUFFIX.sub("", word) for word in words)
    return sorted(stems, key=len, reverse=True)[:MAX_TERM_COUNT]
