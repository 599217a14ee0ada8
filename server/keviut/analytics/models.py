import datetime

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from keviut.database import Base


class EventCounter(Base):
    """How often an event happened on one Israel date, across all learners."""

    __tablename__ = "event_counters"

    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    event_count: Mapped[int] = mapped_column(BigInteger)
