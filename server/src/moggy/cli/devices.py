import io
import json
import os
from typing import Annotated
from urllib.parse import urlencode

import typer

from moggy.agents.spool import RUN_ID_VARIABLE
from moggy.cli.reachability import get_reachability
from moggy.cli.tables import print_table
from moggy.core_services import create_core_services
from moggy.errors import ForbiddenError, InvalidInputError, NotFoundError
from moggy.settings import load_settings

app = typer.Typer(help="List and revoke paired devices.", no_args_is_help=True)


def create_pairing_code(
    as_json: Annotated[
        bool, typer.Option("--json", help="Print {url, code, expiresAt} as JSON.")
    ] = False,
) -> None:
    """Print an address, a QR code and a single-use code to pair a phone with."""
    if RUN_ID_VARIABLE in os.environ:
        raise ForbiddenError("pairing_in_run", "An agent cannot pair a device from inside a run.")
    core = create_core_services(load_settings())
    reachability = get_reachability(core.settings)
    pairing_code = core.devices.create_pairing_code()
    fields = {"url": reachability.url, "code": pairing_code.code}
    if as_json:
        expires_at = pairing_code.expires_at.isoformat().replace("+00:00", "Z")
        typer.echo(json.dumps(fields | {"expiresAt": expires_at}))
        return
    _print_qr_code(f"moggy://pair?{urlencode(fields)}")
    typer.echo(f"\nAddress  {reachability.url}")
    typer.echo(f"Code     {pairing_code.code}  (works once, for 5 minutes)\n")
    typer.echo(reachability.advice)
    if not reachability.is_host_running:
        typer.echo("The host is not running. Start it with `moggy serve`.")


def _print_qr_code(content: str) -> None:
    # segno takes over 1 MiB, which `moggy serve` must not load.
    import segno

    drawing = io.StringIO()
    segno.make(content).terminal(drawing, compact=True)
    for line in drawing.getvalue().splitlines():
        # A light terminal theme would invert the code, which not every scanner reads.
        typer.secho(line, fg=typer.colors.BRIGHT_WHITE, bg=typer.colors.BLACK)


@app.command("list")
def list_devices() -> None:
    """List the paired devices."""
    devices = create_core_services(load_settings()).devices.list_devices()
    if not devices:
        typer.echo("No device is paired. Pair one with `moggy pair`.")
        return
    rows = [
        (
            device.short_id,
            device.name,
            f"{device.paired_at.astimezone():%Y-%m-%d %H:%M}",
            f"{device.last_seen_at.astimezone():%Y-%m-%d %H:%M}",
        )
        for device in devices
    ]
    print_table(("ID", "NAME", "PAIRED", "LAST CONNECTED"), rows)


@app.command("revoke")
def revoke_device(
    device: Annotated[str, typer.Argument(help="An id or a name from `moggy device list`.")],
) -> None:
    """Stop trusting a device and disconnect it."""
    core = create_core_services(load_settings())
    matches = [
        candidate
        for candidate in core.devices.list_devices()
        if device in (candidate.id, candidate.short_id, candidate.name)
    ]
    if not matches:
        raise NotFoundError(
            "device_not_found", f"No device matches {device!r}. See `moggy device list`."
        )
    if len(matches) > 1:
        raise InvalidInputError(
            "device_ambiguous", f"{len(matches)} devices are named {device!r}. Pass an id."
        )
    core.devices.revoke_device(matches[0].id)
    core.notify_host()
    typer.echo(f"Revoked {matches[0].name}.")
