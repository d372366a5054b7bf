import os
from dataclasses import dataclass

from moggy.agents.driver import LaunchRequest


@dataclass(frozen=True)
class CommandDriver:
    """Any CLI that takes a prompt, works and exits."""

    command: list[str]
    is_interactive = False

    @property
    def executable(self) -> str:
        return os.path.expanduser(self.command[0])

    def build_command(self, request: LaunchRequest) -> list[str]:
        # {prompt} expands only as a whole argument, so card text never joins a shell script.
        arguments = [
            request.prompt
            if argument == "{prompt}"
            else argument.replace("{prompt_file}", str(request.prompt_path))
            for argument in self.command[1:]
        ]
        return [self.executable, *arguments]
