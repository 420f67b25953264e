from datetime import datetime

from pydantic import Field

from rosemary.accounts.models import PlusStatus
from rosemary.core.schemas import ApiModel
from rosemary.subscriptions.verifier import Store


class PurchaseReference(ApiModel):
    store: Store
    transaction_id: str = Field(pattern=r"^[A-Za-z0-9._-]+$", max_length=1000)


class PlanResponse(ApiModel):
    status: PlusStatus
    period_end: datetime | None
    product_id: str
    can_verify_purchases: bool = Field(description="If false, the app must not start a purchase.")
