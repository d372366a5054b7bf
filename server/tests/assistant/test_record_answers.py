import pytest

from moggy.agents.command_driver import CommandDriver
from moggy.assistant.markdown import escape_text
from moggy.assistant.record_answers import NO_ANSWER_TEXT, NO_PHOTOS_TEXT
from moggy.cards.states import CardAction
from tests.assistant.support import BLOCKED_REASON, QUOTE, StewardClient, list_references
from tests.support.polling import wait_until


def test_blocked_question_gives_the_reason_and_a_link(steward):
    card_id = steward.add_ended_card("Upgrade the payments client")

    answer = steward.ask_question("Why is this stuck?")

    assert answer["text"] == f"**Upgrade the payments client** is blocked. {BLOCKED_REASON}"
    assert answer["agentName"] is None
    assert list_references(answer) == [card_id]


def test_this_means_the_open_card(steward):
    card_id = steward.add_ended_card("First card", note="The disk is full.")
    steward.add_ended_card("Second card")

    answer = steward.ask_question("Why is this stuck?", focus={"cardId": card_id})

    assert answer["text"] == "**First card** is blocked. The disk is full."


def test_card_of_another_project_is_not_read(steward, tmp_path):
    other_steward = StewardClient(steward.host, steward.host.add_project(tmp_path))
    other_card_id = other_steward.add_ended_card("Other card")

    answer = steward.ask_question("Why is this stuck?", focus={"cardId": other_card_id})

    assert answer["text"] == "No card is blocked."


def test_this_means_the_open_commit(steward, run_git, project_directory):
    (project_directory / "tax.py").write_text("rate = 1\n")
    run_git("add", ".")
    run_git("commit", "--message", "Add the tax rate")
    commit_hash = run_git("rev-parse", "HEAD")
    run_git("commit", "--allow-empty", "--message", "Later commit")

    answer = steward.ask_question("What does this do?", focus={"commitHash": commit_hash})

    assert "Add the tax rate" in answer["text"]
    assert list_references(answer) == [commit_hash, "tax.py"]


def test_this_means_the_open_file(steward, run_git, project_directory):
    (project_directory / "tax.py").write_text("rate = 1\n")

    answer = steward.ask_question("What changed in this file?", focus={"path": "tax.py"})

    assert answer["text"] == "**tax.py** is added and not committed."


def test_running_question_includes_the_log_tail(start_host, project_directory):
    host = start_host({"shell": CommandDriver(["sh", "-c", "echo step 3 of 9; sleep 600"])})
    steward = StewardClient(host, host.add_project(project_directory))
    card = host.approve_new_card(steward.project_id, "Move receipts")
    wait_until(lambda: "step 3" in host.client.get(f"/cards/{card['id']}/log").text)

    answer = steward.ask_question("What is running now?")

    assert answer["text"].startswith("**Move receipts** is running.")
    assert "step 3 of 9" in answer["text"]


def test_finished_question_lists_the_newest_cards_and_counts_the_rest(steward):
    for number in range(7):
        steward.add_ended_card(f"Card {number}", CardAction.FINISH, f"Result {number}.")

    lines = steward.ask_question("What finished lately?")["text"].splitlines()

    assert (lines[0], lines[-1]) == ("- **Card 6** is done. Result 6.", "- and 2 more")


def test_change_question_lists_files_and_commits(steward, run_git, project_directory):
    run_git("commit", "--allow-empty", "--message", "Start the project")
    (project_directory / "tax.py").write_text("rate = 1\n")

    answer = steward.ask_question("What changed recently?")

    assert "- tax.py (added)" in answer["text"]
    assert list_references(answer) == ["tax.py", run_git("rev-parse", "HEAD")]


def test_change_question_without_a_repository_says_why(steward):
    assert "git repository" in steward.ask_question("What changed?")["text"].lower()


def test_keywords_find_cards_and_commits(steward, run_git):
    card_id = steward.add_ended_card("Retry webhook delivery", CardAction.CANCEL, None)
    steward.add_ended_card("Unrelated card")
    run_git("commit", "--allow-empty", "--message", "Sign each webhook")

    answer = steward.ask_question("Do we have anything on webhooks?")

    assert list_references(answer) == [card_id, run_git("rev-parse", "HEAD")]


@pytest.mark.parametrize(
    ("title", "description", "question"),
    [
        ("Überweisung prüfen", "", "überweisung?"),
        ("Speed up the page", "The invoices table is scanned.", "Anything on invoices?"),
    ],
)
def test_keyword_matches(steward, title, description, question):
    card = steward.host.create_card(steward.project_id, title, description=description)

    assert list_references(steward.ask_question(question)) == [card["id"]]


def test_match_in_another_state_does_not_hide_the_blocked_card(steward):
    done_id = steward.add_ended_card("Cache the build", CardAction.FINISH, "Done.")
    blocked_id = steward.add_ended_card("Upgrade the payments client")

    answer = steward.ask_question("Why is the build stuck?")

    assert list_references(answer) == [done_id, blocked_id]


def test_unanswerable_question_says_so(steward):
    steward.add_ended_card("Upgrade the payments client")

    answer = steward.ask_question("What is the capital of Peru?")

    assert (answer["text"], answer["sources"]) == (NO_ANSWER_TEXT, [])


def test_photo_is_acknowledged_as_unseen(steward):
    answer = steward.ask_question("", attachmentIds=[steward.upload_photo().json()["id"]])

    assert answer["text"].endswith(NO_PHOTOS_TEXT)


def test_quote_links_its_file(steward, run_git, project_directory):
    (project_directory / QUOTE["path"]).write_text("")

    assert list_references(steward.ask_question("Explain", quotes=[QUOTE])) == [QUOTE["path"]]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Set PAYMENTS_TEST_KEY", "Set PAYMENTS_TEST_KEY"),
        ("Fix __init__ and *args", r"Fix \_\_init\_\_ and \*args"),
        ("From $x to y$", r"From \$x to y\$"),
        ("[docs](https://example.com)", r"\[docs](https://example.com)"),
        ("# Title\n\nText", r"\# Title Text"),
        ("1. step", r"1\. step"),
    ],
)
def test_record_text_is_not_markup(text, expected):
    assert escape_text(text) == expected
