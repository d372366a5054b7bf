"""Create the steward's messages and attachments."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "assistant_messages",
        sa.Column("sequence_number", sa.Integer, nullable=False),
        sa.Column("id", sa.String, nullable=False),
        sa.Column("project_id", sa.String, nullable=False),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("text", sa.String, nullable=False),
        sa.Column("revision", sa.Integer, nullable=False),
        sa.Column("created_at", sa.DateTime, nullable=False),
        sa.Column("quotes", sa.JSON, nullable=False),
        sa.Column("focus", sa.JSON, nullable=False),
        sa.Column("question_id", sa.String),
        sa.Column("agent_name", sa.String),
        sa.Column("sources", sa.JSON, nullable=False),
        sa.Column("failure_reason", sa.String),
        sa.PrimaryKeyConstraint("sequence_number", name="pk_assistant_messages"),
        sa.UniqueConstraint("id", name="uq_assistant_messages_id"),
        sa.UniqueConstraint("question_id", name="uq_assistant_messages_question_id"),
        _create_foreign_key("assistant_messages", "project_id", "projects"),
        sa.Index(
            "ix_assistant_messages_project_id_sequence_number", "project_id", "sequence_number"
        ),
        sa.Index("ix_assistant_messages_status", "status"),
    )
    op.create_table(
        "assistant_attachments",
        sa.Column("id", sa.String, nullable=False),
        sa.Column("project_id", sa.String, nullable=False),
        sa.Column("message_id", sa.String),
        sa.Column("mime", sa.String, nullable=False),
        sa.Column("byte_count", sa.Integer, nullable=False),
        sa.Column("thumbnail_uri", sa.String),
        sa.Column("created_at", sa.DateTime, nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_assistant_attachments"),
        _create_foreign_key("assistant_attachments", "project_id", "projects"),
        _create_foreign_key("assistant_attachments", "message_id", "assistant_messages"),
        sa.Index("ix_assistant_attachments_message_id", "message_id"),
    )


def _create_foreign_key(
    table_name: str, column_name: str, parent_name: str
) -> sa.ForeignKeyConstraint:
    name = f"fk_{table_name}_{column_name}"
    return sa.ForeignKeyConstraint([column_name], [f"{parent_name}.id"], name, ondelete="CASCADE")
