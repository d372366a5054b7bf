import json
from pathlib import Path

import pytest
from cryptography.exceptions import InvalidSignature, InvalidTag
from cryptography.hazmat.primitives.serialization import load_pem_private_key

from moggy.notifications.schemas import Envelope, NotificationPayload
from tests.notifications.support import decrypt_envelope, list_entries, propose_card, read_outbox

FIXTURE = json.loads((Path(__file__).parents[3] / "dev/fixtures/envelopes.json").read_bytes())
DEVICE_KEY = load_pem_private_key(FIXTURE["devicePrivateKey"].encode(), password=None)


@pytest.mark.parametrize("case", FIXTURE["valid"], ids=lambda case: case["payload"]["kind"])
def test_the_shared_fixture_has_the_hosts_format(case):
    plaintext = decrypt_envelope(case["envelope"], FIXTURE["hostPublicKey"], DEVICE_KEY)

    assert NotificationPayload.model_validate(plaintext).model_dump(mode="json") == case["payload"]
    assert Envelope.model_validate(case["envelope"]).model_dump() == case["envelope"]


@pytest.mark.parametrize("case", FIXTURE["invalid"], ids=lambda case: case["defect"])
def test_the_shared_fixtures_invalid_envelopes_do_not_decrypt(case):
    with pytest.raises((InvalidSignature, InvalidTag)):
        decrypt_envelope(case["envelope"], FIXTURE["hostPublicKey"], DEVICE_KEY)


def test_another_devices_key_cannot_decrypt_an_envelope(host, project_id):
    propose_card(host, project_id)
    [envelope] = read_outbox(host)["envelopes"]

    with pytest.raises(ValueError, match="Decryption failed"):
        decrypt_envelope(envelope, host.pairing["hostPublicKey"], DEVICE_KEY)


def test_the_outbox_stores_no_card_or_project_text(host, project_id):
    propose_card(host, project_id, "Rotate the key", "It leaked in a log.")

    [entry] = list_entries(host)

    stored_text = repr(vars(entry))
    assert [text for text in ("Rotate ", " leaked", "billing-api") if text in stored_text] == []


def test_every_process_uses_the_same_wrapped_key_and_a_new_nonce(
    host, project_id, project_directory, run_moggy
):
    propose_card(host, project_id)
    run_moggy("card", "propose", "From another process", cwd=project_directory)

    first, second = read_outbox(host)["envelopes"]

    assert first["wrappedKey"] == second["wrappedKey"]
    assert first["nonce"] != second["nonce"]


@pytest.mark.parametrize("character", ["🐈", '"'])
def test_the_longest_texts_fit_in_4_kb(host, tmp_path, character):
    directory = tmp_path / (character * 60)
    directory.mkdir()
    propose_card(host, host.add_project(directory), "🐈" * 120, character * 4000)

    [entry] = list_entries(host)

    assert len(entry.envelope_json) < 4096
