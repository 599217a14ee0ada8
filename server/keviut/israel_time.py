"""Calendar dates in Israel."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

ISRAEL_TIME_ZONE = ZoneInfo("Asia/Jerusalem")


def get_israel_date() -> date:
    return datetime.now(ISRAEL_TIME_ZONE).date()
