"""Model-written sample classes, memberships and group links. None of them exists."""

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from keviut.community.models import CommunityClass, GroupLink, Membership

SAMPLE_LABEL = "(דוגמה)"
SAMPLE_CONTACT_NOTE = "שיעור לדוגמה, שאינו מתקיים באמת. לפרטים: classes@example.org"
SAMPLE_CLASSES = [
    ("הדף היומי", "ירושלים", "בית הכנסת המרכזי", 31.7800, 35.2180, 0, "20:30"),
    ("תניא למתחילים", "ירושלים", "המרכז הקהילתי", 31.7690, 35.2110, 2, "19:00"),
    ("משנה ברורה לפני התפילה", "מבשרת ציון", "בית המדרש", 31.8020, 35.1500, 3, "06:15"),
    ("ליקוטי מוהר״ן", "בית שמש", "הספרייה", 31.7470, 34.9880, 4, "21:00"),
    ("רמב״ם יומי", "תל אביב־יפו", "בית המדרש", 32.0780, 34.7800, 1, "18:30"),
    ("פרקי אבות", "חיפה", "המרכז הקהילתי", 32.8030, 34.9870, 6, "16:30"),
    ("שמירת הלשון", "באר שבע", "הספרייה", 31.2520, 34.7910, 5, "09:00"),
]
SAMPLE_MEMBERSHIPS = [
    ("חבורת הדף היומי", "לומדים את הדף בכל יום, ונפגשים פעם בשבוע לחזרה ולשאלות.", True),
    ("משנה למתחילים", "פרק בשבוע, בקצב נוח ובלי צורך בידע קודם.", True),
    ("עיון ברמב״ם", "חבורה קטנה ללימוד מעמיק. ההרשמה נסגרה.", False),
]
SAMPLE_THEMES_BY_SLUG = {
    "daf-yomi": "שאלות על הדף היומי",
    "halacha": "הלכה יומית",
    "chavruta": "מחפשים חברותא",
}


async def seed_community(session: AsyncSession) -> None:
    if await session.scalar(select(exists(CommunityClass.id))):
        return
    session.add_all(
        CommunityClass(
            title_he=title,
            city_he=city,
            venue_he=f"{venue} {SAMPLE_LABEL}",
            lat=lat,
            lng=lng,
            weekday=weekday,
            time=time,
            contact_note=SAMPLE_CONTACT_NOTE,
        )
        for title, city, venue, lat, lng, weekday, time in SAMPLE_CLASSES
    )
    session.add_all(
        Membership(title_he=f"{title} {SAMPLE_LABEL}", description_he=description, open=is_open)
        for title, description, is_open in SAMPLE_MEMBERSHIPS
    )
    session.add_all(
        GroupLink(theme_he=f"{theme} {SAMPLE_LABEL}", url=f"https://chat.example.org/{slug}")
        for slug, theme in SAMPLE_THEMES_BY_SLUG.items()
    )
