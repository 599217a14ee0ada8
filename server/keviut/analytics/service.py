from collections.abc import Mapping

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.analytics.models import EventCounter
from keviut.analytics.schemas import DailyCounts, EventName
from keviut.autocommit import execute_autocommit
from keviut.israel_time import get_israel_date, list_recent_dates


async def add_event_counts(counts: Mapping[EventName, int]) -> None:
    today = get_israel_date()
    # Sorted, so that concurrent requests lock the counters in one order and cannot deadlock.
    statement = insert(EventCounter).values(
        [
            {"date": today, "name": name.value, "event_count": counts[name]}
            for name in sorted(counts)
        ]
    )
    await execute_autocommit(
        statement.on_conflict_do_update(
            index_elements=[EventCounter.date, EventCounter.name],
            set_={"event_count": EventCounter.event_count + statement.excluded.event_count},
        )
    )


async def read_daily_counts(session: AsyncSession, day_count: int) -> list[DailyCounts]:
    dates = list_recent_dates(day_count)
    counters = await session.scalars(select(EventCounter).where(EventCounter.date >= dates[0]))
    counts = {(counter.date, counter.name): counter.event_count for counter in counters}
    return [
        DailyCounts(date=date, counts={name: counts.get((date, name), 0) for name in EventName})
        for date in dates
    ]
