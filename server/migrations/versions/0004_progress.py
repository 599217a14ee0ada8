"""Create the progress table."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "progress_records",
        sa.Column(
            "user_key",
            sa.Uuid,
            sa.ForeignKey("accounts.user_key", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("record_type", sa.Text, primary_key=True),
        sa.Column("record_id", sa.Text, primary_key=True),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unit_key", sa.Text, index=True),
        sa.Column("body", sa.JSON, nullable=False),
        sa.Index(None, "user_key", "revision"),
    )


def downgrade() -> None:
    op.drop_table("progress_records")
