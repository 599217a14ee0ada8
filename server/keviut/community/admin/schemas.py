from datetime import datetime
from uuid import UUID

from pydantic import BaseModel

from keviut.admin.editing import OMITTED, PatchModel
from keviut.admin.listing import ListQuery
from keviut.community.schemas import (
    City,
    ClassTime,
    ContactNote,
    Description,
    HttpsUrl,
    Latitude,
    Longitude,
    Venue,
    Weekday,
)
from keviut.schemas import RowModel
from keviut.text_input import Title


class ClassQuery(ListQuery):
    city_he: City | None = None
    weekday: Weekday | None = None


class ClassCreate(BaseModel):
    title_he: Title
    city_he: City
    venue_he: Venue = ""
    lat: Latitude
    lng: Longitude
    weekday: Weekday
    time: ClassTime
    contact_note: ContactNote = ""


class ClassPatch(PatchModel):
    title_he: Title = OMITTED
    city_he: City = OMITTED
    venue_he: Venue = OMITTED
    lat: Latitude = OMITTED
    lng: Longitude = OMITTED
    weekday: Weekday = OMITTED
    time: ClassTime = OMITTED
    contact_note: ContactNote = OMITTED


class ClassImportResult(BaseModel):
    created_count: int
    updated_count: int


class MembershipQuery(ListQuery):
    open: bool | None = None


class MembershipCreate(BaseModel):
    title_he: Title
    description_he: Description = ""
    open: bool = True


class MembershipPatch(PatchModel):
    title_he: Title = OMITTED
    description_he: Description = OMITTED
    open: bool = OMITTED


class JoinRequestQuery(ListQuery):
    membership_id: UUID | None = None
    is_handled: bool | None = None


class JoinRequestItem(RowModel):
    id: UUID
    membership_id: UUID
    membership_title_he: str
    name: str
    contact: str
    is_handled: bool
    created_at: datetime


class JoinRequestPatch(PatchModel):
    is_handled: bool = OMITTED


class GroupLinkCreate(BaseModel):
    theme_he: Title
    url: HttpsUrl


class GroupLinkPatch(PatchModel):
    theme_he: Title = OMITTED
    url: HttpsUrl = OMITTED
