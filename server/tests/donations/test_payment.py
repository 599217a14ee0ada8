import asyncio
from datetime import UTC, date, datetime
from uuid import uuid4

import pytest
import time_machine

from tests.donations.fixtures import read_stored_donation, set_donation_age


async def test_webhook_marks_a_successful_payment_paid(donor, clearing, published_topics):
    row = await read_stored_donation(await donor.create_paid_donation())
    [page] = clearing.pages.values()
    assert (row.status, row.provider_txn_id) == ("paid", str(page.transaction_id))
    assert not row.is_receipt_failed
    assert published_topics == ["dedications"]


async def test_dedication_is_displayed_for_seven_israel_dates(donor):
    with time_machine.travel(datetime(2027, 3, 1, 22, 30, tzinfo=UTC)):
        row = await read_stored_donation(await donor.create_paid_donation())
    assert (row.display_from, row.display_to) == (date(2027, 3, 2), date(2027, 3, 8))


@pytest.mark.parametrize(("day", "expected_count"), [(1, 0), (2, 1), (8, 1), (9, 0)])
async def test_dedication_is_listed_within_its_dates(donor, day, expected_count):
    with time_machine.travel(datetime(2027, 3, 2, 12, tzinfo=UTC)):
        await donor.create_paid_donation()
    with time_machine.travel(datetime(2027, 3, day, 12, tzinfo=UTC)):
        assert len((await donor.http.get("/dedications")).json()) == expected_count


async def test_pending_dedication_is_not_listed(donor):
    await donor.create_donation()
    assert (await donor.http.get("/dedications")).json() == []


async def test_decline_then_success_ends_paid(donor):
    donation = await donor.create_donation()
    await donor.submit_page(donation, "decline")
    assert (await read_stored_donation(donation)).status == "failed"
    await donor.submit_page(donation, "pay")
    assert (await read_stored_donation(donation)).status == "paid"


async def test_cancel_and_return_page_change_no_state(donor):
    donation = await donor.create_donation()
    page = await donor.http.get(await donor.submit_page(donation, "cancel"))
    assert 'href="keviut://donation"' in page.text
    assert await donor.poll_status(donation) == "pending"


async def test_duplicate_webhook_changes_nothing(donor, published_topics):
    donation = await donor.create_paid_donation()
    paid_at = (await read_stored_donation(donation)).paid_at
    assert (await donor.send_webhook(donation)).status_code == 200
    assert (await read_stored_donation(donation)).paid_at == paid_at
    assert published_topics == ["dedications"]


async def test_forged_webhook_does_not_mark_paid(donor):
    donation = await donor.create_donation()
    response = await donor.send_webhook(
        donation,
        ResponseCode=0,
        ReturnValue=donation["id"],
        TranzactionInfo={"ResponseCode": 0, "Amount": 36, "CoinId": 1},
    )
    assert response.status_code == 200
    assert (await read_stored_donation(donation)).status == "pending"


async def test_unknown_page_id_causes_no_outbound_call(donor, clearing):
    response = await donor.http.post("/donations/webhook", json={"LowProfileId": str(uuid4())})
    assert (response.status_code, clearing.api_call_count) == (200, 0)


async def test_concurrent_webhooks_confirm_once(donor, clearing, published_topics):
    clearing.is_webhook_enabled = False
    donation = await donor.create_paid_donation()
    clearing.response_delay_seconds = 0.05
    responses = await asyncio.gather(*(donor.send_webhook(donation) for _ in range(8)))
    assert {response.status_code for response in responses} == {200}
    assert (await read_stored_donation(donation)).status == "paid"
    assert published_topics == ["dedications"]


async def test_poll_confirms_a_payment_whose_webhook_is_missing(donor, clearing):
    clearing.is_webhook_enabled = False
    donation = await donor.create_paid_donation()
    assert (await read_stored_donation(donation)).status == "pending"
    assert await donor.poll_status(donation) == "paid"


@pytest.mark.parametrize(("minutes", "expected_status"), [(29, "pending"), (30, "failed")])
async def test_donation_expires_without_a_worker(donor, minutes, expected_status):
    donation = await donor.create_donation()
    await set_donation_age(donation, minutes=minutes)
    assert await donor.poll_status(donation) == expected_status


async def test_payment_after_30_minutes_ends_paid(donor):
    donation = await donor.create_donation()
    await set_donation_age(donation, minutes=45)
    assert await donor.poll_status(donation) == "failed"
    await donor.submit_page(donation, "pay")
    assert (await read_stored_donation(donation)).status == "paid"


@pytest.mark.parametrize(
    ("result_overrides", "transaction_overrides"),
    [
        ({}, {"Amount": 35.99}),
        ({}, {"CoinId": 2}),
        ({}, {"IsRefund": True}),
        ({"TerminalNumber": 1}, {}),
        ({"ReturnValue": "another-donation"}, {}),
        ({"Operation": "CreateTokenOnly"}, {}),
    ],
)
async def test_mismatched_charge_is_flagged_and_not_paid(
    donor, clearing, result_overrides, transaction_overrides
):
    clearing.result_overrides = result_overrides
    clearing.transaction_overrides = transaction_overrides
    row = await read_stored_donation(await donor.create_paid_donation())
    assert (row.status, row.has_payment_mismatch) == ("pending", True)


@pytest.mark.parametrize("response_code", [700, 701])
async def test_authorization_without_a_charge_is_not_paid(donor, clearing, response_code):
    clearing.transaction_overrides = {"ResponseCode": response_code}
    assert await donor.poll_status(await donor.create_paid_donation()) == "pending"


async def test_failed_receipt_leaves_the_donation_paid_and_flagged(donor, clearing):
    clearing.is_receipt_failing = True
    donation = await donor.create_paid_donation()
    state = (await donor.http.get(f"/donations/{donation['id']}")).json()
    assert (state["status"], state["is_receipt_failed"]) == ("paid", True)


async def test_webhook_gets_503_when_the_provider_returns_401(donor, clearing):
    donation = await donor.create_donation()
    clearing.api_name = "rotated"
    assert (await donor.send_webhook(donation)).status_code == 503
    assert (await read_stored_donation(donation)).status == "pending"


async def test_provider_error_code_is_not_a_decline(donor, clearing):
    donation = await donor.create_donation()
    clearing.pages.clear()
    assert (await donor.send_webhook(donation)).status_code == 503
    assert (await read_stored_donation(donation)).status == "pending"


async def test_poll_returns_the_stored_state_after_a_provider_timeout(
    donor, clearing, override_settings
):
    donation = await donor.create_donation()
    override_settings(clearing_timeout_seconds=0.05)
    clearing.response_delay_seconds = 0.5
    assert await donor.poll_status(donation) == "pending"


async def test_polling_is_rate_limited(donor):
    url = f"/donations/{(await donor.create_paid_donation())['id']}"
    responses = [await donor.http.get(url) for _ in range(61)]
    assert [response.status_code for response in responses] == [200] * 60 + [429]


async def test_repeated_webhooks_cause_a_bounded_number_of_provider_calls(
    donor, clearing, monkeypatch
):
    monkeypatch.setattr("keviut.donations.router.RECONCILIATION_RATE_LIMIT", "2/hour")
    donation = await donor.create_donation()
    clearing.api_call_count = 0
    responses = [await donor.send_webhook(donation) for _ in range(3)]
    assert [response.status_code for response in responses] == [200, 200, 429]
    assert clearing.api_call_count == 2


async def test_webhook_confirms_a_payment_while_redis_is_down(donor, request):
    donation = await donor.create_donation()
    request.getfixturevalue("redis_outage")
    await donor.submit_page(donation, "pay")
    assert (await read_stored_donation(donation)).status == "paid"


async def test_unknown_donation_is_not_found(client):
    assert (await client.get(f"/donations/{uuid4()}")).status_code == 404
