from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from keviut.accounts.models import Account
from keviut.database import Base


class ProgressRecord(Base):
    """The latest version of a completion, progress entry, follow or bookmark.

    The server never computes with a record's fields, so all types share a table and a cursor.
    """

    __tablename__ = "progress_records"
    __table_args__ = (Index(None, "user_key", "revision"),)

    user_key: Mapped[UUID] = mapped_column(
        ForeignKey(Account.user_key, ondelete="CASCADE"), primary_key=True
    )
    record_type: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    # For a follow, its start unit. Not a foreign key: a device may know units that were removed.
    unit_key: Mapped[str | None] = mapped_column(index=True)
    body: Mapped[dict[str, Any]] = mapped_column(JSON)
