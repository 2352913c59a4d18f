from datetime import datetime
from uuid import UUID

from havenline.core.schemas import ApiModel


class SelfTestReceipt(ApiModel):
    id: UUID
    received_at: datetime
