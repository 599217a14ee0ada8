from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Date, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from keviut.database import Base

CollectionKind = Literal["bavli", "yerushalmi", "mishnah", "mb", "rambam", "single"]
Edition = Literal["standard", "chavruta"]
LessonStatus = Literal["incomplete", "draft", "scheduled", "published"]
AchievementRule = Literal["streak_n", "book_done", "total_n"]


def create_version() -> str:
    """Versions are random, so that a restored database never repeats one with other content."""
    return uuid4().hex[:12]


class CatalogState(Base):
    """One row, updated with every change that a public response can show."""

    __tablename__ = "catalog_state"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    version: Mapped[str]
    # When open apps were last told to refresh.
    announced_at: Mapped[datetime]


class Collection(Base):
    __tablename__ = "collections"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    kind: Mapped[CollectionKind] = mapped_column(Text, unique=True)
    title_he: Mapped[str]
    order: Mapped[int]


class Book(Base):
    """A whole work. Its editions share its units and schedules."""

    __tablename__ = "books"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    key: Mapped[str] = mapped_column(unique=True)
    collection_id: Mapped[UUID] = mapped_column(ForeignKey("collections.id"))
    order: Mapped[int]
    title_he: Mapped[str]
    description_he: Mapped[str]
    sponsor_text: Mapped[str | None]
    unit_singular_he: Mapped[str]
    unit_plural_he: Mapped[str]
    unit_count: Mapped[int] = mapped_column(default=0)
    listed_unit_count: Mapped[int] = mapped_column(default=0)
    units_version: Mapped[str] = mapped_column(default=create_version)
    lessons_version: Mapped[str] = mapped_column(default=create_version)

    collection: Mapped[Collection] = relationship(lazy="raise")
    editions: Mapped[list["BookEdition"]] = relationship(
        lazy="raise", cascade="all, delete-orphan", order_by="BookEdition.edition.desc()"
    )

    @property
    def edition_names(self) -> list[Edition]:
        return sorted((row.edition for row in self.editions), reverse=True)


class BookEdition(Base):
    __tablename__ = "book_editions"
    __table_args__ = (UniqueConstraint("book_id", "edition"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    book_id: Mapped[UUID] = mapped_column(ForeignKey("books.id", ondelete="CASCADE"))
    edition: Mapped[Edition] = mapped_column(Text)


class Unit(Base):
    __tablename__ = "units"
    __table_args__ = (Index(None, "book_id", "position"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    book_id: Mapped[UUID] = mapped_column(ForeignKey("books.id", ondelete="CASCADE"))
    parent_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("units.id", ondelete="CASCADE"), index=True
    )
    key: Mapped[str] = mapped_column(unique=True)
    label_he: Mapped[str]
    is_leaf: Mapped[bool]
    is_listed: Mapped[bool]
    number: Mapped[int | None]
    last_number: Mapped[int | None]

    # `tree.save_tree` derives the remaining columns.
    position: Mapped[int]  # Depth-first index among all units of the book.
    seq: Mapped[int]  # Index among the book's leaves; for a branch, that of its first leaf.
    leaf_count: Mapped[int]
    is_visible: Mapped[bool]  # The unit and all its ancestors are listed.
    path_he: Mapped[str]

    book: Mapped[Book] = relationship(lazy="raise")


class Lesson(Base):
    """Public from `published_at` on. A draft has none, and may lack one of its files."""

    __tablename__ = "lessons"
    __table_args__ = (
        UniqueConstraint("unit_id", "edition"),
        CheckConstraint(
            "published_at IS NULL OR (audio_path IS NOT NULL AND pdf_path IS NOT NULL)",
            name="published_files",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    unit_id: Mapped[UUID] = mapped_column(ForeignKey("units.id"))
    edition: Mapped[Edition] = mapped_column(Text)
    audio_path: Mapped[str | None]
    audio_seconds: Mapped[int | None]
    audio_bytes: Mapped[int | None]
    pdf_path: Mapped[str | None]
    pdf_bytes: Mapped[int | None]
    published_at: Mapped[datetime | None] = mapped_column(index=True)
    updated_at: Mapped[datetime]
    # Loaded on request, from `publishing.build_status_expression`.
    status: Mapped[LessonStatus] = query_expression()

    unit: Mapped[Unit] = relationship(lazy="raise")


class Schedule(Base):
    __tablename__ = "schedules"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    key: Mapped[str] = mapped_column(unique=True)
    book_id: Mapped[UUID] = mapped_column(ForeignKey("books.id", ondelete="CASCADE"))
    name_he: Mapped[str]
    description_he: Mapped[str]
    is_worldwide: Mapped[bool]
    start_date: Mapped[date]
    units_per_day: Mapped[int]
    skips_shabbat: Mapped[bool]
    skip_dates: Mapped[list[date]] = mapped_column(ARRAY(Date))
    seq_overrides: Mapped[dict[str, list[int]]] = mapped_column(JSONB)

    book: Mapped[Book] = relationship(lazy="raise")


class Achievement(Base):
    __tablename__ = "achievements"
    __table_args__ = (UniqueConstraint("rule", "threshold"),)

    code: Mapped[str] = mapped_column(primary_key=True)
    title_he: Mapped[str]
    rule: Mapped[AchievementRule] = mapped_column(Text)
    threshold: Mapped[int]
