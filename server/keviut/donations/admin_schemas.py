from datetime import date, datetime
from uuid import UUID

from pydantic import BaseModel, Field

from keviut.admin.editing import OMITTED, PatchModel
from keviut.admin.listing import ListQuery
from keviut.donations.models import DedicationType, DonationStatus
from keviut.donations.schemas import DedicationName
from keviut.schemas import RowModel

MAX_MANUAL_AMOUNT_ILS = 10_000_000


class DedicationQuery(ListQuery):
    status: DonationStatus | None = None
    type: DedicationType | None = None
    is_hidden: bool | None = None
    is_receipt_failed: bool | None = None
    has_payment_mismatch: bool | None = None
    is_new: bool | None = Field(default=None, description="Paid and not reviewed")


class DedicationItem(RowModel):
    id: UUID
    type: DedicationType
    name_text: str
    amount_ils: int
    status: DonationStatus
    display_from: date | None
    display_to: date | None
    is_hidden: bool
    is_reviewed: bool
    is_manual: bool
    is_receipt_failed: bool
    has_payment_mismatch: bool
    receipt_name: str | None
    receipt_email: str | None
    receipt_number: str | None
    provider_txn_id: str | None
    created_at: datetime
    paid_at: datetime | None
    refunded_at: datetime | None


class DedicationCreate(BaseModel):
    type: DedicationType
    name_text: DedicationName
    amount_ils: int = Field(default=0, ge=0, le=MAX_MANUAL_AMOUNT_ILS)
    display_from: date
    display_to: date


class DedicationPatch(PatchModel):
    type: DedicationType = OMITTED
    name_text: DedicationName = OMITTED
    display_from: date | None = None
    display_to: date | None = None
    is_hidden: bool = OMITTED
    is_reviewed: bool = OMITTED
    is_receipt_failed: bool = OMITTED
    has_payment_mismatch: bool = OMITTED


class DailyTotal(BaseModel):
    date: date
    donation_count: int = 0
    total_ils: int = 0
