from importlib.resources import files
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from keviut.database import DatabaseSession, open_transaction
from keviut.donations import service
from keviut.donations.cardcom import WebhookBody
from keviut.donations.models import Dedication
from keviut.donations.schemas import (
    CreatedDonation,
    DonationAvailability,
    DonationCreate,
    DonationState,
    PublicDedication,
)
from keviut.israel_time import get_israel_date
from keviut.lookups import get_or_raise
from keviut.rate_limits import ClientAddress, enforce_rate_limit, enforce_rate_limit_if_available

CREATE_RATE_LIMIT = "30/hour"
# Per donation, since each request can cause a call to the provider.
RECONCILIATION_RATE_LIMIT = "60/minute"
MAX_LISTED_DEDICATION_COUNT = 500
RETURN_PAGE = files(__package__).joinpath("return_page.html").read_text(encoding="utf-8")

router = APIRouter(tags=["donations"])


@router.get("/donations/availability")
async def get_donation_availability() -> DonationAvailability:
    return DonationAvailability(is_enabled=service.get_gateway() is not None)


@router.get("/donations/return", response_class=HTMLResponse)
async def show_donation_return_page() -> HTMLResponse:
    """The provider redirects here. A redirect does not prove payment, so no state changes."""
    return HTMLResponse(RETURN_PAGE)


@router.post("/donations")
async def create_donation(body: DonationCreate, address: ClientAddress) -> CreatedDonation:
    await enforce_rate_limit("donation-create", address, CREATE_RATE_LIMIT)
    return CreatedDonation.model_validate(await service.create_donation(body))


@router.post("/donations/webhook", response_class=Response)
async def receive_donation_webhook(body: WebhookBody) -> None:
    """Verifies the payment with the provider. HTTP 503 makes the provider retry."""
    async with open_transaction() as session:
        donation = await session.scalar(
            select(Dedication).where(Dedication.provider_page_id == body.low_profile_id)
        )
    if donation:
        await enforce_rate_limit_if_available(
            "donation-webhook", str(donation.id), RECONCILIATION_RATE_LIMIT
        )
        await service.reconcile_donation(donation)


@router.get("/donations/{donation_id}")
async def get_donation(donation_id: UUID, response: Response) -> DonationState:
    """Reconciles an unconfirmed donation first, so a missing webhook does not delay it."""
    async with open_transaction() as session:
        donation = await get_or_raise(session, Dedication, donation_id)
    await enforce_rate_limit_if_available(
        "donation-poll", str(donation_id), RECONCILIATION_RATE_LIMIT
    )
    await service.try_reconcile_donation(donation)

    response.headers["Cache-Control"] = "no-store"
    async with open_transaction() as session:
        await service.expire_pending_donations(session)
        return DonationState.model_validate(await session.get_one(Dedication, donation_id))


@router.get("/dedications")
async def list_dedications(session: DatabaseSession) -> list[PublicDedication]:
    """The paid, visible dedications of the current date in Israel, newest first."""
    today = get_israel_date()
    dedications = await session.scalars(
        select(Dedication)
        .where(
            Dedication.status == "paid",
            ~Dedication.is_hidden,
            Dedication.display_from <= today,
            Dedication.display_to >= today,
        )
        .order_by(Dedication.paid_at.desc(), Dedication.id)
        .limit(MAX_LISTED_DEDICATION_COUNT)
    )
    return [PublicDedication.model_validate(dedication) for dedication in dedications]
