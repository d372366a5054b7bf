"""The real, pinned Codex CLI against the scripted model server."""

from tests.assistant.support import BLOCKED_REASON, QUOTE, list_references
from tests.support.model_server_protocols import Failure, RunCommand, Say, WriteFile


def test_blocked_reason_quote_and_photo_reach_the_model(codex_steward, model_server):
    codex_steward.add_ended_card("Upgrade the payments client")
    photo = codex_steward.upload_photo().json()
    model_server.add_steps(Say("Set the key."))

    answer = codex_steward.ask_question(
        "Why is this stuck?", quotes=[QUOTE], attachmentIds=[photo["id"]]
    )

    model_input = model_server.requests[0].text
    assert BLOCKED_REASON in model_input
    assert "client.py, lines 12 to 13" in model_input
    assert "retry_limit = 5" in model_input
    assert "data:image/png;base64," in model_input
    assert (answer["status"], answer["text"]) == ("sent", "Set the key.")
    assert answer["agentName"] == "codex"


def test_write_attempts_fail(codex_steward, model_server, project_directory):
    model_server.add_steps(
        WriteFile(project_directory / "patched.txt", "changed"),
        RunCommand("echo changed > redirected.txt"),
        Say("I could not write."),
    )

    answer = codex_steward.ask_question("Fix it")

    assert "blocked by read-only sandbox" in model_server.requests[1].text
    assert "Process exited with code 1" in model_server.requests[2].text
    assert answer["text"] == "I could not write."
    assert list(project_directory.iterdir()) == []


def test_earlier_messages_reach_the_model(codex_steward, model_server):
    model_server.add_steps(Say("It takes 62 seconds."), Say("Because it doubles."))
    codex_steward.ask_question("How long do retries take?")

    codex_steward.ask_question("Why?")

    assert "user: How long do retries take?" in model_server.requests[1].text
    assert "steward: It takes 62 seconds." in model_server.requests[1].text


def test_answer_links_the_records_that_it_names(
    codex_steward, model_server, project_directory, run_git
):
    card_id = codex_steward.add_ended_card("Upgrade the payments client")
    codex_steward.add_ended_card("Unrelated card")
    (project_directory / "client.py").write_text("")
    run_git("commit", "--allow-empty", "--message", "Pin the client")
    commit_hash = run_git("rev-parse", "HEAD")
    text = f"Upgrade the payments client broke in {commit_hash[:7]}: `client.py:41`, `gone.py`."
    model_server.add_steps(Say(text + " See `../home/.gitconfig` and `.git/HEAD`."))

    answer = codex_steward.ask_question("What broke?")

    assert list_references(answer) == [card_id, commit_hash, "client.py"]
    assert answer["sources"][2]["lineNumber"] == 41


def test_model_error_becomes_a_readable_failure(codex_steward, model_server):
    model_server.add_steps(Failure("Your credit is used up."))

    answer = codex_steward.ask_question("Why?")

    assert answer["status"] == "failed"
    assert "Your credit is used up." in answer["failureReason"]
