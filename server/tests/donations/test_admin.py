import csv
import io
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from keviut.israel_time import get_israel_date
from tests.donations.fixtures import read_stored_donation, set_donation_age

URL = "/admin/dedications"


def build_manual_body(**overrides):
    today = get_israel_date().isoformat()
    body = {
        "type": "healing",
        "name_text": "דוד בן רחל",
        "display_from": today,
        "display_to": today,
    }
    return body | overrides


async def list_public_names(client):
    return [item["name_text"] for item in (await client.get("/dedications")).json()]


async def list_ids(editor_client, **params):
    return [item["id"] for item in (await editor_client.get(URL, params=params)).json()["items"]]


async def export_rows(editor_client, **params):
    response = await editor_client.get(f"{URL}/export", params=params)
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


async def test_manual_dedication_is_displayed(editor_client):
    assert (await editor_client.post(URL, json=build_manual_body())).status_code == 201
    assert await list_public_names(editor_client) == ["דוד בן רחל"]


async def test_edited_name_is_displayed(editor_client, donor):
    donation = await donor.create_paid_donation()
    await editor_client.patch(f"{URL}/{donation['id']}", json={"name_text": "שרה בת יצחק"})
    assert await list_public_names(editor_client) == ["שרה בת יצחק"]


async def test_hidden_dedication_is_not_displayed(editor_client, donor):
    donation = await donor.create_paid_donation()
    await editor_client.patch(f"{URL}/{donation['id']}", json={"is_hidden": True})
    assert await list_public_names(editor_client) == []


async def test_rescheduled_dedication_keeps_its_dates_after_a_webhook(editor_client, donor):
    donation = await donor.create_paid_donation()
    tomorrow = (get_israel_date() + timedelta(days=1)).isoformat()
    await editor_client.patch(f"{URL}/{donation['id']}", json={"display_from": tomorrow})
    await donor.send_webhook(donation)
    assert await list_public_names(editor_client) == []


@pytest.mark.parametrize(
    "changes",
    [
        {"display_to": "2020-01-01"},
        {"display_to": None},
        {"display_from": None, "display_to": None},
    ],
)
async def test_invalid_display_dates_are_rejected(editor_client, donor, changes):
    donation = await donor.create_paid_donation()
    response = await editor_client.patch(f"{URL}/{donation['id']}", json=changes)
    assert (response.status_code, response.json()["code"]) == (422, "invalid_display_dates")


async def test_status_and_amount_are_read_only(editor_client, donor):
    donation = await donor.create_donation()
    response = await editor_client.patch(
        f"{URL}/{donation['id']}", json={"status": "paid", "amount_ils": 1}
    )
    assert (response.json()["status"], response.json()["amount_ils"]) == ("pending", 36)


async def test_refunded_donation_never_becomes_paid_again(editor_client, donor):
    donation = await donor.create_paid_donation()
    await editor_client.post(f"{URL}/{donation['id']}/refund")
    await donor.send_webhook(donation)
    assert await donor.poll_status(donation) == "refunded"
    assert await list_public_names(editor_client) == []


async def test_unpaid_donation_cannot_be_refunded(editor_client, donor):
    donation = await donor.create_donation()
    response = await editor_client.post(f"{URL}/{donation['id']}/refund")
    assert (response.status_code, response.json()["code"]) == (409, "donation_not_paid")


async def test_payment_record_cannot_be_deleted(editor_client, donor):
    donation = await donor.create_paid_donation()
    response = await editor_client.delete(f"{URL}/{donation['id']}")
    assert (response.status_code, response.json()["code"]) == (409, "dedication_not_manual")


async def test_each_change_is_audited_and_announced(editor_client, published_topics):
    url = f"{URL}/{(await editor_client.post(URL, json=build_manual_body())).json()['id']}"
    await editor_client.patch(url, json={"is_hidden": True})
    await editor_client.post(f"{url}/refund")
    await editor_client.delete(url)
    page = (await editor_client.get("/admin/audit-entries?resource=dedications")).json()
    assert [entry["action"] for entry in page["items"]] == ["create", "update", "refund", "delete"]
    assert published_topics == ["dedications"] * 4


async def test_failed_receipts_are_filtered(editor_client, donor, clearing):
    await donor.create_paid_donation()
    clearing.is_receipt_failing = True
    donation = await donor.create_paid_donation()
    assert await list_ids(editor_client, is_receipt_failed=True) == [donation["id"]]


async def test_new_dedications_are_paid_and_not_reviewed(editor_client, donor):
    await donor.create_donation()
    reviewed_donation = await donor.create_paid_donation()
    await editor_client.patch(f"{URL}/{reviewed_donation['id']}", json={"is_reviewed": True})
    new_donation = await donor.create_paid_donation()
    assert await list_ids(editor_client, is_new=True) == [new_donation["id"]]


async def test_cleared_mismatch_flag_stays_cleared(editor_client, donor, clearing):
    clearing.transaction_overrides = {"Amount": 1}
    donation = await donor.create_paid_donation()
    await editor_client.patch(f"{URL}/{donation['id']}", json={"has_payment_mismatch": False})
    await donor.send_webhook(donation)
    assert not (await read_stored_donation(donation)).has_payment_mismatch


async def test_expired_donation_is_listed_as_failed_without_a_worker(editor_client, donor):
    donation = await donor.create_donation()
    await set_donation_age(donation, minutes=31)
    assert await list_ids(editor_client, status="failed") == [donation["id"]]


async def test_export_starts_with_a_byte_order_mark(editor_client):
    response = await editor_client.get(f"{URL}/export")
    assert response.content.startswith("\ufeffמועד היצירה,".encode())


async def test_export_applies_the_filters(editor_client, donor):
    await donor.create_donation()
    await donor.create_paid_donation(name_text='משה ז"ל, בן לאה')
    [row] = await export_rows(editor_client, status="paid")
    assert (row["השם להקדשה"], row["סכום בשקלים"], row["מצב"]) == ('משה ז"ל, בן לאה', "36", "שולמה")


@pytest.mark.parametrize("receipt_name", ["=1+1", "+1", "-1", "@SUM(A1)", " =1+1", "\uff1d1+1"])
async def test_exported_cell_is_not_a_formula(editor_client, donor, receipt_name):
    await donor.create_donation(receipt_name=receipt_name)
    [row] = await export_rows(editor_client)
    assert row["שם לקבלה"] == f"'{receipt_name.strip()}"


async def test_semicolon_cannot_start_a_formula_cell(editor_client, donor):
    await donor.create_donation(receipt_name="שם;=1+1")
    [row] = await export_rows(editor_client)
    assert row["שם לקבלה"] == "שם,=1+1"


async def test_daily_totals_count_paid_donations_by_israel_date(client, donor, create_headers):
    with time_machine.travel(datetime(2027, 3, 1, 22, 30, tzinfo=UTC)):
        headers = await create_headers("editor@example.org", is_editor=True)
        await donor.create_donation()
        await donor.create_paid_donation(amount_ils=18)
        await donor.create_paid_donation(amount_ils=100)
        refunded_donation = await donor.create_paid_donation()
        await client.post(f"{URL}/{refunded_donation['id']}/refund", headers=headers)
        response = await client.get(f"{URL}/daily-totals?days=2", headers=headers)
    assert response.json() == [
        {"date": "2027-03-01", "donation_count": 0, "total_ils": 0},
        {"date": "2027-03-02", "donation_count": 2, "total_ils": 118},
    ]
