from datetime import UTC, datetime, time
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query, Response
from sqlalchemy import Select, func, select

from keviut.admin.audit import Audit, AuditLog
from keviut.admin.editing import apply_changes
from keviut.admin.listing import Page, apply_search, fetch_page
from keviut.database import DatabaseSession
from keviut.donations.admin_schemas import (
    DailyTotal,
    DedicationCreate,
    DedicationItem,
    DedicationPatch,
    DedicationQuery,
)
from keviut.donations.csv_export import render_csv
from keviut.donations.models import Dedication
from keviut.donations.service import expire_pending_donations
from keviut.errors import ApiError
from keviut.israel_time import ISRAEL_TIME_ZONE, get_israel_date, list_recent_dates
from keviut.live.events import publish_after_commit
from keviut.lookups import get_or_raise

EXPORT_BATCH_SIZE = 500
FILTER_FIELDS = {"status", "type", "is_hidden", "is_receipt_failed", "has_payment_mismatch"}
SORT_COLUMNS = {
    "created_at": Dedication.created_at,
    "paid_at": Dedication.paid_at,
    "name_text": Dedication.name_text,
    "amount_ils": Dedication.amount_ils,
    "status": Dedication.status,
    "type": Dedication.type,
    "display_from": Dedication.display_from,
    "display_to": Dedication.display_to,
}
SEARCH_COLUMNS = (
    Dedication.name_text,
    Dedication.receipt_name,
    Dedication.receipt_email,
    Dedication.provider_txn_id,
)

router = APIRouter(prefix="/dedications")


def select_dedications(query: DedicationQuery) -> Select[Dedication]:
    filters = query.model_dump(include=FILTER_FIELDS, exclude_none=True)
    statement = select(Dedication).filter_by(**filters)
    if query.is_new is not None:
        is_new = (Dedication.status == "paid") & ~Dedication.is_reviewed
        statement = statement.where(is_new if query.is_new else ~is_new)
    return statement


def check_display_dates(dedication: Dedication) -> None:
    first_date, last_date = dedication.display_from, dedication.display_to
    if first_date and last_date:
        is_valid = first_date <= last_date
    else:
        is_valid = first_date is None and last_date is None and dedication.status != "paid"
    if not is_valid:
        message = f"display_from={first_date} and display_to={last_date} are not a date range"
        raise ApiError(422, "invalid_display_dates", message)


def record_change(
    audit: AuditLog, action: str, dedication: Dedication, details: dict[str, Any] | None = None
) -> None:
    audit.record(action, "dedications", dedication.id, label=dedication.name_text, details=details)
    publish_after_commit(audit.session, "dedications")


@router.get("")
async def list_admin_dedications(
    query: Annotated[DedicationQuery, Query()], session: DatabaseSession
) -> Page[DedicationItem]:
    await expire_pending_donations(session)
    return await fetch_page(
        session,
        select_dedications(query),
        query,
        DedicationItem,
        sort_columns=SORT_COLUMNS,
        search_columns=SEARCH_COLUMNS,
    )


@router.get(
    "/export",
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_dedications(
    query: Annotated[DedicationQuery, Query()], session: DatabaseSession, audit: Audit
) -> Response:
    """Every row that matches the filters, oldest first. Paging and sorting are ignored."""
    await expire_pending_donations(session)
    statement = apply_search(select_dedications(query), query.q, SEARCH_COLUMNS)
    dedications = await session.stream_scalars(
        statement.order_by(Dedication.created_at).execution_options(yield_per=EXPORT_BATCH_SIZE)
    )
    content = await render_csv(dedications.partitions())
    audit.record("export", "dedications")
    disposition = f'attachment; filename="dedications-{get_israel_date()}.csv"'
    return Response(content, media_type="text/csv", headers={"Content-Disposition": disposition})


@router.get("/daily-totals")
async def list_daily_donation_totals(
    session: DatabaseSession, days: Annotated[int, Query(ge=1, le=366)] = 30
) -> list[DailyTotal]:
    """Paid donations by their payment date in Israel, oldest first. Refunds are excluded."""
    dates = list_recent_dates(days)
    payment_date = func.date(func.timezone(ISRAEL_TIME_ZONE.key, Dedication.paid_at)).label("day")
    rows = await session.execute(
        select(payment_date, func.count(), func.sum(Dedication.amount_ils))
        .where(
            Dedication.status == "paid",
            Dedication.amount_ils > 0,
            Dedication.paid_at >= datetime.combine(dates[0], time.min, ISRAEL_TIME_ZONE),
        )
        .group_by(payment_date)
    )
    totals_by_date = {
        day: DailyTotal(date=day, donation_count=donation_count, total_ils=total_ils)
        for day, donation_count, total_ils in rows
    }
    return [totals_by_date.get(day, DailyTotal(date=day)) for day in dates]


@router.post("", status_code=201)
async def create_dedication(
    body: DedicationCreate, session: DatabaseSession, audit: Audit
) -> DedicationItem:
    """Adds a dedication that was arranged outside the app. No receipt is issued."""
    now = datetime.now(UTC)
    dedication = Dedication(
        **body.model_dump(),
        status="paid",
        is_manual=True,
        is_reviewed=True,
        created_at=now,
        paid_at=now,
    )
    check_display_dates(dedication)
    session.add(dedication)
    await session.flush()
    record_change(audit, "create", dedication, body.model_dump())
    return DedicationItem.model_validate(dedication)


@router.get("/{dedication_id}")
async def get_dedication(dedication_id: UUID, session: DatabaseSession) -> DedicationItem:
    await expire_pending_donations(session)
    return DedicationItem.model_validate(await get_or_raise(session, Dedication, dedication_id))


@router.patch("/{dedication_id}")
async def update_dedication(
    dedication_id: UUID, body: DedicationPatch, session: DatabaseSession, audit: Audit
) -> DedicationItem:
    dedication = await get_or_raise(session, Dedication, dedication_id, for_update=True)
    if changes := apply_changes(dedication, body):
        check_display_dates(dedication)
        record_change(audit, "update", dedication, changes)
    return DedicationItem.model_validate(dedication)


@router.post("/{dedication_id}/refund")
async def record_refund(
    dedication_id: UUID, session: DatabaseSession, audit: Audit
) -> DedicationItem:
    """Records a refund that staff made in the provider's dashboard. No money is moved."""
    dedication = await get_or_raise(session, Dedication, dedication_id, for_update=True)
    if dedication.status != "paid":
        message = f"Donation {dedication_id} has status {dedication.status}, expected paid"
        raise ApiError(409, "donation_not_paid", message)
    dedication.status = "refunded"
    dedication.refunded_at = datetime.now(UTC)
    record_change(audit, "refund", dedication, {"amount_ils": dedication.amount_ils})
    return DedicationItem.model_validate(dedication)


@router.delete("/{dedication_id}", status_code=204)
async def delete_dedication(dedication_id: UUID, session: DatabaseSession, audit: Audit) -> None:
    dedication = await get_or_raise(session, Dedication, dedication_id, for_update=True)
    if not dedication.is_manual:
        message = f"Dedication {dedication_id} is a payment record. Set is_hidden instead."
        raise ApiError(409, "dedication_not_manual", message)
    await session.delete(dedication)
    record_change(audit, "delete", dedication)
