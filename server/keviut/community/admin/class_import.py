"""Importing classes from CSV."""

import regex
from pydantic import field_validator
from pydantic_core import PydanticCustomError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.admin.csv_import import CsvProblem, InvalidCsvError, read_csv
from keviut.admin.editing import apply_changes
from keviut.community.admin.schemas import ClassCreate, ClassImportResult
from keviut.community.models import CLASS_KEY_FIELDS, CommunityClass

HEADERS_BY_FIELD = {
    "title_he": ["title", "שם השיעור", "שם", "שיעור", "כותרת"],
    "city_he": ["city", "עיר", "יישוב", "ישוב"],
    "venue_he": ["venue", "address", "מקום", "כתובת"],
    "lat": ["latitude", "קו רוחב"],
    "lng": ["longitude", "lon", "קו אורך"],
    "weekday": ["day", "יום", "יום בשבוע"],
    "time": ["שעה"],
    "contact_note": ["contact", "פרטי קשר", "איש קשר", "לפרטים"],
}
WEEKDAY_NAMES = (
    ("ראשון", "א", "sunday", "sun"),
    ("שני", "ב", "monday", "mon"),
    ("שלישי", "ג", "tuesday", "tue"),
    ("רביעי", "ד", "wednesday", "wed"),
    ("חמישי", "ה", "thursday", "thu"),
    ("שישי", "ששי", "ו", "friday", "fri"),
    ("שבת", "ש", "ז", "saturday", "sat"),
)
WEEKDAYS_BY_NAME = {name: weekday for weekday, names in enumerate(WEEKDAY_NAMES) for name in names}

ClassKey = tuple[object, ...]


class ClassRow(ClassCreate):
    @field_validator("weekday", mode="before")
    @classmethod
    def parse_weekday(cls, cell: str) -> int:
        name = regex.sub(r"[^\p{L}\p{N}]", "", cell.casefold()).removeprefix("יום")
        # In Hebrew usage day 1 is Sunday, and in the API it is Monday.
        if name.isdigit():
            raise PydanticCustomError("numeric_weekday", "A weekday number is ambiguous")
        if name not in WEEKDAYS_BY_NAME:
            raise PydanticCustomError("invalid_weekday", "Expected the name of one weekday")
        return WEEKDAYS_BY_NAME[name]

    @field_validator("lat", "lng", mode="before")
    @classmethod
    def normalize_coordinate(cls, cell: str) -> str:
        # No coordinate reaches 1,000, so a comma can only be a decimal separator.
        return cell.replace(",", ".").replace("\N{MINUS SIGN}", "-").removesuffix("°")


def get_class_key(item: ClassRow | CommunityClass) -> ClassKey:
    return tuple(getattr(item, name) for name in CLASS_KEY_FIELDS)


def read_classes(content: bytes) -> list[ClassRow]:
    numbered_rows = read_csv(content, ClassRow, HEADERS_BY_FIELD)
    row_numbers_by_key: dict[ClassKey, int] = {}
    problems = []
    for row_number, row in numbered_rows:
        first_row_number = row_numbers_by_key.setdefault(get_class_key(row), row_number)
        if first_row_number != row_number:
            problems.append(CsvProblem(row_number, None, "duplicate_row", str(first_row_number)))
    if problems:
        raise InvalidCsvError(problems)
    return [row for _, row in numbered_rows]


async def merge_classes(session: AsyncSession, rows: list[ClassRow]) -> ClassImportResult:
    """Add new classes and update those with the same key. An empty cell erases nothing."""
    classes = await session.scalars(select(CommunityClass))
    classes_by_key = {get_class_key(item): item for item in classes}
    result = ClassImportResult(created_count=0, updated_count=0)
    for row in rows:
        existing_class = classes_by_key.get(get_class_key(row))
        if existing_class is None:
            session.add(CommunityClass(**row.model_dump()))
            result.created_count += 1
        elif apply_changes(existing_class, row):
            result.updated_count += 1
    return result
