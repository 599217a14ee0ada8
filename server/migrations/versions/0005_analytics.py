"""Create the analytics table."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "event_counters",
        sa.Column("date", sa.Date, primary_key=True),
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("event_count", sa.BigInteger, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("event_counters")
