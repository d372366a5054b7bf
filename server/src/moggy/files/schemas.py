from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from moggy.schemas import ApiModel, StorableText

SearchQuery = Annotated[StorableText, StringConstraints(min_length=1, max_length=200)]


class FileNode(ApiModel):
    path: str
    kind: Literal["file", "dir"]
    size: int
    revision: str = Field(
        description="Changes with the modification time or size. A save needs a content revision."
    )
    is_symlink: bool
    is_ignored: bool


class FileListing(ApiModel):
    nodes: list[FileNode]


class ReadOnlyReason(StrEnum):
    BINARY = "binary"
    NOT_UTF8 = "not_utf8"
    TOO_LARGE = "too_large"
    NOT_WRITABLE = "not_writable"


class FileContent(ApiModel):
    text: str = Field(description="Keeps the BOM and the line endings. Empty for a binary file.")
    revision: str = Field(description="The SHA-256 of the bytes. Empty for a binary file.")
    size: int
    read_only: bool
    read_only_reason: ReadOnlyReason | None


class FileSave(ApiModel):
    text: str
    base_revision: str | None = Field(description="Null if the file is expected not to exist.")


class SavedFile(ApiModel):
    revision: str
    size: int


class FileData(ApiModel):
    base64: str


class ContentMatch(ApiModel):
    """The matching line, shortened to an excerpt, is `before + match + after`."""

    path: str
    line: int
    before: str
    match: str
    after: str


class SearchResults(ApiModel):
    paths: list[str] = Field(description="The files whose name matches.")
    matches: list[ContentMatch]
    is_truncated: bool
