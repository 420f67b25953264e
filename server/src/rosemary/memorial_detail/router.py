from typing import Any
from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.dependencies import CurrentUser, OptionalToken
from rosemary.accounts.tokens import identify_viewer
from rosemary.core.connections import open_autocommit_connection
from rosemary.core.context import AppContext, Context
from rosemary.core.pagination import Page
from rosemary.core.transactions import DatabaseSession
from rosemary.memorial_detail import service
from rosemary.memorial_detail.cache import load_body
from rosemary.memorial_detail.schemas import MemorialDetail, MemorialListItem
from rosemary.memorials.batched_access import require_view_permission

router = APIRouter(tags=["memorials"])

DETAIL_HEADERS = {"Cache-Control": "private, no-cache"}
DETAIL_RESPONSES: dict[int | str, dict[str, Any]] = {
    304: {"description": "The response matches the ETag in If-None-Match."}
}


async def build_detail_response(
    request: Request, context: AppContext, token: str | None, id_or_slug: UUID | str
) -> Response:
    user_id = None
    if token:
        async with open_autocommit_connection(context) as connection:
            user_id = await identify_viewer(connection, context.settings, token)
    access = await require_view_permission(context, id_or_slug, user_id)

    async def render_json(session: AsyncSession) -> str:
        detail = await service.load_memorial_detail(session, context.settings, access)
        return detail.model_dump_json()

    body = await load_body(context, access, "json", render_json)
    return body.build_response(request, "application/json", DETAIL_HEADERS)


@router.get("/memorials")
async def list_memorials(
    user: CurrentUser, session: DatabaseSession, context: Context
) -> Page[MemorialListItem]:
    """List the memorials that the caller owns or was invited to, newest first."""
    items = await service.list_member_memorials(session, context.settings, user.id)
    return Page(items=items, next_cursor=None)


@router.get(
    "/memorials/by-slug/{qr_slug}", response_model=MemorialDetail, responses=DETAIL_RESPONSES
)
async def get_memorial_by_slug(
    qr_slug: str, request: Request, token: OptionalToken, context: Context
) -> Response:
    return await build_detail_response(request, context, token, qr_slug)


@router.get("/memorials/{memorial_id}", response_model=MemorialDetail, responses=DETAIL_RESPONSES)
async def get_memorial(
    memorial_id: UUID, request: Request, token: OptionalToken, context: Context
) -> Response:
    return await build_detail_response(request, context, token, memorial_id)
