from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from keviut.database import Base


class Account(Base):
    __tablename__ = "accounts"

    user_key: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    is_editor: Mapped[bool] = mapped_column(server_default=false())
    # The highest revision among the account's progress records.
    progress_revision: Mapped[int] = mapped_column(BigInteger, server_default="0")
    created_at: Mapped[datetime]


class AccountSession(Base):
    """One sign-in. Its tokens are valid only while this row exists."""

    __tablename__ = "account_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_key: Mapped[UUID] = mapped_column(
        ForeignKey(Account.user_key, ondelete="CASCADE"), index=True
    )
    is_editor: Mapped[bool]
    expires_at: Mapped[datetime]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email_digest: Mapped[str] = mapped_column(primary_key=True)
    code_digest: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AccountDeletion(Base):
    """Proof of a deletion, which makes the account's devices clear themselves.

    A missing account is not proof: it is also missing from a restored older backup.
    """

    __tablename__ = "account_deletions"

    user_key_digest: Mapped[str] = mapped_column(primary_key=True)
