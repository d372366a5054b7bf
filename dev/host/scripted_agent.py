"""A command agent that needs no model. Words in the card's title select what it does.

| Word in the title | Behaviour                                                  |
| ----------------- | ---------------------------------------------------------- |
| payments, block   | Reports blocked on the first attempt and done on the next  |
| webhook, propose  | Also proposes a card                                       |
| crash             | Exits with status 3 and no report                          |
| slow              | Works until it is cancelled                                |
"""

import os
import re
import subprocess
import sys
import time
from pathlib import Path

BLOCKED_REASON = (
    "The contract tests need PAYMENTS_TEST_KEY, which is not set. "
    "Set it, or tell me to use the recorded responses."
)


def print_step(text: str) -> None:
    print(f"\033[32m●\033[0m {text}", flush=True)
    time.sleep(float(os.environ.get("SCRIPTED_AGENT_STEP_SECONDS", "1")))


def run_moggy(*arguments: str) -> None:
    subprocess.run(["moggy", *arguments], check=True, stdout=subprocess.DEVNULL)


def edit_changelog(title: str) -> None:
    with Path("CHANGELOG.md").open("a") as changelog:
        changelog.write(f"- {title}\n")
    print_step("Edit CHANGELOG.md  \033[32m+1\033[0m")


def work_on_card(prompt: str) -> None:
    title = re.findall(r"^Title: (.*)$", prompt, re.MULTILINE)[0]
    words = set(re.findall(r"\w+", title.lower()))
    print_step(f"Read the card: {title}")
    if "crash" in words:
        print("RuntimeError: the scripted agent crashed")
        sys.exit(3)
    edit_changelog(title)
    while "slow" in words:
        print_step("Still working")
        time.sleep(1)
    if words & {"webhook", "propose"}:
        description = "Nothing shows how often a delivery needs a second attempt."
        run_moggy("card", "propose", "Count retried deliveries", "--description", description)
        print_step("Proposed a card")
    print("$ pytest -q")
    if words & {"payments", "block"} and "The previous attempt was blocked" not in prompt:
        print("\033[31mE   KeyError: 'PAYMENTS_TEST_KEY'\033[0m\n4 failed, 31 passed in 6.2s")
        run_moggy("report", "blocked", BLOCKED_REASON)
    else:
        print("35 passed in 5.8s")
        run_moggy("report", "done", "Made the change and added it to the changelog. Tests pass.")


if __name__ == "__main__":
    work_on_card(Path(sys.argv[1]).read_text())
