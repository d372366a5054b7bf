"""Lets the scripted agent answer questions. Words in the question select what it does.

| Word in the question | Behaviour                                            |
| -------------------- | ---------------------------------------------------- |
| retries, formula     | Answers with a formula                               |
| crash                | Exits with an error                                  |
| slow                 | Writes one sentence and then works until it is ended |
| (any other)          | Repeats the first blocked reason in the prompt       |
"""

import json
import os
import re
import sys
import time
from collections.abc import Mapping
from typing import Any

from moggy.agents.command_driver import CommandDriver
from moggy.agents.questions import Invocation, Question

FORMULA_ANSWER = (
    "The delay doubles on each of five attempts, starting at 2 seconds:\n\n"
    r"$$T = \underbrace{2 + 4 + \dots + 2^n}_{n\ \text{attempts}} = 2^{n+1} - 2$$"
    "\n\nThat is **62 seconds**, where $n = 5$."
)
_BLOCKED_CARD = re.compile(
    r"^- (.*) \(blocked\)\n(?:  .*\n)*?  Blocked because: (.*)", re.MULTILINE
)


class ScriptedDriver(CommandDriver):
    def build_invocation(self, question: Question, environment: Mapping[str, str]) -> Invocation:
        command = [sys.executable, __file__, *map(str, question.image_paths)]
        return Invocation(command, question.prompt)

    def reduce_answer(self, answer: str, event: dict[str, Any]) -> str:
        return answer + str(event["text"])


def stream_text(text: str) -> None:
    word_seconds = float(os.environ.get("SCRIPTED_AGENT_STEP_SECONDS", "1")) / 25
    for word in re.findall(r"\S+\s*", text):
        print(json.dumps({"text": word}), flush=True)
        time.sleep(word_seconds)


def answer_question(prompt: str, photo_count: int) -> None:
    words = set(re.findall(r"\w+", prompt.rpartition("Question")[2].lower()))
    if "crash" in words:
        sys.exit("The scripted agent crashed.")
    if photo_count:
        stream_text(f"Photos received: {photo_count}.\n\n")
    if "slow" in words:
        stream_text("Let me read the whole project first.")
        time.sleep(600)
    if words & {"retries", "formula"}:
        stream_text(FORMULA_ANSWER)
    elif match := _BLOCKED_CARD.search(prompt):
        stream_text(f"**{match[1]}** is blocked. {match[2]}")
    else:
        stream_text("This is the scripted agent. With a real agent, its answer appears here.")


if __name__ == "__main__":
    answer_question(sys.stdin.read(), photo_count=len(sys.argv) - 1)
