from typing import Annotated
from uuid import UUID

import regex
from pydantic import AfterValidator, BaseModel, BeforeValidator, Field
from pydantic_core import PydanticCustomError

from keviut.schemas import RowModel
from keviut.text_input import MULTILINE, SINGLE_LINE, Title, normalize_email

TIME_OF_DAY = regex.compile(
    r"(?P<hour>[01]?[0-9]|2[0-3]):(?P<minute>[0-5][0-9])(?::00)?\s?(?P<period>[ap]m)?",
    regex.IGNORECASE,
)
PHONE_SEPARATORS = regex.compile(r"[ ().־\u2013-]")
PHONE_NUMBER = regex.compile(r"0[0-9]{8,9}|\+[0-9]{8,15}")
# The host excludes `@`, since user information can disguise the real host.
HTTPS_URL = regex.compile(r"https://[^\s/@\\?#]+(?:[/?#]\S*)?", regex.IGNORECASE)


def normalize_time(value: object) -> str:
    """Convert `7:30`, `07:30:00` or `7:30 PM` to HH:mm."""
    match = TIME_OF_DAY.fullmatch(value.strip()) if isinstance(value, str) else None
    if match is None or (match["period"] and not 1 <= int(match["hour"]) <= 12):
        raise PydanticCustomError("invalid_time", "Expected a time such as 07:30")
    hour = int(match["hour"])
    if match["period"]:
        hour = hour % 12 + (12 if match["period"].lower() == "pm" else 0)
    return f"{hour:02}:{match['minute']}"


def normalize_contact(text: str) -> str:
    if "@" in text:
        return normalize_email(text).lower()
    phone_number = PHONE_SEPARATORS.sub("", text)
    if not PHONE_NUMBER.fullmatch(phone_number):
        raise ValueError("contact must be a phone number with its prefix, or an e-mail address")
    return phone_number


def normalize_https_url(url: str) -> str:
    if not HTTPS_URL.fullmatch(url):
        raise ValueError("url must start with https:// and contain no spaces or credentials")
    # Android matches a URL's scheme case-sensitively.
    return "https" + url[len("https") :]


City = Annotated[str, Field(min_length=1, max_length=50), SINGLE_LINE]
Venue = Annotated[str, Field(max_length=100), SINGLE_LINE]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
Weekday = Annotated[int, Field(ge=0, le=6, description="0 is Sunday")]
ClassTime = Annotated[
    str, Field(max_length=11, description="HH:mm in Israel"), BeforeValidator(normalize_time)
]
ContactNote = Annotated[str, Field(max_length=500), MULTILINE]
Description = Annotated[str, Field(max_length=1000), MULTILINE]
HttpsUrl = Annotated[str, Field(max_length=500), SINGLE_LINE, AfterValidator(normalize_https_url)]


class ClassItem(RowModel):
    id: UUID
    title_he: str
    city_he: str
    venue_he: str
    lat: float
    lng: float
    weekday: int
    time: str
    contact_note: str


class MembershipItem(RowModel):
    id: UUID
    title_he: str
    description_he: str
    open: bool


class GroupLinkItem(RowModel):
    id: UUID
    theme_he: str
    url: str


class JoinRequestCreate(BaseModel):
    name: Title
    contact: Annotated[str, Field(max_length=100), SINGLE_LINE, AfterValidator(normalize_contact)]
