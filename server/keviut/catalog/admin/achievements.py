from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter, Path, Query
from pydantic import AliasPath, BaseModel, Field
from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.admin.audit import Audit
from keviut.admin.editing import OMITTED, PatchModel, apply_changes, flush_or_raise_conflict
from keviut.admin.listing import ListQuery, Page, fetch_page
from keviut.catalog.changes import lock_catalog, record_public_change
from keviut.catalog.models import Achievement, AchievementRule
from keviut.catalog.schemas import PublicAchievement
from keviut.database import DatabaseSession
from keviut.lookups import get_or_raise
from keviut.text_input import SINGLE_LINE

router = APIRouter(prefix="/achievements")

AchievementCode = Annotated[str, Path(max_length=50)]
AchievementTitle = Annotated[str, Field(min_length=1, max_length=60), SINGLE_LINE]
Threshold = Annotated[int, Field(ge=1, le=100_000)]


class AchievementItem(PublicAchievement):
    id: str = Field(validation_alias=AliasPath("code"))


class AchievementCreate(BaseModel):
    title_he: AchievementTitle
    rule: AchievementRule
    threshold: Threshold


class AchievementPatch(PatchModel):
    title_he: AchievementTitle = OMITTED
    rule: AchievementRule = OMITTED
    threshold: Threshold = OMITTED


async def save_achievement(session: AsyncSession, achievement: Achievement) -> None:
    message = f"An achievement has rule {achievement.rule} and threshold {achievement.threshold}"
    session.add(achievement)
    await flush_or_raise_conflict(session, "duplicate_achievement", message)
    await record_public_change(session)


@router.get("")
async def list_achievements(
    query: Annotated[ListQuery, Query()], session: DatabaseSession
) -> Page[AchievementItem]:
    return await fetch_page(
        session,
        select(Achievement),
        query,
        AchievementItem,
        sort_columns={
            "rule": tuple_(Achievement.rule, Achievement.threshold),
            "threshold": Achievement.threshold,
            "title_he": Achievement.title_he,
        },
        search_columns=[Achievement.title_he],
    )


@router.get("/{code}")
async def get_achievement(code: AchievementCode, session: DatabaseSession) -> AchievementItem:
    return AchievementItem.model_validate(await get_or_raise(session, Achievement, code))


@router.post("", status_code=201)
async def create_achievement(
    body: AchievementCreate, session: DatabaseSession, audit: Audit
) -> AchievementItem:
    await lock_catalog(session)
    achievement = Achievement(**body.model_dump(), code=f"custom_{uuid4().hex[:8]}")
    await save_achievement(session, achievement)
    audit.record(
        "create", "achievements", achievement.code, label=body.title_he, details=body.model_dump()
    )
    return AchievementItem.model_validate(achievement)


@router.patch("/{code}")
async def update_achievement(
    code: AchievementCode, patch: AchievementPatch, session: DatabaseSession, audit: Audit
) -> AchievementItem:
    await lock_catalog(session)
    achievement = await get_or_raise(session, Achievement, code)
    if changes := apply_changes(achievement, patch):
        await save_achievement(session, achievement)
        audit.record("update", "achievements", code, label=achievement.title_he, details=changes)
    return AchievementItem.model_validate(achievement)


@router.delete("/{code}", status_code=204)
async def delete_achievement(code: AchievementCode, session: DatabaseSession, audit: Audit) -> None:
    await lock_catalog(session)
    achievement = await get_or_raise(session, Achievement, code)
    await session.delete(achievement)
    audit.record("delete", "achievements", code, label=achievement.title_he)
    await record_public_change(session)
