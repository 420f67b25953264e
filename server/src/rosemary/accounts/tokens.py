"""Bearer tokens: a signed reference to an `AuthToken` row."""

from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.errors import UnauthenticatedError
from rosemary.accounts.models import AuthToken, User
from rosemary.accounts.tasks import (
    RENEW_TOKEN_JOB,
    TOKEN_LIFETIME,
    TokenRenewal,
    is_renewal_due,
    renew_token,
)
from rosemary.core.batched_queries import build_batched_query, load_batched_row
from rosemary.core.connections import open_autocommit_connection
from rosemary.core.context import AppContext
from rosemary.core.database import AnyRow, get_current_time
from rosemary.core.events import LiveEvent, build_user_topic, enqueue_event
from rosemary.core.jobs import enqueue_job
from rosemary.core.settings import Settings

JWT_ALGORITHM = "HS256"
VALID_TOKEN_QUERY = (
    select(AuthToken.id, AuthToken.user_id, AuthToken.expires_at)
    .join(User)
    .where(AuthToken.expires_at > bindparam("now", callable_=get_current_time))
    .where(User.deleted_at.is_(None))
)
TOKEN_USER_QUERY = VALID_TOKEN_QUERY.add_columns(User).where(AuthToken.id == bindparam("token_id"))
BATCHED_TOKEN_QUERY = build_batched_query(VALID_TOKEN_QUERY, AuthToken.id)


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), JWT_ALGORITHM)


def issue_token(session: AsyncSession, settings: Settings, user: User) -> str:
    row = AuthToken(id=uuid4(), user_id=user.id, expires_at=get_current_time() + TOKEN_LIFETIME)
    session.add(row)
    claims = {"sub": str(user.id), "jti": str(row.id)}
    return jwt.encode(claims, load_signing_key(settings), JWT_ALGORITHM)


def decode_token_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token, load_signing_key(settings), [JWT_ALGORITHM], {"require": ["jti"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The bearer token is malformed or forged.") from error
    return UUID(claims["jti"])


def require_token_row(row: AnyRow | None) -> AnyRow:
    if row is None:
        raise UnauthenticatedError("The bearer token is expired or revoked.")
    return row


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> User:
    """Return the user of `token`, and renew the token after `session` commits."""
    result = await session.execute(TOKEN_USER_QUERY, {"token_id": decode_token_id(settings, token)})
    row = require_token_row(result.one_or_none())
    if is_renewal_due(row.expires_at):
        # An update in this transaction would lock the token before its user.
        enqueue_job(session, RENEW_TOKEN_JOB, TokenRenewal(token_id=row.id))
    user: User = row.User
    return user


async def identify_viewer(context: AppContext, token: str | None) -> UUID | None:
    """Return the user id of `token`, and renew the token. The caller must hold no connection."""
    if token is None:
        return None
    token_id = decode_token_id(context.settings, token)
    row = require_token_row(await load_batched_row(context, BATCHED_TOKEN_QUERY, token_id))
    if is_renewal_due(row.expires_at):
        async with open_autocommit_connection(context) as connection:
            await renew_token(connection, token_id)
    user_id: UUID = row.user_id
    return user_id


def notify_token_revocation(session: AsyncSession, user_id: UUID) -> None:
    """Make the user's WebSockets check their tokens, which they do on every event."""
    enqueue_event(session, build_user_topic(user_id), LiveEvent(resource="me"))


async def revoke_token(session: AsyncSession, settings: Settings, token: str) -> None:
    statement = delete(AuthToken).where(AuthToken.id == decode_token_id(settings, token))
    if user_id := await session.scalar(statement.returning(AuthToken.user_id)):
        notify_token_revocation(session, user_id)


async def revoke_all_tokens(
    session: AsyncSession, user: User, *, except_token_id: UUID | None = None
) -> None:
    await session.execute(
        delete(AuthToken).where(AuthToken.user_id == user.id, AuthToken.id != except_token_id)
    )
    notify_token_revocation(session, user.id)
