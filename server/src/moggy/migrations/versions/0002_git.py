"""Create the tables of moggy.git."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    run_reference = sa.ForeignKey("runs.id", name="fk_run_snapshots_run_id", ondelete="CASCADE")
    op.create_table(
        "run_snapshots",
        sa.Column("id", sa.String, nullable=False),
        sa.Column("run_id", sa.String, run_reference, nullable=False),
        sa.Column("attempt_number", sa.Integer, nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("start_tree_id", sa.String),
        sa.Column("end_tree_id", sa.String),
        sa.Column("files", sa.JSON, nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_run_snapshots"),
        sa.Index("ix_run_snapshots_run_id", "run_id"),
    )
