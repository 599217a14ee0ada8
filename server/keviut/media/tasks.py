from celery import shared_task

from keviut.connections import run_in_transaction
from keviut.media.cleanup import remove_unreferenced_files


@shared_task
def remove_unreferenced_media() -> None:
    run_in_transaction(remove_unreferenced_files)
