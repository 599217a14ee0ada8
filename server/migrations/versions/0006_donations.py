"""Create the donations tables."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "dedications",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("type", sa.Text, nullable=False),
        sa.Column("name_text", sa.Text, nullable=False),
        sa.Column("amount_ils", sa.Integer, nullable=False),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("display_from", sa.Date),
        sa.Column("display_to", sa.Date, index=True),
        sa.Column("is_hidden", sa.Boolean, nullable=False),
        sa.Column("is_reviewed", sa.Boolean, nullable=False),
        sa.Column("is_manual", sa.Boolean, nullable=False),
        sa.Column("is_receipt_failed", sa.Boolean, nullable=False),
        sa.Column("has_payment_mismatch", sa.Boolean, nullable=False),
        sa.Column("receipt_name", sa.Text),
        sa.Column("receipt_email", sa.Text),
        sa.Column("receipt_number", sa.Text),
        sa.Column("provider_page_id", sa.Uuid, unique=True),
        sa.Column("provider_txn_id", sa.Text),
        sa.Column("payment_url", sa.Text),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), index=True),
        sa.Column("refunded_at", sa.DateTime(timezone=True)),
        sa.Column("reconciled_at", sa.DateTime(timezone=True)),
        sa.CheckConstraint("type IN ('soul', 'healing', 'success')", name="type"),
        sa.CheckConstraint("status IN ('pending', 'paid', 'failed', 'refunded')", name="status"),
        sa.CheckConstraint("display_from <= display_to", name="display_dates"),
        sa.Index(None, "status", "created_at"),
    )


def downgrade() -> None:
    op.drop_table("dedications")
