"""Domain errors. `exception_handlers` turns them into responses and the CLI prints them."""


class MoggyError(Exception):
    """An expected failure. Clients choose their wording from `code`."""

    status_code = 400

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class UnauthorizedError(MoggyError):
    status_code = 401


class ForbiddenError(MoggyError):
    status_code = 403


class NotFoundError(MoggyError):
    status_code = 404


class ConflictError(MoggyError):
    status_code = 409


class TooLargeError(MoggyError):
    status_code = 413


class InvalidInputError(MoggyError):
    status_code = 422


class UnavailableError(MoggyError):
    status_code = 503
