from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from havenline.accounts.invitations import expire_invitations
from havenline.accounts.models import User
from havenline.accounts.schemas import AccountRead, UserRead, UserUpdate
from havenline.accounts.sessions import revoke_sessions
from havenline.clients.schemas import ClientRead
from havenline.clients.service import get_client
from havenline.core.errors import NotFoundError
from havenline.locations.consent import lock_registered_user, set_tracking_opt_in
from havenline.staff.models import StaffMember
from havenline.staff.service import build_client_filter


async def get_account(db: AsyncSession, user_id: UUID) -> AccountRead:
    user = await db.get_one(User, user_id)
    client = ClientRead.model_validate(await get_client(db, user.client_id))
    return AccountRead(**dict(UserRead.model_validate(user)), client=client)


async def update_account(db: AsyncSession, user_id: UUID, changes: UserUpdate) -> AccountRead:
    user = await lock_registered_user(db, user_id)
    profile = changes.model_dump(by_alias=False, exclude_unset=True, exclude={"tracking_enabled"})
    for name, value in profile.items():
        setattr(user, name, value)
    if changes.tracking_enabled is not None:
        set_tracking_opt_in(db, user, changes.tracking_enabled)
    return await get_account(db, user_id)


async def get_user_for_staff(db: AsyncSession, staff: StaffMember, user_id: UUID) -> User:
    user = await db.scalar(
        select(User).where(User.id == user_id, build_client_filter(staff, User.client_id))
    )
    if user is None:
        raise NotFoundError("Traveller", user_id)
    return user


async def lock_address(db: AsyncSession, email: str) -> None:
    """Serialize the transactions that change the access of `email`, across all processes."""
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))


async def deactivate_user(db: AsyncSession, user: User) -> None:
    """End the access of `user` until they accept a new invitation. Open alerts stay open."""
    await lock_address(db, user.email)
    await db.refresh(user, with_for_update={"key_share": True, "of": User})
    await expire_invitations(db, user.client_id, [user.email])
    await revoke_sessions(db, user)
    set_tracking_opt_in(db, user, False)
    user.active = False
