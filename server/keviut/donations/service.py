"""Donation state changes. No database connection is held during a call to the provider."""

from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.database import open_transaction
from keviut.donations.cardcom import CardcomGateway
from keviut.donations.gateway import GatewayError, PaymentGateway, PaymentRequest, PaymentResult
from keviut.donations.models import Dedication
from keviut.donations.schemas import DonationCreate
from keviut.errors import ApiError
from keviut.israel_time import get_israel_date
from keviut.live.events import publish_after_commit
from keviut.settings import get_settings

CONFIRMATION_TIMEOUT = timedelta(minutes=30)
RECONCILIATION_PERIOD = timedelta(hours=48)
FAILED_RECONCILIATION_INTERVAL = timedelta(minutes=15)
RECONCILIATION_BATCH_SIZE = 200
DISPLAY_DAY_COUNT = 7
UNCONFIRMED_STATUSES = ("pending", "failed")
RECEIPT_DESCRIPTION = "תרומה לקביעות, לימוד תורה יומי"

logger = structlog.get_logger()


def get_gateway() -> PaymentGateway | None:
    """Return None when the clearing service is not configured."""
    settings = get_settings()
    base_url, api_name = settings.clearing_base_url, settings.clearing_api_name
    terminal_number = settings.clearing_terminal_number
    if base_url is None or terminal_number is None or api_name is None:
        return None
    return CardcomGateway(
        base_url, terminal_number, api_name.get_secret_value(), settings.clearing_timeout_seconds
    )


def require_gateway() -> PaymentGateway:
    gateway = get_gateway()
    if gateway is None:
        raise ApiError(503, "donations_disabled", "CLEARING_BASE_URL is not set")
    return gateway


async def create_donation(request: DonationCreate) -> Dedication:
    """Return the donation `request.id` with its payment page, creating what is missing."""
    gateway = require_gateway()
    donation = await insert_pending_donation(request)
    if donation.provider_page_id:
        return donation

    public_url = get_settings().public_url
    page = await gateway.create_payment_page(
        PaymentRequest(
            donation_id=request.id,
            amount_ils=request.amount_ils,
            description=RECEIPT_DESCRIPTION,
            receipt_name=request.receipt_name,
            receipt_email=request.receipt_email,
            id_number=request.id_number,
            return_url=f"{public_url}/donations/return",
            webhook_url=f"{public_url}/donations/webhook",
        )
    )
    async with open_transaction() as session:
        donation = await session.get_one(Dedication, request.id, with_for_update=True)
        # Of two concurrent requests the first page is kept. The other URL is never disclosed,
        # so it cannot be paid.
        if donation.provider_page_id is None:
            donation.provider_page_id = page.id
            donation.payment_url = page.url
            # An earlier attempt can have expired without a page, so the timeout starts here.
            donation.status = "pending"
            donation.created_at = datetime.now(UTC)
    return donation


async def insert_pending_donation(request: DonationCreate) -> Dedication:
    fields = request.model_dump(exclude={"id_number"})
    async with open_transaction() as session:
        await session.execute(
            insert(Dedication)
            .values(**fields, status="pending", created_at=datetime.now(UTC))
            .on_conflict_do_nothing()
        )
        donation = await session.get_one(Dedication, request.id)
    if any(getattr(donation, name) != value for name, value in fields.items()):
        raise ApiError(409, "donation_conflict", f"Donation {request.id} has different fields")
    return donation


async def reconcile_donation(donation: Dedication) -> None:
    """Apply the provider's result to an unconfirmed donation. Idempotent."""
    if donation.status not in UNCONFIRMED_STATUSES or donation.provider_page_id is None:
        return
    result = await require_gateway().get_payment_result(
        donation.provider_page_id, donation.id, donation.amount_ils
    )
    async with open_transaction() as session:
        locked_donation = await session.get_one(Dedication, donation.id, with_for_update=True)
        if locked_donation.status in UNCONFIRMED_STATUSES:
            apply_payment_result(session, locked_donation, result)


def apply_payment_result(
    session: AsyncSession, donation: Dedication, result: PaymentResult
) -> None:
    match result.outcome:
        case "declined":
            donation.status = "failed"
        # A transaction is flagged once, so the flag stays cleared after an editor handles it.
        case "mismatched" if donation.provider_txn_id is None:
            logger.error("payment_mismatch", donation_id=str(donation.id))
            donation.has_payment_mismatch = True
            donation.provider_txn_id = result.transaction_id
        case "charged":
            today = get_israel_date()
            donation.status = "paid"
            donation.paid_at = datetime.now(UTC)
            donation.display_from = today
            donation.display_to = today + timedelta(days=DISPLAY_DAY_COUNT - 1)
            donation.provider_txn_id = result.transaction_id
            donation.receipt_number = result.receipt_number
            donation.is_receipt_failed = result.receipt_number is None
            publish_after_commit(session, "dedications")


async def try_reconcile_donation(donation: Dedication) -> None:
    """Reconcile for a caller that continues with the stored state if the provider fails."""
    if get_gateway() is None:
        return
    try:
        await reconcile_donation(donation)
    except GatewayError as error:
        logger.warning("reconciliation_failed", donation_id=str(donation.id), reason=error.message)


async def expire_pending_donations(session: AsyncSession) -> None:
    """Every reader of a status calls this first, so expiry does not depend on the worker."""
    expired_ids = (
        select(Dedication.id)
        .where(
            Dedication.status == "pending",
            Dedication.created_at <= datetime.now(UTC) - CONFIRMATION_TIMEOUT,
        )
        # A fixed lock order prevents a deadlock between concurrent callers.
        .order_by(Dedication.id)
        .with_for_update()
    )
    await session.execute(
        update(Dedication).where(Dedication.id.in_(expired_ids)).values(status="failed")
    )


async def reconcile_due_donations() -> None:
    """Expire donations, then reconcile pending ones on every run and failed ones less often."""
    now = datetime.now(UTC)
    is_interval_over = (Dedication.status == "pending") | (
        Dedication.reconciled_at <= now - FAILED_RECONCILIATION_INTERVAL
    )
    # The last attempt follows the end of the period, however long the worker was stopped.
    is_within_period = Dedication.reconciled_at < Dedication.created_at + RECONCILIATION_PERIOD
    async with open_transaction() as session:
        await expire_pending_donations(session)
        due_donations = await session.scalars(
            select(Dedication)
            .where(
                Dedication.status.in_(UNCONFIRMED_STATUSES),
                Dedication.provider_page_id.is_not(None),
                Dedication.reconciled_at.is_(None) | (is_interval_over & is_within_period),
            )
            .order_by(Dedication.reconciled_at.nulls_first())
            .limit(RECONCILIATION_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        donations = due_donations.all()
        # The attempt is recorded, not its success, so a failing row cannot starve the others.
        for donation in donations:
            donation.reconciled_at = now
    for donation in donations:
        await try_reconcile_donation(donation)
