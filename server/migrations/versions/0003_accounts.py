"""Create the accounts tables."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("user_key", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("is_editor", sa.Boolean, nullable=False, server_default=sa.false()),
        sa.Column("progress_revision", sa.BigInteger, nullable=False, server_default="0"),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "account_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_key",
            sa.Uuid,
            sa.ForeignKey("accounts.user_key", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("is_editor", sa.Boolean, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_digest", sa.Text, primary_key=True),
        sa.Column("code_digest", sa.Text, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table("account_deletions", sa.Column("user_key_digest", sa.Text, primary_key=True))


def downgrade() -> None:
    for table_name in ("account_deletions", "sign_in_codes", "account_sessions", "accounts"):
        op.drop_table(table_name)
