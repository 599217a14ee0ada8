"""Bodies of the public catalog responses."""

from datetime import date, datetime
from uuid import UUID

from pydantic import AliasPath, BaseModel, Field

from keviut.catalog.models import AchievementRule, CollectionKind, Edition
from keviut.schemas import RowModel


class PublicCollection(RowModel):
    id: UUID
    title_he: str
    kind: CollectionKind
    order: int


class PublicBook(BaseModel):
    """One edition of a work. The editions of a work share `key`. Versions are opaque."""

    id: UUID
    key: str
    collection_id: UUID
    title_he: str
    description_he: str
    edition: Edition
    unit_count: int
    listed_unit_count: int
    unit_singular_he: str
    unit_plural_he: str
    sponsor_text: str | None
    units_version: str
    lessons_version: str


class PublicAchievement(RowModel):
    code: str
    title_he: str
    rule: AchievementRule
    threshold: int


class Catalog(BaseModel):
    version: str
    collections: list[PublicCollection]
    books: list[PublicBook]
    achievements: list[PublicAchievement]


class PublicSchedule(RowModel):
    id: UUID
    key: str
    book_key: str = Field(validation_alias=AliasPath("book", "key"))
    name_he: str
    description_he: str
    is_worldwide: bool
    start_date: date
    units_per_day: int
    skips_shabbat: bool
    skip_dates: list[date]
    seq_overrides: dict[str, list[int]]


class Leaf(BaseModel):
    key: str
    label_he: str
    seq: int
    number: int | None
    last_number: int | None


class Branch(BaseModel):
    """`leaves` are the direct children; `first_seq` and `leaf_count` cover all descendants."""

    key: str
    parent_key: str | None
    label_he: str
    is_listed: bool
    first_seq: int
    leaf_count: int
    leaves: list[Leaf]


class BookUnits(BaseModel):
    """`branches` are depth-first, and the first is the book itself."""

    book_key: str
    units_version: str
    branches: list[Branch]


class PublicLesson(RowModel):
    id: UUID
    unit_key: str = Field(validation_alias=AliasPath("unit", "key"))
    edition: Edition
    audio_path: str
    audio_seconds: int
    audio_bytes: int
    pdf_path: str
    pdf_bytes: int
    published_at: datetime


class BranchLessons(BaseModel):
    branch_key: str
    lessons: list[PublicLesson]
