"""The POST routes open their own short transactions, to hold none while the store answers."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from rosemary.accounts.dependencies import BearerToken, CurrentUser, get_verified_user
from rosemary.accounts.models import User
from rosemary.accounts.tokens import authenticate_token
from rosemary.core.context import AppContext, Context
from rosemary.core.rate_limits import RateLimit, count_attempt
from rosemary.core.transactions import open_transaction
from rosemary.subscriptions import service
from rosemary.subscriptions.entitlement import get_effective_status
from rosemary.subscriptions.errors import PurchaseOwnedByAnotherAccountError
from rosemary.subscriptions.models import Purchase
from rosemary.subscriptions.schemas import PlanResponse, PurchaseReference
from rosemary.subscriptions.verifier import PurchaseVerifier

router = APIRouter(tags=["plan"])

PURCHASE_CHECKS_PER_USER = RateLimit("purchase_checks", 30, timedelta(hours=1))
PLAN_REFRESHES_PER_USER = RateLimit("plan_refreshes", 120, timedelta(hours=1))


def build_plan_response(context: AppContext, user: User) -> PlanResponse:
    return PlanResponse(
        status=get_effective_status(user),
        period_end=user.plus_period_end,
        product_id=context.settings.plus_product_id,
        can_verify_purchases=context.services.find_implementation(PurchaseVerifier) is not None,
    )


async def load_plan_response(context: AppContext, user_id: UUID) -> PlanResponse:
    async with context.session_factory() as session:
        return build_plan_response(context, await session.get_one(User, user_id))


@router.get("/plan")
async def get_plan(user: CurrentUser, context: Context) -> PlanResponse:
    return build_plan_response(context, user)


@router.post("/plan/purchases")
async def verify_purchase(
    body: PurchaseReference, token: BearerToken, context: Context
) -> PlanResponse:
    """Verify a new or restored purchase with its store. Repeating the request is safe."""
    async with open_transaction(context) as session:
        user = await get_verified_user(await authenticate_token(session, context.settings, token))
        await count_attempt(session, PURCHASE_CHECKS_PER_USER, user.id)
    if await service.verify_purchase(context, body, user.id) != user.id:
        raise PurchaseOwnedByAnotherAccountError(f"The purchase was not made for user {user.id}.")
    return await load_plan_response(context, user.id)


@router.post("/plan/refresh")
async def refresh_plan(token: BearerToken, context: Context) -> PlanResponse:
    """Ask the store about the caller's purchases. In an outage, return the stored plan."""
    async with open_transaction(context) as session:
        user = await authenticate_token(session, context.settings, token)
        await count_attempt(session, PLAN_REFRESHES_PER_USER, user.id)
        purchases = await session.scalars(select(Purchase).where(Purchase.user_id == user.id))
        references = [service.build_purchase_reference(purchase) for purchase in purchases]
    for reference in references:
        await service.refresh_purchase(context, reference)
    return await load_plan_response(context, user.id)
