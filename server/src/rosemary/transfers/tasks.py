from datetime import timedelta
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select

from rosemary.core.context import AppContext
from rosemary.core.jobs import JobDefinition, enqueue_job, register_job, register_periodic_job
from rosemary.core.transactions import open_transaction
from rosemary.memorials.succession import Succession
from rosemary.transfers import claims


class PendingClaim(BaseModel):
    memorial_id: UUID


async def advance_claim(context: AppContext, claim: PendingClaim) -> None:
    async with open_transaction(context) as session:
        await claims.advance_claim(session, context.settings, claim.memorial_id)


ADVANCE_CLAIM_JOB = register_job(
    JobDefinition("advance_claim", PendingClaim, advance_claim, is_short=True, max_attempts=3)
)


@register_periodic_job(timedelta(hours=1))
async def advance_pending_claims(context: AppContext) -> None:
    """Enqueue one job per claim, so that a failing claim delays no other."""
    async with open_transaction(context) as session:
        query = select(Succession.memorial_id).where(Succession.claimed_at.is_not(None))
        for memorial_id in await session.scalars(query):
            enqueue_job(session, ADVANCE_CLAIM_JOB, PendingClaim(memorial_id=memorial_id))
