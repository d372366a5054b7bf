import pytest

from moggy.network import is_mesh_interface


@pytest.mark.parametrize("name", ["tailscale0", "wt0", "utun4"])
def test_tunnel_with_a_mesh_address_is_a_mesh_interface(name):
    assert is_mesh_interface(name, "up,pointopoint,running", "100.101.102.103")


@pytest.mark.parametrize(
    ("name", "flags", "address"),
    [
        pytest.param("en0", "up,broadcast,running", "100.64.3.4", id="public Wi-Fi"),
        pytest.param("ppp0", "up,pointopoint,running", "100.64.3.4", id="mobile modem"),
        pytest.param("utun2", "up,pointopoint,running", "10.8.0.2", id="company VPN"),
    ],
)
def test_other_interface_is_not_a_mesh_interface(name, flags, address):
    assert not is_mesh_interface(name, flags, address)
