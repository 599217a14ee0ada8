import json
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import httpx
import pytest

from dev.backend import clearing_service
from dev.backend.environment import REPOSITORY_ROOT
from keviut.database import open_transaction
from keviut.donations.models import Dedication
from keviut.settings import get_settings
from tests.support import serve_over_http

FORM_INPUT_CASES = json.loads((REPOSITORY_ROOT / "test/fixtures/form-input.json").read_bytes())
ID_NUMBER = "123456782"


def build_donation_body(**overrides):
    return {
        "id": str(uuid4()),
        "type": "soul",
        "name_text": "שרה בת אברהם",
        "amount_ils": 36,
        "receipt_name": "ישראל ישראלי",
        "receipt_email": "donor@example.org",
        "id_number": ID_NUMBER,
    } | overrides


class DonorClient:
    """Acts as the app and the donor's browser."""

    def __init__(self, http):
        self.http = http

    async def create_donation(self, **overrides):
        response = await self.http.post("/donations", json=build_donation_body(**overrides))
        assert response.status_code == 200, response.text
        return response.json()

    async def submit_page(self, donation, action):
        response = await self.http.post(f"{donation['payment_url']}/{action}")
        assert response.status_code == 303
        return response.headers["location"]

    async def create_paid_donation(self, **overrides):
        donation = await self.create_donation(**overrides)
        await self.submit_page(donation, "pay")
        return donation

    async def poll_status(self, donation):
        return (await self.http.get(f"/donations/{donation['id']}")).json()["status"]

    async def send_webhook(self, donation, **fields):
        page_id = donation["payment_url"].rpartition("/")[2]
        return await self.http.post("/donations/webhook", json={"LowProfileId": page_id} | fields)


async def read_stored_donation(donation):
    """Reads the row directly, since a status request would reconcile it."""
    async with open_transaction() as session:
        return await session.get_one(Dedication, UUID(donation["id"]))


async def set_donation_age(donation, **duration):
    async with open_transaction() as session:
        row = await session.get_one(Dedication, UUID(donation["id"]))
        row.created_at = datetime.now(UTC) - timedelta(**duration)


@pytest.fixture
async def clearing(override_settings):
    """Runs the fake clearing service, and returns its state."""
    settings = get_settings()
    state = clearing_service.ClearingState(
        settings.clearing_terminal_number, settings.clearing_api_name.get_secret_value()
    )
    async with serve_over_http(clearing_service.create_app(state)) as url:
        override_settings(clearing_base_url=url)
        yield state


@pytest.fixture
async def donor(app, database, clearing, override_settings):
    """The API is served over HTTP here, so that the fake can deliver its webhooks."""
    async with serve_over_http(app) as url, httpx.AsyncClient(base_url=url, timeout=30) as http:
        override_settings(public_url=url)
        yield DonorClient(http)
