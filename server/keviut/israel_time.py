"""Calendar dates in Israel."""

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

ISRAEL_TIME_ZONE = ZoneInfo("Asia/Jerusalem")


def get_israel_date() -> date:
    return datetime.now(ISRAEL_TIME_ZONE).date()


def list_recent_dates(day_count: int) -> list[date]:
    """Return the last `day_count` dates in Israel, ending with the current one."""
    today = get_israel_date()
    return [today - timedelta(days=offset) for offset in reversed(range(day_count))]
