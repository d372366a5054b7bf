import logging
from contextlib import suppress
from typing import Annotated

import typer

from moggy.agents.registry import create_drivers
from moggy.core_services import create_core_services
from moggy.host_record import lock_data_directory
from moggy.settings import DEFAULT_PORT, load_settings
from moggy.user_environment import create_login_environment


def serve_host(
    host: Annotated[
        str | None,
        typer.Option(
            metavar="ADDRESS",
            help="One more address to listen on, such as this computer's LAN address. Traffic to "
            "it is not encrypted, so use it only on a network that you trust.",
        ),
    ] = None,
    port: Annotated[
        int | None,
        typer.Option(
            min=0, max=65535, metavar="PORT", help=f"The TCP port. Default: {DEFAULT_PORT}."
        ),
    ] = None,
) -> None:
    """Serve the app on loopback and on a Tailscale or NetBird interface."""
    # Only this command needs FastAPI and uvicorn, which take long to import.
    from moggy.app import create_app
    from moggy.serving import serve_app

    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s", level=logging.WARNING)
    logging.getLogger("moggy").setLevel(logging.INFO)
    settings = load_settings()
    drivers = create_drivers(settings)
    settings.create_directories()
    with lock_data_directory(settings.data_directory), suppress(KeyboardInterrupt):
        app = create_app(create_core_services(settings), drivers, create_login_environment())
        serve_app(app, settings.port if port is None else port, host)
