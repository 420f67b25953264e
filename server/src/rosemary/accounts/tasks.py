"""Renews the tokens that are in use, and deletes expired tokens and codes."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncConnection

from rosemary.accounts.models import AuthToken, EmailCode
from rosemary.core.connections import open_autocommit_connection
from rosemary.core.context import AppContext
from rosemary.core.database import get_current_time
from rosemary.core.expiry import delete_expired_rows
from rosemary.core.jobs import JobDefinition, register_job, register_periodic_job

TOKEN_LIFETIME = timedelta(days=180)
RENEWAL_INTERVAL = timedelta(days=1)


class TokenRenewal(BaseModel):
    token_id: UUID


def is_renewal_due(expires_at: datetime) -> bool:
    return expires_at < get_current_time() + TOKEN_LIFETIME - RENEWAL_INTERVAL


async def renew_token(connection: AsyncConnection, token_id: UUID) -> None:
    await connection.execute(
        update(AuthToken)
        .where(AuthToken.id == token_id)
        .values(expires_at=get_current_time() + TOKEN_LIFETIME)
    )


async def handle_token_renewal(context: AppContext, renewal: TokenRenewal) -> None:
    async with open_autocommit_connection(context) as connection:
        await renew_token(connection, renewal.token_id)


RENEW_TOKEN_JOB = register_job(
    JobDefinition("renew_token", TokenRenewal, handle_token_renewal, is_short=True, max_attempts=3)
)


@register_periodic_job(timedelta(hours=1))
async def delete_expired_credentials(context: AppContext) -> None:
    await delete_expired_rows(context, AuthToken)
    await delete_expired_rows(context, EmailCode)
