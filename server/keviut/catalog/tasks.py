from celery import shared_task

from keviut.catalog.changes import announce_timed_publications
from keviut.connections import run_in_transaction


@shared_task
def announce_due_lessons() -> None:
    run_in_transaction(announce_timed_publications)
