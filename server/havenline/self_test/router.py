from fastapi import APIRouter

from havenline.accounts.dependencies import CurrentTraveller
from havenline.alerts.schemas import AlertCreate
from havenline.clients.features import require_feature
from havenline.clients.models import FeatureFlag
from havenline.core.dependencies import Database
from havenline.self_test.schemas import SelfTestReceipt
from havenline.self_test.service import simulate_alert

router = APIRouter(prefix="/test-alerts", tags=["alerts"])


@router.post("")
async def send_test_alert(
    values: AlertCreate, traveller: CurrentTraveller, db: Database
) -> SelfTestReceipt:
    """Takes the body of a real alert, stores nothing and sends no notice.

    It does not use the connection pool that is reserved for real alerts.
    """
    require_feature(traveller.feature_flags, FeatureFlag.ALERT_SELF_TEST)
    return await simulate_alert(db, traveller, values)
