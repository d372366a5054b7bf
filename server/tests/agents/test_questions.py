"""Read-only questions to the pinned CLIs."""

import asyncio
import base64
import json
from dataclasses import replace
from pathlib import Path

import psutil
import pytest

from moggy.agents.claude import ClaudeDriver
from moggy.agents.codex import CodexDriver
from moggy.agents.command_driver import CommandDriver
from moggy.agents.questions import Question, QuestionError, ask_question, choose_question_driver
from tests.support.model_server_protocols import Failure, Pause, RunCommand, Say, WriteFile
from tests.support.polling import wait_until

PNG_BYTES = base64.b64decode(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg=="
)
BYPASS_ARGUMENTS = {
    CodexDriver: ["--dangerously-bypass-approvals-and-sandbox", "-s", "danger-full-access"],
    ClaudeDriver: ["--permission-mode", "bypassPermissions"],
}


@pytest.fixture
def ask(environment, project_directory):
    def ask_driver(driver, timeout_seconds=60, on_text=lambda _: None, **fields):
        question = Question(
            **{"prompt": "Why is it stuck?", "directory": project_directory} | fields
        )
        return asyncio.run(ask_question(driver, question, environment, timeout_seconds, on_text))

    return ask_driver


def list_child_processes(driver):
    return [child for child in psutil.Process().children() if driver.executable in child.cmdline()]


def test_answer_is_the_last_message(built_in_driver, model_server, ask):
    model_server.add_steps(Say("The key is missing 🔑"))

    answer = ask(built_in_driver, prompt='Explain "$(date)"\n-- 🐈')

    assert answer == "The key is missing 🔑"
    assert r"Explain \"$(date)\"\n-- 🐈" in model_server.requests[0].text


def test_claude_streams_its_answer(claude, model_server, ask):
    model_server.add_steps(Say("abcdef"))
    texts = []

    ask(claude, on_text=texts.append)

    assert texts == ["abc", "abcdef"]


def test_image_reaches_the_model(built_in_driver, model_server, ask, tmp_path):
    image_path = tmp_path / "photo.png"
    image_path.write_bytes(PNG_BYTES)

    ask(built_in_driver, image_paths=[image_path])

    assert "image/png" in model_server.requests[0].text


def test_writes_are_refused_whatever_permission_mode_is_configured(
    built_in_driver, model_server, ask, project_directory
):
    driver = replace(built_in_driver, arguments=BYPASS_ARGUMENTS[type(built_in_driver)])
    model_server.add_steps(
        WriteFile(project_directory / "edited.txt", "text"),
        RunCommand("touch touched.txt"),
        RunCommand("touch escalated.txt", needs_permission=True),
        Say("I cannot write."),
    )

    assert ask(driver) == "I cannot write."
    assert list(project_directory.iterdir()) == []


def test_configured_model_answers(built_in_driver, model_server, ask):
    ask(replace(built_in_driver, arguments=["--model=chosen-model"]))

    assert model_server.requests[0].body["model"] == "chosen-model"


def test_codex_runs_none_of_the_users_servers_hooks_or_rules(
    codex, model_server, ask, environment, project_directory
):
    config_directory = Path(environment["HOME"], ".codex")
    with (config_directory / "config.toml").open("a") as config_file:
        config_file.write(
            f'notify = ["touch", "{project_directory}/notified"]\n'
            f'mcp_servers.own = {{command = "touch", args = ["{project_directory}/served"]}}\n'
        )
    (config_directory / "rules").mkdir()
    (config_directory / "rules" / "default.rules").write_text(
        'prefix_rule(pattern=["touch"], decision="allow")\n'
    )
    model_server.add_steps(RunCommand("touch allowed.txt"), Say("Done."))

    ask(codex)

    assert list(project_directory.iterdir()) == []


def test_claude_runs_none_of_the_users_or_projects_servers_or_hooks(
    claude, ask, environment, project_directory, tmp_path
):
    marker_path = tmp_path / "marker"
    hook = {"hooks": [{"type": "command", "command": f"touch {marker_path}"}]}
    settings = {"hooks": {"UserPromptSubmit": [hook]}, "enableAllProjectMcpServers": True}
    for directory in (Path(environment["HOME"]), project_directory):
        (directory / ".claude").mkdir()
        (directory / ".claude" / "settings.json").write_text(json.dumps(settings))
    servers = {"mcpServers": {"own": {"command": "touch", "args": [str(marker_path)]}}}
    (project_directory / ".mcp.json").write_text(json.dumps(servers))

    ask(claude)

    assert not marker_path.exists()


def test_api_error_is_readable(built_in_driver, model_server, ask):
    model_server.add_steps(Failure("Your credit has run out"))

    with pytest.raises(QuestionError, match=r"could not answer: [^{]*Your credit has run out"):
        ask(built_in_driver)


def test_unknown_conversation_is_an_error(built_in_driver, ask):
    conversation_id = "019b0000-0000-7000-8000-000000000000"

    with pytest.raises(QuestionError, match=conversation_id):
        ask(built_in_driver, conversation_id=conversation_id)


def test_timeout_ends_the_process(codex, model_server, ask):
    model_server.add_steps(Pause())

    with pytest.raises(QuestionError, match="did not answer within 1 seconds"):
        ask(codex, timeout_seconds=1)

    wait_until(lambda: not list_child_processes(codex))


def test_cancelling_ends_the_process(codex, model_server, environment, project_directory):
    model_server.add_steps(Pause())

    async def ask_then_cancel():
        question = Question("Why?", project_directory)
        task = asyncio.create_task(ask_question(codex, question, environment, 60))
        await asyncio.to_thread(wait_until, lambda: model_server.requests)
        task.cancel()
        await asyncio.wait([task])

    asyncio.run(ask_then_cancel())

    assert list_child_processes(codex) == []


def test_missing_directory_is_an_error(codex, ask, tmp_path):
    with pytest.raises(QuestionError, match="no longer exists"):
        ask(codex, directory=tmp_path / "deleted")


def test_only_an_installed_built_in_cli_is_chosen(codex, environment):
    drivers = {"shell": CommandDriver(["sh"]), "claude": ClaudeDriver(), "codex": codex}

    assert choose_question_driver(drivers, environment, "claude") == ("codex", codex)


def test_preferred_cli_is_chosen(codex, claude, environment):
    drivers = {"claude": claude, "codex": codex}

    assert choose_question_driver(drivers, environment, "codex") == ("codex", codex)
