from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from keviut.database import Base

CLASS_KEY_FIELDS = ("title_he", "city_he", "venue_he", "weekday", "time")


class CommunityClass(Base):
    __tablename__ = "classes"
    __table_args__ = (
        UniqueConstraint(*CLASS_KEY_FIELDS),
        CheckConstraint("weekday BETWEEN 0 AND 6", name="weekday"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    title_he: Mapped[str]
    city_he: Mapped[str]
    venue_he: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    weekday: Mapped[int]
    time: Mapped[str]
    contact_note: Mapped[str]


class Membership(Base):
    __tablename__ = "memberships"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    title_he: Mapped[str]
    description_he: Mapped[str]
    open: Mapped[bool]


class JoinRequest(Base):
    __tablename__ = "join_requests"
    __table_args__ = (UniqueConstraint("membership_id", "contact", "name"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    membership_id: Mapped[UUID] = mapped_column(ForeignKey(Membership.id, ondelete="CASCADE"))
    name: Mapped[str]
    contact: Mapped[str]
    is_handled: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(index=True)
    membership_title_he: Mapped[str] = column_property(
        select(Membership.title_he)
        .where(Membership.id == membership_id)
        .correlate_except(Membership)
        .scalar_subquery(),
        expire_on_flush=False,
    )


class GroupLink(Base):
    __tablename__ = "group_links"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    theme_he: Mapped[str]
    url: Mapped[str]
