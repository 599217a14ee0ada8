import asyncio
import os
import sys
from datetime import UTC, datetime, timedelta
from importlib import import_module

import time_machine

from keviut.donations.service import reconcile_due_donations
from keviut.settings import get_settings
from tests.donations.fixtures import read_stored_donation, set_donation_age

TASK_NAME = "keviut.donations.tasks.reconcile_donations"
WORKER_TIMEOUT_SECONDS = 90


async def test_failed_donation_is_reconciled_every_15_minutes(donor, clearing):
    clearing.is_webhook_enabled = False
    donation = await donor.create_donation()
    await set_donation_age(donation, hours=47)
    await reconcile_due_donations()
    await donor.submit_page(donation, "pay")

    await reconcile_due_donations()
    assert (await read_stored_donation(donation)).status == "failed"
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=15)):
        await reconcile_due_donations()
    assert (await read_stored_donation(donation)).status == "paid"


async def test_reconciliation_ends_with_one_attempt_after_48_hours(donor, clearing):
    await set_donation_age(await donor.create_donation(), hours=48)
    call_count = clearing.api_call_count
    for hour_count in range(3):
        with time_machine.travel(datetime.now(UTC) + timedelta(hours=hour_count)):
            await reconcile_due_donations()
    assert clearing.api_call_count == call_count + 1


async def test_payment_during_a_worker_outage_of_days_ends_paid(donor, clearing):
    clearing.is_webhook_enabled = False
    donation = await donor.create_donation()
    await reconcile_due_donations()
    await donor.submit_page(donation, "pay")

    with time_machine.travel(datetime.now(UTC) + timedelta(days=3)):
        await reconcile_due_donations()
    assert (await read_stored_donation(donation)).status == "paid"


async def test_provider_error_for_one_donation_does_not_stop_the_job(donor, clearing):
    clearing.is_webhook_enabled = False
    await donor.create_donation()
    clearing.pages.clear()
    donation = await donor.create_paid_donation()
    await reconcile_due_donations()
    assert (await read_stored_donation(donation)).status == "paid"


def test_beat_schedules_exactly_the_registered_tasks():
    # The module reads the settings when it is imported.
    app = import_module("keviut.worker").app
    app.loader.import_default_modules()
    scheduled_tasks = {entry["task"] for entry in app.conf.beat_schedule.values()}
    assert scheduled_tasks == {name for name in app.tasks if name.startswith("keviut.")}


async def test_real_worker_expires_and_reconciles(donor, clearing):
    clearing.is_webhook_enabled = False
    abandoned_donation = await donor.create_donation()
    await set_donation_age(abandoned_donation, minutes=31)
    paid_donation = await donor.create_paid_donation()

    command = (sys.executable, "-m", "celery", "--app", "keviut.worker")
    environment = os.environ | {"CLEARING_BASE_URL": get_settings().clearing_base_url}
    worker = await asyncio.create_subprocess_exec(
        *command, "worker", "--pool=solo", env=environment
    )
    try:
        async with asyncio.timeout(WORKER_TIMEOUT_SECONDS):
            caller = await asyncio.create_subprocess_exec(*command, "call", TASK_NAME)
            assert await caller.wait() == 0
            while (await read_stored_donation(paid_donation)).status != "paid":
                assert worker.returncode is None
                await asyncio.sleep(0.1)
    finally:
        worker.terminate()
        await worker.wait()
    assert (await read_stored_donation(abandoned_donation)).status == "failed"
