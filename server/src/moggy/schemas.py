"""Base types of the HTTP contract."""

import re
from collections.abc import Mapping, Sequence
from typing import Annotated, Any

from pydantic import AfterValidator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

_UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def reject_unstorable_characters(text: str) -> str:
    """Refuse NUL, which PostgreSQL cannot store, and lone surrogates, which UTF-8 cannot encode."""
    if match := _UNSTORABLE_CHARACTER.search(text):
        raise ValueError(f"contains the unsupported character U+{ord(match.group()):04X}")
    return text


StorableText = Annotated[str, AfterValidator(reject_unstorable_characters)]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorBody(ApiModel):
    code: str
    message: str


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name each invalid field and its cause, without echoing the input."""
    descriptions = []
    for error in errors:
        field_name = ".".join(str(part) for part in error["loc"] if part not in ("body", "query"))
        cause = error["msg"].removeprefix("Value error, ")
        descriptions.append(f"{field_name}: {cause}" if field_name else cause)
    return "; ".join(descriptions)
