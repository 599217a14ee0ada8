from datetime import UTC, date, datetime
from typing import Annotated, Literal, TypeVar
from uuid import UUID

from pydantic import (
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WithJsonSchema,
    WrapValidator,
)
from pydantic.json_schema import SkipJsonSchema

from keviut.catalog.models import Edition
from keviut.catalog.tree import MAX_KEY_LENGTH

MAX_LIST_LENGTH = 500
MAX_NOTE_LENGTH = 500
MAX_SECONDS = 1_000_000
MAX_UNITS_PER_DAY = 100

RecordType = Literal["completions", "progress_entries", "follows", "bookmarks"]


def format_timestamp(timestamp: datetime) -> str:
    """Return the text that JavaScript's `toISOString` gives for `timestamp`."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC)),
    PlainSerializer(format_timestamp),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
Key = Annotated[str, Field(max_length=MAX_KEY_LENGTH, pattern=r"^[^\x00-\x1f]+$")]
Seconds = Annotated[int, Field(ge=0, le=MAX_SECONDS)]


class Completion(BaseModel):
    id: UUID
    unit_key: Key
    study_date: date | None
    completed: bool
    completed_at: Timestamp
    updated_at: Timestamp


class ProgressEntry(BaseModel):
    id: UUID = Field(description="The lesson's id")
    unit_key: Key
    listened_seconds: Seconds
    position_seconds: Seconds
    count_started_at: Timestamp
    updated_at: Timestamp


class Follow(BaseModel):
    id: str = Field(max_length=MAX_KEY_LENGTH, pattern=r"^(schedule|book):[^\x00-\x1f]+$")
    book_key: Key
    schedule_key: Key | None
    started_at: date
    active: bool
    start_unit_key: Key | None
    units_per_day: Annotated[int, Field(ge=1, le=MAX_UNITS_PER_DAY)] | None
    edition: Edition | None
    backlog_dismissed_through: date | None
    updated_at: Timestamp


class Bookmark(BaseModel):
    id: UUID
    lesson_id: UUID
    unit_key: Key
    position_seconds: Seconds
    note: str = Field(max_length=MAX_NOTE_LENGTH)
    deleted: bool
    updated_at: Timestamp


Record = Completion | ProgressEntry | Follow | Bookmark
RecordModel = TypeVar("RecordModel", bound=Record)


def replace_invalid_with_none(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return None


RecordList = Annotated[
    list[Annotated[RecordModel | SkipJsonSchema[None], WrapValidator(replace_invalid_with_none)]],
    Field(max_length=MAX_LIST_LENGTH),
]


class RecordBatch(BaseModel):
    """An invalid record is listed in the result's `rejections`, and the others are stored."""

    model_config = ConfigDict(extra="forbid")

    completions: RecordList[Completion] = []
    progress_entries: RecordList[ProgressEntry] = []
    follows: RecordList[Follow] = []
    bookmarks: RecordList[Bookmark] = []


class Rejection(BaseModel):
    record_type: RecordType
    index: int
    code: Literal["invalid_record", "updated_at_in_future"]


class PushResult(BaseModel):
    server_time: Timestamp
    cursor: int = Field(description="Past the stored records, unless there is more to pull")
    rejections: list[Rejection]


class ChangePage(BaseModel):
    server_time: Timestamp
    cursor: int
    has_more: bool
    completions: list[Completion]
    progress_entries: list[ProgressEntry]
    follows: list[Follow]
    bookmarks: list[Bookmark]
