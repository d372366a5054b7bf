from tests.support.model_server_fixtures import (  # noqa: F401
    built_in_driver,
    claude,
    codex,
    model_server,
)
