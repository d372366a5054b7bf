"""The addresses that the host listens on."""

import ipaddress
import socket

import psutil

LOOPBACK_ADDRESS = "127.0.0.1"
WILDCARD_ADDRESSES = ("0.0.0.0", "::")
_MESH_NETWORK = ipaddress.ip_network("100.64.0.0/10")
_MESH_INTERFACE_PREFIXES = ("tailscale", "wt", "netbird", "nb-", "utun")


def is_mesh_interface(name: str, flags: str, address: str) -> bool:
    """Require a tunnel: some public Wi-Fi and mobile networks also assign 100.64.0.0/10."""
    return (
        name.startswith(_MESH_INTERFACE_PREFIXES)
        and "pointopoint" in flags.split(",")
        and ipaddress.ip_address(address) in _MESH_NETWORK
    )


def list_mesh_addresses() -> list[str]:
    statistics = psutil.net_if_stats()
    return [
        address.address
        for name, addresses in psutil.net_if_addrs().items()
        for address in addresses
        if address.family == socket.AF_INET
        and name in statistics
        and is_mesh_interface(name, statistics[name].flags, address.address)
    ]


def list_lan_addresses() -> list[str]:
    return [
        address.address
        for addresses in psutil.net_if_addrs().values()
        for address in addresses
        if address.family == socket.AF_INET
        and (parsed_address := ipaddress.ip_address(address.address)).is_private
        and not (parsed_address.is_loopback or parsed_address.is_link_local)
    ]


def format_url(address: str, port: int) -> str:
    return f"http://[{address}]:{port}" if ":" in address else f"http://{address}:{port}"
