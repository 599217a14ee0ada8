from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from keviut.database import Base

DedicationType = Literal["soul", "healing", "success"]
DonationStatus = Literal["pending", "paid", "failed", "refunded"]


class Dedication(Base):
    """A donation and its dedication. There is no column for card data or the ID number."""

    __tablename__ = "dedications"
    __table_args__ = (
        CheckConstraint("type IN ('soul', 'healing', 'success')", name="type"),
        CheckConstraint("status IN ('pending', 'paid', 'failed', 'refunded')", name="status"),
        CheckConstraint("display_from <= display_to", name="display_dates"),
        Index(None, "status", "created_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    type: Mapped[DedicationType] = mapped_column(Text)
    name_text: Mapped[str]
    amount_ils: Mapped[int]
    status: Mapped[DonationStatus] = mapped_column(Text)
    display_from: Mapped[date | None]
    display_to: Mapped[date | None] = mapped_column(index=True)
    is_hidden: Mapped[bool] = mapped_column(default=False)
    is_reviewed: Mapped[bool] = mapped_column(default=False)
    is_manual: Mapped[bool] = mapped_column(default=False)
    is_receipt_failed: Mapped[bool] = mapped_column(default=False)
    has_payment_mismatch: Mapped[bool] = mapped_column(default=False)
    receipt_name: Mapped[str | None]
    receipt_email: Mapped[str | None]
    receipt_number: Mapped[str | None]
    provider_page_id: Mapped[UUID | None] = mapped_column(unique=True)
    provider_txn_id: Mapped[str | None]
    payment_url: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
    paid_at: Mapped[datetime | None] = mapped_column(index=True)
    refunded_at: Mapped[datetime | None]
    reconciled_at: Mapped[datetime | None]
