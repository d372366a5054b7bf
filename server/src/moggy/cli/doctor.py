import os
import re
import shutil
import subprocess
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

import typer
from sqlalchemy.exc import OperationalError

from moggy.agents.driver import is_installed
from moggy.agents.registry import create_drivers
from moggy.cli.reachability import get_reachability
from moggy.errors import MoggyError
from moggy.migrations import open_database
from moggy.projects.service import list_projects
from moggy.settings import Settings, load_settings
from moggy.user_environment import load_shell_profile

MIN_FREE_BYTES = 100 * 1024 * 1024
_COLORS = {"ok": "green", "note": "yellow", "FAIL": "red"}


@dataclass(frozen=True)
class Finding:
    level: Literal["ok", "note", "FAIL"]
    subject: str
    message: str


def check_installation() -> None:
    """Check the shell profile, git, tmux, the agent CLIs, the database and the network."""
    findings = list(_collect_findings(load_settings()))
    for finding in findings:
        level = typer.style(f"{finding.level:<4}", fg=_COLORS[finding.level])
        typer.echo(f"{level}  {finding.subject:<9} {finding.message}")
    if any(finding.level == "FAIL" for finding in findings):
        raise typer.Exit(1)


def _collect_findings(settings: Settings) -> Iterator[Finding]:
    environment: Mapping[str, str] = os.environ
    try:
        profile = load_shell_profile(os.environ)
        environment = profile.variables
        yield Finding("ok", "shell", "Agents get the variables of your login shell.")
        if profile.output:
            message = f"Its profile prints text, which Moggy ignores: {profile.output[:60]!r}"
            yield Finding("note", "shell", message)
    except MoggyError as error:
        yield Finding("FAIL", "shell", error.message)
    yield _check_program(["git", "--version"], (2, 31), environment)
    yield _check_program(["tmux", "-V"], (3, 2), environment)
    yield from _check_agents(settings, environment)
    yield from _check_database(settings)
    yield from _check_disk_space(settings)
    reachability = get_reachability(settings)
    if reachability.is_host_running:
        yield Finding("ok", "host", "Running.")
    else:
        yield Finding("note", "host", "Not running. Start it with `moggy serve`.")
    message = f"{reachability.url}. {reachability.advice}"
    yield Finding("note" if reachability.is_loopback_only else "ok", "network", message)


def _check_program(
    command: list[str], minimum_version: tuple[int, int], environment: Mapping[str, str]
) -> Finding:
    name = command[0]
    remedy = f"Install {name} {minimum_version[0]}.{minimum_version[1]} or later."
    try:
        output = subprocess.check_output(command, env=environment, text=True, timeout=10).strip()
    except (OSError, subprocess.SubprocessError):
        return Finding("FAIL", name, f"Missing or broken. {remedy}")
    if tuple(map(int, re.findall(r"\d+", output)[:2])) < minimum_version:
        return Finding("FAIL", name, f"{output} is too old. {remedy}")
    return Finding("ok", name, output)


def _check_agents(settings: Settings, environment: Mapping[str, str]) -> Iterator[Finding]:
    drivers = create_drivers(settings)
    installed_names = [name for name in drivers if is_installed(drivers[name], environment)]
    for name, driver in drivers.items():
        if name in installed_names:
            yield Finding("ok", name, "Installed.")
        else:
            yield Finding("note", name, f"{driver.executable} is not on the PATH.")
    if not installed_names:
        message = f"None is installed. Install one, or define a command in {settings.config_path}."
        yield Finding("FAIL", "agents", message)


def _check_database(settings: Settings) -> Iterator[Finding]:
    try:
        with open_database(settings).begin() as session:
            projects = list_projects(session)
    except OperationalError as error:
        yield Finding("FAIL", "database", str(error.orig))
        return
    yield Finding(
        "ok", "database", f"{len(projects)} project(s); data in {settings.data_directory}"
    )
    for project in projects:
        if not Path(project.root_path).is_dir():
            yield Finding("FAIL", "project", f"{project.root_path} no longer exists.")


def _check_disk_space(settings: Settings) -> Iterator[Finding]:
    free_bytes = shutil.disk_usage(settings.data_directory).free
    if free_bytes < MIN_FREE_BYTES:
        message = f"Only {free_bytes // 2**20} MiB are free in {settings.data_directory}."
        yield Finding("FAIL", "disk", message)
