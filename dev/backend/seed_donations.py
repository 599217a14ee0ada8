"""Sample dedications. Every name is labelled as a sample."""

from datetime import UTC, datetime, timedelta
from uuid import NAMESPACE_URL, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from keviut.donations.models import Dedication
from keviut.israel_time import get_israel_date

SAMPLE_NAMES_BY_TYPE = {
    "soul": "פלונית בת פלוני (דוגמה)",
    "healing": "פלוני בן פלונית (דוגמה)",
}


async def seed_donations(session: AsyncSession) -> None:
    """Insert the samples, or move their display dates to the current week."""
    today = get_israel_date()
    for dedication_type, name in SAMPLE_NAMES_BY_TYPE.items():
        await session.merge(
            Dedication(
                id=uuid5(NAMESPACE_URL, f"https://example.org/dedications/{dedication_type}"),
                type=dedication_type,
                name_text=name,
                amount_ils=180,
                status="paid",
                display_from=today,
                display_to=today + timedelta(days=6),
                is_manual=True,
                is_reviewed=True,
                created_at=datetime.now(UTC),
                paid_at=datetime.now(UTC),
            )
        )
