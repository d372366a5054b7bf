"""Headless, read-only questions to an agent CLI, for the steward and for follow-ups."""

import asyncio
import json
import tempfile
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import IO, Any, Protocol, runtime_checkable

from moggy.agents.driver import Drivers, is_installed
from moggy.agents.spool import sanitize_text
from moggy.errors import UnavailableError
from moggy.processes import end_process_tree

MAX_ANSWER_LENGTH = 100_000
MAX_ERROR_LENGTH = 500
# An output line can hold a whole image that the CLI has read.
_MAX_LINE_BYTES = 64 * 1024 * 1024


@dataclass(frozen=True)
class Question:
    # Must start with fixed text, so that user text is never read as a slash command.
    prompt: str
    directory: Path
    image_paths: Sequence[Path] = ()
    # The conversation to fork. The original is not changed.
    conversation_id: str | None = None


@dataclass(frozen=True)
class Invocation:
    command: list[str]
    standard_input: str


class QuestionError(UnavailableError):
    """The CLI gave no answer. `message` is written for the user."""

    def __init__(self, message: str, code: str = "answer_failed") -> None:
        super().__init__(code, sanitize_text(message, MAX_ERROR_LENGTH))


@runtime_checkable
class QuestionDriver(Protocol):
    """A CLI that answers without write access and prints one JSON event a line."""

    @property
    def executable(self) -> str: ...

    def build_invocation(self, question: Question, environment: Mapping[str, str]) -> Invocation:
        """Runs in a worker thread, so it may block."""

    def reduce_answer(self, answer: str, event: dict[str, Any]) -> str:
        """Return the answer after `event`. Raise `QuestionError` if `event` is a failure."""


def choose_question_driver(
    drivers: Drivers, environment: Mapping[str, str], preferred_name: str | None = None
) -> tuple[str, QuestionDriver] | None:
    """Return `preferred_name` if it is installed and can answer, or else the first that can."""
    for name in sorted(drivers, key=lambda name: name != preferred_name):
        driver = drivers[name]
        if is_installed(driver, environment) and isinstance(driver, QuestionDriver):
            return name, driver
    return None


async def ask_question(
    driver: QuestionDriver,
    question: Question,
    environment: Mapping[str, str],
    timeout_seconds: float,
    on_text: Callable[[str], None] = lambda _: None,
) -> str:
    """Return the CLI's last message. `on_text` gets the whole message each time that it changes.

    Cancelling the task ends the CLI's process tree. Every failure raises `QuestionError`.
    """
    name = Path(driver.executable).name
    if not await asyncio.to_thread(question.directory.is_dir):
        raise QuestionError(f"The project directory {question.directory} no longer exists.")
    try:
        async with asyncio.timeout(timeout_seconds):
            invocation = await asyncio.to_thread(driver.build_invocation, question, environment)
            return await _run_invocation(driver, invocation, question, environment, on_text)
    except TimeoutError as error:
        message = f"{name} did not answer within {timeout_seconds:g} seconds."
        raise QuestionError(message, "answer_timeout") from error
    except OSError as error:
        raise QuestionError(f"{name} could not start: {error.strerror}.") from error


async def _run_invocation(
    driver: QuestionDriver,
    invocation: Invocation,
    question: Question,
    environment: Mapping[str, str],
    on_text: Callable[[str], None],
) -> str:
    # Files, unlike pipes, cannot fill up and block the CLI while only its output is read.
    with tempfile.TemporaryFile() as input_file, tempfile.TemporaryFile() as error_file:
        input_file.write(invocation.standard_input.encode())
        input_file.seek(0)
        process = await asyncio.create_subprocess_exec(
            *invocation.command,
            cwd=question.directory,
            env=environment,
            stdin=input_file,
            stdout=asyncio.subprocess.PIPE,
            stderr=error_file,
            limit=_MAX_LINE_BYTES,
            start_new_session=True,
        )
        try:
            assert process.stdout is not None
            answer = await _read_answer(driver, process.stdout, on_text)
            exit_status = await process.wait()
        finally:
            if process.returncode is None:
                await asyncio.to_thread(end_process_tree, process.pid)
                await process.wait()
        if exit_status != 0 or not answer.strip():
            raise QuestionError(_describe_exit(driver, exit_status, error_file))
        return answer


async def _read_answer(
    driver: QuestionDriver, output: asyncio.StreamReader, on_text: Callable[[str], None]
) -> str:
    answer = ""
    async for line in output:
        try:
            event = json.loads(line)
        except ValueError:
            continue  # Version managers and wrapper scripts print banners.
        if isinstance(event, dict):
            previous_answer = answer
            answer = sanitize_text(driver.reduce_answer(answer, event), MAX_ANSWER_LENGTH)
            if answer and answer != previous_answer:
                on_text(answer)
    return answer


def _describe_exit(driver: QuestionDriver, exit_status: int, error_file: IO[bytes]) -> str:
    name = Path(driver.executable).name
    if exit_status == 0:
        return f"{name} gave an empty answer."
    error_file.seek(0)
    last_line = error_file.read().decode(errors="replace").strip().rpartition("\n")[2]
    return f"{name} exited with status {exit_status}. {last_line}".strip()
