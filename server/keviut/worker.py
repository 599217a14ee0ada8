"""The Celery application: `celery -A keviut.worker worker`, and exactly one `beat` process.

Every job is an idempotent periodic query, so a lost or repeated message is harmless.
"""

from celery import Celery, signals

from keviut.logs import configure_logging
from keviut.redis_client import build_redis_key
from keviut.settings import get_settings

INTERVAL_SECONDS_BY_TASK = {
    "keviut.donations.tasks.reconcile_donations": 60,
    "keviut.catalog.tasks.announce_due_lessons": 60,
    "keviut.media.tasks.remove_unreferenced_media": 3600,
}

app = Celery("keviut", broker=get_settings().redis_url)
app.autodiscover_tasks(["keviut.catalog", "keviut.donations", "keviut.media"])
app.conf.update(
    # Messages expire, so a worker that was stopped does not replay a backlog of identical runs.
    beat_schedule={
        task: {"task": task, "schedule": seconds, "options": {"expires": seconds}}
        for task, seconds in INTERVAL_SECONDS_BY_TASK.items()
    },
    broker_connection_max_retries=None,
    broker_transport_options={"global_keyprefix": build_redis_key("celery", "")},
    task_ignore_result=True,
    worker_enable_remote_control=False,
    worker_prefetch_multiplier=1,
)


@signals.setup_logging.connect
def configure_worker_logging(**_arguments: object) -> None:
    configure_logging(get_settings().log_level)
