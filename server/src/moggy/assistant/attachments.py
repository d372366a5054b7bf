"""The photos of questions: their checks, rows and files."""

from collections.abc import Sequence
from datetime import timedelta
from pathlib import Path

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from moggy.assistant.models import Attachment
from moggy.assistant.schemas import AttachmentRead
from moggy.database import Database, get_current_time
from moggy.errors import InvalidInputError, TooLargeError
from moggy.projects.service import get_project

MAX_PHOTO_BYTES = 2 * 1024 * 1024
UNUSED_UPLOAD_LIFETIME = timedelta(days=1)
_SIGNATURES = {"image/jpeg": b"\xff\xd8\xff", "image/png": b"\x89PNG\r\n\x1a\n"}


class AttachmentStore:
    def __init__(self, database: Database, directory: Path) -> None:
        self._database = database
        self._directory = directory
        directory.mkdir(exist_ok=True)

    def save_photo(
        self, project_id: str, attachment_id: str, content: bytes, thumbnail_uri: str | None
    ) -> AttachmentRead:
        """Store `content`. A repeated `attachment_id` keeps the first upload."""
        mime = _check_photo(content)
        with self._database.begin() as session:
            get_project(session, project_id)
            attachment = session.get(Attachment, attachment_id)
            if attachment is None:
                attachment = Attachment(
                    id=attachment_id,
                    project_id=project_id,
                    mime=mime,
                    byte_count=len(content),
                    thumbnail_uri=thumbnail_uri,
                )
                self.get_path(attachment).write_bytes(content)
                session.add(attachment)
            return AttachmentRead.model_validate(attachment)

    def get_path(self, attachment: Attachment | AttachmentRead) -> Path:
        return self._directory / f"{attachment.id}.{attachment.mime.removeprefix('image/')}"

    def delete_unused_photos(self) -> None:
        """Delete uploads that no question took, and the files of removed projects."""
        expiry_time = get_current_time() - UNUSED_UPLOAD_LIFETIME
        with self._database.begin() as session:
            session.execute(
                delete(Attachment).where(
                    Attachment.message_id.is_(None), Attachment.created_at < expiry_time
                )
            )
            used_ids = set(session.scalars(select(Attachment.id)))
        for path in self._directory.iterdir():
            if path.stem not in used_ids:
                path.unlink()


def get_unused_attachments(
    session: Session, project_id: str, attachment_ids: Sequence[str]
) -> list[Attachment]:
    attachments = session.scalars(
        select(Attachment).where(
            Attachment.id.in_(attachment_ids),
            Attachment.project_id == project_id,
            Attachment.message_id.is_(None),
        )
    ).all()
    if len(attachments) != len(attachment_ids):
        raise InvalidInputError(
            "attachment_not_found",
            "Each of attachmentIds must be a distinct, unused upload of this project.",
        )
    return list(attachments)


def _check_photo(content: bytes) -> str:
    """Return the MIME type that `content` starts with. The declared type is not trusted."""
    if len(content) > MAX_PHOTO_BYTES:
        raise TooLargeError("photo_too_large", "A photo must be at most 2 MB.")
    for mime, signature in _SIGNATURES.items():
        if content.startswith(signature):
            return mime
    raise InvalidInputError("unsupported_photo", "A photo must be a JPEG or PNG image.")
