from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import update

from moggy.database import get_current_time
from moggy.devices.models import PairingCode
from tests.support.host import create_pair_request


@pytest.fixture
def code(host):
    return host.core.devices.create_pairing_code().code


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


def post_pair(host, code, **fields):
    return host.client.post("/pair", json=create_pair_request(code) | fields)


def test_pairing_gives_a_token_that_authenticates(host, code):
    token = post_pair(host, code).json()["deviceToken"]

    response = host.client.get("/projects", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


def test_pairing_gives_the_host_public_key(host, code):
    assert post_pair(host, code).json()["hostPublicKey"].startswith("-----BEGIN PUBLIC KEY-----")


def test_wrong_code_is_named(host, wrong_code):
    assert post_pair(host, wrong_code).json()["code"] == "pairing_code_wrong"


def test_code_works_once(host, code):
    post_pair(host, code)

    assert post_pair(host, code).json()["code"] == "pairing_code_expired"


def test_code_expires(host, code):
    with host.core.database.begin() as session:
        past_time = get_current_time() - timedelta(seconds=1)
        session.execute(update(PairingCode).values(expires_at=past_time))

    assert post_pair(host, code).json()["code"] == "pairing_code_expired"


def test_code_survives_four_wrong_attempts(host, code, wrong_code):
    for _ in range(4):
        post_pair(host, wrong_code)

    assert post_pair(host, code).status_code == 200


def test_code_ends_after_five_wrong_attempts(host, code, wrong_code):
    for _ in range(5):
        post_pair(host, wrong_code)

    assert post_pair(host, code).json()["code"] == "pairing_code_expired"


def test_parallel_guesses_get_only_five_comparisons(host, wrong_code):
    with ThreadPoolExecutor(12) as executor:
        responses = list(executor.map(lambda _: post_pair(host, wrong_code), range(12)))

    assert [response.json()["code"] for response in responses].count("pairing_code_wrong") == 5


def test_invalid_public_key_is_named(host, code):
    response = post_pair(host, code, devicePublicKey="not a key")

    assert response.json()["message"] == "devicePublicKey: must be a public key in SPKI PEM format"


def test_device_name_with_an_escape_sequence_is_refused(host, code):
    assert post_pair(host, code, deviceName="\x1b[2J").status_code == 422


def test_token_stays_valid_after_a_restart(host, start_host):
    headers = {"Authorization": f"Bearer {host.pairing['deviceToken']}"}
    host.stop()

    assert start_host().client.get("/projects", headers=headers).status_code == 200


def test_secrets_are_private(host):
    directory = host.settings.data_directory
    paths = [directory, directory / "token_secret", directory / "host_key.pem"]

    assert [path.stat().st_mode & 0o777 for path in paths] == [0o700, 0o600, 0o600]
