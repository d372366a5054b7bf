"""Which address a phone should use, and what to do if there is none."""

from dataclasses import dataclass

from moggy.host_record import read_host_record
from moggy.network import (
    LOOPBACK_ADDRESS,
    WILDCARD_ADDRESSES,
    format_url,
    list_lan_addresses,
    list_mesh_addresses,
)
from moggy.settings import Settings


@dataclass(frozen=True)
class Reachability:
    url: str
    advice: str
    is_loopback_only: bool
    is_host_running: bool


def get_reachability(settings: Settings) -> Reachability:
    record = read_host_record(settings.data_directory)
    explicit_address = record.explicit_address if record else None
    mesh_addresses = list_mesh_addresses()
    lan_addresses = list_lan_addresses()
    if explicit_address in WILDCARD_ADDRESSES:
        explicit_address = None if mesh_addresses else next(iter(lan_addresses), None)

    if explicit_address not in (None, LOOPBACK_ADDRESS, "localhost"):
        address = explicit_address
        advice = "This address comes from --host. The phone must be on the same network."
    elif mesh_addresses:
        address = mesh_addresses[0]
        advice = "This is a mesh address. Connect the phone to the same Tailscale or NetBird."
    else:
        address = LOOPBACK_ADDRESS
        advice = (
            "A phone cannot reach this loopback address. Install Tailscale or NetBird on both "
            "devices, or on a network that you trust run "
            f"`moggy serve --host {next(iter(lan_addresses), 'LAN_ADDRESS')}`."
        )
    return Reachability(
        url=format_url(address, record.port if record else settings.port),
        advice=advice,
        is_loopback_only=address == LOOPBACK_ADDRESS,
        is_host_running=record is not None,
    )
