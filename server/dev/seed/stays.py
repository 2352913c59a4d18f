"""Sample stays, dated relative to the day of seeding."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.models import User
from havenline.core.clock import get_current_time
from havenline.stays.models import Stay

# Country code, city, accommodation, first and last day relative to today, lat, lng.
SAMPLE_STAYS = [
    ("KE", "Nairobi", "Acacia Court Hotel", -2, 6, -1.2815, 36.8110),
    ("MX", "Monterrey", "Hotel Sierra Alta", 20, 24, 25.6751, -100.3185),
    ("JP", "Osaka", "Nakanoshima Riverside", 61, 68, 34.6938, 135.5011),
    ("NO", "Stavanger", "Harbour House", -70, -68, 58.9701, 5.7333),
]


async def seed_stays(db: AsyncSession, user: User) -> None:
    today = get_current_time().date()
    db.add_all(
        Stay(
            user_id=user.id,
            country_code=country_code,
            city=city,
            accommodation=accommodation,
            start_date=today + timedelta(days=start_offset),
            end_date=today + timedelta(days=end_offset),
            lat=lat,
            lng=lng,
        )
        for country_code, city, accommodation, start_offset, end_offset, lat, lng in SAMPLE_STAYS
    )
