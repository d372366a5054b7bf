from typing import Annotated

from cryptography.exceptions import UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPublicKey
from cryptography.hazmat.primitives.serialization import load_pem_public_key
from pydantic import AfterValidator, Field

from moggy.schemas import ApiModel, StorableText


def validate_public_key(pem_text: str) -> str:
    try:
        public_key = load_pem_public_key(pem_text.encode())
    except (ValueError, UnsupportedAlgorithm) as error:
        raise ValueError("must be a public key in SPKI PEM format") from error
    if not isinstance(public_key, RSAPublicKey) or not 2048 <= public_key.key_size <= 4096:
        raise ValueError("must be an RSA key of 2048 to 4096 bits")
    return pem_text


def validate_device_name(name: str) -> str:
    # `moggy device list` prints the name, so it must not carry escape sequences.
    if any(character < " " or "\x7f" <= character <= "\x9f" for character in name):
        raise ValueError("must not contain control characters")
    return name


class PairRequest(ApiModel):
    code: str = Field(pattern=r"^[0-9]{6}$")
    device_name: Annotated[
        StorableText, Field(min_length=1, max_length=100), AfterValidator(validate_device_name)
    ]
    device_public_key: Annotated[
        StorableText, Field(max_length=2000), AfterValidator(validate_public_key)
    ]


class PairResponse(ApiModel):
    device_id: str
    device_token: str
    host_public_key: str
    host_name: str
