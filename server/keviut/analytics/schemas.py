import datetime
from enum import StrEnum, auto
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field

MAX_EVENT_COUNT = 100


class EventName(StrEnum):
    APP_OPEN = auto()
    LESSON_PLAY = auto()
    LESSON_COMPLETE = auto()
    TRACK_FOLLOW = auto()
    SEARCH = auto()
    DOWNLOAD = auto()
    SHARE = auto()
    REMINDER_ON = auto()
    DONATION_START = auto()
    JOIN_REQUEST = auto()


class EventCounts(BaseModel):
    model_config = ConfigDict(extra="forbid")

    counts: dict[EventName, Annotated[int, Field(ge=1, le=MAX_EVENT_COUNT)]] = Field(
        min_length=1, max_length=len(EventName)
    )


class DailyCounts(BaseModel):
    date: datetime.date
    counts: dict[EventName, int]
