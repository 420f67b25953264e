from uuid import UUID

from fastapi import APIRouter, Response

from rosemary.accounts.closure import lock_open_account
from rosemary.accounts.credentials import authenticate_credentials
from rosemary.accounts.dependencies import CurrentUser, VerifiedUser
from rosemary.accounts.errors import InvalidCredentialsError, WrongPasswordError
from rosemary.accounts.passwords import check_password
from rosemary.accounts.router import build_auth_response, ip_limit
from rosemary.accounts.schemas import AuthResponse, LoginRequest
from rosemary.core.context import Context
from rosemary.core.pagination import Page
from rosemary.core.transactions import DatabaseSession
from rosemary.deletion import accounts, memorials, pages
from rosemary.deletion.schemas import (
    AccountDeletionPreview,
    AccountDeletionRequest,
    AccountDeletionResponse,
    DeletedMemorial,
    MemorialDeletionPreview,
)
from rosemary.memorials.access import Permission, require_permission
from rosemary.memorials.models import Memorial
from rosemary.memorials.responses import build_memorial_response
from rosemary.memorials.schemas import MemorialResponse

router = APIRouter(tags=["deletion"])
router.include_router(pages.router)


@router.get("/memorials/{memorial_id}/deletion-preview")
async def preview_memorial_deletion(
    memorial_id: UUID, user: VerifiedUser, session: DatabaseSession, context: Context
) -> MemorialDeletionPreview:
    await require_permission(session, memorial_id, user.id, Permission.MANAGE)
    memorial = await session.get_one(Memorial, memorial_id)
    return await memorials.build_memorial_preview(session, context.settings, memorial)


@router.delete("/memorials/{memorial_id}", status_code=204)
async def delete_memorial(
    memorial_id: UUID, user: VerifiedUser, session: DatabaseSession, context: Context
) -> None:
    """Make the memorial unavailable, and refund its orders that are not yet in production."""
    await memorials.delete_memorial(session, context.settings, memorial_id, user.id)


@router.get("/deleted-memorials")
async def list_deleted_memorials(
    user: CurrentUser, session: DatabaseSession
) -> Page[DeletedMemorial]:
    """List the memorials that the caller can restore, most recently deleted first."""
    return Page(items=await memorials.list_deleted_memorials(session, user.id), next_cursor=None)


@router.post("/memorials/{memorial_id}/restore")
async def restore_memorial(
    memorial_id: UUID, user: VerifiedUser, session: DatabaseSession, context: Context
) -> MemorialResponse:
    memorial = await memorials.restore_memorial(session, memorial_id, user)
    return await build_memorial_response(session, context.settings, memorial, user.id)


@router.get("/me/deletion-preview")
async def preview_account_deletion(
    user: CurrentUser, session: DatabaseSession, context: Context
) -> AccountDeletionPreview:
    return await accounts.build_account_preview(session, context.settings, user)


@router.delete("/me", response_model=AccountDeletionResponse, dependencies=[ip_limit])
async def delete_account(
    body: AccountDeletionRequest, user: CurrentUser, session: DatabaseSession, context: Context
) -> AccountDeletionResponse | Response:
    """Close the account, revoke its tokens and make its memorials unavailable."""
    await lock_open_account(session, user)
    if not await check_password(session, user.email, user, body.password):
        return WrongPasswordError("password").build_response()
    purge_at = await accounts.close_account(session, context.settings, user)
    return AccountDeletionResponse(purge_at=purge_at)


@router.post("/auth/restore", response_model=AuthResponse, dependencies=[ip_limit])
async def restore_account(
    body: LoginRequest, session: DatabaseSession, context: Context
) -> AuthResponse | Response:
    """Reopen a closed account with the memorials that its closure deleted, and sign in."""
    user = await authenticate_credentials(session, body)
    if user is None:
        return InvalidCredentialsError().build_response()
    await accounts.restore_account(session, user)
    return build_auth_response(session, context.settings, user)
