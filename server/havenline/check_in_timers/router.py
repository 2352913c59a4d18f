"""Only starting a timer needs the feature flag, so that a running timer can always be ended."""

from uuid import UUID

from fastapi import APIRouter

from havenline.accounts.dependencies import CurrentTraveller
from havenline.check_in_timers import service
from havenline.check_in_timers.schemas import (
    CheckInTimerCreate,
    CheckInTimerExtension,
    CheckInTimerList,
    CheckInTimerRead,
)
from havenline.clients.features import require_feature
from havenline.clients.models import FeatureFlag
from havenline.core.dependencies import Database

router = APIRouter(prefix="/check-in-timers", tags=["check-in timers"])


@router.post("", status_code=201)
async def start_check_in_timer(
    values: CheckInTimerCreate, traveller: CurrentTraveller, db: Database
) -> CheckInTimerRead:
    """A repeated id returns the stored timer. A second timer answers 409 `timer_running`."""
    require_feature(traveller.feature_flags, FeatureFlag.CHECK_IN_TIMER)
    return CheckInTimerRead.model_validate(await service.start_timer(db, traveller, values))


@router.get("")
async def list_check_in_timers(traveller: CurrentTraveller, db: Database) -> CheckInTimerList:
    """The timers that await a check-in, newest first."""
    return CheckInTimerList(items=await service.list_open_timers(db, traveller.user_id))


@router.post("/{id}/extend")
async def extend_check_in_timer(
    id: UUID, values: CheckInTimerExtension, traveller: CurrentTraveller, db: Database
) -> CheckInTimerRead:
    """After the deadline or a check-in it answers 409 `timer_ended`."""
    timer = await service.lock_timer(db, traveller.user_id, id)
    service.extend_timer(timer, values.due_at)
    return CheckInTimerRead.model_validate(timer)


@router.post("/{id}/check-in")
async def record_check_in(id: UUID, traveller: CurrentTraveller, db: Database) -> CheckInTimerRead:
    """After the deadline the timer stays `missed`, and the officers are told of the check-in."""
    timer = await service.lock_timer(db, traveller.user_id, id)
    await service.record_check_in(db, timer)
    return CheckInTimerRead.model_validate(timer)
