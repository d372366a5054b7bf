"""Create the tables of moggy.notifications."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "subscriptions",
        sa.Column("device_id", sa.String, nullable=False),
        sa.Column("wrapped_key", sa.String, nullable=False),
        sa.Column("proposals", sa.Boolean, nullable=False),
        sa.Column("blocked", sa.Boolean, nullable=False),
        sa.Column("finished", sa.Boolean, nullable=False),
        sa.Column("waiting", sa.Boolean, nullable=False),
        sa.PrimaryKeyConstraint("device_id", name="pk_subscriptions"),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name="fk_subscriptions_device_id", ondelete="CASCADE"
        ),
    )
    op.create_table(
        "outbox_entries",
        sa.Column("id", sa.String, nullable=False),
        sa.Column("device_id", sa.String, nullable=False),
        sa.Column("event_id", sa.String, nullable=False),
        sa.Column("card_id", sa.String),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("envelope_json", sa.String),
        sa.Column("needs_reminder", sa.Boolean, nullable=False),
        sa.Column("created_at", sa.DateTime, nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_outbox_entries"),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["subscriptions.device_id"],
            name="fk_outbox_entries_device_id",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["card_id"], ["cards.id"], name="fk_outbox_entries_card_id", ondelete="CASCADE"
        ),
        sa.Index("ix_outbox_entries_device_id", "device_id"),
        sa.Index("ix_outbox_entries_card_id", "card_id"),
    )
    op.create_table(
        "pending_emails",
        sa.Column("id", sa.String, nullable=False),
        sa.Column("subject", sa.String, nullable=False),
        sa.Column("body", sa.String, nullable=False),
        sa.Column("created_at", sa.DateTime, nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_pending_emails"),
    )
    op.create_table(
        "last_reminder",
        sa.Column("sent_at", sa.DateTime, nullable=False),
        sa.PrimaryKeyConstraint("sent_at", name="pk_last_reminder"),
    )
