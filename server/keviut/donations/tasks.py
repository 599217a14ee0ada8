from celery import shared_task

from keviut.connections import run_async
from keviut.donations.service import reconcile_due_donations


@shared_task
def reconcile_donations() -> None:
    run_async(reconcile_due_donations())
