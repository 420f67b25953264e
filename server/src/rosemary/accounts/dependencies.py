"""Route dependencies that identify the caller."""

from typing import Annotated
from uuid import UUID, uuid4, uuid5

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from rosemary.accounts.errors import EmailNotVerifiedError, UnauthenticatedError
from rosemary.accounts.models import User
from rosemary.accounts.tokens import authenticate_token
from rosemary.core.context import Context
from rosemary.core.database import acquire_advisory_lock
from rosemary.core.transactions import DatabaseSession

bearer_scheme = HTTPBearer(auto_error=False)


async def get_optional_token(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str | None:
    if credentials is None and "authorization" in request.headers:
        raise UnauthenticatedError("The Authorization header holds no bearer token.")
    return credentials.credentials if credentials else None


OptionalToken = Annotated[str | None, Depends(get_optional_token)]


async def get_token(token: OptionalToken) -> str:
    if token is None:
        raise UnauthenticatedError("The Authorization header is missing.")
    return token


BearerToken = Annotated[str, Depends(get_token)]


async def get_optional_user(
    session: DatabaseSession, context: Context, token: OptionalToken
) -> User | None:
    return await authenticate_token(session, context.settings, token) if token else None


async def get_current_user(session: DatabaseSession, context: Context, token: BearerToken) -> User:
    return await authenticate_token(session, context.settings, token)


OptionalUser = Annotated[User | None, Depends(get_optional_user)]
CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_verified_user(user: CurrentUser) -> User:
    if not user.email_verified:
        raise EmailNotVerifiedError("The operation requires a verified email address.")
    return user


VerifiedUser = Annotated[User, Depends(get_verified_user)]
IdempotencyKey = Annotated[str | None, Header(alias="Idempotency-Key", max_length=200)]


async def reserve_resource_id(
    request: Request,
    session: DatabaseSession,
    user: CurrentUser,
    idempotency_key: IdempotencyKey = None,
) -> UUID:
    """Return the primary key for the row that the request creates.

    Requests with the same user, path and `idempotency_key` get the same id and run one at a
    time, so a handler that finds a row with this id returns it instead of creating another.
    """
    if not idempotency_key:
        return uuid4()
    resource_id = uuid5(user.id, f"{request.url.path}:{idempotency_key}")
    await acquire_advisory_lock(session, f"resource:{resource_id}")
    return resource_id


NewResourceId = Annotated[UUID, Depends(reserve_resource_id)]
