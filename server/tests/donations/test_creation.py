import asyncio
from uuid import uuid4

import pytest
from pydantic import ValidationError
from sqlalchemy import func, select

from keviut.donations.models import Dedication
from keviut.donations.schemas import DonationCreate
from tests.donations.fixtures import FORM_INPUT_CASES, build_donation_body, set_donation_age

CASE_NAMES_BY_FIELD = {
    "name_text": "dedicationName",
    "id_number": "idNumber",
    "receipt_email": "receiptEmail",
}


def list_cases(validity):
    return [
        (field, value)
        for field, case_name in CASE_NAMES_BY_FIELD.items()
        for value in FORM_INPUT_CASES[case_name][validity]
    ]


@pytest.mark.parametrize(("field", "value"), list_cases("valid"))
def test_accepts_what_the_form_accepts(field, value):
    normalized_value = getattr(DonationCreate(**build_donation_body(**{field: value})), field)
    assert normalized_value.isprintable()
    assert normalized_value == normalized_value.strip()


@pytest.mark.parametrize(
    ("field", "value"),
    [
        *list_cases("invalid"),
        ("name_text", "א" * 61),
        ("receipt_name", "א" * 51),
        ("receipt_name", " "),
        ("amount_ils", 9),
        ("amount_ils", 50_001),
        ("amount_ils", 18.5),
        ("type", "other"),
    ],
)
def test_rejects_an_invalid_field(field, value):
    with pytest.raises(ValidationError) as error:
        DonationCreate(**build_donation_body(**{field: value}))
    assert [problem["loc"] for problem in error.value.errors()] == [(field,)]


async def test_empty_name_creates_no_payment_page(donor, clearing):
    response = await donor.http.post("/donations", json=build_donation_body(name_text=""))
    assert response.status_code == 422
    assert clearing.api_call_count == 0


async def test_provider_receives_the_receipt_details(donor, clearing):
    donation = await donor.create_donation(id_number="3933742-3", amount_ils=180)
    [page] = clearing.pages.values()
    assert (page.request.amount, page.request.return_value) == (180, donation["id"])
    assert page.request.document.tax_id == "039337423"
    assert page.request.document.email == "donor@example.org"
    assert page.request.document.is_send_by_email


async def test_provider_accepts_the_largest_valid_values(donor):
    donation = await donor.create_donation(
        name_text="א" * 60,
        receipt_name="א" * 50,
        receipt_email="a" * 38 + "@example.org",
        amount_ils=50_000,
    )
    assert donation["status"] == "pending"


async def test_repeated_request_returns_the_same_page(donor, clearing):
    donation = await donor.create_donation()
    assert await donor.create_donation(id=donation["id"]) == donation
    assert len(clearing.pages) == 1


async def test_concurrent_requests_create_one_donation_with_one_url(donor, clearing, session):
    clearing.response_delay_seconds = 0.05
    donation_id = str(uuid4())
    donations = await asyncio.gather(*(donor.create_donation(id=donation_id) for _ in range(5)))
    assert len({donation["payment_url"] for donation in donations}) == 1
    assert await session.scalar(select(func.count(Dedication.id))) == 1


async def test_reused_id_with_another_amount_is_a_conflict(donor):
    donation = await donor.create_donation()
    body = build_donation_body(id=donation["id"], amount_ils=100)
    response = await donor.http.post("/donations", json=body)
    assert (response.status_code, response.json()["code"]) == (409, "donation_conflict")


async def test_creation_is_rate_limited(donor):
    donation = await donor.create_donation()
    body = build_donation_body(id=donation["id"])
    responses = [await donor.http.post("/donations", json=body) for _ in range(30)]
    assert [response.status_code for response in responses] == [200] * 29 + [429]


async def test_provider_timeout_is_reported(donor, clearing, override_settings):
    override_settings(clearing_timeout_seconds=0.05)
    clearing.response_delay_seconds = 0.5
    response = await donor.http.post("/donations", json=build_donation_body())
    assert (response.status_code, response.json()["code"]) == (503, "clearing_unavailable")


async def test_provider_401_is_reported_as_unavailable(donor, clearing):
    clearing.api_name = "rotated"
    response = await donor.http.post("/donations", json=build_donation_body())
    assert (response.status_code, response.json()["code"]) == (503, "clearing_unavailable")


async def test_retry_long_after_a_provider_error_is_pending(donor, clearing):
    body = build_donation_body()
    valid_api_name, clearing.api_name = clearing.api_name, "rotated"
    await donor.http.post("/donations", json=body)
    await set_donation_age(body, hours=1)
    assert await donor.poll_status(body) == "failed"

    clearing.api_name = valid_api_name
    assert await donor.poll_status(await donor.create_donation(**body)) == "pending"


async def test_donations_are_enabled_with_clearing_settings(client):
    assert (await client.get("/donations/availability")).json() == {"is_enabled": True}


async def test_donations_are_disabled_without_clearing_settings(client, override_settings):
    override_settings(clearing_base_url=None, clearing_terminal_number=None, clearing_api_name=None)
    assert (await client.get("/donations/availability")).json() == {"is_enabled": False}
    response = await client.post("/donations", json=build_donation_body())
    assert (response.status_code, response.json()["code"]) == (503, "donations_disabled")
