import logging

import pytest
from sqlalchemy import text

from dev.backend.clearing_service import CARD_FIELDS
from keviut.database import Base
from keviut.donations import service
from keviut.settings import get_settings
from tests.donations.fixtures import ID_NUMBER, build_donation_body

CARD_VALUES = [value for value in CARD_FIELDS.values() if isinstance(value, str)]


def find_sensitive_values(content):
    api_name = get_settings().clearing_api_name.get_secret_value()
    return [value for value in (ID_NUMBER, api_name, *CARD_VALUES) if value in content]


@pytest.fixture
async def error_bodies(donor, clearing, caplog, log_events, monkeypatch):
    """Runs the success path and each failure path, and returns the error responses' bodies."""
    caplog.set_level(logging.DEBUG)
    donation = await donor.create_donation()
    await donor.submit_page(donation, "decline")
    await donor.submit_page(donation, "pay")

    clearing.transaction_overrides = {"Amount": 1}
    mismatched_donation = await donor.create_paid_donation()
    clearing.transaction_overrides = {"Amount": CARD_FIELDS["Token"]}
    responses = [
        await donor.send_webhook(mismatched_donation, **CARD_FIELDS),
        await donor.http.post("/donations/webhook", json=CARD_FIELDS),
        await donor.http.post("/donations", json={"id_number": ID_NUMBER}),
        await donor.http.post("/donations", json=build_donation_body(id_number=f"{ID_NUMBER}0")),
        await donor.http.post(
            "/donations", json=build_donation_body(id=donation["id"], amount_ils=18)
        ),
    ]
    await donor.poll_status(mismatched_donation)
    monkeypatch.setattr(service, "RECEIPT_DESCRIPTION", ID_NUMBER * 30)
    responses.append(await donor.http.post("/donations", json=build_donation_body()))

    assert [response.status_code for response in responses] == [503, 422, 422, 422, 409, 503]
    return "\n".join(response.text for response in responses)


async def test_error_bodies_hold_no_card_field_or_id_number(error_bodies):
    assert find_sensitive_values(error_bodies) == []


async def test_database_holds_no_card_field_or_id_number(error_bodies, session):
    rows = []
    for table in Base.metadata.sorted_tables:
        rows += await session.scalars(text(f"SELECT to_json(item)::text FROM {table.name} item"))
    content = "\n".join(rows)
    assert "donor@example.org" in content
    assert find_sensitive_values(content) == []


async def test_logs_hold_no_card_field_or_id_number(error_bodies, caplog, log_events):
    library_lines = [caplog.handler.format(record) for record in caplog.get_records("setup")]
    content = "\n".join([*library_lines, *map(repr, log_events)])
    assert "payment_mismatch" in content
    assert "reconciliation_failed" in content
    assert find_sensitive_values(content) == []


async def test_status_holds_no_personal_data(donor):
    donation = await donor.create_paid_donation()
    state = (await donor.http.get(f"/donations/{donation['id']}")).json()
    assert state == {"id": donation["id"], "status": "paid", "is_receipt_failed": False}


async def test_public_dedication_holds_no_donor_data(donor):
    await donor.create_paid_donation()
    [dedication] = (await donor.http.get("/dedications")).json()
    assert set(dedication) == {"type", "name_text", "display_from", "display_to"}
