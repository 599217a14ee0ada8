"""Checks that keep an edit from destroying progress or breaking a schedule."""

from collections.abc import Collection, Mapping, Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.catalog.models import Lesson, Unit
from keviut.database import equals_any
from keviut.errors import ApiError
from keviut.progress.models import ProgressRecord


async def check_units_are_deletable(session: AsyncSession, unit_keys: Collection[str]) -> None:
    key_with_progress = await session.scalar(
        select(ProgressRecord.unit_key)
        .where(equals_any(ProgressRecord.unit_key, unit_keys))
        .limit(1)
    )
    if key_with_progress:
        raise ApiError(409, "unit_has_progress", f"Learners have progress in {key_with_progress}")
    key_with_lesson = await session.scalar(
        select(Unit.key).join_from(Lesson, Unit).where(equals_any(Unit.key, unit_keys)).limit(1)
    )
    if key_with_lesson:
        raise ApiError(409, "unit_has_lessons", f"Unit {key_with_lesson} has a lesson")


def check_schedule_range(seq_overrides: Mapping[str, Sequence[int]], unit_count: int) -> None:
    highest_seq = max((seq for seqs in seq_overrides.values() for seq in seqs), default=0)
    if highest_seq >= unit_count:
        message = f"A schedule needs seq {highest_seq}, but the book's unit_count is {unit_count}"
        raise ApiError(409, "schedule_out_of_range", message)
