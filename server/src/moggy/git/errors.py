from moggy.errors import ConflictError, MoggyError, NotFoundError, UnavailableError


class GitMissingError(UnavailableError):
    def __init__(self) -> None:
        super().__init__("git_missing", "git is not installed on the host, or does not start.")


class GitTimeoutError(UnavailableError):
    def __init__(self, subcommand: str, timeout_seconds: float) -> None:
        message = f"git {subcommand} did not finish within {timeout_seconds:g} seconds."
        super().__init__("git_timeout", message)


class GitCommandError(MoggyError):
    status_code = 409

    def __init__(self, subcommand: str, exit_status: int, error_output: str) -> None:
        message = f"git {subcommand} exited with status {exit_status}: {error_output}"
        super().__init__("git_failed", message)
        self.exit_status = exit_status
        self.error_output = error_output


class IndexLockedError(ConflictError):
    def __init__(self) -> None:
        super().__init__(
            "git_locked",
            "Another git process holds index.lock. If none is running, delete that file.",
        )


class NotARepositoryError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("not_a_repository", "The project is not inside a git repository.")


class StaleDiffError(ConflictError):
    def __init__(self, client_path: str) -> None:
        super().__init__("diff_stale", f"{client_path!r} changed after the given revision.")
