from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from havenline.core.database import Base, ClientReference, InsertTime, PrimaryKey


class ServiceActionType(StrEnum):
    CALL = "call"
    LINK = "link"
    INFO = "info"


class ServiceCategory(StrEnum):
    """Selects the icon in the app."""

    MEDICAL = "medical"
    COUNSELLING = "counselling"
    TRANSPORT = "transport"
    TRAVEL = "travel"
    INSURANCE = "insurance"
    LEGAL = "legal"
    SECURITY = "security"
    OTHER = "other"


class ServiceItem(Base):
    __tablename__ = "service_items"

    id: Mapped[PrimaryKey]
    client_id: Mapped[ClientReference] = mapped_column(index=True)
    title: Mapped[str]
    description: Mapped[str] = mapped_column(server_default="")
    action_type: Mapped[ServiceActionType]
    action_value: Mapped[str] = mapped_column(server_default="")
    category: Mapped[ServiceCategory] = mapped_column(server_default=ServiceCategory.OTHER.value)
    sort_order: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[InsertTime]
