"""Create the community tables."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "classes",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("title_he", sa.Text, nullable=False),
        sa.Column("city_he", sa.Text, nullable=False),
        sa.Column("venue_he", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("weekday", sa.Integer, nullable=False),
        sa.Column("time", sa.Text, nullable=False),
        sa.Column("contact_note", sa.Text, nullable=False),
        sa.UniqueConstraint("title_he", "city_he", "venue_he", "weekday", "time"),
        sa.CheckConstraint("weekday BETWEEN 0 AND 6", name="weekday"),
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("title_he", sa.Text, nullable=False),
        sa.Column("description_he", sa.Text, nullable=False),
        sa.Column("open", sa.Boolean, nullable=False),
    )
    op.create_table(
        "join_requests",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "membership_id",
            sa.Uuid,
            sa.ForeignKey("memberships.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("contact", sa.Text, nullable=False),
        sa.Column("is_handled", sa.Boolean, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.UniqueConstraint("membership_id", "contact", "name"),
    )
    op.create_table(
        "group_links",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("theme_he", sa.Text, nullable=False),
        sa.Column("url", sa.Text, nullable=False),
    )


def downgrade() -> None:
    for table_name in ("group_links", "join_requests", "memberships", "classes"):
        op.drop_table(table_name)
