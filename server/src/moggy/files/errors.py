from collections.abc import Iterator
from contextlib import contextmanager

from moggy.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError


@contextmanager
def convert_os_errors(client_path: str) -> Iterator[None]:
    """Raise a domain error that names `client_path` in place of an `OSError`."""
    try:
        yield
    except FileNotFoundError as error:
        raise NotFoundError("file_not_found", f"{client_path!r} does not exist.") from error
    except IsADirectoryError as error:
        raise InvalidInputError("is_a_directory", f"{client_path!r} is a directory.") from error
    except PermissionError as error:
        message = f"The host has no permission for {client_path!r}."
        raise ForbiddenError("permission_denied", message) from error
    except OSError as error:
        raise ConflictError("file_error", f"{client_path!r}: {error.strerror}.") from error
