"""Create the catalog and media tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "catalog_state",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("version", sa.Text, nullable=False),
        sa.Column("announced_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "collections",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("kind", sa.Text, nullable=False, unique=True),
        sa.Column("title_he", sa.Text, nullable=False),
        sa.Column("order", sa.Integer, nullable=False),
    )
    op.create_table(
        "books",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("key", sa.Text, nullable=False, unique=True),
        sa.Column("collection_id", sa.Uuid, sa.ForeignKey("collections.id"), nullable=False),
        sa.Column("order", sa.Integer, nullable=False),
        sa.Column("title_he", sa.Text, nullable=False),
        sa.Column("description_he", sa.Text, nullable=False),
        sa.Column("sponsor_text", sa.Text),
        sa.Column("unit_singular_he", sa.Text, nullable=False),
        sa.Column("unit_plural_he", sa.Text, nullable=False),
        sa.Column("unit_count", sa.Integer, nullable=False),
        sa.Column("listed_unit_count", sa.Integer, nullable=False),
        sa.Column("units_version", sa.Text, nullable=False),
        sa.Column("lessons_version", sa.Text, nullable=False),
    )
    op.create_table(
        "book_editions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "book_id", sa.Uuid, sa.ForeignKey("books.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("edition", sa.Text, nullable=False),
        sa.UniqueConstraint("book_id", "edition"),
    )
    op.create_table(
        "units",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "book_id", sa.Uuid, sa.ForeignKey("books.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("parent_id", sa.Uuid, sa.ForeignKey("units.id", ondelete="CASCADE"), index=True),
        sa.Column("key", sa.Text, nullable=False, unique=True),
        sa.Column("label_he", sa.Text, nullable=False),
        sa.Column("is_leaf", sa.Boolean, nullable=False),
        sa.Column("is_listed", sa.Boolean, nullable=False),
        sa.Column("number", sa.Integer),
        sa.Column("last_number", sa.Integer),
        sa.Column("position", sa.Integer, nullable=False),
        sa.Column("seq", sa.Integer, nullable=False),
        sa.Column("leaf_count", sa.Integer, nullable=False),
        sa.Column("is_visible", sa.Boolean, nullable=False),
        sa.Column("path_he", sa.Text, nullable=False),
        sa.Index("units_book_id_position_idx", "book_id", "position"),
    )
    op.create_table(
        "lessons",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("unit_id", sa.Uuid, sa.ForeignKey("units.id"), nullable=False),
        sa.Column("edition", sa.Text, nullable=False),
        sa.Column("audio_path", sa.Text),
        sa.Column("audio_seconds", sa.Integer),
        sa.Column("audio_bytes", sa.Integer),
        sa.Column("pdf_path", sa.Text),
        sa.Column("pdf_bytes", sa.Integer),
        sa.Column("published_at", sa.DateTime(timezone=True), index=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("unit_id", "edition"),
        sa.CheckConstraint(
            "published_at IS NULL OR (audio_path IS NOT NULL AND pdf_path IS NOT NULL)",
            name="published_files",
        ),
    )
    op.create_table(
        "schedules",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("key", sa.Text, nullable=False, unique=True),
        sa.Column(
            "book_id", sa.Uuid, sa.ForeignKey("books.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("name_he", sa.Text, nullable=False),
        sa.Column("description_he", sa.Text, nullable=False),
        sa.Column("is_worldwide", sa.Boolean, nullable=False),
        sa.Column("start_date", sa.Date, nullable=False),
        sa.Column("units_per_day", sa.Integer, nullable=False),
        sa.Column("skips_shabbat", sa.Boolean, nullable=False),
        sa.Column("skip_dates", postgresql.ARRAY(sa.Date), nullable=False),
        sa.Column("seq_overrides", postgresql.JSONB, nullable=False),
    )
    op.create_table(
        "achievements",
        sa.Column("code", sa.Text, primary_key=True),
        sa.Column("title_he", sa.Text, nullable=False),
        sa.Column("rule", sa.Text, nullable=False),
        sa.Column("threshold", sa.Integer, nullable=False),
        sa.UniqueConstraint("rule", "threshold"),
    )
    op.create_table(
        "unreferenced_files",
        sa.Column("path", sa.Text, primary_key=True),
        sa.Column("found_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    for table_name in (
        "unreferenced_files",
        "achievements",
        "schedules",
        "lessons",
        "units",
        "book_editions",
        "books",
        "collections",
        "catalog_state",
    ):
        op.drop_table(table_name)
