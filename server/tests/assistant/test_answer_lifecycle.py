"""Streaming, stopping, failing and retrying, with a shell script as the CLI."""

import uuid
from dataclasses import dataclass

import psutil
import pytest

from moggy.agents.command_driver import CommandDriver
from moggy.agents.questions import Invocation
from moggy.settings import StewardSettings
from tests.assistant.support import StewardClient
from tests.support.host import receive_frame
from tests.support.polling import wait_until

# Prints its process id as the first part of the answer and then never ends.
ENDLESS_SCRIPT = """echo "{\\"text\\": \\"$$\\"}"; exec sleep 600"""
COUNT_CALL = "echo call >> calls.txt; "
ANSWER = """echo '{"text": "Done."}'"""


@dataclass(frozen=True)
class ScriptDriver(CommandDriver):
    def build_invocation(self, question, environment):
        return Invocation(self.command, question.prompt)

    def reduce_answer(self, answer, event):
        return event["text"]


@pytest.fixture
def start_steward(start_host, project_directory):
    def start(script, **steward_settings):
        drivers = {"script": ScriptDriver(["sh", "-c", script])}
        host = start_host(drivers, steward=StewardSettings(**steward_settings))
        return StewardClient(host, host.add_project(project_directory))

    return start


def count_calls(project_directory):
    return len((project_directory / "calls.txt").read_text().splitlines())


def test_partial_text_arrives_over_the_socket(start_steward):
    steward = start_steward("""echo '{"text": "So far"}'; exec sleep 600""")

    with steward.host.client.websocket_connect("/events") as socket:
        steward.start_answer("Why?")
        messages = [receive_frame(socket, "assistant.message")["message"] for _ in range(3)]

    assert [(message["status"], message["text"]) for message in messages] == [
        ("sent", "Why?"),
        ("answering", ""),
        ("answering", "So far"),
    ]


def test_stop_keeps_the_text_and_ends_the_process(start_steward):
    steward = start_steward(ENDLESS_SCRIPT)
    answer = steward.start_answer("Why?")
    process_id = wait_until(lambda: steward.get_answer(answer)["text"])

    stopped_answer = steward.post_action(answer, "stop")

    assert (stopped_answer["status"], stopped_answer["text"]) == ("stopped", process_id)
    assert not psutil.pid_exists(int(process_id))


def test_stop_leaves_a_finished_answer_unchanged(start_steward):
    steward = start_steward(ANSWER)
    answer = steward.ask_question("Why?")

    assert steward.post_action(answer, "stop") == answer


def test_timeout_becomes_a_readable_failure(start_steward):
    steward = start_steward(ENDLESS_SCRIPT, timeout_seconds=0.2)

    answer = steward.ask_question("Why?")

    assert answer["status"] == "failed"
    assert answer["failureReason"] == "sh did not answer within 0.2 seconds."


def test_repeated_question_asks_once(start_steward, project_directory):
    steward = start_steward(COUNT_CALL + ANSWER)
    question_id = uuid.uuid4().hex
    first_answer = steward.ask_question("Why?", id=question_id)

    second_answer = steward.ask_question("Why?", id=question_id)

    assert second_answer == first_answer
    assert count_calls(project_directory) == 1


def test_retry_replaces_the_failed_answer(start_steward):
    steward = start_steward(f"test -e failed || {{ touch failed; exit 1; }}; {ANSWER}")
    failed_answer = steward.ask_question("Why?")

    steward.wait_for_answer(steward.post_action(failed_answer, "retry"))

    messages = steward.get_page()["messages"]
    assert [(message["text"], message["failureReason"]) for message in messages] == [
        ("Why?", None),
        ("Done.", None),
    ]


def test_repeated_retry_asks_once(start_steward, project_directory):
    steward = start_steward(COUNT_CALL + "exit 1")
    failed_answer = steward.ask_question("Why?")
    steward.wait_for_answer(steward.post_action(failed_answer, "retry"))

    repeated_result = steward.post_action(failed_answer, "retry")

    assert repeated_result["status"] == "failed"
    assert count_calls(project_directory) == 2


def test_answer_interrupted_by_a_restart_fails(start_steward):
    steward = start_steward(ENDLESS_SCRIPT)
    answer = steward.start_answer("Why?")
    process_id = wait_until(lambda: steward.get_answer(answer)["text"])
    steward.host.stop()

    restarted_answer = start_steward(ANSWER).get_answer(answer)

    assert restarted_answer["status"] == "failed"
    assert "stopped before the answer was finished" in restarted_answer["failureReason"]
    assert not psutil.pid_exists(int(process_id))


def test_missing_project_directory_becomes_a_readable_failure(start_steward, project_directory):
    steward = start_steward(ANSWER)
    project_directory.rmdir()

    assert "no longer exists" in steward.ask_question("Why?")["failureReason"]


def test_info_names_the_agent_that_answers(start_steward):
    response = start_steward(ANSWER).host.client.get("/assistant")

    assert response.json() == {"agentName": "script", "problem": None}


def test_unavailable_configured_agent_is_not_replaced_by_another(start_steward):
    steward = start_steward(ANSWER, agent="claude")

    answer = steward.ask_question("What is blocked?")

    assert answer["agentName"] is None
    assert "“claude”" in steward.host.client.get("/assistant").json()["problem"]
