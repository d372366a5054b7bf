"""Create follow_ups, and add the columns that track a run's waiting state."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("runs", sa.Column("transcript_path", sa.String))
    op.add_column("runs", sa.Column("waiting_cause", sa.String(32)))
    op.add_column("runs", sa.Column("waiting_reason", sa.String))
    op.add_column("runs", sa.Column("is_kept_by_user", sa.Boolean))
    op.add_column("runs", sa.Column("status_updated_at", sa.DateTime))
    op.execute("UPDATE runs SET is_kept_by_user = false, status_updated_at = started_at")
    with op.batch_alter_table("runs") as runs:
        runs.alter_column("is_kept_by_user", nullable=False)
        runs.alter_column("status_updated_at", nullable=False)
    card_reference = sa.ForeignKey("cards.id", name="fk_follow_ups_card_id", ondelete="CASCADE")
    op.create_table(
        "follow_ups",
        sa.Column("id", sa.String, nullable=False),
        sa.Column("card_id", sa.String, card_reference, nullable=False),
        sa.Column("question", sa.String, nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("responder_name", sa.String, nullable=False),
        sa.Column("is_from_records", sa.Boolean, nullable=False),
        sa.Column("answer", sa.String),
        sa.Column("failure_reason", sa.String),
        sa.Column("created_at", sa.DateTime, nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_follow_ups"),
        sa.Index("ix_follow_ups_card_id", "card_id"),
    )
