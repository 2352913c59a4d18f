"""Which positions staff may see."""

from sqlalchemy import Select, and_, or_, select

from havenline.accounts.models import User
from havenline.clients.models import ClientCompany
from havenline.core.clock import get_current_time
from havenline.locations.models import RETENTION_PERIOD, LatestPosition

IS_SHARING = and_(
    User.active,
    # A traveller of an inactive client is signed out, and so can no longer switch tracking off.
    User.client_id.in_(select(ClientCompany.id).where(ClientCompany.active)),
    or_(User.tracking_opt_in, User.has_open_alert),
)


def select_shared_positions() -> Select[LatestPosition]:
    """Select the latest position of each traveller who shares it now, joined to `User`."""
    return (
        select(LatestPosition)
        .join(User, User.id == LatestPosition.user_id)
        .where(IS_SHARING, LatestPosition.recorded_at >= get_current_time() - RETENTION_PERIOD)
    )
